export * from './analysis/impossible-conditions';
export { formatCalendarConstant, WEEKDAY_NAMES } from './calendar-constants';
export * from './condition-tree';
export * from './describe';
export type { SuggestionOptions } from './editor/completions';
export * from './editor/default-condition';
export {
  createGroupDraft,
  flattenGroupDraft,
  type GroupDraft,
  hasAlternatives,
  isGroupDraft,
  type ItemDraft,
  listRowEntries,
  type RowDraft,
} from './editor/group-draft';
export * from './editor/name-search';
export * from './editor/parameter-hint';
export * from './editor/parse-draft';
export * from './editor/suggestions';
export * from './editor/tree-edits';
export { formatCondition, formatConditionGroup, formatOperand } from './format';
export { getRefOutput, hasUnit } from './indicator-ref';
export { LIMIT_MESSAGES, MAX_CONDITION_LENGTH, MAX_CONDITIONS, MAX_GROUP_DEPTH } from './limits';
export { createIndicatorRef, normalizeCondition, normalizeConditionGroup } from './normalize';
export * from './text/parse';
export type { ParseOptions } from './text/parse-options';
export type { TextError, TextRange } from './text/text-error';
export { listIndicatorNames, POPULAR_INDICATOR_KEYS } from './text/vocabulary';
export { findConditionProblem } from './validation/condition-problems';
export * from './validation/condition-schema';
export { findExceededSizeLimit } from './validation/size-guard';
