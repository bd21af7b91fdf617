import {
  type BacktestInput,
  type BacktestReport,
  type BacktestSettings,
  calculateNetPnl,
  computePreparedReport,
} from '../metrics';
import {
  type BacktestOptions,
  prepareBacktest,
  type PreparedBacktest,
  simulateBacktest,
} from '../simulation';

import type { Outcome } from './luck-result';

/** The backtest being checked, with the signals that every variation of it reuses. */
export interface Baseline {
  prepared: PreparedBacktest;
  settings: BacktestSettings;
  report: BacktestReport;
}

export function computeBaseline({
  rules,
  market,
  startTime,
  ...settings
}: BacktestInput): Baseline {
  const prepared = prepareBacktest(rules, market, startTime);
  return { prepared, settings, report: computePreparedReport(prepared, market, settings) };
}

export function toReturnPct(pnl: number, capital: number): number {
  return (pnl / capital) * 100;
}

export function simulateOutcome(
  prepared: PreparedBacktest,
  settings: BacktestSettings & BacktestOptions,
): Outcome {
  const { trades } = simulateBacktest(prepared, settings);
  const netPnl = calculateNetPnl(trades, prepared.rules, settings);
  return { returnPct: toReturnPct(netPnl, settings.capital), tradeCount: trades.length };
}
