import type { Adjustment } from './neutral-values';

/** Pairs one output of a reference function with one output of our indicator. */
export interface Comparison {
  referenceField: string;
  key: string;
  params: number[];
  field: string;
  adjust?: Adjustment;
}

/** `params` are a reference case's, under the library's names. */
export type ListComparisons = (params: Record<string, number>) => Comparison[];
