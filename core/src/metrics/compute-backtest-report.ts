import { compact, countBy, groupBy, keyBy, mapValues, sumBy } from 'es-toolkit';

import type { InstrumentId } from '../market';
import {
  prepareBacktest,
  type PreparedBacktest,
  simulateBacktest,
  type SimulationMarket,
  SKIP_REASONS,
  type SkipCounts,
} from '../simulation';
import type { StrategyRules } from '../strategies';

import { buildRow } from './build-row';
import type { BacktestSettings } from './comparisons';
import { describeTrade } from './describe-trade';
import { downsampleCurve } from './downsample-curve';
import { EquityLedger } from './equity';
import { calculateNetMetrics } from './net-metrics';
import { findNoTradeCause } from './no-trade-cause';
import { type DayEquity, listDayEquities } from './period-returns';
import type { BacktestRow, BacktestSummary, Coverage, Curve, Trade } from './report-schemas';
import { buildTimeline } from './timeline';
import { createCostCalculator } from './trade-costs';
import { calculateMetrics } from './trade-statistics';

const MAX_ACCOUNT_CURVE_POINTS = 600;
const MAX_INSTRUMENT_CURVE_POINTS = 200;

export interface BacktestInput extends BacktestSettings {
  rules: StrategyRules;
  /** Its `asOf` ends the range: midnight after the last date, or now if that is earlier. */
  market: SimulationMarket;
  /** Midnight at the start of the first date. */
  startTime: number;
}

export interface BacktestReport {
  summary: BacktestSummary;
  /** One for each of the strategy's instruments, in its order. */
  rows: BacktestRow[];
  /** In the order in which they ended. */
  trades: Trade[];
  /** The account in rupees, after costs. */
  netCurve: Curve;
  grossCurve: Curve;
  /** 100 plus the running P&L % before costs, for each instrument that has bars. */
  instrumentCurves: Partial<Record<InstrumentId, Curve>>;
  /** The account's closing equity after costs on each day that has bars, not downsampled. */
  days: DayEquity[];
}

function getMaxDrawdownPct(curve: Curve | undefined): number {
  return Math.max(0, ...(curve?.drawdownPct ?? []));
}

function mergeCoverage(rows: readonly BacktestRow[]): Coverage | null {
  const coverages = compact(rows.map((row) => row.coverage));
  if (coverages.length === 0) return null;
  return coverages.reduce((merged, { from, to, barCount }) => ({
    from: from < merged.from ? from : merged.from,
    to: to > merged.to ? to : merged.to,
    barCount: merged.barCount + barCount,
  }));
}

function sumSkippedEntries(rows: readonly BacktestRow[]): SkipCounts {
  const totals: SkipCounts = {};
  for (const reason of SKIP_REASONS) {
    const count = sumBy(rows, (row) => row.skippedEntries[reason] ?? 0);
    if (count > 0) totals[reason] = count;
  }
  return totals;
}

/** Simulates `prepared` and computes every metric. Throws a `CallError` for too many trades. */
export function computePreparedReport(
  prepared: PreparedBacktest,
  market: SimulationMarket,
  settings: BacktestSettings,
): BacktestReport {
  const { rules } = prepared;
  const { capital } = settings;
  const {
    trades: closedTrades,
    skipCounts,
    peakCapitalUsed,
  } = simulateBacktest(prepared, { capital });

  const instrumentsWithBars = prepared.instruments.filter(({ bars }) => bars.time.length > 0);
  const instrumentsById = keyBy(instrumentsWithBars, ({ instrumentId }) => instrumentId);
  const costs = closedTrades.map(createCostCalculator(rules, settings));
  const trades = closedTrades.map((trade, index) =>
    describeTrade(trade, rules.side, instrumentsById[trade.instrumentId], costs[index]),
  );
  const tradesById = groupBy(trades, ({ instrumentId }) => instrumentId);

  const ledger = new EquityLedger(buildTimeline(prepared), rules);
  const instrumentCurves = mapValues(instrumentsById, (instrument, instrumentId) => {
    const rowEquity = ledger.addInstrument(instrument, tradesById[instrumentId] ?? []);
    return downsampleCurve(rowEquity, MAX_INSTRUMENT_CURVE_POINTS);
  });
  const accountEquity = ledger.computeAccountEquity(capital);
  const days = listDayEquities(accountEquity.net);
  const grossCurve = downsampleCurve(accountEquity.gross, MAX_ACCOUNT_CURVE_POINTS);
  const netCurve = downsampleCurve(accountEquity.net, MAX_ACCOUNT_CURVE_POINTS);

  const rows = rules.instruments.map((instrumentId) =>
    buildRow({
      instrumentId,
      instrument: instrumentsById[instrumentId],
      sizing: rules.sizing,
      trades: tradesById[instrumentId] ?? [],
      skippedEntries: skipCounts.get(instrumentId) ?? {},
      maxDrawdownPct: getMaxDrawdownPct(instrumentCurves[instrumentId]),
    }),
  );
  const pnl = sumBy(rows, (row) => row.pnl);
  const marks = trades.flatMap((trade) => trade.marks);
  const summary: BacktestSummary = {
    metrics: calculateMetrics(trades, (pnl / capital) * 100, getMaxDrawdownPct(grossCurve)),
    pnl,
    net: calculateNetMetrics({
      prepared,
      settings,
      trades,
      costs,
      accountEquity,
      days,
      peakCapitalUsed,
    }),
    coverage: mergeCoverage(rows),
    isIncomplete: instrumentsWithBars.length < rows.length,
    skippedEntries: sumSkippedEntries(rows),
    markedTrades: countBy(marks, (mark) => mark),
    noTradeCause: trades.length === 0 ? findNoTradeCause(prepared, market, rows) : null,
  };
  return { summary, rows, trades, netCurve, grossCurve, instrumentCurves, days };
}

/**
 * Runs a backtest, from candles to every metric. Throws a `CallError` for an instrument that
 * cannot be traded, and for too many trades.
 */
export function computeBacktestReport({
  rules,
  market,
  startTime,
  ...settings
}: BacktestInput): BacktestReport {
  return computePreparedReport(prepareBacktest(rules, market, startTime), market, settings);
}
