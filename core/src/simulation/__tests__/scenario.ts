import {
  advanceSimulation,
  type BacktestOptions,
  createSimulationState,
  type ExpiryRecord,
  prepareBacktest,
  simulateBacktest,
  type SimulationEvent,
  type SimulationMarket,
  simulationStateSchema,
} from '..';
import { findFuturesContract } from '../../brokers';
import { getMarketSchedule, getNextTradingDay, REGULAR_CALENDARS } from '../../calendar';
import { parseTime } from '../../calendar/__tests__/exchange-times';
import type { ConditionGroup } from '../../conditions';
import {
  type Candles,
  createCandlesFromRows,
  type Instrument,
  type InstrumentId,
  MINUTE_MS,
  parseInstrumentId,
  type Timeframe,
} from '../../market';
import type { StrategyRules } from '../../strategies';

// A bar's volume carries its signals, which leaves its prices free.
export const ENTRY = 1;
export const EXIT = 2;
export const ENTRY_AND_EXIT = 3;

export const STOCK = 'NSE:ALPHA';
export const OTHER_STOCK = 'NSE:BETA';
export const MONDAY = '2025-01-06';
export const NSE_SCHEDULE = getMarketSchedule(REGULAR_CALENDARS, { exchange: 'NSE' });

export type Bar = [open: number, high: number, low: number, close: number, signal?: number];

export function createFlatBar(price: number, signal = 0): Bar {
  return [price, price, price, price, signal];
}

function createCandles(bars: Bar[], start: string, getNextTime: (time: number) => number): Candles {
  let nextTime = parseTime(start);
  return createCandlesFromRows(
    bars.map(([open, high, low, close, signal = 0]) => {
      const time = nextTime;
      nextTime = getNextTime(time);
      return [time, open, high, low, close, signal];
    }),
  );
}

/** Puts `bars` on consecutive weekdays. */
export function createDays(bars: Bar[], firstDate = MONDAY): Candles {
  return createCandles(bars, firstDate, (time) =>
    parseTime(getNextTradingDay(NSE_SCHEDULE, time).date),
  );
}

export function createMinutes(bars: Bar[], start = `${MONDAY} 10:00`, minutesPerBar = 1): Candles {
  return createCandles(bars, start, (time) => time + minutesPerBar * MINUTE_MS);
}

function matchVolumes(...volumes: number[]): ConditionGroup {
  const left = { key: 'volume', params: [] };
  return { op: 'or', items: volumes.map((right) => ({ left, comparator: 'eq', right })) };
}

function createContract(id: InstrumentId): Instrument {
  const parts = parseInstrumentId(id);
  const lotSize = parts.expiry ? (findFuturesContract(parts.symbol)?.multiplier ?? null) : 1;
  const type = parts.expiry ? 'commodityFuture' : 'equity';
  return { id, ...parts, name: parts.symbol, type, lotSize, tickSize: 0.05 };
}

export interface Scenario {
  candles: Record<InstrumentId, Partial<Record<Timeframe, Candles>>>;
  rules?: Partial<StrategyRules>;
  capital?: number;
  startTime?: number;
  asOf?: number;
  expiryRecord?: ExpiryRecord;
}

export function createDayScenario(bars: Bar[], rules?: Scenario['rules']): Scenario {
  return { candles: { [STOCK]: { '1D': createDays(bars) } }, rules };
}

export function createTwoStockScenario(
  bars: Bar[],
  otherBars: Bar[],
  rules?: Scenario['rules'],
): Scenario {
  return {
    candles: {
      [STOCK]: { '1D': createDays(bars) },
      [OTHER_STOCK]: { '1D': createDays(otherBars) },
    },
    rules,
  };
}

export function createMinuteScenario(minutes: Candles, rules?: Scenario['rules']): Scenario {
  return { candles: { [STOCK]: { '1m': minutes } }, rules: { timeframe: '1m', ...rules } };
}

/** The defaults buy one share on 1D, with a stop of 2% and a target of 4%. */
export function buildInput(scenario: Scenario) {
  const { candles, capital = 1_000_000, startTime = parseTime('2025-01-01') } = scenario;
  const rules: StrategyRules = {
    instruments: Object.keys(candles),
    timeframe: '1D',
    side: 'buy',
    entry: matchVolumes(ENTRY, ENTRY_AND_EXIT),
    exit: matchVolumes(EXIT, ENTRY_AND_EXIT),
    stopLossPct: 2,
    targetPct: 4,
    sizing: { type: 'fixedQty', value: 1 },
    maxOpenTrades: 50,
    windowStart: '09:15',
    windowEnd: '15:00',
    dynamicContracts: false,
    holdOvernight: false,
    ...scenario.rules,
  };
  const market: SimulationMarket = {
    asOf: scenario.asOf ?? parseTime('2030-01-01'),
    getSchedule: (id) => getMarketSchedule(REGULAR_CALENDARS, parseInstrumentId(id)),
    getCandles: (id, timeframe) => candles[id]?.[timeframe],
    getContract: (id) => (id in candles ? createContract(id) : undefined),
    getExpiryRecord: () => scenario.expiryRecord,
  };
  return { rules, market, capital, startTime };
}

export function simulate(scenario: Scenario, options?: Partial<BacktestOptions>) {
  const { rules, market, capital, startTime } = buildInput(scenario);
  return simulateBacktest(prepareBacktest(rules, market, startTime), { capital, ...options });
}

/** Runs a deployment at each of `runTimes`, storing its state as JSON in between. */
export function runDeployment(
  scenario: Scenario,
  runTimes: number[],
  initialState = createSimulationState(),
) {
  let state = initialState;
  const events: SimulationEvent[] = [];
  for (const asOf of runTimes) {
    const result = advanceSimulation({ ...buildInput({ ...scenario, asOf }), state });
    state = simulationStateSchema.parse(JSON.parse(JSON.stringify(result.state)));
    events.push(...result.events);
  }
  return { state, events };
}
