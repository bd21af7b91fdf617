import { getMarketSchedule, REGULAR_CALENDARS } from '@candlewright/core/calendar';
import {
  buildInstrumentId,
  type Candles,
  DAY_MS,
  getDayStart,
  type Instrument,
  isIntraday,
  MINUTE_MS,
  parseInstrumentId,
  type Timeframe,
} from '@candlewright/core/market';
import {
  advanceSimulation,
  type ClosedTrade,
  createSimulationState,
  prepareBacktest,
  simulateBacktest,
  type SimulationMarket,
  simulationStateSchema,
} from '@candlewright/core/simulation';
import {
  getBasicModeDefaults,
  type StrategyRules,
  strategyRulesSchema,
} from '@candlewright/core/strategies';
import { isNil, omitBy, range, uniq } from 'es-toolkit';

import type { ReferenceBacktest } from './reference-backtest';

const AMPLE_CAPITAL = 1e12;
const SCHEDULE = getMarketSchedule(REGULAR_CALENDARS, { exchange: 'NSE' });

/** The reference runs each symbol alone, one unit a trade. */
export function buildReferenceRules(
  strategy: ReferenceBacktest['strategy'],
  symbol: string,
): StrategyRules {
  const instruments = [buildInstrumentId({ exchange: 'NSE', symbol })];
  return strategyRulesSchema.parse({
    ...getBasicModeDefaults(instruments),
    ...omitBy(strategy, isNil),
    instruments,
    sizing: { type: 'fixedQty', value: 1 },
  });
}

export function getCandleTimeframe({ timeframe }: StrategyRules): Timeframe {
  return isIntraday(timeframe) ? '1m' : '1D';
}

function createMarket(rules: StrategyRules, candles: Candles): SimulationMarket {
  const [id] = rules.instruments;
  const contract: Instrument = {
    id,
    ...parseInstrumentId(id),
    name: id,
    type: 'equity',
    lotSize: 1,
    tickSize: 0.05,
  };
  return {
    asOf: getDayStart(candles.time[candles.time.length - 1]) + DAY_MS,
    getSchedule: () => SCHEDULE,
    getContract: () => contract,
    getCandles: (_id, timeframe) => (timeframe === getCandleTimeframe(rules) ? candles : undefined),
  };
}

export function backtestCandles(rules: StrategyRules, candles: Candles): ClosedTrade[] {
  const prepared = prepareBacktest(
    rules,
    createMarket(rules, candles),
    getDayStart(candles.time[0]),
  );
  return simulateBacktest(prepared, { capital: AMPLE_CAPITAL }).trades;
}

/** Runs a deployment at every minute of every session, storing its state as JSON in between. */
export function replayCandles(rules: StrategyRules, candles: Candles): ClosedTrade[] {
  const market = createMarket(rules, candles);
  const dayStarts = uniq(Array.from(candles.time, getDayStart));
  const runTimes = dayStarts.flatMap((dayStart) => {
    const { openTime, closeTime } = SCHEDULE.getDay(dayStart);
    return range(openTime, closeTime + MINUTE_MS, MINUTE_MS);
  });

  let storedState = JSON.stringify(createSimulationState());
  return [...runTimes, market.asOf].flatMap((asOf) => {
    const { state, events } = advanceSimulation({
      rules,
      capital: AMPLE_CAPITAL,
      market: { ...market, asOf },
      state: simulationStateSchema.parse(JSON.parse(storedState)),
      startTime: dayStarts[0],
    });
    storedState = JSON.stringify(state);
    return events.flatMap((event) => (event.type === 'exit' ? [event.trade] : []));
  });
}
