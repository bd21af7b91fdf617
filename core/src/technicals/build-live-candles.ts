import { type Candles, createCandlesFromRows } from '../market';

import type { Technicals } from './technicals-call';

export interface LivePrice {
  price: number;
  asOf: number;
}

/** Returns the chart's bars, with `livePrice` applied to the last one if it is newer and inside it. */
export function buildLiveCandles(
  { rows, asOf, formingBarCloseTime }: Pick<Technicals, 'rows' | 'asOf' | 'formingBarCloseTime'>,
  livePrice: LivePrice | undefined,
): Candles {
  const candles = createCandlesFromRows(rows);
  if (!livePrice || formingBarCloseTime === null) return candles;
  if (livePrice.asOf < asOf || livePrice.asOf >= formingBarCloseTime) return candles;

  const lastIndex = rows.length - 1;
  candles.close[lastIndex] = livePrice.price;
  candles.high[lastIndex] = Math.max(candles.high[lastIndex], livePrice.price);
  candles.low[lastIndex] = Math.min(candles.low[lastIndex], livePrice.price);
  return candles;
}
