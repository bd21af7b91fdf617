import { computeAtr, computeRange, computeTrueRange } from '../formulas/bar-prices';
import { computeStandardDeviation, computeZScore } from '../formulas/statistics';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorValues,
} from '../indicator-definition';
import {
  addScaledSeries,
  computeAbsolute,
  computeChange,
  computeEma,
  computeHighest,
  computeLogarithm,
  computeLowest,
  computeMidpoint,
  computePercentChange,
  computePercentDifference,
  computeRollingSum,
  computeSma,
  computeSquareRoot,
  divideSeries,
  multiplySeries,
  scaleSeries,
} from '../kernels';

import { AVERAGE_TYPES, defineAverageType } from './average-type';
import {
  BAND_OUTPUTS,
  definePercentOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PERCENT_RANGE,
} from './outputs';
import { defineDecimal, defineMultiBarPeriod, defineMultiplier, definePeriod } from './parameters';
import { getEmaWarmUp, getWilderWarmUp } from './warm-up';

const BOLLINGER_PARAMETERS = [defineMultiBarPeriod(20), defineMultiplier(2, 'Deviations')];
const MASS_INDEX_EMA_PERIOD = 9;

function buildBands(
  middle: Float64Array,
  unit: Float64Array,
  multiplier: number,
): IndicatorValues<'middle' | 'upper' | 'lower'> {
  return {
    middle,
    upper: addScaledSeries(middle, unit, multiplier),
    lower: addScaledSeries(middle, unit, -multiplier),
  };
}

export const VOLATILITY_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'bbands',
    name: 'Bollinger Bands',
    shortName: 'BBands',
    aliases: ['BB', 'Bollinger', 'BollingerBand'],
    category: 'volatility',
    description: 'Bands around an average that widen when the price swings more.',
    parameters: [...BOLLINGER_PARAMETERS, defineAverageType('SMA')],
    outputs: BAND_OUTPUTS,
    acceptsSource: true,
    warmUp: ([period, , averageType]) => AVERAGE_TYPES[averageType].getWarmUp(period),
    formula: ({ source }, [period, deviations, averageType]) => {
      const middle = AVERAGE_TYPES[averageType].kernel(source, period);
      return buildBands(middle, computeStandardDeviation(source, period), deviations);
    },
  }),
  defineIndicator({
    key: 'bbWidth',
    name: 'Bollinger Band Width',
    shortName: 'BBWidth',
    aliases: ['BBW', 'BollingerWidth', 'Bandwidth'],
    category: 'volatility',
    description:
      'The gap between the Bollinger Bands in percent of the middle one; low is a squeeze.',
    parameters: BOLLINGER_PARAMETERS,
    outputs: [definePercentOutput(NON_NEGATIVE_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, deviations]) => {
      const deviation = computeStandardDeviation(source, period);
      const middle = computeAbsolute(computeSma(source, period));
      return { value: divideSeries(deviation, middle, { scale: 200 * deviations, neutral: 0 }) };
    },
  }),
  defineIndicator({
    key: 'bbPercentB',
    name: 'Bollinger %B',
    shortName: 'PercentB',
    aliases: ['BollingerPercentB'],
    category: 'volatility',
    description: 'Where the price is between the Bollinger Bands: 0 at the lower, 1 at the upper.',
    parameters: BOLLINGER_PARAMETERS,
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, deviations]) => ({
      value: scaleSeries(computeZScore(source, period), 1 / (2 * deviations), 0.5),
    }),
  }),
  defineIndicator({
    key: 'atr',
    name: 'Average True Range',
    shortName: 'ATR',
    category: 'volatility',
    description: 'How much the price usually moves in one bar, gaps included, in rupees.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period]) => ({ value: computeAtr(candles, period) }),
  }),
  defineIndicator({
    key: 'natr',
    name: 'Normalised Average True Range',
    shortName: 'NATR',
    aliases: ['ATRPercent', 'ATRP'],
    category: 'volatility',
    description: 'ATR in percent of the close, so that different instruments can be compared.',
    parameters: [definePeriod(14)],
    outputs: [definePercentOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: (candles, [period]) => ({
      value: divideSeries(computeAtr(candles, period), candles.close, { scale: 100 }),
    }),
  }),
  defineIndicator({
    key: 'trueRange',
    name: 'True Range',
    shortName: 'TrueRange',
    aliases: ['TR'],
    category: 'volatility',
    description: "The bar's range, stretched to include the previous close.",
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => 1,
    formula: (candles) => ({ value: computeTrueRange(candles) }),
  }),
  defineIndicator({
    key: 'donchian',
    name: 'Donchian Channels',
    shortName: 'Donchian',
    aliases: ['DC'],
    category: 'volatility',
    description: 'The highest high and lowest low of the period, this bar included.',
    parameters: [definePeriod(20)],
    outputs: BAND_OUTPUTS,
    warmUp: ([period]) => period,
    formula: ({ high, low }, [period]) => {
      const upper = computeHighest(high, period);
      const lower = computeLowest(low, period);
      return { middle: computeMidpoint(upper, lower), upper, lower };
    },
  }),
  defineIndicator({
    key: 'keltner',
    name: 'Keltner Channels',
    shortName: 'Keltner',
    aliases: ['KC'],
    category: 'volatility',
    description: 'Bands around an EMA, a multiple of the usual bar range away.',
    parameters: [definePeriod(20), defineMultiplier(2)],
    outputs: BAND_OUTPUTS,
    warmUp: ([period]) => getEmaWarmUp(period),
    formula: (candles, [period, multiplier]) => {
      const averageRange = computeEma(computeTrueRange(candles), period);
      return buildBands(computeEma(candles.close, period), averageRange, multiplier);
    },
  }),
  defineIndicator({
    key: 'envelope',
    name: 'Moving Average Envelope',
    shortName: 'Envelope',
    category: 'volatility',
    description: 'Bands a fixed percentage above and below a simple average.',
    parameters: [definePeriod(20), defineDecimal(2.5, 'Percent', 0.01, 100)],
    outputs: BAND_OUTPUTS,
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, percent]) => {
      const middle = computeSma(source, period);
      return buildBands(middle, computeAbsolute(middle), percent / 100);
    },
  }),
  defineIndicator({
    key: 'historicalVolatility',
    name: 'Historical Volatility',
    shortName: 'HV',
    category: 'volatility',
    description: 'How widely returns vary, as a yearly percentage; 252 bars a year suits day bars.',
    parameters: [
      defineMultiBarPeriod(20),
      { ...definePeriod(252, 'Bars in a year'), max: 250_000 },
    ],
    outputs: [definePercentOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => period,
    formula: ({ close }, [period, barsPerYear]) => {
      const deviation = computeStandardDeviation(computeChange(computeLogarithm(close)), period);
      return { value: scaleSeries(deviation, 100 * Math.sqrt(barsPerYear)) };
    },
  }),
  defineIndicator({
    key: 'chaikinVolatility',
    name: 'Chaikin Volatility',
    shortName: 'ChaikinVolatility',
    aliases: ['CVI'],
    category: 'volatility',
    description: 'How much the average bar range has grown over the period, in percent.',
    parameters: [definePeriod(10)],
    outputs: [definePercentOutput({ min: -100, max: Infinity })],
    warmUp: ([period]) => getEmaWarmUp(period) + period,
    formula: (candles, [period]) => ({
      value: computePercentChange(computeEma(computeRange(candles), period), period),
    }),
  }),
  defineIndicator({
    key: 'massIndex',
    name: 'Mass Index',
    shortName: 'MassIndex',
    category: 'volatility',
    description: 'Rises as bar ranges widen; a move over 27 and back under 26.5 warns of a turn.',
    parameters: [definePeriod(25)],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => 2 * getEmaWarmUp(MASS_INDEX_EMA_PERIOD) + period,
    formula: (candles, [period]) => {
      const single = computeEma(computeRange(candles), MASS_INDEX_EMA_PERIOD);
      const double = computeEma(single, MASS_INDEX_EMA_PERIOD);
      return { value: computeRollingSum(divideSeries(single, double, { neutral: 1 }), period) };
    },
  }),
  defineIndicator({
    key: 'ulcer',
    name: 'Ulcer Index',
    shortName: 'Ulcer',
    category: 'volatility',
    description: 'How deep and how long recent falls from the highest close have been.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [definePercentOutput(PERCENT_RANGE)],
    warmUp: ([period]) => 2 * period,
    formula: ({ close }, [period]) => {
      const drawdown = computePercentDifference(close, computeHighest(close, period));
      return { value: computeSquareRoot(computeSma(multiplySeries(drawdown, drawdown), period)) };
    },
  }),
];
