import { computeTypicalPrice } from '../formulas/bar-prices';
import {
  computeAverageSpread,
  computePercentSpread,
  computePositiveShare,
} from '../formulas/oscillators';
import {
  applyPriceDirection,
  computeAccumulationDistribution,
  computeEaseOfMovement,
  computeMoneyFlowVolume,
  computeVolumeIndex,
} from '../formulas/volume-flows';
import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import {
  computeChange,
  computeCumulativeSum,
  computeEma,
  computePercentChange,
  computeRollingSum,
  computeSma,
  divideSeries,
  lagSeries,
  maskBefore,
  multiplySeries,
  scaleSeries,
  smoothExponentially,
} from '../kernels';

import {
  definePercentOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PERCENT_RANGE,
  SIGNED_UNIT_RANGE,
} from './outputs';
import { defineFastAndSlowPeriods, definePeriod } from './parameters';
import { getEmaWarmUp } from './warm-up';

// A running total never settles: its level depends on the first bar, and only its moves matter.
const RUNNING_TOTAL_WARM_UP = 1;
const EASE_OF_MOVEMENT_VOLUME_UNIT = 10_000;

export const VOLUME_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'obv',
    name: 'On Balance Volume',
    shortName: 'OBV',
    category: 'volume',
    description: 'A running total that adds volume on up bars and subtracts it on down bars.',
    outputs: [defineValueOutput()],
    warmUp: () => RUNNING_TOTAL_WARM_UP,
    formula: ({ close, volume }) => ({
      value: computeCumulativeSum(applyPriceDirection(volume, close), volume[0]),
    }),
  }),
  defineIndicator({
    key: 'mfi',
    name: 'Money Flow Index',
    shortName: 'MFI',
    category: 'volume',
    description: 'Like RSI, but weighted by volume; under 20 is oversold, over 80 overbought.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput(PERCENT_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => {
      const price = computeTypicalPrice(candles);
      const flow = applyPriceDirection(multiplySeries(price, candles.volume), price);
      return { value: computePositiveShare(flow, period) };
    },
  }),
  defineIndicator({
    key: 'relativeVolume',
    name: 'Relative Volume',
    shortName: 'RVOL',
    category: 'volume',
    description: "This bar's volume as a multiple of the average of the bars before it.",
    parameters: [definePeriod(20)],
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: ([period]) => period,
    formula: ({ volume }, [period]) => ({
      value: divideSeries(volume, lagSeries(computeSma(volume, period))),
    }),
  }),
  defineIndicator({
    key: 'cmf',
    name: 'Chaikin Money Flow',
    shortName: 'CMF',
    category: 'volume',
    description: 'Positive when recent volume came on bars that closed near their highs.',
    parameters: [definePeriod(20)],
    outputs: [defineValueOutput(SIGNED_UNIT_RANGE)],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => {
      const flow = computeRollingSum(computeMoneyFlowVolume(candles), period);
      return { value: divideSeries(flow, computeRollingSum(candles.volume, period)) };
    },
  }),
  defineIndicator({
    key: 'adl',
    name: 'Accumulation Distribution Line',
    shortName: 'ADL',
    aliases: ['AD', 'AccDist'],
    category: 'volume',
    description: 'A running total of volume, weighted by where each bar closed in its range.',
    outputs: [defineValueOutput()],
    warmUp: () => RUNNING_TOTAL_WARM_UP,
    formula: (candles) => ({ value: computeAccumulationDistribution(candles) }),
  }),
  defineIndicator({
    key: 'chaikinOsc',
    name: 'Chaikin Oscillator',
    shortName: 'ChaikinOsc',
    aliases: ['ADOSC'],
    category: 'volume',
    description: 'A fast EMA of the Accumulation Distribution Line minus a slow one.',
    parameters: defineFastAndSlowPeriods(3, 10),
    outputs: [defineValueOutput()],
    warmUp: (periods) => getEmaWarmUp(Math.max(...periods)),
    formula: (candles, periods) => {
      // As in TA-Lib, these EMAs start from the first value instead of from a mean.
      const spread = computeAverageSpread(
        computeAccumulationDistribution(candles),
        periods,
        (values, period) => smoothExponentially(values, 2 / (period + 1), 1),
      );
      return { value: maskBefore(spread, Math.max(...periods) - 1) };
    },
  }),
  defineIndicator({
    key: 'forceIndex',
    name: 'Elder Force Index',
    shortName: 'ForceIndex',
    aliases: ['EFI'],
    category: 'volume',
    description: "Each bar's price change times its volume, smoothed.",
    parameters: [definePeriod(13)],
    outputs: [defineValueOutput()],
    warmUp: ([period]) => getEmaWarmUp(period),
    formula: ({ close, volume }, [period]) => ({
      value: computeEma(multiplySeries(computeChange(close), volume), period),
    }),
  }),
  defineIndicator({
    key: 'volumeOsc',
    name: 'Volume Oscillator',
    shortName: 'VolumeOsc',
    aliases: ['PVO'],
    category: 'volume',
    description: 'How far a fast EMA of volume is above a slow one, in percent.',
    parameters: defineFastAndSlowPeriods(12, 26),
    outputs: [definePercentOutput({ min: -100, max: Infinity })],
    warmUp: (periods) => getEmaWarmUp(Math.max(...periods)),
    formula: ({ volume }, periods) => ({
      value: computePercentSpread(volume, periods, computeEma),
    }),
  }),
  defineIndicator({
    key: 'pvt',
    name: 'Price Volume Trend',
    shortName: 'PVT',
    aliases: ['VPT'],
    category: 'volume',
    description: "A running total of volume times each bar's return.",
    outputs: [defineValueOutput()],
    warmUp: () => RUNNING_TOTAL_WARM_UP,
    formula: ({ close, volume }) => {
      const returns = scaleSeries(computePercentChange(close), 1 / 100);
      return { value: computeCumulativeSum(multiplySeries(returns, volume)) };
    },
  }),
  defineIndicator({
    key: 'pvi',
    name: 'Positive Volume Index',
    shortName: 'PVI',
    category: 'volume',
    description: 'Starts at 1,000 and follows the price only on bars where volume rose.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => RUNNING_TOTAL_WARM_UP,
    formula: (candles) => ({ value: computeVolumeIndex(candles, 1) }),
  }),
  defineIndicator({
    key: 'nvi',
    name: 'Negative Volume Index',
    shortName: 'NVI',
    category: 'volume',
    description: 'Starts at 1,000 and follows the price only on bars where volume fell.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => RUNNING_TOTAL_WARM_UP,
    formula: (candles) => ({ value: computeVolumeIndex(candles, -1) }),
  }),
  defineIndicator({
    key: 'eom',
    name: 'Ease of Movement',
    shortName: 'EOM',
    aliases: ['EMV'],
    category: 'volume',
    description: 'High when the price rises on little volume, and low when it falls on little.',
    parameters: [definePeriod(14)],
    outputs: [defineValueOutput()],
    warmUp: ([period]) => period,
    formula: (candles, [period]) => ({
      value: computeEaseOfMovement(candles, period, EASE_OF_MOVEMENT_VOLUME_UNIT),
    }),
  }),
];
