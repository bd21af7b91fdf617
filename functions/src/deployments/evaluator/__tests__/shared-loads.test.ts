import { type CandleDemand, startSharedLoads } from '../shared-loads';

const clock = { now: () => 10_000 };

function createDemand(
  feed: CandleDemand['feed'],
  instrumentId: string,
  { hasOpenTrade = false, from = '2026-12-07' } = {},
): CandleDemand {
  const request = { instrumentId, timeframe: '1m' as const, from, to: '2026-12-09' };
  return { feed, hasOpenTrade, need: { request, seriesKey: instrumentId, minFetchedAt: 5000 } };
}

function createFeed() {
  return { loadCandles: jest.fn().mockResolvedValue({ status: 'loaded' }) };
}

function loadDemands(demands: CandleDemand[], signal = new AbortController().signal) {
  return Promise.all(demands.map(startSharedLoads(demands, clock, signal)));
}

it('requests an instrument with an open trade first, at the higher priority', async () => {
  const feed = createFeed();
  await loadDemands([
    createDemand(feed, 'NSE:TCS'),
    createDemand(feed, 'NSE:INFY'),
    createDemand(feed, 'NSE:INFY', { hasOpenTrade: true }),
  ]);
  expect(feed.loadCandles.mock.calls).toMatchObject([
    [{ instrumentId: 'NSE:INFY' }, { priority: 'openTrade' }],
    [{ instrumentId: 'NSE:TCS' }, { priority: 'deployment' }],
  ]);
});

it('loads a shared series only through the feed that needs the most history', async () => {
  const feeds = [createFeed(), createFeed()];
  await loadDemands([
    createDemand(feeds[0], 'NSE:TCS'),
    createDemand(feeds[1], 'NSE:TCS', { from: '2026-11-02' }),
  ]);
  expect(feeds.map(({ loadCandles }) => loadCandles.mock.calls.length)).toEqual([0, 1]);
});

it('reports a load that outlasts the deadline as a timeout', async () => {
  const signal = AbortSignal.abort();
  const feed = { loadCandles: jest.fn().mockRejectedValue(signal.reason) };
  expect(await loadDemands([createDemand(feed, 'NSE:TCS')], signal)).toMatchObject([
    { code: 'timeout' },
  ]);
});
