import { computeRange, computeTypicalPrice } from '../formulas/bar-prices';
import { computePreviousDayValue } from '../formulas/day-values';
import {
  defineIndicator,
  type FormulaInput,
  type IndicatorDefinition,
  type IndicatorOutput,
  type IndicatorValues,
} from '../indicator-definition';
import {
  addScaledSeries,
  addSeries,
  computeAbsolute,
  computeMidpoint,
  divideSeries,
  subtractSeries,
} from '../kernels';

import { defineOutput, definePriceOutput, NON_NEGATIVE_RANGE } from './outputs';
import { getPreviousDayWarmUp } from './warm-up';

const LEVEL_OUTPUTS = (['r1', 'r2', 'r3', 's1', 's2', 's3'] as const).map(defineLevelOutput);
const PIVOT_OUTPUTS = [definePriceOutput('pp', 'Pivot'), ...LEVEL_OUTPUTS];

function defineLevelOutput<Field extends string>(field: Field): IndicatorOutput<Field> {
  return definePriceOutput(field, field.toUpperCase());
}

function summarisePreviousDay(
  input: FormulaInput,
): IndicatorValues<'high' | 'low' | 'close' | 'pivot' | 'range'> {
  const day = {
    high: computePreviousDayValue(input, 'high'),
    low: computePreviousDayValue(input, 'low'),
    close: computePreviousDayValue(input, 'close'),
  };
  return { ...day, pivot: computeTypicalPrice(day), range: computeRange(day) };
}

export const PIVOT_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'pivot',
    name: 'Pivot Points',
    shortName: 'Pivot',
    aliases: ['Pivots', 'PivotPoint', 'ClassicPivot'],
    category: 'session',
    description: "Today's classic support and resistance levels, from the previous day's prices.",
    outputs: PIVOT_OUTPUTS,
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (input) => {
      const { high, low, pivot, range } = summarisePreviousDay(input);
      const r1 = addSeries(pivot, subtractSeries(pivot, low));
      const s1 = addSeries(pivot, subtractSeries(pivot, high));
      return {
        pp: pivot,
        r1,
        r2: addSeries(pivot, range),
        r3: addSeries(r1, range),
        s1,
        s2: subtractSeries(pivot, range),
        s3: subtractSeries(s1, range),
      };
    },
  }),
  defineIndicator({
    key: 'cpr',
    name: 'Central Pivot Range',
    shortName: 'CPR',
    category: 'session',
    description:
      "A zone around today's pivot; traders read a narrow one as a sign of a trending day.",
    outputs: [
      definePriceOutput('pivot', 'Pivot'),
      definePriceOutput('top', 'Top'),
      definePriceOutput('bottom', 'Bottom'),
      { ...defineOutput('width', 'Width', NON_NEGATIVE_RANGE), unit: 'percent' },
    ],
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (input) => {
      const { high, low, pivot } = summarisePreviousDay(input);
      const halfWidth = computeAbsolute(subtractSeries(pivot, computeMidpoint(high, low)));
      return {
        pivot,
        top: addSeries(pivot, halfWidth),
        bottom: subtractSeries(pivot, halfWidth),
        width: divideSeries(halfWidth, pivot, { scale: 200 }),
      };
    },
  }),
  defineIndicator({
    key: 'camarilla',
    name: 'Camarilla Pivots',
    shortName: 'Camarilla',
    category: 'session',
    description:
      "Levels around the previous day's close: R3 and S3 for turns, R4 and S4 for breakouts.",
    outputs: (['r1', 'r2', 'r3', 'r4', 's1', 's2', 's3', 's4'] as const).map(defineLevelOutput),
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (input) => {
      const { close, range } = summarisePreviousDay(input);
      const computeLevel = (divisor: number): Float64Array =>
        addScaledSeries(close, range, 1.1 / divisor);
      return {
        r1: computeLevel(12),
        r2: computeLevel(6),
        r3: computeLevel(4),
        r4: computeLevel(2),
        s1: computeLevel(-12),
        s2: computeLevel(-6),
        s3: computeLevel(-4),
        s4: computeLevel(-2),
      };
    },
  }),
  defineIndicator({
    key: 'fibPivot',
    name: 'Fibonacci Pivots',
    shortName: 'FibPivot',
    category: 'session',
    description: "Levels at 38.2%, 61.8% and 100% of the previous day's range from the pivot.",
    outputs: PIVOT_OUTPUTS,
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (input) => {
      const { pivot, range } = summarisePreviousDay(input);
      const computeLevel = (ratio: number): Float64Array => addScaledSeries(pivot, range, ratio);
      return {
        pp: pivot,
        r1: computeLevel(0.382),
        r2: computeLevel(0.618),
        r3: computeLevel(1),
        s1: computeLevel(-0.382),
        s2: computeLevel(-0.618),
        s3: computeLevel(-1),
      };
    },
  }),
];
