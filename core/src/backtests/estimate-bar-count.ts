import { compact, groupBy, sumBy } from 'es-toolkit';

import { REGULAR_CALENDARS } from '../calendar';
import { listDataRequirements } from '../evaluation';
import {
  DAY_MS,
  type InstrumentId,
  isIntraday,
  MINUTES_PER_BAR,
  parseExchangeDate,
  parseInstrumentId,
  parseTimeOfDay,
  type Timeframe,
} from '../market';
import { getMinuteHistoryStart } from '../simulation';
import type { StrategyRules } from '../strategies';

import type { DateRange } from './backtest-range';

const TRADING_DAYS_PER_CALENDAR_DAY = 250 / 365;

function countBars(instrumentId: InstrumentId, timeframe: Timeframe, durationMs: number): number {
  const tradingDayCount = (durationMs / DAY_MS) * TRADING_DAYS_PER_CALENDAR_DAY;
  if (!isIntraday(timeframe)) return tradingDayCount;
  const { open, close } = REGULAR_CALENDARS[parseInstrumentId(instrumentId).exchange].regularHours;
  return (
    (tradingDayCount * (parseTimeOfDay(close) - parseTimeOfDay(open))) / MINUTES_PER_BAR[timeframe]
  );
}

/** Counts the shortest bars read of each instrument, including those that only conditions name. */
export function estimateBarCount(rules: StrategyRules, { from, to }: DateRange): number {
  const startTime = parseExchangeDate(from);
  const endTime = parseExchangeDate(to) + DAY_MS;
  const minuteStartTime = getMinuteHistoryStart(rules, startTime, endTime) ?? endTime;
  const requirements = listDataRequirements(
    compact([rules.entry, rules.exit]),
    rules.timeframe,
    rules.instruments,
  );
  const requirementsById = groupBy(requirements, ({ instrumentId }) => instrumentId);

  return sumBy(Object.entries(requirementsById), ([instrumentId, charts]) => {
    const isTraded = rules.instruments.includes(instrumentId);
    return Math.max(
      isTraded ? countBars(instrumentId, '1m', endTime - minuteStartTime) : 0,
      ...charts.map(({ timeframe }) => countBars(instrumentId, timeframe, endTime - startTime)),
    );
  });
}
