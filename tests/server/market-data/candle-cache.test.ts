import { type BrokerId, MINUTE_MS } from '@candlewright/core/market';
import { runWithUserSession } from '@candlewright/functions/broker-links';
import {
  type CandleRequest,
  type Feed,
  loadInstrumentMaster,
  openFeed,
} from '@candlewright/functions/market-data';

import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import { linkBroker } from '../broker-links/link-broker';
import { startTestServer, type TestServer } from '../support/test-server';

const NEXT_DAY = '2026-12-10T10:00:00+05:30';
const MINUTES: CandleRequest = {
  instrumentId: 'NSE:INFY',
  timeframe: '1m',
  from: '2026-12-01',
  to: '2026-12-31',
};
const DAYS: CandleRequest = { ...MINUTES, timeframe: '1D', from: '2026-01-01' };

let server: TestServer;
let control: BrokerControl;
let feed: Feed;

beforeEach(async () => {
  server = await startTestServer();
  control = createBrokerControl(server.broker.url);
  await openLinkedFeed();
});
afterEach(() => server.close());

async function openLinkedFeed(broker: BrokerId = 'kite') {
  await linkBroker(server, 'owner', broker);
  feed = await openFeed(server.context, 'owner');
}

async function countHistoryRequests() {
  return (await control.getRequestCounts({ operation: 'history' })).requestCount;
}

function fetchUncached({ instrumentId, ...request }: CandleRequest) {
  return runWithUserSession(server.context, 'owner', async ({ broker, access }) => {
    const master = await loadInstrumentMaster(server.context, broker.id);
    const instrument = master.getInstrument(instrumentId);
    return broker.fetchCandles(access, { ...request, instrument, now: server.clock.now() });
  });
}

async function expectBrokerCandles(request: CandleRequest) {
  const { candles } = await feed.loadCandles(request);
  expect(candles.time.length).toBeGreaterThan(0);
  expect(candles).toEqual(await fetchUncached(request));
}

describe('the candle cache', () => {
  test.each(['kite', 'upstox'] as const)(
    "returns exactly %s's bars, day after day",
    async (broker) => {
      await openLinkedFeed(broker);
      await expectBrokerCandles({ ...MINUTES, to: '2026-12-09' });

      server.clock.setTime(NEXT_DAY);
      await openLinkedFeed(broker);
      await expectBrokerCandles({ ...MINUTES, to: '2026-12-10' });
    },
  );

  test("serves one user's fetch to another user of the same broker", async () => {
    await feed.loadCandles(MINUTES);
    await linkBroker(server, 'stranger', 'kite');

    await (await openFeed(server.context, 'stranger')).loadCandles(MINUTES);

    expect(await countHistoryRequests()).toBe(1);
  });

  test('fetches only the missing part of a longer range', async () => {
    await feed.loadCandles({ ...MINUTES, timeframe: '5m', from: '2026-09-10' });
    await feed.loadCandles({ ...MINUTES, timeframe: '5m', from: '2026-07-01' });
    expect(await countHistoryRequests()).toBe(2);
  });

  test('remembers a range without bars', async () => {
    const weekend = { ...MINUTES, from: '2026-12-05', to: '2026-12-06' };
    await feed.loadCandles(weekend);

    expect((await feed.loadCandles(weekend)).candles.time).toHaveLength(0);
    expect(await countHistoryRequests()).toBe(1);
  });

  test("keeps today's bars for the caller's maximum age, and states their age", async () => {
    const first = await feed.loadCandles(MINUTES);
    server.clock.advanceBy(2 * MINUTE_MS);

    const cached = await feed.loadCandles(MINUTES, { maxAgeMs: 5 * MINUTE_MS });
    const refreshed = await feed.loadCandles(MINUTES, { maxAgeMs: MINUTE_MS });

    expect(cached.asOf).toBe(first.asOf);
    expect(refreshed.asOf).toBe(server.clock.now());
    expect(refreshed.candles.time).toHaveLength(first.candles.time.length + 2);
  });

  test("concurrent writers to one chunk lose none of each other's bars", async () => {
    const dates = ['2026-12-01', '2026-12-02', '2026-12-03'];
    await Promise.all(dates.map((date) => feed.loadCandles({ ...DAYS, from: date, to: date })));

    const { candles } = await feed.loadCandles({ ...DAYS, from: dates[0], to: dates[2] });

    expect(candles.time).toHaveLength(3);
    expect(await countHistoryRequests()).toBe(3);
  });

  test('resumes an interrupted fetch without repeating a request', async () => {
    // Four requests of 2,000 days, of which Kite's limit admits three without waiting.
    const request = { ...DAYS, from: '2007-01-01' };
    await expect(
      feed.loadCandles(request, { priority: 'background', maxWaitMs: 500 }),
    ).rejects.toMatchObject({ code: 'rateLimited' });

    await feed.loadCandles(request);

    expect(await countHistoryRequests()).toBe(4);
  });

  test("continuous history reaches back before the nearest contract's own", async () => {
    const request = { ...DAYS, instrumentId: 'MCX:CRUDEOIL:2025-01-17', from: '2024-01-01' };
    const continuous = await feed.loadCandles({ ...request, isContinuous: true });
    const single = await feed.loadCandles({ ...request, instrumentId: continuous.instrument.id });

    expect([continuous.isContinuous, single.isContinuous]).toEqual([true, false]);
    expect(continuous.candles.time[0]).toBeLessThan(single.candles.time[0]);
  });
});

describe('after a split', () => {
  const PAST_DAYS = { ...DAYS, to: '2026-06-30' };

  beforeEach(async () => {
    await feed.loadCandles(DAYS);
    server.clock.setTime(NEXT_DAY);
    await control.applySplit({ instrumentId: 'NSE:INFY', ratio: 2 });
    await openLinkedFeed();
  });

  test('the whole history is on the new scale', async () => {
    await expectBrokerCandles({ ...DAYS, to: '2026-12-10' });
  });

  test('a batch never pairs cached old prices with fetched new ones', async () => {
    const [days] = await feed.loadCandleBatch([PAST_DAYS, MINUTES]);
    expect(days).toHaveProperty('candles', await fetchUncached(PAST_DAYS));
  });

  test('its ratio and time are recorded once, however many readers find it', async () => {
    await Promise.all([feed.checkSplits(['NSE:INFY']), feed.loadCandles(MINUTES)]);

    expect((await feed.readSplits(['NSE:INFY'])).get('NSE:INFY')).toEqual([
      { priceRatio: expect.closeTo(0.5, 3), time: Date.parse('2026-12-10T09:00:00+05:30') },
    ]);
  });
});

describe('quoted day candles', () => {
  async function loadQuotedCandles(from: string) {
    const {
      results: [result],
    } = await feed.loadQuotedDayCandles(['NSE:INFY'], from);
    if (result.status === 'failed') throw result.error;
    return result.candles;
  }

  test.each([
    ['later', '2026-09-01'],
    ['earlier', '2026-02-02'],
  ])('start at a date %s than that of the previous load', async (_relation, from) => {
    await loadQuotedCandles('2026-06-01');
    expect((await loadQuotedCandles(from)).time[0]).toBe(Date.parse(`${from}T00:00:00+05:30`));
  });

  test('gain the day that has settled since the previous load', async () => {
    await loadQuotedCandles(DAYS.from);
    server.clock.setTime(NEXT_DAY);
    await openLinkedFeed();

    const expected = await fetchUncached({ ...DAYS, to: '2026-12-10' });
    expect((await loadQuotedCandles(DAYS.from)).time).toEqual(expected.time);
  });

  test('are rescaled once another reader finds a split on the same day', async () => {
    const {
      close: [unsplitClose],
    } = await loadQuotedCandles(DAYS.from);
    await control.applySplit({ instrumentId: 'NSE:INFY', ratio: 2 });
    await feed.loadCandles({ ...DAYS, from: '2025-01-01' });

    expect((await loadQuotedCandles(DAYS.from)).close[0]).toBeCloseTo(unsplitClose / 2, 0);
  });
});

describe('a batch', () => {
  const createRequests = (symbols: string[]) =>
    symbols.map((symbol) => ({ ...DAYS, instrumentId: `NSE:${symbol}` }));

  test('gives each instrument its own result and progress report', async () => {
    await control.addFault({ kind: 'serverErrorBefore', instrumentId: 'NSE:TCS', probability: 1 });
    const completedCounts: number[] = [];

    const results = await feed.loadCandleBatch(createRequests(['TCS', 'NOSUCH', 'INFY']), {
      onProgress: (_result, completedCount) => completedCounts.push(completedCount),
    });

    expect(results).toMatchObject([
      { status: 'failed', error: { code: 'unavailable' } },
      { status: 'failed', error: { code: 'notFound' } },
      { status: 'loaded', instrument: { symbol: 'INFY' } },
    ]);
    expect(completedCounts).toEqual([1, 2, 3]);
  });

  test('stops when its signal aborts', async () => {
    const { instruments } = await feed.loadInstruments();
    const stocks = instruments.filter(({ type }) => type === 'equity').slice(0, 50);
    const controller = new AbortController();

    const batch = feed.loadCandleBatch(createRequests(stocks.map(({ symbol }) => symbol)), {
      signal: controller.signal,
      onProgress: () => controller.abort(new Error('Cancelled by the test')),
    });

    await expect(batch).rejects.toThrow('Cancelled by the test');
    // This load queues behind any request that the batch still has waiting.
    await feed.loadCandles(MINUTES);
    expect(await countHistoryRequests()).toBeLessThanOrEqual(7);
  });
});
