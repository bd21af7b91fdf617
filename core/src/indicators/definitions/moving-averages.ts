import {
  computeAlma,
  computeDema,
  computeHma,
  computeKama,
  computeMcGinley,
  computeT3,
  computeTema,
  computeTrima,
  computeVidya,
  computeZlema,
} from '../formulas/averages';
import { computeHilbertTrendline, computeMama } from '../formulas/hilbert-transform';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
  type IndicatorParameter,
} from '../indicator-definition';
import {
  computeEma,
  computeSma,
  computeVwma,
  computeWilderAverage,
  computeWma,
  type PeriodKernel,
} from '../kernels';

import { definePriceOutput, PRICE_OUTPUT } from './outputs';
import { defineDecimal, defineMultiBarPeriod, defineMultiplier, definePeriod } from './parameters';
import { getEmaWarmUp, getWilderWarmUp } from './warm-up';

// An adaptive average forgets its seed slowly while the market moves sideways.
const ADAPTIVE_WARM_UP = 400;

interface AverageDeclaration extends IndicatorNaming {
  period: IndicatorParameter;
  getWarmUp: (period: number) => number;
  kernel: PeriodKernel;
}

function defineAverage({
  period,
  getWarmUp,
  kernel,
  ...naming
}: AverageDeclaration): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'average',
    parameters: [period],
    outputs: [PRICE_OUTPUT],
    acceptsSource: true,
    warmUp: ([barCount]) => getWarmUp(barCount),
    formula: ({ source }, [barCount]) => ({ value: kernel(source, barCount) }),
  });
}

export const MOVING_AVERAGES: readonly IndicatorDefinition[] = [
  defineAverage({
    key: 'sma',
    name: 'Simple Moving Average',
    shortName: 'SMA',
    aliases: ['MA', 'DMA', 'MovingAverage', 'Average', 'Avg'],
    description: 'The plain average of the last bars.',
    period: definePeriod(20),
    getWarmUp: (period) => period,
    kernel: computeSma,
  }),
  defineAverage({
    key: 'ema',
    name: 'Exponential Moving Average',
    shortName: 'EMA',
    description: 'An average that favours recent bars, so it turns sooner than the SMA.',
    period: definePeriod(20),
    getWarmUp: getEmaWarmUp,
    kernel: computeEma,
  }),
  defineAverage({
    key: 'wma',
    name: 'Weighted Moving Average',
    shortName: 'WMA',
    description: 'An average whose weights fall evenly from the newest bar to the oldest.',
    period: definePeriod(20),
    getWarmUp: (period) => period,
    kernel: computeWma,
  }),
  defineAverage({
    key: 'hma',
    name: 'Hull Moving Average',
    shortName: 'HMA',
    aliases: ['Hull'],
    description: 'A smooth average that follows the price with very little delay.',
    period: defineMultiBarPeriod(9),
    getWarmUp: (period) => period + Math.sqrt(period),
    kernel: computeHma,
  }),
  defineIndicator({
    key: 'vwma',
    name: 'Volume Weighted Moving Average',
    shortName: 'VWMA',
    category: 'average',
    description: 'An average in which bars with more volume count for more.',
    parameters: [definePeriod(20)],
    outputs: [PRICE_OUTPUT],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source, volume }, [period]) => ({ value: computeVwma(source, volume, period) }),
  }),
  defineAverage({
    key: 'smma',
    name: 'Smoothed Moving Average',
    shortName: 'SMMA',
    aliases: ['RMA', 'Wilder'],
    description: "Wilder's slow average, the one inside RSI and ATR.",
    period: definePeriod(14),
    getWarmUp: getWilderWarmUp,
    kernel: computeWilderAverage,
  }),
  defineAverage({
    key: 'dema',
    name: 'Double Exponential Moving Average',
    shortName: 'DEMA',
    description: 'An EMA corrected once for its own delay.',
    period: definePeriod(9),
    getWarmUp: (period) => getEmaWarmUp(period) + 2 * period,
    kernel: computeDema,
  }),
  defineAverage({
    key: 'tema',
    name: 'Triple Exponential Moving Average',
    shortName: 'TEMA',
    description: 'An EMA corrected twice for its own delay.',
    period: definePeriod(9),
    getWarmUp: (period) => getEmaWarmUp(period) + 4 * period,
    kernel: computeTema,
  }),
  defineAverage({
    key: 'trima',
    name: 'Triangular Moving Average',
    shortName: 'TRIMA',
    aliases: ['TMA'],
    description: 'A very smooth average that favours the middle of the period.',
    period: definePeriod(20),
    getWarmUp: (period) => period,
    kernel: computeTrima,
  }),
  defineAverage({
    key: 'zlema',
    name: 'Zero Lag Exponential Moving Average',
    shortName: 'ZLEMA',
    description: 'An EMA that adds recent momentum to make up for its delay.',
    period: definePeriod(20),
    getWarmUp: (period) => getEmaWarmUp(period) + period / 2,
    kernel: computeZlema,
  }),
  defineIndicator({
    key: 't3',
    name: 'Tillson T3',
    shortName: 'T3',
    category: 'average',
    description: 'An average smoothed six times over that still turns quickly.',
    parameters: [definePeriod(5), defineDecimal(0.7, 'Volume factor', 0, 1)],
    outputs: [PRICE_OUTPUT],
    acceptsSource: true,
    warmUp: ([period]) => 3 * getEmaWarmUp(period),
    formula: ({ source }, [period, factor]) => ({ value: computeT3(source, period, factor) }),
  }),
  defineIndicator({
    key: 'alma',
    name: 'Arnaud Legoux Moving Average',
    shortName: 'ALMA',
    category: 'average',
    description: 'An average with bell-shaped weights that peak near the newest bars.',
    parameters: [
      definePeriod(9),
      defineDecimal(0.85, 'Offset', 0, 1),
      defineMultiplier(6, 'Sigma'),
    ],
    outputs: [PRICE_OUTPUT],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period, offset, sigma]) => ({
      value: computeAlma(source, period, offset, sigma),
    }),
  }),
  defineAverage({
    key: 'kama',
    name: 'Kaufman Adaptive Moving Average',
    shortName: 'KAMA',
    description: 'An average that speeds up in a trend and flattens in a choppy market.',
    period: defineMultiBarPeriod(10),
    getWarmUp: (period) => ADAPTIVE_WARM_UP + 10 * period,
    kernel: computeKama,
  }),
  defineAverage({
    key: 'vidya',
    name: 'Variable Index Dynamic Average',
    shortName: 'VIDYA',
    description: 'An EMA that slows down when momentum is weak.',
    period: defineMultiBarPeriod(9),
    getWarmUp: (period) => 1.5 * Math.sqrt(period) * getEmaWarmUp(period),
    kernel: computeVidya,
  }),
  defineIndicator({
    key: 'mcGinley',
    name: 'McGinley Dynamic',
    shortName: 'McGinley',
    category: 'average',
    description: 'An average that follows falling prices faster than rising ones.',
    parameters: [definePeriod(14)],
    outputs: [PRICE_OUTPUT],
    warmUp: ([period]) => getWilderWarmUp(period),
    formula: ({ close }, [period]) => ({ value: computeMcGinley(close, period) }),
  }),
  defineIndicator({
    key: 'mama',
    name: 'MESA Adaptive Moving Average',
    shortName: 'MAMA',
    category: 'average',
    description: "An average that adapts to the market's cycle, with a slower line to cross.",
    parameters: [
      defineDecimal(0.5, 'Fast limit', 0.01, 0.99),
      defineDecimal(0.05, 'Slow limit', 0.01, 0.99),
    ],
    outputs: [definePriceOutput('mama', 'Fast line'), definePriceOutput('fama', 'Slow line')],
    acceptsSource: true,
    warmUp: (limits) => Math.max(ADAPTIVE_WARM_UP, 25 / Math.min(...limits)),
    formula: ({ source }, [fastLimit, slowLimit]) => computeMama(source, fastLimit, slowLimit),
  }),
  defineIndicator({
    key: 'htTrendline',
    name: 'Hilbert Trendline',
    shortName: 'HTTrendline',
    category: 'average',
    description: "The average price over the market's current cycle, whatever its length.",
    outputs: [PRICE_OUTPUT],
    acceptsSource: true,
    warmUp: () => ADAPTIVE_WARM_UP,
    formula: ({ source }) => ({ value: computeHilbertTrendline(source) }),
  }),
];
