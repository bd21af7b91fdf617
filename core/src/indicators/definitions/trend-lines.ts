import { computeMedianPrice, computeMidprice } from '../formulas/bar-prices';
import { computeLatestSwing } from '../formulas/statistics';
import {
  computeAtrTrailingStop,
  computeChandelierExit,
  computeParabolicSar,
  computeSupertrend,
} from '../formulas/trailing-stops';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorParameter,
} from '../indicator-definition';
import {
  computeBarsSinceHighest,
  computeBarsSinceLowest,
  computeHighest,
  computeLowest,
  computeMidpoint,
  computeWilderAverage,
  lagSeries,
} from '../kernels';

import { definePriceOutput, DIRECTION_OUTPUT, PRICE_OUTPUT } from './outputs';
import { defineDecimal, defineMultiplier, definePeriod } from './parameters';
import { getWilderWarmUp, TREND_REVERSAL_WARM_UP } from './warm-up';

const STOP_OUTPUTS = [
  definePriceOutput('long', 'Long stop'),
  definePriceOutput('short', 'Short stop'),
];

function defineShift(defaultValue: number, label: string): IndicatorParameter {
  return { ...definePeriod(defaultValue, label, 0), isOptional: true };
}

export const TREND_LINE_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'supertrend',
    name: 'Supertrend',
    shortName: 'Supertrend',
    aliases: ['ST'],
    category: 'trend',
    description: 'A line that trails below the price in an uptrend and above it in a downtrend.',
    parameters: [definePeriod(10), defineMultiplier(3)],
    outputs: [PRICE_OUTPUT, DIRECTION_OUTPUT],
    warmUp: ([period]) => getWilderWarmUp(period) + TREND_REVERSAL_WARM_UP,
    formula: (candles, [period, multiplier]) => computeSupertrend(candles, period, multiplier),
  }),
  defineIndicator({
    key: 'sar',
    name: 'Parabolic SAR',
    shortName: 'SAR',
    aliases: ['PSAR'],
    category: 'trend',
    description: 'A stop that closes in faster as a trend goes on, and flips sides when touched.',
    parameters: [defineDecimal(0.02, 'Step', 0.001, 1), defineDecimal(0.2, 'Maximum', 0.001, 1)],
    outputs: [PRICE_OUTPUT, DIRECTION_OUTPUT],
    warmUp: () => TREND_REVERSAL_WARM_UP,
    formula: (candles, [step, maximum]) => computeParabolicSar(candles, step, maximum),
  }),
  defineIndicator({
    key: 'ichimoku',
    name: 'Ichimoku Cloud',
    shortName: 'Ichimoku',
    category: 'trend',
    description:
      'Two range midpoints and the cloud under this bar; a price above all four is strong.',
    parameters: [
      definePeriod(9, 'Conversion period'),
      definePeriod(26, 'Base period'),
      definePeriod(52, 'Span B period'),
    ],
    outputs: [
      definePriceOutput('conversion', 'Conversion line'),
      definePriceOutput('base', 'Base line'),
      definePriceOutput('spanA', 'Span A'),
      definePriceOutput('spanB', 'Span B'),
    ],
    warmUp: ([conversion, base, spanB]) => Math.max(conversion, base, spanB) + base,
    formula: (candles, [conversionPeriod, basePeriod, spanPeriod]) => {
      const conversion = computeMidprice(candles, conversionPeriod);
      const base = computeMidprice(candles, basePeriod);
      return {
        conversion,
        base,
        spanA: lagSeries(computeMidpoint(conversion, base), basePeriod - 1),
        spanB: lagSeries(computeMidprice(candles, spanPeriod), basePeriod - 1),
      };
    },
  }),
  defineIndicator({
    key: 'alligator',
    name: 'Williams Alligator',
    shortName: 'Alligator',
    category: 'trend',
    description: 'Three delayed averages that spread apart in a trend and tangle without one.',
    parameters: [
      definePeriod(13, 'Jaw period'),
      definePeriod(8, 'Teeth period'),
      definePeriod(5, 'Lips period'),
      defineShift(8, 'Jaw shift'),
      defineShift(5, 'Teeth shift'),
      defineShift(3, 'Lips shift'),
    ],
    outputs: [
      definePriceOutput('jaw', 'Jaw'),
      definePriceOutput('teeth', 'Teeth'),
      definePriceOutput('lips', 'Lips'),
    ],
    warmUp: ([jaw, teeth, lips, ...shifts]) =>
      getWilderWarmUp(Math.max(jaw, teeth, lips)) + Math.max(...shifts),
    formula: (candles, [jaw, teeth, lips, jawShift, teethShift, lipsShift]) => {
      const price = computeMedianPrice(candles);
      return {
        jaw: lagSeries(computeWilderAverage(price, jaw), jawShift),
        teeth: lagSeries(computeWilderAverage(price, teeth), teethShift),
        lips: lagSeries(computeWilderAverage(price, lips), lipsShift),
      };
    },
  }),
  defineIndicator({
    key: 'atrStop',
    name: 'ATR Trailing Stop',
    shortName: 'ATRStop',
    aliases: ['ATRTS'],
    category: 'trend',
    description:
      'A stop that trails the close by a multiple of ATR, and flips on a close beyond it.',
    parameters: [definePeriod(21), defineMultiplier(3)],
    outputs: [PRICE_OUTPUT, DIRECTION_OUTPUT],
    warmUp: ([period]) => getWilderWarmUp(period) + TREND_REVERSAL_WARM_UP,
    formula: (candles, [period, multiplier]) => computeAtrTrailingStop(candles, period, multiplier),
  }),
  defineIndicator({
    key: 'chandelier',
    name: 'Chandelier Exit',
    shortName: 'Chandelier',
    category: 'trend',
    description: 'Stops a multiple of ATR below the recent high and above the recent low.',
    parameters: [definePeriod(22), defineMultiplier(3)],
    outputs: STOP_OUTPUTS,
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period, multiplier]) => computeChandelierExit(candles, period, multiplier),
  }),
  defineIndicator({
    key: 'chandeKroll',
    name: 'Chande Kroll Stop',
    shortName: 'ChandeKroll',
    category: 'trend',
    description: 'Stops for long and short trades, set by ATR from the recent lows and highs.',
    parameters: [
      definePeriod(10, 'ATR period'),
      defineMultiplier(1),
      definePeriod(9, 'Stop period'),
    ],
    outputs: STOP_OUTPUTS,
    warmUp: ([period, , stopPeriod]) => getWilderWarmUp(period) + stopPeriod,
    formula: (candles, [period, multiplier, stopPeriod]) => {
      const { long: belowHigh, short: aboveLow } = computeChandelierExit(
        candles,
        period,
        multiplier,
      );
      return {
        long: computeLowest(aboveLow, stopPeriod),
        short: computeHighest(belowHigh, stopPeriod),
      };
    },
  }),
  defineIndicator({
    key: 'fractal',
    name: 'Williams Fractals',
    shortName: 'Fractal',
    aliases: ['Swing'],
    category: 'trend',
    description: 'The latest swing high and swing low, known once the bars after them have closed.',
    parameters: [definePeriod(2, 'Bars on each side')],
    outputs: [definePriceOutput('high', 'High'), definePriceOutput('low', 'Low')],
    warmUp: ([sideLength]) => 25 * sideLength,
    formula: ({ high, low }, [sideLength]) => ({
      high: computeLatestSwing(high, sideLength, computeBarsSinceHighest),
      low: computeLatestSwing(low, sideLength, computeBarsSinceLowest),
    }),
  }),
];
