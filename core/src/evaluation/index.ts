export type { CandleLookup, EvaluationContext } from './chart';
export { isNearlyEqual } from './comparison';
export * from './condition-snapshot';
export * from './data-requirements';
export * from './evaluator';
