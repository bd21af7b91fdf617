import { createEvaluator, type EvaluationContext, type InstrumentEvaluation } from '..';
import { getNextTradingDay } from '../../calendar';
import { parseTime } from '../../calendar/__tests__/exchange-times';
import { SCHEDULES } from '../../calendar/__tests__/schedules';
import { type ConditionGroup, parseConditionGroup } from '../../conditions';
import {
  type Candles,
  createCandlesFromRows,
  getDayStart,
  type InstrumentId,
  MINUTE_MS,
  MINUTES_PER_BAR,
  type Timeframe,
} from '../../market';

export const STOCK_ID = 'NSE:INFY';
export const INDEX_ID = 'NSE:NIFTY 50';

/** A number is a bar that traded at that one price. */
export type BarSpec =
  number | { close: number; open?: number; high?: number; low?: number; volume?: number };

export type CandleStore = Record<InstrumentId, Partial<Record<Timeframe, Candles>>>;

function getNextBarStart(barStart: number, timeframe: Timeframe): number {
  const nextOpen = getNextTradingDay(SCHEDULES.stock, barStart).openTime;
  if (timeframe === '1D') return getDayStart(nextOpen);
  const barEnd = barStart + MINUTES_PER_BAR[timeframe] * MINUTE_MS;
  return barEnd < SCHEDULES.stock.getDay(barStart).closeTime ? barEnd : nextOpen;
}

/** Returns consecutive bars within the stock market's hours. */
export function createBars(timeframe: Timeframe, firstStart: string, specs: BarSpec[]): Candles {
  let nextStart = parseTime(firstStart);
  return createCandlesFromRows(
    specs.map((spec) => {
      const {
        close,
        open = close,
        high,
        low,
        volume = 1000,
      } = typeof spec === 'number' ? { close: spec } : spec;
      const time = nextStart;
      nextStart = getNextBarStart(time, timeframe);
      return [
        time,
        open,
        high ?? Math.max(open, close),
        low ?? Math.min(open, close),
        close,
        volume,
      ];
    }),
  );
}

export function parseGroup(text: string): ConditionGroup {
  const result = parseConditionGroup(text);
  if (!result.success) throw new Error(`Cannot parse "${text}": ${result.error.message}`);
  return result.data;
}

export function createContext(timeframe: Timeframe, store: CandleStore): EvaluationContext {
  return {
    timeframe,
    asOf: parseTime('2030-01-01'),
    getCandles: (instrumentId, candleTimeframe) => store[instrumentId]?.[candleTimeframe],
    getSchedule: (instrumentId) =>
      instrumentId.startsWith('MCX') ? SCHEDULES.gold : SCHEDULES.stock,
  };
}

export function evaluateStock(
  timeframe: Timeframe,
  store: CandleStore,
  overrides: Partial<EvaluationContext> = {},
): InstrumentEvaluation {
  return createEvaluator({ ...createContext(timeframe, store), ...overrides }).evaluateInstrument(
    STOCK_ID,
  );
}

export function listSignalIndexes(evaluation: InstrumentEvaluation, text: string): number[] {
  const signals = evaluation.computeSignals(parseGroup(text));
  return [...signals.keys()].filter((index) => signals[index] === 1);
}

/** Returns the operand's value on each bar, null where it is missing. */
export function listValues(
  evaluation: InstrumentEvaluation,
  operandText: string,
): (number | null)[] {
  const group = parseGroup(`${operandText} > 1`);
  return Array.from(
    evaluation.bars.time,
    (_time, index) => evaluation.captureSnapshots(group, index)[0].left,
  );
}
