import { computeAverageSpread } from '../formulas/oscillators';
import {
  buildStochasticLines,
  computeFisherTransform,
  computeSchaffTrendCycle,
  computeSeriesStochastic,
  computeStochastic,
  computeStochasticMomentum,
} from '../formulas/stochastics';
import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import { computeEma, computeRsi, lagSeries, scaleSeries } from '../kernels';

import { AVERAGE_TYPES, defineAverageType } from './average-type';
import {
  defineOutput,
  defineValueOutput,
  PERCENT_RANGE,
  SIGNAL_OUTPUT,
  SIGNED_PERCENT_RANGE,
} from './outputs';
import { defineFastAndSlowPeriods, defineMultiBarPeriod, definePeriod } from './parameters';
import { getEmaWarmUp, getWilderWarmUp } from './warm-up';

const K_SMOOTHING = definePeriod(3, '%K smoothing');
const D_PERIOD = definePeriod(3, '%D period');
const STOCHASTIC_OUTPUTS = [
  defineOutput('k', '%K', PERCENT_RANGE),
  defineOutput('d', '%D', PERCENT_RANGE),
];

export const STOCHASTIC_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'stoch',
    name: 'Stochastic Oscillator',
    shortName: 'Stoch',
    aliases: ['Stochastic', 'SlowStoch'],
    category: 'momentum',
    description:
      'Where the close is in its recent range, smoothed; under 20 is oversold, over 80 overbought.',
    parameters: [definePeriod(14), K_SMOOTHING, D_PERIOD, defineAverageType('SMA')],
    outputs: STOCHASTIC_OUTPUTS,
    warmUp: ([period, kPeriod, dPeriod, averageType]) =>
      period + AVERAGE_TYPES[averageType].getWarmUp(kPeriod + dPeriod),
    formula: (candles, [period, kPeriod, dPeriod, averageType]) => {
      const { kernel } = AVERAGE_TYPES[averageType];
      const k = kernel(computeStochastic(candles, period), kPeriod);
      return buildStochasticLines(k, dPeriod, kernel);
    },
  }),
  defineIndicator({
    key: 'fastStoch',
    name: 'Fast Stochastic',
    shortName: 'FastStoch',
    aliases: ['StochF'],
    category: 'momentum',
    description: 'Where the close is in its recent range, from 0 to 100, without smoothing.',
    parameters: [definePeriod(14), D_PERIOD, defineAverageType('SMA')],
    outputs: STOCHASTIC_OUTPUTS,
    warmUp: ([period, dPeriod, averageType]) =>
      period + AVERAGE_TYPES[averageType].getWarmUp(dPeriod),
    formula: (candles, [period, dPeriod, averageType]) =>
      buildStochasticLines(
        computeStochastic(candles, period),
        dPeriod,
        AVERAGE_TYPES[averageType].kernel,
      ),
  }),
  defineIndicator({
    key: 'stochRsi',
    name: 'Stochastic RSI',
    shortName: 'StochRSI',
    category: 'momentum',
    description: 'Where RSI is in its own recent range, from 0 to 100.',
    parameters: [
      defineMultiBarPeriod(14, 'RSI period'),
      defineMultiBarPeriod(14, 'Stochastic period'),
      K_SMOOTHING,
      D_PERIOD,
      defineAverageType('SMA'),
    ],
    outputs: STOCHASTIC_OUTPUTS,
    acceptsSource: true,
    warmUp: ([rsiPeriod, period, kPeriod, dPeriod, averageType]) =>
      getWilderWarmUp(rsiPeriod) + period + AVERAGE_TYPES[averageType].getWarmUp(kPeriod + dPeriod),
    formula: ({ source }, [rsiPeriod, period, kPeriod, dPeriod, averageType]) => {
      const { kernel } = AVERAGE_TYPES[averageType];
      const k = kernel(computeSeriesStochastic(computeRsi(source, rsiPeriod), period), kPeriod);
      return buildStochasticLines(k, dPeriod, kernel);
    },
  }),
  defineIndicator({
    key: 'williamsR',
    name: 'Williams %R',
    shortName: 'WilliamsR',
    aliases: ['WillR', 'WPR'],
    category: 'momentum',
    description:
      'How far the close is below its recent high, from 0 to -100; under -80 is oversold.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput({ min: -100, max: 0 })],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({
      value: scaleSeries(computeStochastic(candles, period), 1, -100),
    }),
  }),
  defineIndicator({
    key: 'smi',
    name: 'Stochastic Momentum Index',
    shortName: 'SMI',
    category: 'momentum',
    description: 'How far the close is from the middle of its recent range, from -100 to 100.',
    parameters: [
      definePeriod(10),
      definePeriod(3, 'First smoothing'),
      definePeriod(3, 'Second smoothing'),
      definePeriod(3, 'Signal period'),
    ],
    outputs: [
      defineValueOutput(SIGNED_PERCENT_RANGE),
      { ...SIGNAL_OUTPUT, range: SIGNED_PERCENT_RANGE },
    ],
    warmUp: ([period, first, second, signalPeriod]) =>
      period + getEmaWarmUp(first + second + signalPeriod),
    formula: (candles, [period, first, second, signalPeriod]) => {
      const value = computeStochasticMomentum(candles, period, first, second);
      return { value, signal: computeEma(value, signalPeriod) };
    },
  }),
  defineIndicator({
    key: 'stc',
    name: 'Schaff Trend Cycle',
    shortName: 'STC',
    aliases: ['Schaff'],
    category: 'momentum',
    description: 'A stochastic of MACD, from 0 to 100; traders watch it cross 25 and 75.',
    parameters: [...defineFastAndSlowPeriods(23, 50), defineMultiBarPeriod(10, 'Cycle period')],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    acceptsSource: true,
    warmUp: ([fast, slow, cycle]) => getEmaWarmUp(Math.max(fast, slow) + cycle),
    formula: ({ source }, [fast, slow, cycle]) => ({
      value: computeSchaffTrendCycle(computeAverageSpread(source, [fast, slow], computeEma), cycle),
    }),
  }),
  defineIndicator({
    key: 'fisher',
    name: 'Fisher Transform',
    shortName: 'Fisher',
    category: 'momentum',
    description: "The price's position in its recent range, stretched so that extremes stand out.",
    parameters: [defineMultiBarPeriod(9), definePeriod(1, 'Signal delay')],
    outputs: [defineValueOutput(), SIGNAL_OUTPUT],
    warmUp: ([period, delay]) => period + delay + 50,
    formula: (candles, [period, delay]) => {
      const value = computeFisherTransform(candles, period);
      return { value, signal: lagSeries(value, delay) };
    },
  }),
];
