import { computeMedianPrice } from '../formulas/bar-prices';
import { computeAverageSpread, computeMacd, computePercentSpread } from '../formulas/oscillators';
import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import {
  computeEma,
  computePercentDifference,
  computeSma,
  lagSeries,
  subtractSeries,
} from '../kernels';

import { AVERAGE_TYPES, defineAverageType } from './average-type';
import { defineOutput, definePercentOutput, defineValueOutput, SIGNAL_OUTPUT } from './outputs';
import { defineFastAndSlowPeriods, defineMultiBarPeriod, definePeriod } from './parameters';
import { getEmaWarmUp } from './warm-up';

/** Momentum measured as the distance between two averages, or between the price and one. */
export const AVERAGE_SPREAD_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'macd',
    name: 'Moving Average Convergence Divergence',
    shortName: 'MACD',
    category: 'momentum',
    description:
      'The gap between a fast and a slow EMA, with a signal line that it crosses at turns.',
    parameters: [
      ...defineFastAndSlowPeriods(12, 26),
      definePeriod(9, 'Signal period'),
      defineAverageType('EMA'),
    ],
    outputs: [defineOutput('line', 'Line'), SIGNAL_OUTPUT, defineOutput('histogram', 'Histogram')],
    acceptsSource: true,
    warmUp: ([fast, slow, signalPeriod, averageType]) =>
      AVERAGE_TYPES[averageType].getWarmUp(Math.max(fast, slow) + signalPeriod),
    formula: ({ source }, [fast, slow, signalPeriod, averageType]) =>
      computeMacd(source, [fast, slow], signalPeriod, AVERAGE_TYPES[averageType].kernel),
  }),
  defineIndicator({
    key: 'apo',
    name: 'Absolute Price Oscillator',
    shortName: 'APO',
    category: 'momentum',
    description: 'A fast average minus a slow one, in rupees.',
    parameters: [...defineFastAndSlowPeriods(12, 26), defineAverageType('EMA')],
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: ([fast, slow, averageType]) =>
      AVERAGE_TYPES[averageType].getWarmUp(Math.max(fast, slow)),
    formula: ({ source }, [fast, slow, averageType]) => ({
      value: computeAverageSpread(source, [fast, slow], AVERAGE_TYPES[averageType].kernel),
    }),
  }),
  defineIndicator({
    key: 'ppo',
    name: 'Percentage Price Oscillator',
    shortName: 'PPO',
    category: 'momentum',
    description: 'How far a fast average is above a slow one, in percent.',
    parameters: [...defineFastAndSlowPeriods(12, 26), defineAverageType('EMA')],
    outputs: [definePercentOutput()],
    acceptsSource: true,
    warmUp: ([fast, slow, averageType]) =>
      AVERAGE_TYPES[averageType].getWarmUp(Math.max(fast, slow)),
    formula: ({ source }, [fast, slow, averageType]) => ({
      value: computePercentSpread(source, [fast, slow], AVERAGE_TYPES[averageType].kernel),
    }),
  }),
  defineIndicator({
    key: 'ao',
    name: 'Awesome Oscillator',
    shortName: 'AO',
    aliases: ['Awesome'],
    category: 'momentum',
    description: "A fast average of each bar's midpoint minus a slow one.",
    parameters: defineFastAndSlowPeriods(5, 34),
    outputs: [defineValueOutput()],
    warmUp: (periods) => Math.max(...periods),
    formula: (candles, periods) => ({
      value: computeAverageSpread(computeMedianPrice(candles), periods, computeSma),
    }),
  }),
  defineIndicator({
    key: 'accelerator',
    name: 'Accelerator Oscillator',
    shortName: 'Accelerator',
    aliases: ['AC'],
    category: 'momentum',
    description: 'The Awesome Oscillator minus its own average; it turns before momentum does.',
    parameters: [...defineFastAndSlowPeriods(5, 34), defineMultiBarPeriod(5, 'Smoothing')],
    outputs: [defineValueOutput()],
    warmUp: ([fast, slow, smoothing]) => Math.max(fast, slow) + smoothing,
    formula: (candles, [fast, slow, smoothing]) => {
      const awesome = computeAverageSpread(computeMedianPrice(candles), [fast, slow], computeSma);
      return { value: subtractSeries(awesome, computeSma(awesome, smoothing)) };
    },
  }),
  defineIndicator({
    key: 'elderRay',
    name: 'Elder Ray',
    shortName: 'ElderRay',
    aliases: ['BullBearPower'],
    category: 'momentum',
    description:
      'Bull power is the high minus an EMA of the close; bear power is the low minus it.',
    parameters: [definePeriod(13)],
    outputs: [defineOutput('bull', 'Bull power'), defineOutput('bear', 'Bear power')],
    warmUp: ([period]) => getEmaWarmUp(period),
    formula: ({ high, low, close }, [period]) => {
      const ema = computeEma(close, period);
      return { bull: subtractSeries(high, ema), bear: subtractSeries(low, ema) };
    },
  }),
  defineIndicator({
    key: 'disparity',
    name: 'Disparity Index',
    shortName: 'Disparity',
    category: 'momentum',
    description: 'How far the price is above its simple average, in percent.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [definePercentOutput()],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => ({
      value: computePercentDifference(source, computeSma(source, period)),
    }),
  }),
  defineIndicator({
    key: 'dpo',
    name: 'Detrended Price Oscillator',
    shortName: 'DPO',
    category: 'momentum',
    description:
      'The price half a period ago minus the current average, which leaves only the swings.',
    parameters: [defineMultiBarPeriod(20)],
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => {
      const earlier = lagSeries(source, Math.floor(period / 2) + 1);
      return { value: subtractSeries(earlier, computeSma(source, period)) };
    },
  }),
];
