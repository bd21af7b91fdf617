import { computeSignedBody, computeTypicalPrice } from '../formulas/bar-prices';
import {
  computeBalanceOfPower,
  computeCci,
  computePositiveShare,
  computeRelativeVigor,
  computeTrueStrength,
  computeUltimateOscillator,
} from '../formulas/oscillators';
import { computeStreak } from '../formulas/statistics';
import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import {
  addSeries,
  computeChange,
  computeEma,
  computePercentChange,
  computePercentRank,
  computePositivePart,
  computeRollingSum,
  computeRsi,
  divideSeries,
  lagSeries,
  scaleSeries,
  subtractSeries,
} from '../kernels';

import {
  defineValueOutput,
  PERCENT_RANGE,
  SIGNAL_OUTPUT,
  SIGNED_PERCENT_RANGE,
  SIGNED_UNIT_RANGE,
  UNIT_RANGE,
} from './outputs';
import { defineMultiBarPeriod, definePeriod } from './parameters';
import { getEmaWarmUp, getWilderWarmUp } from './warm-up';

export const OSCILLATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'rsi',
    name: 'Relative Strength Index',
    shortName: 'RSI',
    category: 'momentum',
    description:
      'Recent gains against losses, from 0 to 100; under 30 is oversold, over 70 overbought.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: ({ source }, [period]) => ({ value: computeRsi(source, period) }),
  }),
  defineIndicator({
    key: 'cci',
    name: 'Commodity Channel Index',
    shortName: 'CCI',
    category: 'momentum',
    description:
      'How far the typical price is from its average; beyond 100 either way is stretched.',
    parameters: [defineMultiBarPeriod(20)],
    outputs: [defineValueOutput()],
    acceptsSource: true,
    getDefaultSource: computeTypicalPrice,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => ({ value: computeCci(source, period) }),
  }),
  defineIndicator({
    key: 'ultimate',
    name: 'Ultimate Oscillator',
    shortName: 'Ultimate',
    aliases: ['UO', 'UltOsc'],
    category: 'momentum',
    description: 'Buying pressure over three periods at once, from 0 to 100.',
    parameters: [
      definePeriod(7, 'Short period'),
      definePeriod(14, 'Medium period'),
      definePeriod(28, 'Long period'),
    ],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: (periods) => Math.max(...periods),
    formula: (candles, periods) => ({ value: computeUltimateOscillator(candles, periods) }),
  }),
  defineIndicator({
    key: 'cmo',
    name: 'Chande Momentum Oscillator',
    shortName: 'CMO',
    category: 'momentum',
    description: 'Smoothed gains minus losses as a share of all movement, from -100 to 100.',
    parameters: [defineMultiBarPeriod(14)],
    outputs: [defineValueOutput(SIGNED_PERCENT_RANGE)],
    acceptsSource: true,
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: ({ source }, [period]) => ({
      value: scaleSeries(computeRsi(source, period), 2, -100),
    }),
  }),
  defineIndicator({
    key: 'tsi',
    name: 'True Strength Index',
    shortName: 'TSI',
    category: 'momentum',
    description: 'Price changes smoothed twice, from -100 to 100, with a signal line.',
    parameters: [
      definePeriod(25, 'Slow period'),
      definePeriod(13, 'Fast period'),
      definePeriod(13, 'Signal period'),
    ],
    outputs: [
      defineValueOutput(SIGNED_PERCENT_RANGE),
      { ...SIGNAL_OUTPUT, range: SIGNED_PERCENT_RANGE },
    ],
    acceptsSource: true,
    warmUp: ([slow, fast, signalPeriod]) => getEmaWarmUp(slow + fast + signalPeriod),
    formula: ({ source }, [slow, fast, signalPeriod]) => {
      const value = computeTrueStrength(source, [fast, slow]);
      return { value, signal: computeEma(value, signalPeriod) };
    },
  }),
  defineIndicator({
    key: 'connorsRsi',
    name: 'Connors RSI',
    shortName: 'ConnorsRSI',
    aliases: ['CRSI'],
    category: 'momentum',
    description:
      'A fast blend of RSI, the run of up or down closes, and the rank of the last move.',
    parameters: [
      defineMultiBarPeriod(3, 'RSI period'),
      defineMultiBarPeriod(2, 'Streak period'),
      definePeriod(100, 'Rank period'),
    ],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([rsiPeriod, streakPeriod, rankPeriod]) =>
      Math.max(getWilderWarmUp(rsiPeriod + streakPeriod), rankPeriod + 1),
    formula: ({ close }, [rsiPeriod, streakPeriod, rankPeriod]) => {
      const priceRsi = computeRsi(close, rsiPeriod);
      const streakRsi = computeRsi(computeStreak(close), streakPeriod);
      const rank = computePercentRank(computePercentChange(close), rankPeriod);
      return { value: scaleSeries(addSeries(addSeries(priceRsi, streakRsi), rank), 1 / 3) };
    },
  }),
  defineIndicator({
    key: 'imi',
    name: 'Intraday Momentum Index',
    shortName: 'IMI',
    category: 'momentum',
    description: "Green candles' share of all recent candle bodies, from 0 to 100.",
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({
      value: computePositiveShare(computeSignedBody(candles), period),
    }),
  }),
  defineIndicator({
    key: 'deMarker',
    name: 'DeMarker',
    shortName: 'DeMarker',
    category: 'momentum',
    description: 'Rising highs against falling lows, from 0 to 1; under 0.3 is oversold.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput(UNIT_RANGE)],
    warmUp: ([period]) => period,
    formula: ({ high, low }, [period]) => {
      const rises = computeRollingSum(computePositivePart(computeChange(high)), period);
      const falls = computeRollingSum(
        computePositivePart(subtractSeries(lagSeries(low), low)),
        period,
      );
      return { value: divideSeries(rises, addSeries(rises, falls), { neutral: 0.5 }) };
    },
  }),
  defineIndicator({
    key: 'rvi',
    name: 'Relative Vigor Index',
    shortName: 'RVI',
    aliases: ['RVGI'],
    category: 'momentum',
    description:
      'How far bars close above their opens compared with their ranges, with a signal line.',
    parameters: [definePeriod(10)],
    outputs: [defineValueOutput(SIGNED_UNIT_RANGE), { ...SIGNAL_OUTPUT, range: SIGNED_UNIT_RANGE }],
    warmUp: ([period]) => period + 6,
    formula: (candles, [period]) => computeRelativeVigor(candles, period),
  }),
  defineIndicator({
    key: 'bop',
    name: 'Balance of Power',
    shortName: 'BOP',
    category: 'momentum',
    description: "The move from open to close as a share of the bar's range, from -1 to 1.",
    outputs: [defineValueOutput(SIGNED_UNIT_RANGE)],
    warmUp: () => 0,
    formula: (candles) => ({ value: computeBalanceOfPower(candles) }),
  }),
];
