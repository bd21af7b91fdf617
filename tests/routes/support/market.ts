import { range, round } from 'es-toolkit';

import { getMarketSchedule, REGULAR_CALENDARS } from '@candlewright/core/calendar';
import { createEvaluator } from '@candlewright/core/evaluation';
import {
  type CandleRow,
  createCandlesFromRows,
  DAY_MS,
  getDayStart,
  type Instrument,
  parseExchangeDate,
} from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';
import type { SimulationMarket } from '@candlewright/core/simulation';

/** A Wednesday, during market hours. */
export const NOW = Date.parse('2026-12-09T11:00:00+05:30');
export const HISTORY_START = parseExchangeDate('2026-06-01');
export const FEED_SOURCE: FeedSource = { broker: 'kite', owner: 'user' };

export const STOCK: Instrument = {
  id: 'NSE:RELIANCE',
  exchange: 'NSE',
  symbol: 'RELIANCE',
  name: 'Reliance Industries',
  type: 'equity',
  lotSize: 1,
  tickSize: 0.05,
};

const SCHEDULE = getMarketSchedule(REGULAR_CALENDARS, STOCK);

/** A rising wave, so that trades reach both their stops and their targets. */
function calculatePrice(dayIndex: number): number {
  return round(1000 + 2 * dayIndex + 60 * Math.sin(dayIndex / 3), 1);
}

export const DAY_ROWS = range(HISTORY_START, getDayStart(NOW), DAY_MS)
  .filter((time) => SCHEDULE.getDay(time).isTradingDay)
  .map((time, dayIndex): CandleRow => {
    const open = calculatePrice(dayIndex);
    const close = calculatePrice(dayIndex + 1);
    return [time, open, Math.max(open, close) + 2, Math.min(open, close) - 2, close, 500_000];
  });

export const DAY_CANDLES = createCandlesFromRows(DAY_ROWS);
export const LAST_CLOSE = DAY_CANDLES.close.at(-1)!;

export const MARKET: SimulationMarket = {
  asOf: getDayStart(NOW),
  getSchedule: () => SCHEDULE,
  getCandles: (_instrumentId, timeframe) => (timeframe === '1D' ? DAY_CANDLES : undefined),
  getContract: () => STOCK,
};

export const EVALUATOR = createEvaluator({ ...MARKET, timeframe: '1D' });
