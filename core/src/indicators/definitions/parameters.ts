import type { IndicatorParameter } from '../indicator-definition';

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

export function defineFastAndSlowPeriods(fast: number, slow: number): IndicatorParameter[] {
  return [definePeriod(fast, 'Fast period'), definePeriod(slow, 'Slow period')];
}
