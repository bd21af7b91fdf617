import { range, uniq } from 'es-toolkit';

import type { BacktestSetup } from '@candlewright/core/backtests';
import { deleteStrategyCall } from '@candlewright/core/deployments';
import { cancelJobCall } from '@candlewright/core/jobs';
import {
  BASELINE_CELL,
  getCellIndex,
  luckCheckSchema,
  runLuckCheckCall,
} from '@candlewright/core/luck';
import { buildUsageId } from '@candlewright/core/plans';
import type { StrategyDraft } from '@candlewright/core/strategies';
import { processJob } from '@candlewright/functions/jobs';
import { LUCK_JOB } from '@candlewright/functions/luck';

import { createBrokerControl } from '../../../dev/simulated-broker';
import { createTrader, TODAY, type Trader } from '../backtests/backtest-support';
import { startTestServer, type TestServer } from '../support/test-server';

const RULES: Partial<StrategyDraft> = {
  instruments: ['NSE:INFY'],
  entry: { op: 'and', items: [{ left: { key: 'close', params: [] }, comparator: 'gt', right: 0 }] },
};

let server: TestServer;
let control: ReturnType<typeof createBrokerControl>;
let trader: Trader;

beforeEach(async () => {
  server = await startTestServer();
  control = createBrokerControl(server.broker.url);
  trader = await createTrader(server);
});
afterEach(() => server.close());

function finishBacktest(
  overrides: Partial<StrategyDraft> = {},
  setup: Partial<BacktestSetup> = { from: '2026-12-01' },
) {
  return trader.finishBacktest({ ...RULES, ...overrides }, setup);
}

async function requestCheck(backtestId: string, userId = trader.userId) {
  return (await server.callAs(userId, runLuckCheckCall, { backtestId })).checkId;
}

async function runCheck(backtestId: string) {
  const checkId = await requestCheck(backtestId);
  await processJob(server.context, LUCK_JOB, checkId);
  return luckCheckSchema.parse((await server.db.doc(`luckChecks/${checkId}`).get()).data());
}

async function finishCheck(backtestId: string) {
  const check = await runCheck(backtestId);
  if (check.status !== 'done') throw new Error(`Check is ${check.status}: ${check.error?.message}`);
  return check;
}

function clearCandleCache() {
  return server.db.recursiveDelete(server.db.collection('candleSeries'));
}

describe('counting', () => {
  test('concurrent requests start one check, counted as one backtest', async () => {
    const { id } = await finishBacktest();
    const checkIds = await Promise.all(range(4).map(() => requestCheck(id)));
    expect(uniq(checkIds)).toHaveLength(1);
    expect(await trader.readUsedCount()).toBe(2);
  });

  test('a finished check is returned again without counting', async () => {
    const { id } = await finishBacktest();
    const check = await finishCheck(id);
    expect(await requestCheck(id)).toBe(check.id);
    expect(await trader.readUsedCount()).toBe(2);
  });

  test("a check past the day's limit is refused", async () => {
    const { id } = await finishBacktest();
    await server.db.doc(`usage/${buildUsageId(trader.userId, TODAY)}`).update({ backtests: 50 });
    await expect(requestCheck(id)).rejects.toMatchObject({ details: { code: 'subscribe' } });
    expect(await trader.readUsedCount()).toBe(50);
  });

  test('a cancelled check can be run again', async () => {
    const { id } = await finishBacktest();
    await server.callAs(trader.userId, cancelJobCall, {
      collection: 'luckChecks',
      jobId: await requestCheck(id),
    });
    expect(await runCheck(id)).toMatchObject({ status: 'done', sequenceNumber: 1 });
  });
});

describe('refusals', () => {
  test("another user's backtest is not found", async () => {
    const { id } = await finishBacktest();
    await expect(requestCheck(id, await server.createTrialUser())).rejects.toMatchObject({
      details: { code: 'notFound' },
    });
  });

  test('an unfinished backtest is not checked', async () => {
    const { backtestId } = await trader.queueBacktest(RULES);
    await expect(requestCheck(backtestId)).rejects.toThrow('has not finished');
  });

  test('a backtest without trades is not checked', async () => {
    const { id } = await finishBacktest({ sizing: { type: 'fixedQty', value: 1e6 } });
    await expect(requestCheck(id)).rejects.toThrow('made no trades');
  });
});

describe('results', () => {
  test.each<[string, Partial<StrategyDraft>, string]>([
    ['day bars', {}, '2026-09-01'],
    ['15-minute bars', { timeframe: '15m', stopLossPct: 0.5, targetPct: 1 }, '2026-12-01'],
  ])(
    "with %s, the strategy's own cell equals a backtest of the first part",
    async (_, overrides, from) => {
      const { result } = await finishCheck((await finishBacktest(overrides, { from })).id);
      const { outcomes, ...inSampleRange } = result.sensitivity!.inSample;

      const { summary } = await finishBacktest(overrides, inSampleRange);
      expect(summary.metrics.trades).toBeGreaterThan(0);
      expect(outcomes[getCellIndex(BASELINE_CELL)]).toEqual({
        returnPct: summary.net.returnPct,
        tradeCount: summary.metrics.trades,
      });
    },
  );

  test('a check on a later day reads no bar that the backtest did not', async () => {
    const { id, summary } = await finishBacktest({ timeframe: '15m' });
    server.clock.setTime('2026-12-11T11:00:00+05:30');
    expect((await finishCheck(id)).result).toMatchObject({
      returnPct: summary.net.returnPct,
      tradeCount: summary.metrics.trades,
    });
  });

  test('an instrument that the backtest could not load stays left out', async () => {
    await finishBacktest();
    await control.addFault({ kind: 'serverErrorBefore', operation: 'history', probability: 1 });
    const { id, summary } = await finishBacktest({ instruments: ['NSE:INFY', 'NSE:TCS'] });
    await control.clearFaults({});
    expect(summary.isIncomplete).toBe(true);
    expect((await finishCheck(id)).result.tradeCount).toBe(summary.metrics.trades);
  });

  test('after a split, the check says that prices changed and is not counted', async () => {
    const { id } = await finishBacktest();
    server.clock.setTime('2026-12-10T11:00:00+05:30');
    await control.applySplit({ instrumentId: 'NSE:INFY', ratio: 2 });
    // This backtest, the day's only one, finds the split and drops the cached prices.
    await finishBacktest();

    expect(await runCheck(id)).toMatchObject({
      status: 'failed',
      error: { message: expect.stringContaining('Past prices have changed') },
    });
    const usage = await server.db.doc(`usage/${buildUsageId(trader.userId, '2026-12-10')}`).get();
    expect(usage.get('backtests')).toBe(1);
  });

  test('a broker outage is not reported as changed prices', async () => {
    const { id } = await finishBacktest();
    await clearCandleCache();
    await control.addFault({ kind: 'serverErrorBefore', operation: 'history', probability: 1 });
    expect(await runCheck(id)).toMatchObject({ status: 'failed', error: { code: 'unavailable' } });
  });

  test('deleting a strategy deletes its checks', async () => {
    const { id, strategyId } = await finishBacktest();
    await requestCheck(id);
    await server.callAs(trader.userId, deleteStrategyCall, { strategyId });
    expect((await server.db.collection('luckChecks').get()).size).toBe(0);
  });
});
