import { sumBy } from 'es-toolkit';

import { sumCharges } from '../charges';
import type { PreparedBacktest } from '../simulation';

import {
  type BacktestSettings,
  calculateBuyAndHoldReturnPct,
  calculateNextOpenReturnPct,
} from './comparisons';
import { analyseDrawdowns } from './drawdown';
import type { AccountEquity } from './equity';
import {
  calculateRiskRatios,
  calculateYearlyReturnPct,
  type DayEquity,
  listMonthlyReturns,
} from './period-returns';
import type { NetMetrics, Trade } from './report-schemas';
import type { TradeCosts } from './trade-costs';
import { calculateNetTradeStatistics, divideOrNull } from './trade-statistics';

interface NetMetricsInput {
  prepared: PreparedBacktest;
  settings: BacktestSettings;
  trades: readonly Trade[];
  costs: readonly TradeCosts[];
  accountEquity: AccountEquity;
  days: readonly DayEquity[];
  peakCapitalUsed: number;
}

export function calculateNetMetrics(input: NetMetricsInput): NetMetrics {
  const { prepared, settings, trades, costs, accountEquity, days, peakCapitalUsed } = input;
  const { capital } = settings;
  const statistics = calculateNetTradeStatistics(trades);
  const { maxDrawdown, longestRecovery } = analyseDrawdowns(accountEquity.net);
  const yearlyReturnPct = calculateYearlyReturnPct(
    days,
    capital,
    prepared.endTime - prepared.startTime,
  );
  return {
    ...statistics,
    ...calculateRiskRatios(days, capital),
    returnPct: (statistics.pnl / capital) * 100,
    yearlyReturnPct,
    nextOpenReturnPct: calculateNextOpenReturnPct(prepared, settings),
    buyAndHoldReturnPct: calculateBuyAndHoldReturnPct(prepared, settings),
    maxDrawdown,
    longestRecovery,
    calmarRatio: divideOrNull(yearlyReturnPct, maxDrawdown?.depthPct ?? null),
    timeInMarketPct: accountEquity.timeInMarketPct,
    peakCapitalUsed,
    charges: sumCharges(costs.map(({ charges }) => charges)),
    slippage: sumBy(costs, ({ slippage }) => slippage),
    months: listMonthlyReturns(days, capital),
  };
}
