import { MINUTE_MS, type Timeframe, TIMEFRAMES } from '@candlewright/core/market';
import { getTechnicalsCall } from '@candlewright/core/technicals';

import { createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({ startTime: '2026-12-09T11:00:30+05:30' });
  await server.createTrialUser('owner');
});
afterEach(() => server.close());

function getTechnicals(timeframe: Timeframe, instrumentId = 'NSE:INFY') {
  return server.callAs('owner', getTechnicalsCall, { instrumentId, timeframe });
}

test.each(TIMEFRAMES)('on %s, enough history is loaded for all 26 votes', async (timeframe) => {
  const { buy, neutral, sell } = (await getTechnicals(timeframe)).summary.counts;
  expect(buy + neutral + sell).toBe(26);
});

test('the votes include the bar that is still forming', async () => {
  await createBrokerControl(server.broker.url).scriptPrices({
    instrumentId: 'NSE:INFY',
    startTime: Date.parse('2026-12-09T10:51:00+05:30'),
    bars: [...Array(9).fill(1500), 1600],
  });

  const { summary } = await getTechnicals('1m');

  expect(summary.averages.votes).toContainEqual({
    label: 'SMA (10)',
    value: expect.closeTo(1510),
    vote: 'buy',
  });
});

test('a forming bar is reported with its closing time', async () => {
  expect((await getTechnicals('15m')).formingBarCloseTime).toBe(
    Date.parse('2026-12-09T11:15:00+05:30'),
  );
});

test('after the close, no bar is forming', async () => {
  server.clock.setTime('2026-12-09T18:00:00+05:30');
  expect((await getTechnicals('1D')).formingBarCloseTime).toBeNull();
});

test("a later call ends with that minute's bar", async () => {
  await getTechnicals('1m');
  server.clock.advanceBy(MINUTE_MS);

  const { rows } = await getTechnicals('1m');

  expect(rows.at(-1)![0]).toBe(Date.parse('2026-12-09T11:01:00+05:30'));
});

test('an index has no volume, so its VWMA vote is left out', async () => {
  expect((await getTechnicals('1D', 'NSE:NIFTY 50')).summary.averages.omittedLabels).toEqual([
    'VWMA (20)',
  ]);
});

test('an unlisted instrument is refused', async () => {
  await expect(getTechnicals('1D', 'NSE:UNLISTED')).rejects.toMatchObject({
    details: { code: 'notFound' },
  });
});

test("a user's 91st call in a minute is refused", async () => {
  const minute = Math.floor(server.clock.now() / MINUTE_MS);
  await server.db.doc('rateLimits/user_owner_technicals').set({ minute, callCount: 90 });

  await expect(getTechnicals('1D')).rejects.toMatchObject({ details: { code: 'rateLimited' } });
});
