import { range, sumBy, takeWhile } from 'es-toolkit';

import { type FinishedBacktest, getPageIndex, type TradeOrder } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

/** The trades [`startIndex`, `endIndex`) of one stored order. */
export interface TradeRange {
  order: TradeOrder;
  startIndex: number;
  endIndex: number;
}

function countTrades(results: FinishedBacktest['results']): number {
  return sumBy(results, ({ metrics }) => metrics.trades);
}

/** Returns the range of all trades if `instrumentId` is omitted. */
export function getTradeRange(
  results: FinishedBacktest['results'],
  instrumentId?: InstrumentId,
): TradeRange {
  if (!instrumentId)
    return { order: 'tradesByTime', startIndex: 0, endIndex: countTrades(results) };
  const startIndex = countTrades(
    takeWhile(results, (result) => result.instrumentId !== instrumentId),
  );
  const tradeCount = countTrades(results.filter((result) => result.instrumentId === instrumentId));
  return { order: 'tradesByInstrument', startIndex, endIndex: startIndex + tradeCount };
}

export function listPageIndices({ startIndex, endIndex }: TradeRange): number[] {
  return startIndex < endIndex
    ? range(getPageIndex(startIndex), getPageIndex(endIndex - 1) + 1)
    : [];
}
