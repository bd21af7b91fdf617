import type { Candles } from '../../market';
import { defineMultiBarPeriod } from '../definitions/parameters';
import { computeRange } from '../formulas/bar-prices';
import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import { allocateMissing, computeLowest } from '../kernels';

import { definePattern, PATTERN_OUTPUT } from './define-pattern';

// Two ranges of the same number of ticks can differ by the rounding error of their prices.
const RELATIVE_PRICE_TOLERANCE = 1e-12;

function detectNarrowRange(candles: Candles, period: number): Float64Array {
  const range = computeRange(candles);
  const narrowest = computeLowest(range, period - 1);
  const result = allocateMissing(range.length);
  for (let index = period - 1; index < range.length; index++) {
    const tolerance = RELATIVE_PRICE_TOLERANCE * candles.high[index];
    result[index] = range[index] < narrowest[index - 1] - tolerance ? 1 : 0;
  }
  return result;
}

export const RANGE_PATTERNS: readonly IndicatorDefinition[] = [
  definePattern({
    key: 'insideBar',
    name: 'Inside Bar',
    shortName: 'InsideBar',
    aliases: ['InsideCandle'],
    description: 'A bar with a lower high and a higher low than the bar before it.',
    lookback: 1,
    isMatch: ({ high, low }, index) => high[index] < high[index - 1] && low[index] > low[index - 1],
  }),
  definePattern({
    key: 'outsideBar',
    name: 'Outside Bar',
    shortName: 'OutsideBar',
    aliases: ['OutsideCandle'],
    description: 'A bar with a higher high and a lower low than the bar before it.',
    lookback: 1,
    isMatch: ({ high, low }, index) => high[index] > high[index - 1] && low[index] < low[index - 1],
  }),
  defineIndicator({
    key: 'narrowRange',
    name: 'Narrow Range',
    shortName: 'NarrowRange',
    aliases: ['NR'],
    category: 'pattern',
    description: 'A bar narrower than every other bar of the period; 7 gives NR7.',
    parameters: [defineMultiBarPeriod(7)],
    outputs: [PATTERN_OUTPUT],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({ value: detectNarrowRange(candles, period) }),
  }),
];
