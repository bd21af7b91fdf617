import { getCandlesCall, getQuotesCall } from '@candlewright/core/market-data';
import { openFeed } from '@candlewright/functions/market-data';

import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import { linkBroker } from '../broker-links/link-broker';
import { startTestServer, type TestServer } from '../support/test-server';

const OPERATOR_SOURCE = { broker: 'upstox', owner: 'operator' };
const CHART_REQUEST = {
  instrumentId: 'NSE:INFY',
  timeframe: '1D',
  from: '2026-12-01',
  to: '2026-12-09',
} as const;

let server: TestServer;
let control: BrokerControl;

beforeEach(async () => {
  server = await startTestServer();
  await server.createTrialUser('owner');
  control = createBrokerControl(server.broker.url);
});
afterEach(() => server.close());

function getChart() {
  return server.callAs('owner', getCandlesCall, CHART_REQUEST);
}

describe('the choice of feed', () => {
  test('a linked user reads with their own session', async () => {
    await linkBroker(server, 'owner', 'kite');
    expect((await getChart()).source).toEqual({ broker: 'kite', owner: 'user' });
  });

  test("an unlinked user reads the operator's feed", async () => {
    expect((await getChart()).source).toEqual(OPERATOR_SOURCE);
  });

  test('a session that the broker rejects is marked expired, and the read fails over', async () => {
    await control.expireTokens(await linkBroker(server, 'owner', 'kite'));

    const { source, rows } = await getChart();

    expect(source).toEqual(OPERATOR_SOURCE);
    expect(rows).toHaveLength(7);
    expect((await server.db.doc('brokerStatuses/owner').get()).get('status')).toBe('expired');
  });

  test('without a session or an operator feed, the user is asked to link', async () => {
    server.settings.operatorFeed = undefined;
    await expect(getChart()).rejects.toMatchObject({ details: { code: 'linkBroker' } });
  });

  test.each([
    ['kite', true],
    ['upstox', false],
  ] as const)('two users of %s share one capacity: %s', async (broker, isShared) => {
    const [first, second] = await Promise.all(
      ['owner', 'stranger'].map(async (userId) => {
        await linkBroker(server, userId, broker);
        return (await openFeed(server.context, userId)).capacity;
      }),
    );
    expect(first.poolId === second.poolId).toBe(isShared);
  });
});

describe('getCandles', () => {
  test.each([
    ['is too long', { timeframe: '1m', from: '2026-01-01' }],
    ['ends before it starts', { from: '2026-12-10' }],
  ] as const)('refuses a range that %s', async (_name, overrides) => {
    await expect(
      server.callAs('owner', getCandlesCall, { ...CHART_REQUEST, ...overrides }),
    ).rejects.toMatchObject({ details: { code: 'invalid' } });
  });
});

describe('quotes', () => {
  test('come in one request with their source and time, without unknown instruments', async () => {
    await linkBroker(server, 'owner', 'kite');
    await control.setPrice({ instrumentId: 'NSE:INFY', price: 1500 });

    const response = await server.callAs('owner', getQuotesCall, {
      instrumentIds: ['NSE:INFY', 'NSE:NOSUCH', 'NSE:TCS'],
    });

    expect(response).toMatchObject({
      quotes: [{ instrumentId: 'NSE:INFY', lastPrice: 1500 }, { instrumentId: 'NSE:TCS' }],
      source: { broker: 'kite', owner: 'user' },
      asOf: server.clock.now(),
    });
    expect(await control.getRequestCounts({ operation: 'quotes' })).toMatchObject({
      requestCount: 1,
    });
  });

  test.each([
    ['during a session', '2026-12-09T11:00:00+05:30'],
    ['before the open', '2026-12-10T07:00:00+05:30'],
    ['on a Sunday', '2026-12-13T11:00:00+05:30'],
  ])('complete day bars just as history does %s', async (_name, time) => {
    server.clock.setTime(time);
    await linkBroker(server, 'owner', 'kite');
    const feed = await openFeed(server.context, 'owner');

    const { results } = await feed.loadQuotedDayCandles(['NSE:INFY'], CHART_REQUEST.from);

    const expected = await feed.loadCandles({ ...CHART_REQUEST, to: '2026-12-31' });
    expect(results[0]).toHaveProperty('candles', expected.candles);
  });
});
