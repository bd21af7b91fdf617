import { groupBy, meanBy } from 'es-toolkit';

import { findLowerBound } from '../market';
import type { Trade } from '../metrics';
import {
  calculateTradeValue,
  listEligibleBarIndices,
  type PreparedInstrument,
} from '../simulation';

import type { Baseline } from './baseline';

/** Histories count as alike if their lengths round to the same tenth of the longest. */
const LENGTH_CLASS_COUNT = 10;

/** When the backtest entered one instrument, and when it could have. */
export interface EntryPattern {
  instrument: PreparedInstrument;
  eligibleBarIndices: Int32Array;
  /** Each entry's position among the eligible bars, as a fraction of their number. */
  entryPositions: readonly number[];
  /** The mean of the trades' entry values, in rupees. */
  tradeValue: number;
}

function createEntryPattern(
  { prepared, settings }: Baseline,
  instrument: PreparedInstrument,
  trades: readonly Trade[],
): EntryPattern {
  const eligibleBarIndices = listEligibleBarIndices(prepared, instrument, settings.capital);
  const eligibleTimes = new Float64Array(eligibleBarIndices).map(
    (barIndex) => instrument.bars.time[barIndex],
  );
  return {
    instrument,
    eligibleBarIndices,
    // The middle of a bar's interval converts back to the same index despite rounding.
    entryPositions: trades.map(
      ({ entryBarTime }) =>
        (findLowerBound(eligibleTimes, entryBarTime) + 0.5) / eligibleTimes.length,
    ),
    tradeValue:
      trades.length > 0
        ? meanBy(trades, (trade) => calculateTradeValue(trade, trade.entryPrice))
        : 0,
  };
}

/** Groups the instruments that can swap entries: those of one exchange with alike histories. */
export function groupEntryPatterns(baseline: Baseline): EntryPattern[][] {
  const tradesById = groupBy(baseline.report.trades, ({ instrumentId }) => instrumentId);
  const patterns = baseline.prepared.instruments
    .map((instrument) =>
      createEntryPattern(baseline, instrument, tradesById[instrument.instrumentId] ?? []),
    )
    .filter(({ eligibleBarIndices }) => eligibleBarIndices.length > 0);
  const maxLength = Math.max(
    ...patterns.map(({ eligibleBarIndices }) => eligibleBarIndices.length),
  );
  return Object.values(
    groupBy(patterns, ({ instrument, eligibleBarIndices }) => {
      const lengthClass = Math.round((LENGTH_CLASS_COUNT * eligibleBarIndices.length) / maxLength);
      return `${instrument.contract.exchange}/${lengthClass}`;
    }),
  );
}
