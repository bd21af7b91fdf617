import type { Candles } from '../../market';
import {
  addSeries,
  computeAbsolute,
  computeWilderAverage,
  divideSeries,
  subtractSeries,
} from '../kernels';

import { computeTrueRange } from './bar-prices';

export type MovementSide = 'plus' | 'minus';

/** Returns Wilder's average of one side's moves. Bar 0 counts as no move, as in TA-Lib. */
export function computeAverageMovement(
  { high, low }: Candles,
  side: MovementSide,
  period: number,
): Float64Array {
  const moves = new Float64Array(high.length);
  const isPlus = side === 'plus';
  for (let index = 1; index < moves.length; index++) {
    const upMove = high[index] - high[index - 1];
    const downMove = low[index - 1] - low[index];
    const move = isPlus ? upMove : downMove;
    const oppositeMove = isPlus ? downMove : upMove;
    if (move > oppositeMove && move > 0) moves[index] = move;
  }
  return computeWilderAverage(moves, period);
}

export function computeDirectionalIndicator(
  candles: Candles,
  side: MovementSide,
  period: number,
): Float64Array {
  const averageRange = computeWilderAverage(computeTrueRange(candles).fill(0, 0, 1), period);
  const averageMove = computeAverageMovement(candles, side, period);
  return divideSeries(averageMove, averageRange, { scale: 100, neutral: 0 }).fill(NaN, 0, period);
}

export function computeDx(candles: Candles, period: number): Float64Array {
  const plus = computeAverageMovement(candles, 'plus', period);
  const minus = computeAverageMovement(candles, 'minus', period);
  const spread = computeAbsolute(subtractSeries(plus, minus));
  const total = addSeries(plus, minus);
  return divideSeries(spread, total, { scale: 100, neutral: 0 }).fill(NaN, 0, period);
}

export function computeAdx(candles: Candles, period: number): Float64Array {
  return computeWilderAverage(computeDx(candles, period), period);
}
