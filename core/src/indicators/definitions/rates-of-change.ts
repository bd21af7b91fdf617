import { defineIndicator, type IndicatorDefinition } from '../indicator-definition';
import {
  addScaledSeries,
  addSeries,
  computeChange,
  computeEma,
  computePercentChange,
  computeSma,
  computeWma,
} from '../kernels';

import { definePercentOutput, defineValueOutput, SIGNAL_OUTPUT } from './outputs';
import { defineFastAndSlowPeriods, definePeriod } from './parameters';
import { getEmaWarmUp } from './warm-up';

const KST_ROC_PERIODS = [10, 15, 20, 30];
const KST_SMOOTHING_PERIODS = [10, 10, 10, 15];

interface KstParams {
  terms: { rocPeriod: number; smoothing: number; weight: number }[];
  signalPeriod: number;
}

function parseKstParams(params: readonly number[]): KstParams {
  const termCount = KST_ROC_PERIODS.length;
  return {
    terms: params.slice(0, termCount).map((rocPeriod, index) => ({
      rocPeriod,
      smoothing: params[termCount + index],
      weight: index + 1,
    })),
    signalPeriod: params[2 * termCount],
  };
}

export const RATE_OF_CHANGE_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'roc',
    name: 'Rate of Change',
    shortName: 'ROC',
    aliases: ['PercentChange'],
    category: 'momentum',
    description: 'The change over the period, in percent.',
    parameters: [definePeriod(9)],
    outputs: [definePercentOutput()],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => ({ value: computePercentChange(source, period) }),
  }),
  defineIndicator({
    key: 'momentum',
    name: 'Momentum',
    shortName: 'Momentum',
    aliases: ['MOM'],
    category: 'momentum',
    description: 'The change over the period, in rupees.',
    parameters: [definePeriod(10)],
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: ([period]) => period,
    formula: ({ source }, [period]) => ({ value: computeChange(source, period) }),
  }),
  defineIndicator({
    key: 'trix',
    name: 'TRIX',
    shortName: 'TRIX',
    category: 'momentum',
    description: 'The one-bar change of an EMA smoothed three times, in percent.',
    parameters: [definePeriod(15)],
    outputs: [definePercentOutput()],
    acceptsSource: true,
    warmUp: ([period]) => 2 * getEmaWarmUp(period),
    formula: ({ source }, [period]) => {
      const smoothed = computeEma(computeEma(computeEma(source, period), period), period);
      return { value: computePercentChange(smoothed) };
    },
  }),
  defineIndicator({
    key: 'kst',
    name: 'Know Sure Thing',
    shortName: 'KST',
    category: 'momentum',
    description: 'Four smoothed rates of change in one line, with a signal line.',
    parameters: [
      ...KST_ROC_PERIODS.map((period, index) => definePeriod(period, `ROC period ${index + 1}`)),
      ...KST_SMOOTHING_PERIODS.map((period, index) =>
        definePeriod(period, `Smoothing ${index + 1}`),
      ),
      definePeriod(9, 'Signal period'),
    ],
    outputs: [defineValueOutput(), SIGNAL_OUTPUT],
    acceptsSource: true,
    warmUp: (params) => {
      const { terms, signalPeriod } = parseKstParams(params);
      return Math.max(...terms.map((term) => term.rocPeriod + term.smoothing)) + signalPeriod;
    },
    formula: ({ source }, params) => {
      const { terms, signalPeriod } = parseKstParams(params);
      let value: Float64Array = new Float64Array(source.length);
      for (const { rocPeriod, smoothing, weight } of terms) {
        const smoothedRoc = computeSma(computePercentChange(source, rocPeriod), smoothing);
        value = addScaledSeries(value, smoothedRoc, weight);
      }
      return { value, signal: computeSma(value, signalPeriod) };
    },
  }),
  defineIndicator({
    key: 'coppock',
    name: 'Coppock Curve',
    shortName: 'Coppock',
    category: 'momentum',
    description: 'A slow momentum line; investors watch for it to turn up from below zero.',
    parameters: [definePeriod(10, 'Smoothing'), ...defineFastAndSlowPeriods(11, 14)],
    outputs: [defineValueOutput()],
    acceptsSource: true,
    warmUp: ([smoothing, fast, slow]) => smoothing + Math.max(fast, slow),
    formula: ({ source }, [smoothing, fast, slow]) => {
      const total = addSeries(
        computePercentChange(source, fast),
        computePercentChange(source, slow),
      );
      return { value: computeWma(total, smoothing) };
    },
  }),
];
