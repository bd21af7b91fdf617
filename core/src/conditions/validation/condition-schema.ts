import { z } from 'zod';

import { instrumentIdSchema, operandTimeframeSchema, type Timeframe } from '../../market';
import {
  BINARY_OPERATORS,
  COMPARATORS,
  type Condition,
  type ConditionGroup,
  isConditionGroup,
  type ItemPath,
  listConditionEntries,
  type Operand,
  UNARY_OPERATORS,
} from '../condition-tree';
import { MAX_NAME_LENGTH } from '../limits';
import { normalizeCondition } from '../normalize';

import { findConditionProblem, findTimeframeProblems } from './condition-problems';
import { findExceededSizeLimit } from './size-guard';

const MAX_PARAM_COUNT = 20;

export interface FieldIssue {
  /** Relative to the group, as in a zod issue: `['items', 0, 'items', 2]`. */
  path: (string | number)[];
  message: string;
}

const paramsSchema = z
  .custom<number[]>((value) => Array.isArray(value) && value.length <= MAX_PARAM_COUNT)
  .pipe(z.array(z.number()));

const operandSchema: z.ZodType<Operand, Operand> = z.lazy(() =>
  z.union([
    z.number(),
    z.strictObject({
      key: z.string().max(MAX_NAME_LENGTH),
      params: paramsSchema,
      field: z.string().max(MAX_NAME_LENGTH).optional(),
      source: operandSchema.optional(),
      offset: z.number().optional(),
      timeframe: operandTimeframeSchema.optional(),
      instrument: instrumentIdSchema.optional(),
    }),
    z.strictObject({
      operator: z.enum(BINARY_OPERATORS),
      left: operandSchema,
      right: operandSchema,
    }),
    z.strictObject({ operator: z.enum(UNARY_OPERATORS), operand: operandSchema }),
  ]),
);

const conditionShapeSchema: z.ZodType<Condition, Condition> = z.strictObject({
  left: operandSchema,
  comparator: z.enum(COMPARATORS),
  right: operandSchema,
});

const groupShapeSchema: z.ZodType<ConditionGroup, ConditionGroup> = z.lazy(() =>
  z.strictObject({
    op: z.enum(['and', 'or']),
    items: z.array(
      z.union([conditionShapeSchema, groupShapeSchema], 'This condition is incomplete'),
    ),
  }),
);

function createFieldIssue(path: ItemPath, message: string): FieldIssue {
  return { path: path.flatMap((index) => ['items', index]), message };
}

function findGroupIssues(group: ConditionGroup, path: ItemPath): FieldIssue[] {
  if (group.items.length === 0) return [createFieldIssue(path, 'Add at least one condition')];
  return group.items.flatMap((item, index) => {
    if (isConditionGroup(item)) return findGroupIssues(item, [...path, index]);
    const problem = findConditionProblem(item);
    return problem ? [createFieldIssue([...path, index], problem.message)] : [];
  });
}

function normalizeLeaves({ op, items }: ConditionGroup): ConditionGroup {
  return {
    op,
    items: items.map((item) =>
      isConditionGroup(item) ? normalizeLeaves(item) : normalizeCondition(item),
    ),
  };
}

/**
 * Outputs each condition in canonical form. Groups keep their structure, so that the path of a
 * later issue still addresses the row in the editor.
 */
export const conditionGroupSchema: z.ZodType<ConditionGroup, ConditionGroup> = z
  .custom<ConditionGroup>()
  .superRefine((value, context) => {
    const message = findExceededSizeLimit(value);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .pipe(groupShapeSchema)
  .transform((group, context) => {
    const issues = findGroupIssues(group, []);
    for (const issue of issues) context.addIssue({ code: 'custom', ...issue });
    return issues.length > 0 ? z.NEVER : normalizeLeaves(group);
  });

/** Finds the conditions of a valid group that a strategy or scanner on `timeframe` cannot read. */
export function findTimeframeIssues(group: ConditionGroup, timeframe: Timeframe): FieldIssue[] {
  return listConditionEntries(group).flatMap(({ condition: { left, right }, path }) =>
    [left, right]
      .flatMap((operand) => findTimeframeProblems(operand, timeframe))
      .map(({ message }) => createFieldIssue(path, message)),
  );
}
