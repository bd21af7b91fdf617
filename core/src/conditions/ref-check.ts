import type { IndicatorRef } from './condition-tree';

export interface RefProblem {
  ref: IndicatorRef;
  message: string;
}
