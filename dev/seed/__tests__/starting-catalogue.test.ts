import { getDefaultSetup } from '@candlewright/core/backtests';
import { findImpossibleConditions } from '@candlewright/core/conditions';
import {
  createCandlesFromRows,
  DAY_MS,
  type InstrumentId,
  parseExchangeDate,
} from '@candlewright/core/market';
import {
  prepareBacktest,
  simulateBacktest,
  type SimulationMarket,
} from '@candlewright/core/simulation';
import { holdsStockShortOvernight, strategySchema } from '@candlewright/core/strategies';
import { compact, keyBy, memoize, uniq } from 'es-toolkit';

import { buildCatalogueStrategy, STARTING_CATALOGUE } from '../../../firebase/catalogue';
import { type Bar, getSchedule, SEEDED_SOURCE } from '../../simulated-broker/market';

const TODAY = '2026-12-09';
const END_TIME = parseExchangeDate(TODAY);
/** Each covers the default range and the longest warm-up before it. */
const DAY_HISTORY_MS = 5 * 365 * DAY_MS;
const MINUTE_HISTORY_MS = 45 * DAY_MS;

const listingsById = keyBy(SEEDED_SOURCE.listInstruments(TODAY), ({ id }) => id);

function convertToCandles(bars: Bar[]) {
  return createCandlesFromRows(
    bars.map(({ time, open, high, low, close, volume }) => [time, open, high, low, close, volume]),
  );
}

const getDayCandles = memoize((id: InstrumentId) =>
  convertToCandles(SEEDED_SOURCE.getDayBars(listingsById[id], END_TIME - DAY_HISTORY_MS, END_TIME)),
);
const getMinuteCandles = memoize((id: InstrumentId) =>
  convertToCandles(
    SEEDED_SOURCE.getMinuteBars(listingsById[id], END_TIME - MINUTE_HISTORY_MS, END_TIME),
  ),
);

const market: SimulationMarket = {
  asOf: END_TIME,
  getSchedule: (id) => getSchedule(listingsById[id]),
  getCandles(id, timeframe) {
    if (timeframe === '1D') return getDayCandles(id);
    // The evaluator resamples the other intraday time frames from minutes.
    return timeframe === '1m' ? getMinuteCandles(id) : undefined;
  },
  getContract: (id) => ({ ...listingsById[id], type: 'equity', lotSize: 1 }),
};

test('the catalogue has at least 24 strategies in six categories', () => {
  expect(STARTING_CATALOGUE.length).toBeGreaterThanOrEqual(24);
  expect(uniq(STARTING_CATALOGUE.map(({ category }) => category))).toHaveLength(6);
});

test.each(['id', 'name'] as const)('no two strategies have the same %s', (field) => {
  const values = STARTING_CATALOGUE.map((entry) => entry[field]);
  expect(uniq(values)).toEqual(values);
});

describe.each(STARTING_CATALOGUE)('$name', (entry) => {
  const strategy = buildCatalogueStrategy(entry, END_TIME);

  test('passes validation', () => {
    expect(strategySchema.safeParse(strategy).error).toBeUndefined();
  });

  test('has no impossible condition', () => {
    expect(compact([strategy.entry, strategy.exit]).flatMap(findImpossibleConditions)).toEqual([]);
  });

  test('trades only listed stocks, whose ids never expire', () => {
    expect(strategy.instruments.filter((id) => listingsById[id]?.kind !== 'stock')).toEqual([]);
  });

  test('holds no stock short overnight, so it can go live', () => {
    expect(holdsStockShortOvernight(strategy)).toBe(false);
  });

  test('makes at least five trades on the simulated market in its default range', () => {
    const { from, capital } = getDefaultSetup(strategy.timeframe, TODAY);
    const backtest = prepareBacktest(strategy, market, parseExchangeDate(from));
    expect(simulateBacktest(backtest, { capital }).trades.length).toBeGreaterThanOrEqual(5);
  });
});
