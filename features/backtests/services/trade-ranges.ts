import { range, sumBy, takeWhile } from 'es-toolkit';

import { getPageIndex, type InstrumentResult, type TradeOrder } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

/** The trades [`startIndex`, `endIndex`) of one stored order. */
export interface TradeRange {
  order: TradeOrder;
  startIndex: number;
  endIndex: number;
}

function countTrades(results: readonly InstrumentResult[]): number {
  return sumBy(results, ({ metrics }) => metrics.trades);
}

/** Returns the range of all trades if `instrumentId` is omitted. */
export function getTradeRange(
  results: readonly InstrumentResult[],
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

/** Returns the row that the trade with `tradeIndex` belongs to, if there is such a trade. */
export function findResultOfTrade(
  results: readonly InstrumentResult[],
  tradeIndex: number,
): InstrumentResult | undefined {
  if (!Number.isInteger(tradeIndex)) return undefined;
  return results.find(({ instrumentId }) => {
    const { startIndex, endIndex } = getTradeRange(results, instrumentId);
    return startIndex <= tradeIndex && tradeIndex < endIndex;
  });
}
