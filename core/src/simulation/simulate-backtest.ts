import { CallError } from '../calls';
import { createEvaluator } from '../evaluation';
import { DAY_MS, getDayStart, type InstrumentId, isIntraday } from '../market';
import type { StrategyRules } from '../strategies';

import type { SkipReason } from './account';
import {
  type PreparedInstrument,
  prepareInstrument,
  type SimulationMarket,
} from './prepare-instrument';
import type { RunSettings } from './run-settings';
import { runSimulation } from './run-simulation';
import { createSimulationState } from './simulation-state';
import type { ClosedTrade } from './trade';

export const DEFAULT_CAPITAL = 1_000_000;
const MAX_BACKTEST_TRADES = 200_000;
const MINUTE_HISTORY_DAYS = 365;

/** To rerun with other stops, targets or entry signals, pass a copy with those fields replaced. */
export interface PreparedBacktest {
  rules: StrategyRules;
  startTime: number;
  endTime: number;
  /** In the strategy's order, less those that the market has no contract for. */
  instruments: readonly PreparedInstrument[];
}

export type BacktestOptions = Pick<RunSettings, 'capital'> &
  Partial<Pick<RunSettings, 'entersAtNextOpen' | 'exitsAtNextOpen'>>;

export type SkipCounts = Partial<Record<SkipReason, number>>;

export interface BacktestSimulation {
  /** In the order in which they ended. */
  trades: ClosedTrade[];
  skipCounts: ReadonlyMap<InstrumentId, SkipCounts>;
  peakCapitalUsed: number;
}

/** Returns the time from which a backtest needs minutes to follow its trades, or null for none. */
export function getMinuteHistoryStart(
  rules: Pick<StrategyRules, 'timeframe' | 'trailingSlPct'>,
  startTime: number,
  endTime: number,
): number | null {
  if (isIntraday(rules.timeframe)) return startTime;
  if (rules.trailingSlPct === undefined) return null;
  return Math.max(startTime, getDayStart(endTime) - MINUTE_HISTORY_DAYS * DAY_MS);
}

/**
 * Computes the signals from `startTime` to `market.asOf`.
 * Throws a `CallError` for an instrument that cannot be traded.
 */
export function prepareBacktest(
  rules: StrategyRules,
  market: SimulationMarket,
  startTime: number,
): PreparedBacktest {
  const evaluator = createEvaluator({ ...market, timeframe: rules.timeframe });
  const instruments = rules.instruments.flatMap((instrumentId) => {
    const contract = market.getContract(instrumentId);
    if (!contract) return [];
    const evaluation = evaluator.evaluateInstrument(instrumentId);
    return [
      prepareInstrument({
        rules,
        market,
        instrumentId,
        contract,
        evaluation,
        startTime,
      }),
    ];
  });
  return { rules, startTime, endTime: market.asOf, instruments };
}

/** Throws a `CallError` with advice as soon as the number of trades passes the limit. */
export function simulateBacktest(
  { rules, startTime, endTime, instruments }: PreparedBacktest,
  { capital, entersAtNextOpen = false, exitsAtNextOpen = false }: BacktestOptions,
): BacktestSimulation {
  const trades: ClosedTrade[] = [];
  const skipCounts = new Map<InstrumentId, SkipCounts>();
  let peakCapitalUsed = 0;

  const settings = {
    rules,
    capital,
    startTime,
    endTime,
    isFinal: true,
    entersAtNextOpen,
    exitsAtNextOpen,
  };
  runSimulation(instruments, settings, createSimulationState(), {
    onEntry(_run, _trade, _time, capitalInUse) {
      peakCapitalUsed = Math.max(peakCapitalUsed, capitalInUse);
    },
    onSkip({ instrument }, _candidate, reason) {
      const counts = skipCounts.get(instrument.instrumentId) ?? {};
      counts[reason] = (counts[reason] ?? 0) + 1;
      skipCounts.set(instrument.instrumentId, counts);
    },
    onExit(trade) {
      if (trades.push(trade) <= MAX_BACKTEST_TRADES) return;
      throw new CallError(
        'invalid',
        'This backtest makes more than 2,00,000 trades. Try a shorter range, fewer instruments, a longer time frame or a stricter entry condition.',
      );
    },
  });
  return { trades, skipCounts, peakCapitalUsed };
}
