import { mean, meanBy, sumBy } from 'es-toolkit';

import { DAY_MS, findLowerBound, getDayStart, toExchangeDate } from '../market';

import type { EquitySeries } from './equity';
import type { MonthlyReturn, NetMetrics } from './report-schemas';
import { divideOrNull } from './trade-statistics';

const TRADING_DAYS_PER_YEAR = 252;
const DAYS_PER_YEAR = 365.25;
/** A year's candles span less than a year when it starts or ends on a weekend or holiday. */
const MIN_COVERED_DAYS_IN_YEAR = 358;

export interface DayEquity {
  dayStart: number;
  equity: number;
}

/** Returns the closing equity of each day that has bars. */
export function listDayEquities({ times, equity }: EquitySeries): DayEquity[] {
  const days: DayEquity[] = [];
  // Index 0 is the starting equity.
  let index = 1;
  while (index < times.length) {
    const dayStart = getDayStart(times[index]);
    index = findLowerBound(times, dayStart + DAY_MS);
    days.push({ dayStart, equity: equity[index - 1] });
  }
  return days;
}

/** The list ends with the day on which the equity is gone, after which a return has no meaning. */
function listDailyReturns(days: readonly DayEquity[], capital: number): number[] {
  const returns: number[] = [];
  let previousEquity = capital;
  for (const { equity } of days) {
    returns.push(equity / previousEquity - 1);
    if (equity <= 0) break;
    previousEquity = equity;
  }
  return returns;
}

export function calculateRiskRatios(
  days: readonly DayEquity[],
  capital: number,
): Pick<NetMetrics, 'sharpeRatio' | 'sortinoRatio'> {
  const returns = listDailyReturns(days, capital);
  if (returns.length < 2) return { sharpeRatio: null, sortinoRatio: null };
  const meanReturn = mean(returns);
  const variance = sumBy(returns, (value) => (value - meanReturn) ** 2) / (returns.length - 1);
  const downsideVariance = meanBy(returns, (value) => Math.min(value, 0) ** 2);
  const scaledMean = meanReturn * Math.sqrt(TRADING_DAYS_PER_YEAR);
  return {
    sharpeRatio: divideOrNull(scaledMean, Math.sqrt(variance)),
    sortinoRatio: divideOrNull(scaledMean, Math.sqrt(downsideVariance)),
  };
}

/** Returns the compound annual rate over the days covered, or null for a range under a year. */
export function calculateYearlyReturnPct(
  days: readonly DayEquity[],
  capital: number,
  requestedRangeMs: number,
): number | null {
  const lastDay = days.at(-1);
  if (!lastDay || Math.ceil(requestedRangeMs / DAY_MS) < Math.floor(DAYS_PER_YEAR)) return null;
  const coveredDayCount = (lastDay.dayStart - days[0].dayStart) / DAY_MS + 1;
  if (coveredDayCount < MIN_COVERED_DAYS_IN_YEAR) return null;
  const yearCount = Math.max(1, coveredDayCount / DAYS_PER_YEAR);
  return (Math.max(0, lastDay.equity / capital) ** (1 / yearCount) - 1) * 100;
}

export function listMonthlyReturns(days: readonly DayEquity[], capital: number): MonthlyReturn[] {
  const closingEquityByMonth = new Map(
    days.map(({ dayStart, equity }) => [
      toExchangeDate(dayStart).slice(0, 'yyyy-MM'.length),
      equity,
    ]),
  );
  let previousEquity = capital;
  return Array.from(closingEquityByMonth, ([month, equity]) => {
    const pnl = equity - previousEquity;
    previousEquity = equity;
    return { month, pnl, returnPct: (pnl / capital) * 100 };
  });
}
