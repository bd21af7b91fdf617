import { sumBy } from 'es-toolkit';

import { type InstrumentId, toExchangeDate } from '../market';
import { calculateRequiredCapital, type PreparedInstrument, type SkipCounts } from '../simulation';
import type { Sizing } from '../strategies';

import type { BacktestRow, Coverage, Trade } from './report-schemas';
import { calculateMetrics } from './trade-statistics';

interface RowInput {
  instrumentId: InstrumentId;
  /** Undefined if the instrument has no bars in the range. */
  instrument: PreparedInstrument | undefined;
  sizing: Sizing;
  trades: readonly Trade[];
  skippedEntries: SkipCounts;
  maxDrawdownPct: number;
}

function getCoverage({ bars, steps }: PreparedInstrument): Coverage {
  return {
    from: toExchangeDate(bars.time[0]),
    to: toExchangeDate(steps.time[steps.time.length - 1]),
    barCount: bars.time.length,
  };
}

/** Returns the lowest close among the entry signals, or the last close if there is no signal. */
function findSizingPrice({ bars: { close }, entryBarIndices }: PreparedInstrument): number {
  if (entryBarIndices.length === 0) return close[close.length - 1];
  return entryBarIndices.reduce((lowest, barIndex) => Math.min(lowest, close[barIndex]), Infinity);
}

export function buildRow(input: RowInput): BacktestRow {
  const { instrumentId, instrument, sizing, trades, skippedEntries, maxDrawdownPct } = input;
  const totalPnlPct = sumBy(trades, (trade) => trade.pnlPct);
  return {
    instrumentId,
    coverage: instrument ? getCoverage(instrument) : null,
    metrics: calculateMetrics(trades, totalPnlPct, maxDrawdownPct),
    pnl: sumBy(trades, (trade) => trade.pnl),
    netPnl: sumBy(trades, (trade) => trade.netPnl),
    skippedEntries,
    requiredCapital: instrument
      ? calculateRequiredCapital(sizing, findSizingPrice(instrument) * instrument.lotSize)
      : null,
  };
}
