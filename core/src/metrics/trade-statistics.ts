import { groupBy, maxBy, minBy, sum, sumBy } from 'es-toolkit';

import { EXIT_REASONS } from '../simulation';

import type { Metrics, NetMetrics, Trade } from './report-schemas';

/** Returns null where there is nothing to measure. */
export function divideOrNull(numerator: number | null, denominator: number | null): number | null {
  return numerator === null || !denominator ? null : numerator / denominator;
}

function calculateMean(values: readonly number[]): number | null {
  return divideOrNull(sum(values), values.length);
}

export function calculateMetrics(
  trades: readonly Trade[],
  totalPnlPct: number,
  maxDrawdownPct: number,
): Metrics {
  const pnlPcts = trades.map((trade) => trade.pnlPct);
  const gains = pnlPcts.filter((pnlPct) => pnlPct > 0);
  const losses = pnlPcts.filter((pnlPct) => pnlPct < 0);
  return {
    trades: trades.length,
    wins: gains.length,
    losses: losses.length,
    winRate: divideOrNull(gains.length * 100, trades.length),
    totalPnlPct,
    maxGainPct: maxBy(gains, (gain) => gain) ?? null,
    maxLossPct: minBy(losses, (loss) => loss) ?? null,
    avgGainPct: calculateMean(gains),
    avgLossPct: calculateMean(losses),
    maxDrawdownPct,
    avgHoldBars: calculateMean(trades.map((trade) => trade.holdBars)),
  };
}

function findLongestStreak(netPnls: readonly number[], sign: 1 | -1): number {
  let longest = 0;
  let current = 0;
  for (const netPnl of netPnls) {
    current = Math.sign(netPnl) === sign ? current + 1 : 0;
    longest = Math.max(longest, current);
  }
  return longest;
}

type NetTradeStatistics = Pick<
  NetMetrics,
  | 'pnl'
  | 'profitFactor'
  | 'expectancy'
  | 'payoffRatio'
  | 'longestWinStreak'
  | 'longestLossStreak'
  | 'exits'
>;

/** `trades` must be in the order in which they ended. */
export function calculateNetTradeStatistics(
  trades: readonly Pick<Trade, 'netPnl' | 'exitReason'>[],
): NetTradeStatistics {
  const netPnls = trades.map((trade) => trade.netPnl);
  const gains = netPnls.filter((netPnl) => netPnl > 0);
  const lossAmounts = netPnls.filter((netPnl) => netPnl < 0).map(Math.abs);
  const tradesByReason = groupBy(trades, (trade) => trade.exitReason);
  return {
    pnl: sum(netPnls),
    profitFactor: divideOrNull(sum(gains), sum(lossAmounts)),
    expectancy: calculateMean(netPnls),
    payoffRatio: divideOrNull(calculateMean(gains), calculateMean(lossAmounts)),
    longestWinStreak: findLongestStreak(netPnls, 1),
    longestLossStreak: findLongestStreak(netPnls, -1),
    exits: EXIT_REASONS.filter((reason) => reason in tradesByReason).map((reason) => ({
      reason,
      trades: tradesByReason[reason].length,
      pnl: sumBy(tradesByReason[reason], (trade) => trade.netPnl),
    })),
  };
}
