import type { IndicatorParameter } from '../indicator-definition';
import { computeEma, computeSma, type PeriodKernel } from '../kernels';

import { getEmaWarmUp } from './warm-up';

interface AverageType {
  label: 'SMA' | 'EMA';
  kernel: PeriodKernel;
  getWarmUp: (period: number) => number;
}

/** Indexed by the value of the "Average type" parameter, which strategies store. */
export const AVERAGE_TYPES: readonly AverageType[] = [
  { label: 'SMA', kernel: computeSma, getWarmUp: (period) => period },
  { label: 'EMA', kernel: computeEma, getWarmUp: getEmaWarmUp },
];

export function defineAverageType(defaultLabel: AverageType['label']): IndicatorParameter {
  const choices = AVERAGE_TYPES.map(({ label }) => label);
  return {
    label: 'Average type',
    defaultValue: choices.indexOf(defaultLabel),
    min: 0,
    max: choices.length - 1,
    isInteger: true,
    isOptional: true,
    choices,
  };
}
