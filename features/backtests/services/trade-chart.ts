import type { DateRange } from '@candlewright/core/backtests';
import {
  type Candles,
  compareTimeframes,
  DAY_MS,
  findLowerBound,
  getDayNumber,
  isIntraday,
  MINUTES_PER_BAR,
  sliceCandles,
  type Timeframe,
  TIMEFRAMES,
  toExchangeDate,
} from '@candlewright/core/market';
import { MAX_CHART_DAYS } from '@candlewright/core/market-data';
import type { Trade } from '@candlewright/core/metrics';

type ChartedTrade = Pick<Trade, 'entryTime' | 'entryPrice' | 'exitTime' | 'holdBars'>;

/** More candles than this are too thin to read on a phone. */
const MAX_HELD_BARS = 80;
const BARS_BEFORE_ENTRY = 30;
const BARS_AFTER_EXIT = 8;
const INTRADAY_MARGIN_DAYS = 4;
const DAILY_MARGIN_DAYS = 50;
/** Allows for a closing price outside its bar's range, and for another broker's candles. */
const PRICE_TOLERANCE = 0.02;

function chooseTimeframe(trade: ChartedTrade, strategyTimeframe: Timeframe): Timeframe {
  if (!isIntraday(strategyTimeframe)) return '1D';
  const heldMinutes = trade.holdBars * MINUTES_PER_BAR[strategyTimeframe];
  const dayCount =
    getDayNumber(trade.exitTime) - getDayNumber(trade.entryTime) + 1 + 2 * INTRADAY_MARGIN_DAYS;
  const timeframe = TIMEFRAMES.filter(isIntraday).find(
    (candidate) =>
      compareTimeframes(candidate, strategyTimeframe) >= 0 &&
      heldMinutes <= MAX_HELD_BARS * MINUTES_PER_BAR[candidate] &&
      dayCount <= MAX_CHART_DAYS[candidate],
  );
  return timeframe ?? '1D';
}

/** Returns the candles to request: the strategy's own, or longer ones if the trade would not fit. */
export function planTradeChart(
  trade: ChartedTrade,
  strategyTimeframe: Timeframe,
  asOf: number,
): DateRange & { timeframe: Timeframe } {
  const timeframe = chooseTimeframe(trade, strategyTimeframe);
  const marginMs = (isIntraday(timeframe) ? INTRADAY_MARGIN_DAYS : DAILY_MARGIN_DAYS) * DAY_MS;
  return {
    timeframe,
    from: toExchangeDate(trade.entryTime - marginMs),
    to: toExchangeDate(Math.min(trade.exitTime + marginMs, asOf - 1)),
  };
}

/** Returns the bars around `trade`, or null if they no longer contain its entry, as after a split. */
export function sliceAroundTrade(candles: Candles, trade: ChartedTrade): Candles | null {
  const findBarIndex = (time: number): number => findLowerBound(candles.time, time + 1) - 1;
  const entryIndex = findBarIndex(trade.entryTime);
  const containsEntry =
    entryIndex >= 0 &&
    trade.entryPrice >= candles.low[entryIndex] * (1 - PRICE_TOLERANCE) &&
    trade.entryPrice <= candles.high[entryIndex] * (1 + PRICE_TOLERANCE);
  if (!containsEntry) return null;
  return sliceCandles(
    candles,
    Math.max(0, entryIndex - BARS_BEFORE_ENTRY),
    findBarIndex(trade.exitTime) + 1 + BARS_AFTER_EXIT,
  );
}
