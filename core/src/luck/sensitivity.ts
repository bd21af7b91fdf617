import { CallError } from '../calls';
import { DAY_MS } from '../market';
import type { BacktestSettings } from '../metrics';
import {
  getMinuteHistoryStart,
  prepareBacktest,
  type PreparedBacktest,
  type SimulationMarket,
} from '../simulation';

import { type Baseline, simulateOutcome } from './baseline';
import { getCellLevels, type GridCell } from './level-grid';
import type { Outcome } from './luck-result';

export const IN_SAMPLE_PCT = 70;

/** Loads the market of the same backtest with an earlier end. */
export type MarketLoader = (endTime: number) => Promise<SimulationMarket>;

interface SplitBacktest {
  inSample: PreparedBacktest;
  outOfSample: PreparedBacktest;
}

/**
 * A 1D backtest follows a trailing stop on the minutes of its last year only. With an earlier end
 * those are other minutes, so that case alone cannot reuse `prepared`.
 */
async function truncateBacktest(
  prepared: PreparedBacktest,
  endTime: number,
  loadMarket: MarketLoader,
): Promise<PreparedBacktest> {
  const { rules, startTime } = prepared;
  const hasSameMinutes =
    getMinuteHistoryStart(rules, startTime, endTime) ===
    getMinuteHistoryStart(rules, startTime, prepared.endTime);
  return hasSameMinutes
    ? { ...prepared, endTime }
    : prepareBacktest(rules, await loadMarket(endTime), startTime);
}

/** Splits at the midnight after `IN_SAMPLE_PCT` of the days with bars. Null for a single day. */
export async function splitBacktest(
  { prepared, report: { days } }: Baseline,
  loadMarket: MarketLoader,
): Promise<SplitBacktest | null> {
  if (days.length < 2) return null;
  const inSampleDayCount = Math.round((days.length * IN_SAMPLE_PCT) / 100);
  const splitTime = days[inSampleDayCount - 1].dayStart + DAY_MS;
  return {
    inSample: await truncateBacktest(prepared, splitTime, loadMarket),
    outOfSample: { ...prepared, startTime: splitTime },
  };
}

/** Returns null if an ordinary backtest of the cell would be refused for too many trades. */
export function simulateCell(
  prepared: PreparedBacktest,
  settings: BacktestSettings,
  cell: GridCell,
): Outcome | null {
  const rules = { ...prepared.rules, ...getCellLevels(prepared.rules, cell) };
  try {
    return simulateOutcome({ ...prepared, rules }, settings);
  } catch (error) {
    if (error instanceof CallError) return null;
    throw error;
  }
}
