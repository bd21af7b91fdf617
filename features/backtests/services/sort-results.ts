import { orderBy } from 'es-toolkit';

import type { InstrumentResult } from '@candlewright/core/backtests';

import { formatResultName } from './result-notes';

const SORT_VALUES = {
  name: formatResultName,
  trades: ({ metrics }) => metrics.trades,
  winRate: ({ metrics }) => metrics.winRate,
  pnl: ({ metrics }) => (metrics.trades > 0 ? metrics.totalPnlPct : null),
} satisfies Record<string, (result: InstrumentResult) => string | number | null>;

export interface ResultSort {
  column: keyof typeof SORT_VALUES;
  direction: 'asc' | 'desc';
}

/** Returns the sort after a tap on `column`: reversed if it is the current one. */
export function toggleSort(current: ResultSort, column: ResultSort['column']): ResultSort {
  if (column === current.column)
    return { column, direction: current.direction === 'asc' ? 'desc' : 'asc' };
  return { column, direction: column === 'name' ? 'asc' : 'desc' };
}

/** Rows without a value come last in either direction. */
export function sortResults(
  results: readonly InstrumentResult[],
  { column, direction }: ResultSort,
): InstrumentResult[] {
  const getValue = SORT_VALUES[column];
  return orderBy(results, [(result) => getValue(result) === null, getValue], ['asc', direction]);
}
