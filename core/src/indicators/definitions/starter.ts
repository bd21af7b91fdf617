import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import {
  addScaledSeries,
  computeEma,
  computeRsi,
  computeSma,
  computeWma,
  computeHighest,
  computeLowest,
  computeSquareRoot,
  computeVariance,
  subtractSeries,
} from '../kernels';

import {
  BAND_OUTPUTS,
  defineOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PERCENT_RANGE,
  PRICE_OUTPUT,
  SIGNAL_OUTPUT,
} from './outputs';
import {
  defineAverageType,
  defineMultiBarPeriod,
  defineMultiplier,
  definePeriod,
  getAverageKernel,
} from './parameters';
import { getEmaWarmUp, getWilderWarmUp } from './warm-up';

export const STARTER_INDICATORS: readonly IndicatorDefinition[] = [
  ...(['close', 'open', 'high', 'low', 'volume'] as const).map((key) =>
    defineIndicator({
      key,
      name: key[0].toUpperCase() + key.slice(1),
      shortName: key,
      category: 'price',
      description: `The bar's ${key}.`,
      outputs: [key === 'volume' ? defineValueOutput(NON_NEGATIVE_RANGE) : PRICE_OUTPUT],
      warmUp: () => 0,
      formula: (input) => ({ value: input[key] }),
    }),
  ),
  ...(
    [
      ['SMA', 'Simple Moving Average', computeSma],
      ['EMA', 'Exponential Moving Average', computeEma],
      ['WMA', 'Weighted Moving Average', computeWma],
      ['Highest', 'Highest Value', computeHighest],
      ['Lowest', 'Lowest Value', computeLowest],
    ] as const
  ).map(([shortName, name, kernel]) =>
    defineIndicator({
      key: shortName.toLowerCase(),
      name,
      shortName,
      category: 'average',
      description: `${name} of the last bars.`,
      parameters: [definePeriod(20)],
      outputs: [PRICE_OUTPUT],
      acceptsSource: true,
      warmUp: ([period]) => (shortName === 'EMA' ? getEmaWarmUp(period) : period),
      formula: ({ source }, [period]) => ({ value: kernel(source, period) }),
    }),
  ),
  defineIndicator({
    key: 'rsi',
    name: 'Relative Strength Index',
    shortName: 'RSI',
    category: 'momentum',
    description: 'Recent gains against recent losses.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: ({ source }, [period]) => ({ value: computeRsi(source, period) }),
  }),
  defineIndicator({
    key: 'macd',
    name: 'Moving Average Convergence Divergence',
    shortName: 'MACD',
    category: 'momentum',
    description: 'The gap between a fast and a slow EMA.',
    parameters: [
      definePeriod(12, 'Fast period'),
      definePeriod(26, 'Slow period'),
      definePeriod(9, 'Signal period'),
    ],
    outputs: [defineOutput('line', 'Line'), SIGNAL_OUTPUT, defineOutput('histogram', 'Histogram')],
    acceptsSource: true,
    warmUp: ([, slow, signal]) => getEmaWarmUp(slow + signal),
    formula: ({ source }, [fast, slow, signalPeriod]) => {
      const line = subtractSeries(
        computeEma(source.slice().fill(NaN, 0, Math.max(0, slow - fast)), fast),
        computeEma(source, slow),
      );
      const signal = computeEma(line, signalPeriod);
      return {
        line: line.fill(NaN, 0, slow + signalPeriod - 2),
        signal,
        histogram: subtractSeries(line, signal),
      };
    },
  }),
  defineIndicator({
    key: 'bbands',
    name: 'Bollinger Bands',
    shortName: 'BBands',
    aliases: ['BB', 'Bollinger'],
    category: 'volatility',
    description: 'Bands around an average.',
    parameters: [
      defineMultiBarPeriod(20),
      defineMultiplier(2, 'Deviations'),
      defineAverageType('SMA'),
    ],
    outputs: BAND_OUTPUTS,
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, deviations, averageType]) => {
      const middle = getAverageKernel(averageType)(source, period);
      const deviation = computeSquareRoot(computeVariance(source, period));
      return {
        middle,
        upper: addScaledSeries(middle, deviation, deviations),
        lower: addScaledSeries(middle, deviation, -deviations),
      };
    },
  }),
];
