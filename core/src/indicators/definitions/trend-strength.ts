import { computeEfficiencyRatio, computePathLength } from '../formulas/averages';
import {
  computeAdx,
  computeAverageMovement,
  computeDirectionalIndicator,
  computeDx,
  type MovementSide,
} from '../formulas/directional-movement';
import {
  computeAroon,
  computeAroonOscillator,
  computeChoppiness,
  computeVortex,
} from '../formulas/trend-strength';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
} from '../indicator-definition';
import {
  computeHighest,
  computeLowest,
  computeMidpoint,
  divideSeries,
  lagSeries,
  scaleSeries,
  subtractSeries,
} from '../kernels';

import {
  defineOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PERCENT_RANGE,
  SIGNED_PERCENT_RANGE,
  UNIT_RANGE,
} from './outputs';
import { defineMultiBarPeriod, definePeriod } from './parameters';
import { getWilderWarmUp } from './warm-up';

function defineDirectionalIndicator(
  side: MovementSide,
  naming: IndicatorNaming,
): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'trend',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period]) => ({ value: computeDirectionalIndicator(candles, side, period) }),
  });
}

function defineDirectionalMovement(
  side: MovementSide,
  naming: IndicatorNaming,
): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'trend',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period]) => ({
      value: scaleSeries(computeAverageMovement(candles, side, period), period),
    }),
  });
}

export const TREND_STRENGTH_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'adx',
    name: 'Average Directional Index',
    shortName: 'ADX',
    category: 'trend',
    description: 'How strong the trend is, up or down; above 25 is usually read as trending.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period) + 3 * period,
    formula: (candles, [period]) => ({ value: computeAdx(candles, period) }),
  }),
  defineDirectionalIndicator('plus', {
    key: 'plusDi',
    name: 'Plus Directional Indicator',
    shortName: 'PlusDI',
    aliases: ['PDI', 'DIPlus'],
    description: 'The +DI line of ADX: the strength of upward moves.',
  }),
  defineDirectionalIndicator('minus', {
    key: 'minusDi',
    name: 'Minus Directional Indicator',
    shortName: 'MinusDI',
    aliases: ['MDI', 'DIMinus'],
    description: 'The -DI line of ADX: the strength of downward moves.',
  }),
  defineIndicator({
    key: 'adxr',
    name: 'Average Directional Index Rating',
    shortName: 'ADXR',
    category: 'trend',
    description: 'A steadier ADX: the average of its value now and one period ago.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period) + 4 * period,
    formula: (candles, [period]) => {
      const adx = computeAdx(candles, period);
      return { value: computeMidpoint(adx, lagSeries(adx, period - 1)) };
    },
  }),
  defineIndicator({
    key: 'dx',
    name: 'Directional Index',
    shortName: 'DX',
    category: 'trend',
    description: 'How one-sided recent moves are; ADX is its average.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period]) => ({ value: computeDx(candles, period) }),
  }),
  defineDirectionalMovement('plus', {
    key: 'plusDm',
    name: 'Plus Directional Movement',
    shortName: 'PlusDM',
    description: 'A smoothed total of how far highs have pushed up, in rupees.',
  }),
  defineDirectionalMovement('minus', {
    key: 'minusDm',
    name: 'Minus Directional Movement',
    shortName: 'MinusDM',
    description: 'A smoothed total of how far lows have pushed down, in rupees.',
  }),
  defineIndicator({
    key: 'aroon',
    name: 'Aroon',
    shortName: 'Aroon',
    category: 'trend',
    description: "How recent the period's high and low are; 100 means on this bar.",
    parameters: [definePeriod(14)],
    outputs: [defineOutput('up', 'Up', PERCENT_RANGE), defineOutput('down', 'Down', PERCENT_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => computeAroon(candles, period),
  }),
  defineIndicator({
    key: 'aroonOsc',
    name: 'Aroon Oscillator',
    shortName: 'AroonOsc',
    category: 'trend',
    description: 'Aroon Up minus Aroon Down; positive when the high is more recent than the low.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput(SIGNED_PERCENT_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({ value: computeAroonOscillator(candles, period) }),
  }),
  defineIndicator({
    key: 'vortex',
    name: 'Vortex Indicator',
    shortName: 'Vortex',
    aliases: ['VI'],
    category: 'trend',
    description: 'Upward and downward movement as two lines that cross when the trend turns.',
    parameters: [definePeriod(14)],
    outputs: [
      defineOutput('plus', 'Plus', NON_NEGATIVE_RANGE),
      defineOutput('minus', 'Minus', NON_NEGATIVE_RANGE),
    ],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => computeVortex(candles, period),
  }),
  defineIndicator({
    key: 'chop',
    name: 'Choppiness Index',
    shortName: 'Chop',
    aliases: ['Choppiness'],
    category: 'trend',
    description: 'Above about 62 the market is moving sideways; below about 38 it is trending.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({ value: computeChoppiness(candles, period) }),
  }),
  defineIndicator({
    key: 'vhf',
    name: 'Vertical Horizontal Filter',
    shortName: 'VHF',
    category: 'trend',
    description: 'The range of recent closes against the distance they travelled; high in a trend.',
    parameters: [defineMultiBarPeriod(28)],
    outputs: [defineValueOutput(UNIT_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => {
      const range = subtractSeries(computeHighest(source, period), computeLowest(source, period));
      return { value: divideSeries(range, computePathLength(source, period), { neutral: 0 }) };
    },
  }),
  defineIndicator({
    key: 'efficiencyRatio',
    name: 'Kaufman Efficiency Ratio',
    shortName: 'EfficiencyRatio',
    aliases: ['KER'],
    category: 'trend',
    description: 'The net move against the distance travelled; 1 is a straight line.',
    parameters: [defineMultiBarPeriod(10)],
    outputs: [defineValueOutput(UNIT_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => ({ value: computeEfficiencyRatio(source, period) }),
  }),
];
