import {
  type ConditionGroup,
  type ConditionItem,
  isConditionGroup,
  type ItemPath,
} from '../condition-tree';
import { formatCondition } from '../format';

/** A condition as typed, which need not parse. */
export interface RowDraft {
  /** Unique among siblings, and stable while they are reordered. */
  id: number;
  text: string;
}

/** A group while it is being edited. It is plain JSON, so that it can be stored unfinished. */
export interface GroupDraft {
  id: number;
  op: ConditionGroup['op'];
  items: ItemDraft[];
}

export type ItemDraft = RowDraft | GroupDraft;

export function isGroupDraft(item: ItemDraft): item is GroupDraft {
  return 'items' in item;
}

export function createItemDraft(item: ConditionItem, id: number): ItemDraft {
  return isConditionGroup(item)
    ? { ...createGroupDraft(item), id }
    : { id, text: formatCondition(item) };
}

/** Returns an empty AND group if `group` is omitted. */
export function createGroupDraft(group?: ConditionGroup): GroupDraft {
  return { id: 0, op: group?.op ?? 'and', items: group?.items.map(createItemDraft) ?? [] };
}

/** Returns the rows of `draft` with their paths, in depth-first order. */
export function listRowEntries(
  draft: GroupDraft,
  path: ItemPath = [],
): { row: RowDraft; path: ItemPath }[] {
  return draft.items.flatMap((item, index) =>
    isGroupDraft(item)
      ? listRowEntries(item, [...path, index])
      : [{ row: item, path: [...path, index] }],
  );
}

/** Returns every row in a single AND group. */
export function flattenGroupDraft(draft: GroupDraft): GroupDraft {
  return { id: 0, op: 'and', items: listRowEntries(draft).map(({ row }, id) => ({ ...row, id })) };
}

/** True if some OR group has more than one item. */
export function hasAlternatives({ op, items }: ConditionGroup | GroupDraft): boolean {
  return (
    (op === 'or' && items.length > 1) ||
    items.some((item) => 'items' in item && hasAlternatives(item))
  );
}
