import type { IndicatorParameter } from '../indicator-definition';
import { computeEma, computeSma } from '../kernels';

export const MAX_PERIOD = 500;

export function definePeriod(defaultValue: number, label = 'Period', min = 1): IndicatorParameter {
  return { label, defaultValue, min, max: MAX_PERIOD, isInteger: true };
}

/** A period for a formula that is undefined or constant over a single bar. */
export function defineMultiBarPeriod(defaultValue: number, label = 'Period'): IndicatorParameter {
  return definePeriod(defaultValue, label, 2);
}

export function defineDecimal(
  defaultValue: number,
  label: string,
  min: number,
  max: number,
): IndicatorParameter {
  return { label, defaultValue, min, max, isInteger: false };
}

export function defineMultiplier(defaultValue: number, label = 'Multiplier'): IndicatorParameter {
  return defineDecimal(defaultValue, label, 0.1, 20);
}

export function defineAverageType(defaultChoice: 'SMA' | 'EMA'): IndicatorParameter {
  const choices = ['SMA', 'EMA'];
  return {
    label: 'Average type',
    defaultValue: choices.indexOf(defaultChoice),
    min: 0,
    max: choices.length - 1,
    isInteger: true,
    isOptional: true,
    choices,
  };
}

/** Returns the kernel for a value of the `defineAverageType` parameter. */
export function getAverageKernel(averageType: number): typeof computeSma {
  return averageType === 0 ? computeSma : computeEma;
}
