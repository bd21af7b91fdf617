import { parseExchangeDate, toExchangeDate } from '@candlewright/core/market';
import type { SimulationMarket } from '@candlewright/core/simulation';
import { loadSimulationMarket } from '@candlewright/functions/backtests';
import { openFeed } from '@candlewright/functions/market-data';

import { linkSimulatedBroker } from '../../../dev/seed/link-simulated-broker';
import { storeStrategy } from '../../../dev/seed/store-strategy';
import { startTestServer, type TestServer } from '../support/test-server';

const EXPIRED_CONTRACT_ID = 'MCX:CRUDEOIL:2026-11-19';

let server: TestServer;
let market: SimulationMarket;

beforeAll(async () => {
  server = await startTestServer();
  const { context, db, clock, broker } = server;
  await db
    .doc('contractExpiries/MCX:CRUDEOIL')
    .set({ recordedSince: '2026-11-02', expiries: ['2026-11-19'] });
  const userId = await server.createTrialUser();
  await linkSimulatedBroker(context, userId, 'kite', broker.url);
  const rules = await storeStrategy(context, userId, {
    instruments: [EXPIRED_CONTRACT_ID],
    dynamicContracts: true,
    trailingSlPct: 1,
  });
  const span = { rules, startTime: parseExchangeDate('2026-11-02'), endTime: clock.now() };
  ({ market } = await loadSimulationMarket(context, await openFeed(context, userId), span));
});
afterAll(() => server.close());

test('continuous day bars come with the recorded expiries', () => {
  expect(market.getExpiryRecord?.(EXPIRED_CONTRACT_ID)?.expiries).toContain('2026-11-19');
});

test("a contract's minutes are used only from the day on which it became the nearest", () => {
  const minutes = market.getCandles(EXPIRED_CONTRACT_ID, '1m')!;
  expect(toExchangeDate(minutes.time[0])).toBe('2026-11-20');
});
