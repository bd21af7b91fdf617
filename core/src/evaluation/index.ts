export type { EvaluationContext } from './chart';
export * from './condition-snapshot';
export * from './data-requirements';
export * from './evaluator';
