import { groupBy, meanBy } from 'es-toolkit';

import { findLowerBound } from '../market';
import type { Trade } from '../metrics';
import { calculateTradeValue } from '../simulation';

import type { Baseline } from './baseline';
import { TradeTable } from './trade-table';

/** Histories count as alike if their lengths round to the same tenth of the longest. */
const LENGTH_CLASS_COUNT = 10;

/** When the backtest entered one instrument, and when it could have. */
export interface EntryPattern {
  table: TradeTable;
  /** Each entry's row in `table`, as a fraction of the row count. */
  entryPositions: readonly number[];
  /** The mean of the trades' entry values, in rupees. */
  tradeValue: number;
}

function createEntryPattern(table: TradeTable, trades: readonly Trade[]): EntryPattern {
  if (trades.length === 0) return { table, entryPositions: [], tradeValue: 0 };
  const barIndices = new Float64Array(table.barIndices);
  const entryPositions = trades.map(({ entryBarTime }) => {
    const barIndex = findLowerBound(table.instrument.bars.time, entryBarTime);
    // The middle of a row's interval converts back to the same index despite rounding.
    return (findLowerBound(barIndices, barIndex) + 0.5) / table.rowCount;
  });
  const tradeValue = meanBy(trades, (trade) => calculateTradeValue(trade, trade.entryPrice));
  return { table, entryPositions, tradeValue };
}

/** Groups the instruments that can swap entries: those of one exchange with alike histories. */
export function groupEntryPatterns({ prepared, settings, report }: Baseline): EntryPattern[][] {
  const tradesById = groupBy(report.trades, ({ instrumentId }) => instrumentId);
  const patterns = prepared.instruments
    .map((instrument) => new TradeTable(prepared, instrument, settings.capital))
    .filter(({ rowCount }) => rowCount > 0)
    .map((table) => createEntryPattern(table, tradesById[table.instrument.instrumentId] ?? []));
  const maxRowCount = Math.max(...patterns.map(({ table }) => table.rowCount));
  return Object.values(
    groupBy(patterns, ({ table }) => {
      const lengthClass = Math.round((LENGTH_CLASS_COUNT * table.rowCount) / maxRowCount);
      return `${table.instrument.contract.exchange}/${lengthClass}`;
    }),
  );
}
