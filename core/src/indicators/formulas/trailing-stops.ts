import type { Candles } from '../../market';
import type { IndicatorValues } from '../indicator-definition';
import { addScaledSeries, allocateMissing, computeHighest, computeLowest } from '../kernels';

import { computeAtr } from './bar-prices';

type TrailingStop = IndicatorValues<'value' | 'direction'>;

export function computeSupertrend(
  candles: Candles,
  period: number,
  multiplier: number,
): TrailingStop {
  const { high, low, close } = candles;
  const atr = computeAtr(candles, period);
  const value = allocateMissing(close.length);
  const direction = allocateMissing(close.length);
  let isUptrend = true;
  let previousUpper = Infinity;
  let previousLower = -Infinity;
  for (let index = period; index < close.length; index++) {
    const medianPrice = (high[index] + low[index]) / 2;
    let upper = medianPrice + multiplier * atr[index];
    let lower = medianPrice - multiplier * atr[index];
    if (close[index] > previousUpper) isUptrend = true;
    else if (close[index] < previousLower) isUptrend = false;
    else if (isUptrend) lower = Math.max(lower, previousLower);
    else upper = Math.min(upper, previousUpper);

    value[index] = isUptrend ? lower : upper;
    direction[index] = isUptrend ? 1 : -1;
    previousUpper = upper;
    previousLower = lower;
  }
  return { value, direction };
}

export function computeAtrTrailingStop(
  candles: Candles,
  period: number,
  multiplier: number,
): TrailingStop {
  const { close } = candles;
  const atr = computeAtr(candles, period);
  const value = allocateMissing(close.length);
  const direction = allocateMissing(close.length);
  let sign = 1;
  let stop = -Infinity;
  for (let index = period; index < close.length; index++) {
    const isReversal = sign * close[index] < sign * stop;
    if (isReversal) sign = -sign;
    const candidate = close[index] - sign * multiplier * atr[index];
    if (isReversal || sign * candidate > sign * stop) stop = candidate;
    value[index] = stop;
    direction[index] = sign;
  }
  return { value, direction };
}

export function computeParabolicSar(
  { high, low }: Candles,
  step: number,
  maxAcceleration: number,
): TrailingStop {
  const value = allocateMissing(high.length);
  const direction = allocateMissing(high.length);
  if (high.length < 2) return { value, direction };

  const initialAcceleration = Math.min(step, maxAcceleration);
  let isUptrend = low[0] - low[1] <= Math.max(0, high[1] - high[0]);
  let stop = isUptrend ? low[0] : high[0];
  let extreme = isUptrend ? high[1] : low[1];
  let acceleration = initialAcceleration;
  for (let index = 1; index < high.length; index++) {
    // The stop never enters the range of the last two bars. Bar 0 only seeds it.
    const previousIndex = Math.max(1, index - 1);
    const recentHigh = Math.max(high[index], high[previousIndex]);
    const recentLow = Math.min(low[index], low[previousIndex]);

    if (isUptrend ? low[index] <= stop : high[index] >= stop) {
      isUptrend = !isUptrend;
      stop = isUptrend ? Math.min(extreme, recentLow) : Math.max(extreme, recentHigh);
      extreme = isUptrend ? high[index] : low[index];
      acceleration = initialAcceleration;
    } else if (isUptrend ? high[index] > extreme : low[index] < extreme) {
      extreme = isUptrend ? high[index] : low[index];
      acceleration = Math.min(acceleration + step, maxAcceleration);
    }
    value[index] = stop;
    direction[index] = isUptrend ? 1 : -1;

    stop += acceleration * (extreme - stop);
    stop = isUptrend ? Math.min(stop, recentLow) : Math.max(stop, recentHigh);
  }
  return { value, direction };
}

export function computeChandelierExit(
  candles: Candles,
  period: number,
  multiplier: number,
): IndicatorValues<'long' | 'short'> {
  const atr = computeAtr(candles, period);
  return {
    long: addScaledSeries(computeHighest(candles.high, period), atr, -multiplier),
    short: addScaledSeries(computeLowest(candles.low, period), atr, multiplier),
  };
}
