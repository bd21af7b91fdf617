import { parseExchangeDate, toExchangeDate } from '@candlewright/core/market';
import type { SimulationMarket } from '@candlewright/core/simulation';
import type { StrategyRules } from '@candlewright/core/strategies';
import { loadSimulationMarket } from '@candlewright/functions/backtests';
import { type Feed, openFeed } from '@candlewright/functions/market-data';

import { linkSimulatedBroker } from '../../../dev/seed/link-simulated-broker';
import { storeStrategy } from '../../../dev/seed/store-strategy';
import { startTestServer, type TestServer } from '../support/test-server';

const EXPIRED_CONTRACT_ID = 'MCX:CRUDEOIL:2026-11-19';

let server: TestServer;
let userId: string;
let feed: Feed;
let market: SimulationMarket;

async function loadDynamicMarket(overrides: Partial<StrategyRules>): Promise<SimulationMarket> {
  const { context, clock } = server;
  const strategy = await storeStrategy(context, userId, {
    instruments: [EXPIRED_CONTRACT_ID],
    dynamicContracts: true,
  });
  const rules = { ...strategy, ...overrides };
  const span = { rules, startTime: parseExchangeDate('2026-11-02'), endTime: clock.now() };
  return (await loadSimulationMarket(context, feed, span)).market;
}

beforeAll(async () => {
  server = await startTestServer();
  const { context, db, broker } = server;
  await db
    .doc('contractExpiries/MCX:CRUDEOIL')
    .set({ recordedSince: '2026-11-02', expiries: ['2026-11-19'] });
  userId = await server.createTrialUser();
  await linkSimulatedBroker(context, userId, 'kite', broker.url);
  feed = await openFeed(context, userId);
  market = await loadDynamicMarket({ trailingSlPct: 1 });
});
afterAll(() => server.close());

test('continuous day bars come with the recorded expiries', () => {
  expect(market.getExpiryRecord?.(EXPIRED_CONTRACT_ID)?.expiries).toContain('2026-11-19');
});

test("a contract's minutes are used only from the day on which it became the nearest", () => {
  const minutes = market.getCandles(EXPIRED_CONTRACT_ID, '1m')!;
  expect(toExchangeDate(minutes.time[0])).toBe('2026-11-20');
});

test("an intraday strategy reads only the nearest contract's own day bars", async () => {
  const left = { key: 'sma', params: [400], timeframe: '1D' as const };
  const { getCandles, getContract } = await loadDynamicMarket({
    timeframe: '5m',
    entry: { op: 'and', items: [{ left, comparator: 'gt', right: 1 }] },
  });

  const { candles: expected } = await feed.loadCandles({
    instrumentId: getContract(EXPIRED_CONTRACT_ID)!.id,
    timeframe: '1D',
    from: '2025-01-01',
    to: '2026-11-30',
  });
  expect(getCandles(EXPIRED_CONTRACT_ID, '1D')!.time[0]).toBe(expected.time[0]);
});
