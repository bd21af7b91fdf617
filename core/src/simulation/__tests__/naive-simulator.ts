import { sumBy } from 'es-toolkit';

import { formatTimeOfDay } from '../../calendar/__tests__/exchange-times';
import {
  getDayNumber,
  getMinuteOfDay,
  type IntradayTimeframe,
  MINUTE_MS,
  MINUTES_PER_BAR,
} from '../../market';

import { MINUTE_TIMES } from './random-scenario';
import { buildInput, ENTRY, ENTRY_AND_EXIT, EXIT, type Scenario } from './scenario';

interface Position {
  quantity: number;
  entryPrice: number;
  bestPrice: number;
}

interface NaiveTrade {
  instrumentId: string;
  quantity: number;
  entryPrice: number;
  exitPrice: number;
  exitReason: string;
}

/**
 * A second, deliberately plain statement of the rules: it visits every minute of every instrument
 * and shares no code with the simulator. Trades still open at the end are left out.
 */
export function simulateNaively(scenario: Scenario): NaiveTrade[] {
  const { rules, capital } = buildInput(scenario);
  const sign = rules.side === 'buy' ? 1 : -1;
  const isBetter = (price: number, other: number) => sign * (price - other) > 0;
  const trades: NaiveTrade[] = [];
  const exits: { day: number; pnl: number }[] = [];
  const haltedDays = new Set<number>();
  const stocks = rules.instruments.map((instrumentId) => ({
    instrumentId,
    minutes: scenario.candles[instrumentId]['1m']!,
    position: null as Position | null,
    lastPrice: NaN,
    barVolume: 0,
    hasExitedInBar: false,
    entryDays: [] as number[],
  }));
  type Stock = (typeof stocks)[number];

  function closePosition(stock: Stock, exitPrice: number, exitReason: string, day: number): void {
    if (!stock.position) return;
    const { quantity, entryPrice } = stock.position;
    trades.push({ instrumentId: stock.instrumentId, quantity, entryPrice, exitPrice, exitReason });
    exits.push({ day, pnl: sign * (exitPrice - entryPrice) * quantity });
    stock.position = null;
    stock.hasExitedInBar = true;
  }

  function followMinute(stock: Stock, index: number, day: number): void {
    const { minutes, position } = stock;
    stock.lastPrice = minutes.close[index];
    stock.barVolume += minutes.volume[index];
    if (!position) return;
    const open = minutes.open[index];
    const best = (sign > 0 ? minutes.high : minutes.low)[index];
    const worst = (sign > 0 ? minutes.low : minutes.high)[index];
    const target = position.entryPrice * (1 + (sign * rules.targetPct) / 100);
    const fixedStop = position.entryPrice * (1 - (sign * rules.stopLossPct) / 100);
    const trailingStop = position.bestPrice * (1 - (sign * (rules.trailingSlPct ?? NaN)) / 100);
    const [stop, stopReason] = isBetter(trailingStop, fixedStop)
      ? [trailingStop, 'trailing']
      : [fixedStop, 'stop'];

    if (!isBetter(open, stop)) closePosition(stock, open, stopReason, day);
    else if (!isBetter(target, open)) closePosition(stock, open, 'target', day);
    else if (!isBetter(worst, stop)) closePosition(stock, stop, stopReason, day);
    else if (!isBetter(target, best)) closePosition(stock, target, 'target', day);
    else if (isBetter(best, position.bestPrice)) position.bestPrice = best;
  }

  function attemptEntry(stock: Stock, day: number): void {
    const entryPrice = stock.lastPrice;
    const quantity = Math.floor((capital * rules.sizing.value) / 100 / entryPrice);
    const positions = stocks.flatMap(({ position }) => position ?? []);
    const capitalInUse = sumBy(positions, (position) => position.quantity * position.entryPrice);
    const entryCount = stock.entryDays.filter((entryDay) => entryDay === day).length;
    if (quantity === 0 || positions.length === rules.maxOpenTrades) return;
    if (capitalInUse + quantity * entryPrice > capital) return;
    if (entryCount === rules.maxEntriesPerDay || haltedDays.has(day)) return;
    stock.position = { quantity, entryPrice, bestPrice: entryPrice };
    stock.entryDays.push(day);
  }

  for (const time of MINUTE_TIMES) {
    const day = getDayNumber(time);
    const clock = formatTimeOfDay(time + MINUTE_MS);
    const isBarClose =
      getMinuteOfDay(time + MINUTE_MS) % MINUTES_PER_BAR[rules.timeframe as IntradayTimeframe] ===
      0;
    for (const stock of stocks) {
      const index = stock.minutes.time.indexOf(time);
      if (index >= 0) followMinute(stock, index, day);
      if (isBarClose && [EXIT, ENTRY_AND_EXIT].includes(stock.barVolume))
        closePosition(stock, stock.lastPrice, 'exit', day);
      if (!rules.holdOvernight && clock === rules.windowEnd)
        closePosition(stock, stock.lastPrice, 'window', day);
    }
    const dayPnl = sumBy(exits, (exit) => (exit.day === day ? exit.pnl : 0));
    if (rules.dailyLossLimit && dayPnl <= -rules.dailyLossLimit) haltedDays.add(day);
    if (!isBarClose) continue;
    for (const stock of stocks) {
      const isFree = !stock.position && !stock.hasExitedInBar;
      const isInWindow = rules.windowStart < clock && clock < rules.windowEnd;
      if (isFree && isInWindow && [ENTRY, ENTRY_AND_EXIT].includes(stock.barVolume))
        attemptEntry(stock, day);
      stock.barVolume = 0;
      stock.hasExitedInBar = false;
    }
  }
  return trades;
}
