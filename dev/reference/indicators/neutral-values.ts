/*
 * Where an oscillator would divide 0 by 0, the reference libraries give the bottom (or top) of its
 * scale and we give its neutral value. These functions derive the resulting difference from the
 * candles alone, without our kernels, so that those bars are compared instead of skipped.
 */

import type { Candles } from '@candlewright/core/market';
import { mean, range, sum } from 'es-toolkit';

/** Converts a reference series to the values we expect. `undefined` leaves a bar uncompared. */
export type Adjustment = (reference: number[], candles: Candles) => (number | undefined)[];

const ULTIMATE_WEIGHTS = [4, 2, 1];
/** The Fisher Transform retains 0.67 of a difference each bar, and 0.67^60 is about 4e-11. */
const FISHER_MEMORY_BARS = 60;

export const adjustRsi: Adjustment = (reference, { close }) =>
  reference.map((value, index) => value + (isConstant([close], index, index + 1) ? 50 : 0));

/** Smoothing is linear, so the smoothed difference is the difference of the smoothed lines. */
export function adjustStochastic(
  period: number,
  smoothingPeriods: number[],
  averageType: number,
): Adjustment {
  return (reference, { high, low }) => {
    const rawDifferences = reference.map((_, index): number =>
      isConstant([high, low], index, period) ? 50 : 0,
    );
    const differences = smoothingPeriods.reduce(
      (values, smoothingPeriod) => applySmoothing(values, smoothingPeriod, averageType),
      rawDifferences,
    );
    return reference.map((value, index) => value + differences[index]);
  };
}

/** RSI is constant wherever the close is. */
export function adjustStochasticRsi(
  period: number,
  smoothingPeriods: number[],
  averageType: number,
): Adjustment {
  return (reference, candles) =>
    adjustStochastic(
      period,
      smoothingPeriods,
      averageType,
    )(reference, { ...candles, high: candles.close, low: candles.close });
}

export function adjustWilliamsR(period: number): Adjustment {
  return (reference, { high, low }) =>
    reference.map((value, index) => value - (isConstant([high, low], index, period) ? 50 : 0));
}

export function adjustMoneyFlow(period: number): Adjustment {
  return (reference, { high, low, close, volume }) => {
    const getPrice = (index: number): number => high[index] + low[index] + close[index];
    const hasFlow = (index: number): boolean =>
      volume[index] > 0 && getPrice(index) !== getPrice(index - 1);
    return reference.map(
      (value, index) => value + (range(index - period + 1, index + 1).some(hasFlow) ? 0 : 50),
    );
  };
}

export function adjustUltimate(periods: number[]): Adjustment {
  return (reference, { high, low, close }) =>
    reference.map((value, index) => {
      const differences = periods.map((period, termIndex) => {
        const lacksRange =
          isConstant([high, low], index, period) && isConstant([close], index, period + 1);
        return lacksRange ? 50 * ULTIMATE_WEIGHTS[termIndex] : 0;
      });
      return value + sum(differences) / sum(ULTIMATE_WEIGHTS);
    });
}

/** The transform is not linear, so the bars that remember a window without range are left out. */
export function adjustFisher(period: number): Adjustment {
  return (reference, { high, low }) => {
    let lastConstantIndex = -Infinity;
    return reference.map((value, index) => {
      if (isConstant([high, low], index, period)) lastConstantIndex = index;
      return index - lastConstantIndex > FISHER_MEMORY_BARS ? value : undefined;
    });
  };
}

/** True if all `columns` hold one and the same value over the `period` bars up to `index`. */
function isConstant(columns: Float64Array[], index: number, period: number): boolean {
  if (index < period - 1) return false;
  return columns.every((column) =>
    column.subarray(index - period + 1, index + 1).every((value) => value === columns[0][index]),
  );
}

function applySmoothing(values: number[], period: number, averageType: number): number[] {
  if (averageType === 0) {
    return values.map((_, index) => mean(values.slice(Math.max(0, index - period + 1), index + 1)));
  }
  let ema = 0;
  return values.map((value) => (ema += (2 / (period + 1)) * (value - ema)));
}
