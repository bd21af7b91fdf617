import { range, sortBy } from 'es-toolkit';

import {
  ACCOUNT_CURVE_PATH,
  type FinishedBacktest,
  getEntryValuesPath,
  getTradePagePath,
  TRADES_PER_PAGE,
  unpackEntryValues,
  unpackTrades,
} from '@candlewright/core/backtests';
import type { Condition, ConditionGroup } from '@candlewright/core/conditions';
import { curveSchema } from '@candlewright/core/metrics';
import { BACKTEST_JOB, deleteStrategyBacktests } from '@candlewright/functions/backtests';
import { type JobDefinition, processJob } from '@candlewright/functions/jobs';

import { seedOperatorData } from '../../../dev/seed/seed-operator-data';
import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer, type TestServer } from '../support/test-server';

import { createTrader, TODAY, type Trader } from './backtest-support';

const CLOSE = { key: 'close', params: [] };

let server: TestServer;
let control: BrokerControl;
let trader: Trader;

beforeAll(async () => {
  server = await startTestServer({ brokerOptions: { hasRateLimits: false } });
  control = createBrokerControl(server.broker.url);
  await seedOperatorData(server);
  trader = await createTrader(server);
});
afterAll(() => server.close());
afterEach(() => control.clearFaults({}));

function createGroup(...items: Condition[]): ConditionGroup {
  return { op: 'and', items };
}

async function countHistoryRequests() {
  return (await control.getRequestCounts({ operation: 'history' })).requestCount;
}

describe('a backtest with several pages of trades', () => {
  let backtest: FinishedBacktest;

  beforeAll(async () => {
    const entry = createGroup({ left: CLOSE, comparator: 'gt', right: 0 });
    backtest = await trader.finishBacktest(
      { timeframe: '1m', entry, stopLossPct: 0.1, targetPct: 0.1 },
      { from: '2026-12-01' },
    );
  });

  async function readPages<Item>(
    getPath: (pageIndex: number) => string,
    unpackPage: (json: string) => Item[],
  ) {
    const pageCount = Math.ceil(backtest.summary.metrics.trades / TRADES_PER_PAGE);
    expect(pageCount).toBeGreaterThan(1);
    const pages = await Promise.all(
      range(pageCount).map((index) => trader.readPart(backtest.id, getPath(index))),
    );
    return pages.flatMap(unpackPage);
  }

  const readTradesByInstrument = () =>
    readPages((index) => getTradePagePath('tradesByInstrument', index), unpackTrades);

  test("each row's trades are stored consecutively, in the order of the rows", async () => {
    const expectedIds = backtest.results.flatMap(({ instrumentId, metrics }) =>
      range(metrics.trades).map(() => instrumentId),
    );
    expect((await readTradesByInstrument()).map((trade) => trade.instrumentId)).toEqual(
      expectedIds,
    );
  });

  test('the same trades are also stored in order of entry', async () => {
    const tradesByTime = await readPages(
      (index) => getTradePagePath('tradesByTime', index),
      unpackTrades,
    );
    expect(tradesByTime).toEqual(sortBy(await readTradesByInstrument(), ['entryTime']));
  });

  test("each trade keeps its conditions' values on the entry bar", async () => {
    const expectedValues = (await readTradesByInstrument()).map(({ entryPrice }) => [
      { left: entryPrice, right: 0, isTrue: true },
    ]);
    expect(await readPages(getEntryValuesPath, unpackEntryValues)).toEqual(expectedValues);
  });

  test('the equity curve ends at the capital plus the net P&L', async () => {
    const { equity } = curveSchema.parse(
      JSON.parse(await trader.readPart(backtest.id, ACCOUNT_CURVE_PATH)),
    );
    expect(equity.at(-1)).toBeCloseTo(1_000_000 + backtest.summary.net.pnl, 2);
  });

  test("it becomes the strategy's latest result", async () => {
    const latest = await server.db
      .doc(`latestBacktests/${trader.userId}_${backtest.strategyId}`)
      .get();
    expect(latest.data()).toMatchObject({
      backtestId: backtest.id,
      netReturnPct: backtest.summary.net.returnPct,
    });
  });
});

test('a backtest runs the rules that it was requested with', async () => {
  const { backtestId, strategyId } = await trader.queueBacktest({ instruments: ['NSE:INFY'] });
  await server.db.doc(`strategies/${strategyId}`).update({ instruments: ['NSE:TCS'] });
  expect(await trader.processBacktest(backtestId)).toMatchObject({
    results: [{ instrumentId: 'NSE:INFY' }],
  });
});

test('indicators are warmed up by the first bar of the range', async () => {
  const entry = createGroup(
    { left: { key: 'sma', params: [200] }, comparator: 'gt', right: 0 },
    { left: { key: 'sma', params: [300], timeframe: '1h' }, comparator: 'gt', right: 0 },
    {
      left: { key: 'sma', params: [20], timeframe: '1W', instrument: 'NSE:NIFTY 50' },
      comparator: 'gt',
      right: 0,
    },
  );
  const { id } = await trader.finishBacktest(
    { timeframe: '5m', entry, instruments: ['NSE:INFY'] },
    { from: '2026-12-07' },
  );
  const [firstTrade] = unpackTrades(await trader.readPart(id, getTradePagePath('tradesByTime', 0)));
  expect(firstTrade.entryBarTime).toBe(Date.parse('2026-12-07T09:15:00+05:30'));
});

test('a range that ends today stops at the last closed bar', async () => {
  const { summary } = await trader.finishBacktest(
    { timeframe: '30m', instruments: ['NSE:INFY'] },
    { from: TODAY, to: TODAY },
  );
  // At 11:00, the bars of 09:15, 09:45 and 10:15 have closed.
  expect(summary.coverage?.barCount).toBe(3);
});

test('an instrument without data gets a row that says why, and the summary is incomplete', async () => {
  const { summary, results } = await trader.finishBacktest({
    instruments: ['NSE:INFY', 'NSE:DELISTED'],
  });
  expect(summary.isIncomplete).toBe(true);
  expect(results.map(({ noDataReason }) => noDataReason)).toEqual([
    undefined,
    'Upstox doesn’t list DELISTED.',
  ]);
});

test('a backtest fails if an instrument that a condition names has no data', async () => {
  const entry = createGroup({
    left: { ...CLOSE, instrument: 'NSE:DELISTED' },
    comparator: 'gt',
    right: 0,
  });
  const { backtestId } = await trader.queueBacktest({ entry });
  expect((await trader.processBacktest(backtestId)).error?.message).toContain(
    'A condition needs prices of DELISTED',
  );
});

test('a broker outage fails the backtest instead of giving an empty result', async () => {
  await trader.finishBacktest();
  await control.addFault({ kind: 'serverErrorBefore', operation: 'history', probability: 1 });
  const { backtestId } = await trader.queueBacktest({ instruments: ['NSE:WIPRO'] });
  expect(await trader.processBacktest(backtestId)).toMatchObject({
    status: 'failed',
    error: { code: 'unavailable' },
  });
});

test('a dynamic contract whose listed expiry has passed trades the nearest one', async () => {
  const { results } = await trader.finishBacktest({
    instruments: ['MCX:CRUDEOIL:2026-01-19'],
    dynamicContracts: true,
  });
  expect(results[0].contract?.id).toMatch(/^MCX:CRUDEOIL:2026-12-/);
});

test('a fetch that reaches the time limit resumes without fetching anything twice', async () => {
  const instruments = ['NSE:ITC'];
  const { backtestId } = await trader.queueBacktest({ instruments });
  const timeout = new AbortController();
  const interruptedJob: JobDefinition = {
    ...BACKTEST_JOB,
    execute: (context, job, run) =>
      BACKTEST_JOB.execute(context, job, { ...run, reportProgress: () => timeout.abort() }),
  };
  await processJob(server.context, interruptedJob, backtestId, timeout.signal);
  const requestCount = await countHistoryRequests();

  expect(await trader.processBacktest(backtestId)).toMatchObject({ status: 'done', attempt: 2 });
  expect(await countHistoryRequests()).toBe(requestCount);
});

test("deleting a strategy's backtests leaves none of their documents", async () => {
  const { id, strategyId } = await trader.finishBacktest();
  await deleteStrategyBacktests(server.db, trader.userId, strategyId);
  const paths = [
    `backtests/${id}`,
    `backtests/${id}/${ACCOUNT_CURVE_PATH}`,
    `latestBacktests/${trader.userId}_${strategyId}`,
  ];
  const snapshots = await server.db.getAll(...paths.map((path) => server.db.doc(path)));
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, false, false]);
});
