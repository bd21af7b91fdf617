import { computeMidprice } from '../formulas/bar-prices';
import {
  computeRegressionSlope,
  computeRegressionValue,
  computeStandardDeviation,
  computeStreak,
  computeZScore,
  convertSlopeToDegrees,
} from '../formulas/statistics';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
  type IndicatorOutput,
  type IndicatorParameter,
} from '../indicator-definition';
import {
  computeBarsSinceHighest,
  computeBarsSinceLowest,
  computeHighest,
  computeLowest,
  computeMidpoint,
  computePercentRank,
  computeRollingSum,
  computeVariance,
  type PeriodKernel,
  scaleSeries,
} from '../kernels';

import {
  definePercentOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PERCENT_RANGE,
  PRICE_OUTPUT,
} from './outputs';
import { defineMultiBarPeriod, defineMultiplier, definePeriod } from './parameters';
import { TREND_REVERSAL_WARM_UP } from './warm-up';

interface StatisticDeclaration extends IndicatorNaming {
  period: IndicatorParameter;
  output: IndicatorOutput<'value'>;
  kernel: PeriodKernel;
}

/** Declares a statistic of the source over a window of one period. */
function defineStatistic({
  period,
  output,
  kernel,
  ...naming
}: StatisticDeclaration): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'statistics',
    parameters: [period],
    outputs: [output],
    acceptsSource: true,
    warmUp: ([barCount]) => barCount,
    formula: ({ source }, [barCount]) => ({ value: kernel(source, barCount) }),
  });
}

export const STATISTICS: readonly IndicatorDefinition[] = [
  defineStatistic({
    key: 'highest',
    name: 'Highest Value',
    shortName: 'Highest',
    aliases: ['HHV'],
    description: 'The highest value of the period, this bar included.',
    period: definePeriod(20),
    output: PRICE_OUTPUT,
    kernel: computeHighest,
  }),
  defineStatistic({
    key: 'lowest',
    name: 'Lowest Value',
    shortName: 'Lowest',
    aliases: ['LLV'],
    description: 'The lowest value of the period, this bar included.',
    period: definePeriod(20),
    output: PRICE_OUTPUT,
    kernel: computeLowest,
  }),
  defineStatistic({
    key: 'sum',
    name: 'Rolling Sum',
    shortName: 'Sum',
    description: 'The total over the period, this bar included.',
    period: definePeriod(20),
    output: defineValueOutput(),
    kernel: computeRollingSum,
  }),
  defineStatistic({
    key: 'barsSinceHighest',
    name: 'Bars Since Highest',
    shortName: 'BarsSinceHighest',
    description: "How many bars ago the period's highest value was; 0 is this bar.",
    period: defineMultiBarPeriod(20),
    output: defineValueOutput(NON_NEGATIVE_RANGE),
    kernel: computeBarsSinceHighest,
  }),
  defineStatistic({
    key: 'barsSinceLowest',
    name: 'Bars Since Lowest',
    shortName: 'BarsSinceLowest',
    description: "How many bars ago the period's lowest value was; 0 is this bar.",
    period: defineMultiBarPeriod(20),
    output: defineValueOutput(NON_NEGATIVE_RANGE),
    kernel: computeBarsSinceLowest,
  }),
  defineIndicator({
    key: 'streak',
    name: 'Streak',
    shortName: 'Streak',
    category: 'statistics',
    description: 'How many bars in a row have risen; negative for bars that have fallen.',
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: () => TREND_REVERSAL_WARM_UP,
    formula: ({ source }) => ({ value: computeStreak(source) }),
  }),
  defineStatistic({
    key: 'percentRank',
    name: 'Percent Rank',
    shortName: 'PercentRank',
    description: 'The percentage of the previous bars whose value was lower than this one.',
    period: definePeriod(100),
    output: definePercentOutput(PERCENT_RANGE),
    kernel: computePercentRank,
  }),
  defineIndicator({
    key: 'stdDev',
    name: 'Standard Deviation',
    shortName: 'StdDev',
    aliases: ['StDev', 'SD'],
    category: 'statistics',
    description: 'How far values usually are from their average.',
    parameters: [defineMultiBarPeriod(20), { ...defineMultiplier(1), isOptional: true }],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, multiplier]) => ({
      value: scaleSeries(computeStandardDeviation(source, period), multiplier),
    }),
  }),
  defineStatistic({
    key: 'variance',
    name: 'Variance',
    shortName: 'Variance',
    description: 'The square of the standard deviation.',
    period: defineMultiBarPeriod(20),
    output: defineValueOutput(NON_NEGATIVE_RANGE),
    kernel: computeVariance,
  }),
  defineStatistic({
    key: 'zScore',
    name: 'Z-Score',
    shortName: 'ZScore',
    description: 'How many standard deviations the value is above its average.',
    period: defineMultiBarPeriod(20),
    output: defineValueOutput(),
    kernel: computeZScore,
  }),
  defineStatistic({
    key: 'midpoint',
    name: 'Midpoint',
    shortName: 'Midpoint',
    description: 'Halfway between the highest and lowest close of the period.',
    period: definePeriod(14),
    output: PRICE_OUTPUT,
    kernel: (values, period) =>
      computeMidpoint(computeHighest(values, period), computeLowest(values, period)),
  }),
  defineIndicator({
    key: 'midprice',
    name: 'Midprice',
    shortName: 'Midprice',
    category: 'statistics',
    description: 'Halfway between the highest high and lowest low of the period.',
    parameters: [definePeriod(14)],
    outputs: [PRICE_OUTPUT],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({ value: computeMidprice(candles, period) }),
  }),
  defineStatistic({
    key: 'linReg',
    name: 'Linear Regression',
    shortName: 'LinReg',
    aliases: ['LSMA'],
    description: 'Where the straight line that best fits the period stands on this bar.',
    period: defineMultiBarPeriod(14),
    output: PRICE_OUTPUT,
    kernel: (values, period) => computeRegressionValue(values, period, period - 1),
  }),
  defineStatistic({
    key: 'linRegSlope',
    name: 'Linear Regression Slope',
    shortName: 'LinRegSlope',
    aliases: ['Slope'],
    description: 'How much the best-fitting line rises with each bar.',
    period: defineMultiBarPeriod(14),
    output: defineValueOutput(),
    kernel: computeRegressionSlope,
  }),
  defineStatistic({
    key: 'linRegAngle',
    name: 'Linear Regression Angle',
    shortName: 'LinRegAngle',
    description: 'The slope of the best-fitting line in degrees, where ₹1 a bar is 45.',
    period: defineMultiBarPeriod(14),
    output: defineValueOutput({ min: -90, max: 90 }),
    kernel: (values, period) => computeRegressionSlope(values, period).map(convertSlopeToDegrees),
  }),
  defineStatistic({
    key: 'linRegIntercept',
    name: 'Linear Regression Intercept',
    shortName: 'LinRegIntercept',
    description: 'Where the best-fitting line stood on the first bar of the period.',
    period: defineMultiBarPeriod(14),
    output: PRICE_OUTPUT,
    kernel: (values, period) => computeRegressionValue(values, period, 0),
  }),
  defineStatistic({
    key: 'tsf',
    name: 'Time Series Forecast',
    shortName: 'TSF',
    description: 'The best-fitting line of the period, extended by one bar.',
    period: defineMultiBarPeriod(14),
    output: PRICE_OUTPUT,
    kernel: (values, period) => computeRegressionValue(values, period, period),
  }),
];
