import { findImpossibleConditions } from '../analysis/impossible-conditions';
import { findLikelyMistakes } from '../analysis/likely-mistakes';
import type { ConditionGroup, ConditionItem } from '../condition-tree';
import { formatCondition } from '../format';
import { normalizeConditionGroup } from '../normalize';
import { parseConditionItem, type ParseResult } from '../text/parse';
import type { ParseOptions } from '../text/parse-options';
import type { TextError } from '../text/text-error';
import { findExceededSizeLimit } from '../validation/size-guard';

import { type GroupDraft, isGroupDraft, listRowEntries, type RowDraft } from './group-draft';
import { replaceRange } from './suggestions';

export interface ParsedDraft {
  /** The rows that parse, in canonical form. */
  group: ConditionGroup;
  /** Why the draft cannot be saved. */
  error?: string;
}

export interface RowReview {
  /** Present if the row parses. */
  item?: ConditionItem;
  error?: TextError;
  /** Why the row, though valid, can never be true or is probably not what was meant. */
  warning?: string;
  /** The whole row with the likely correction of `error` or `warning`. */
  fixedText?: string;
}

/** `tree` has the shape of `root`, with an empty group in place of each row that does not parse. */
function parseRows(root: GroupDraft, options: ParseOptions) {
  const resultsByRow = new Map<RowDraft, ParseResult<ConditionItem>>(
    listRowEntries(root).map(({ row }) => [row, parseConditionItem(row.text, options)]),
  );
  const buildTree = ({ op, items }: GroupDraft): ConditionGroup => ({
    op,
    items: items.map((item) =>
      isGroupDraft(item) ? buildTree(item) : (resultsByRow.get(item)?.data ?? { op, items: [] }),
    ),
  });
  return { resultsByRow, tree: buildTree(root) };
}

export function parseGroupDraft(draft: GroupDraft, options: ParseOptions = {}): ParsedDraft {
  const { resultsByRow, tree } = parseRows(draft, options);
  const group = normalizeConditionGroup(tree);
  const invalidCount = [...resultsByRow.values()].filter(({ success }) => !success).length;
  if (invalidCount > 0) {
    const subject =
      invalidCount === 1 ? 'the marked condition' : `the ${invalidCount} marked conditions`;
    return { group, error: `Fix or delete ${subject}` };
  }
  return {
    group,
    error: group.items.length === 0 ? 'Add at least one condition' : findExceededSizeLimit(group),
  };
}

/** Returns what to tell the user about each row of `draft`, keyed by identity. */
export function reviewRows(
  draft: GroupDraft,
  options: ParseOptions = {},
): ReadonlyMap<RowDraft, RowReview> {
  const { resultsByRow, tree } = parseRows(draft, options);
  const findings = [
    ...findLikelyMistakes(tree),
    ...findImpossibleConditions(tree, options.timeframe),
  ];
  return new Map(
    listRowEntries(draft).map(({ row, path }): [RowDraft, RowReview] => {
      const { data: item, error } = resultsByRow.get(row) ?? {};
      if (error) {
        const fixedText =
          error.suggestion === undefined
            ? undefined
            : replaceRange(row.text, error, error.suggestion).text;
        return [row, { error, fixedText }];
      }
      const finding = findings.find((candidate) =>
        path.every((index, depth) => candidate.path[depth] === index),
      );
      // A fix replaces one condition, so it must not replace a row that holds several.
      const fix = finding?.path.length === path.length ? finding.fix : undefined;
      return [row, { item, warning: finding?.message, fixedText: fix && formatCondition(fix) }];
    }),
  );
}

/** Reviews one row, apart from its group. */
export function reviewRowText(text: string, options?: ParseOptions): RowReview {
  const row = { id: 0, text };
  return reviewRows({ id: 0, op: 'and', items: [row] }, options).get(row) ?? {};
}
