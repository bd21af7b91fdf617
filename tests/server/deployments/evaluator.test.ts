import { range } from 'es-toolkit';
import pRetry from 'p-retry';

import {
  listOpenTrades,
  pauseDeploymentCall,
  recordSignalCall,
} from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import { runEvaluationJob } from '@candlewright/functions/deployments';

import {
  type DeploymentServer,
  OTHER_STOCK,
  startDeploymentServer,
  STOCK,
  type Trader,
} from './deployment-support';

let server: DeploymentServer;
let trader: Trader;

beforeEach(async () => {
  server = await startDeploymentServer();
  trader = await server.createTrader();
});
afterEach(() => server.close());

function createFlatMinutes(minuteCount: number, price: number) {
  return range(minuteCount).map(() => price);
}

async function countHistoryRequests(scope: { clientId?: string; instrumentId?: string }) {
  return (await server.control.getRequestCounts({ operation: 'history', ...scope })).requestCount;
}

describe('signals', () => {
  it('stores an entry with its condition’s values, and pushes it', async () => {
    await server.scriptMinutes([100]);
    const deploymentId = await trader.deployStrategy();
    await server.evaluateAfter(1);

    const signals = await server.listSignals(deploymentId);
    expect(signals).toMatchObject([
      {
        kind: 'entry',
        instrumentId: STOCK,
        side: 'buy',
        product: 'intraday',
        price: 100,
        quantity: 10,
        stopPrice: 98,
        at: Date.parse('2026-12-09T11:01:00+05:30'),
        isLate: false,
        snapshots: [{ left: 100, right: 99.5, isTrue: true }],
      },
    ]);
    expect(trader.listPushes()).toEqual([
      {
        title: 'Buy 10 ZULUTEXT at ₹100.00',
        body: 'Paper · Breakout',
        path: `/alerts/${encodeURIComponent(signals[0].id)}`,
      },
    ]);
  });

  it('does not read the bar that is still forming', async () => {
    await server.scriptMinutes([99, 100]);
    const deploymentId = await trader.deployStrategy();
    await server.evaluateAfter(1);
    expect(await server.listSignals(deploymentId)).toEqual([]);
  });

  it('catches up missed minutes, and marks what is over two minutes old as late', async () => {
    await server.scriptMinutes([100, 100, 97]);
    const deploymentId = await trader.deployStrategy();
    await server.evaluateAfter(3);
    expect(await server.listSignals(deploymentId)).toMatchObject([
      { kind: 'entry', isLate: true, hasTradeEnded: true },
      { kind: 'exit', isLate: false, side: 'sell', price: 97 },
    ]);
  });

  it('works through a long outage in several commits, with one notification for each', async () => {
    await server.scriptMinutes(range(230).map((index) => (index % 2 === 0 ? 100 : 97)));
    const deploymentId = await trader.deployStrategy({ windowEnd: '14:50' });
    await server.evaluateAt('2026-12-09T15:10');
    await server.evaluateAfter(1);

    expect((await server.readDeployment(deploymentId)).closedTradeCount).toBe(115);
    expect(trader.listPushes()).toHaveLength(2);
  });

  it('flags an entry of quantity 0 as insufficient size, once a day', async () => {
    await server.scriptMinutes([99, 101, 102, 103]);
    const deploymentId = await trader.deployStrategy(
      { sizing: { type: 'capitalPct', value: 100 } },
      { capital: 100 },
    );
    await server.evaluateAfter(2);
    await server.evaluateAfter(2);
    expect(await server.listSignals(deploymentId)).toMatchObject([
      { kind: 'insufficientSize', quantity: 0, price: 101 },
    ]);
  });

  it('signals the nearest contract of a dynamic future', async () => {
    const [nearestId, laterId] = (await server.control.listInstrumentIds({}))
      .filter((id) => id.startsWith('MCX:NATURALGAS:'))
      .sort();
    await server.scriptMinutes([100], nearestId);
    const deploymentId = await trader.deployStrategy(
      { instruments: [laterId], dynamicContracts: true },
      { capital: 2_000_000 },
    );
    await server.evaluateAfter(1);
    expect(await server.listSignals(deploymentId)).toMatchObject([
      { instrumentId: nearestId, lotSize: 1250 },
    ]);
  });
});

describe('concurrent runs', () => {
  it('store and push a signal once when they overlap', async () => {
    await server.scriptMinutes([100]);
    const deploymentId = await trader.deployStrategy();
    server.clock.advanceBy(MINUTE_MS);
    await server.dispatchJobs();
    const jobIds = await server.dispatchJobs();
    await server.runJobs([...jobIds, ...jobIds]);

    expect(await server.listSignals(deploymentId)).toHaveLength(1);
    expect(trader.listPushes()).toHaveLength(1);
  });

  it('never overwrite a pause that lands during a check', async () => {
    await server.scriptMinutes([100]);
    const deploymentId = await trader.deployStrategy();
    server.clock.advanceBy(MINUTE_MS);
    const jobIds = await server.dispatchJobs();
    const getAll = server.db.getAll.bind(server.db);
    jest.spyOn(server.db, 'getAll').mockImplementation(async (...references) => {
      const snapshots = await getAll(...references);
      if (snapshots[0].id === deploymentId) {
        jest.restoreAllMocks();
        await server.callAs(trader.userId, pauseDeploymentCall, { deploymentId });
      }
      return snapshots;
    });
    await server.runJobs(jobIds);

    expect((await server.readDeployment(deploymentId)).state).toBe('paused');
    expect(await server.listSignals(deploymentId)).toEqual([]);
  });
});

describe('cost', () => {
  it('is one request for an instrument that three linked users’ deployments hold', async () => {
    for (const holder of await Promise.all(range(3).map(() => server.createTrader()))) {
      await holder.linkBroker();
      await holder.deployStrategy();
    }
    await server.evaluateAfter(1);
    const countBefore = await countHistoryRequests({ instrumentId: STOCK });
    await server.evaluateAfter(1);
    expect((await countHistoryRequests({ instrumentId: STOCK })) - countBefore).toBe(1);
  });

  it('falls on a token only for its owner’s instruments', async () => {
    const { clientId } = await trader.linkBroker();
    await trader.deployStrategy();
    await (await server.createTrader()).deployStrategy({ instruments: [OTHER_STOCK] });
    await server.evaluateAfter(1);

    expect(await countHistoryRequests({ clientId, instrumentId: STOCK })).toBeGreaterThan(0);
    expect(await countHistoryRequests({ clientId, instrumentId: OTHER_STOCK })).toBe(0);
  });

  it('is one write in five minutes while nothing happens', async () => {
    await server.scriptMinutes(createFlatMinutes(10, 99));
    const deploymentId = await trader.deployStrategy();
    await server.evaluateAfter(0);
    const checkedMinutes: number[] = [];
    for (let minute = 1; minute <= 6; minute++) {
      await server.evaluateAfter(1);
      const { checkedAt } = await server.readDeployment(deploymentId);
      checkedMinutes.push(
        (Number(checkedAt) - Date.parse('2026-12-09T11:00:00+05:30')) / MINUTE_MS,
      );
    }
    expect(checkedMinutes).toEqual([0, 0, 0, 0, 5, 5]);
  });

  it('is no job while the market is closed', async () => {
    await trader.deployStrategy();
    await server.evaluateAt('2026-12-09T15:30');
    server.clock.advanceBy(MINUTE_MS);
    expect(await server.dispatchJobs()).toEqual([]);
  });
});

describe('failures', () => {
  it('of one deployment’s document affect no other', async () => {
    await server.scriptMinutes([100]);
    await server.db.doc(`deployments/${await trader.deployStrategy()}`).update({ rules: null });
    const deploymentId = await trader.deployStrategy();
    await server.evaluateAfter(1);
    expect(await server.listSignals(deploymentId)).toHaveLength(1);
  });

  it('of a slow broker do not delay a deployment on the other broker', async () => {
    await server.scriptMinutes([100]);
    const kiteTrader = await server.createTrader();
    await kiteTrader.linkBroker('kite');
    await kiteTrader.deployStrategy();
    const deploymentId = await trader.deployStrategy();
    await server.control.addFault({
      broker: 'kite',
      operation: 'history',
      kind: 'replyDelayed',
      delayMs: 5000,
    });

    server.clock.advanceBy(MINUTE_MS);
    const dispatch = server.dispatchJobs();
    const readFirstJob = async () => {
      const { docs } = await server.db.collection('evaluationJobs').get();
      if (docs.length === 0) throw new Error('No job yet');
      return docs[0];
    };
    const job = await pRetry(readFirstJob, { retries: 100, minTimeout: 100, factor: 1 });
    await runEvaluationJob(server.context, job.id);
    await dispatch;

    expect(job.get('deploymentIds')).toEqual([deploymentId]);
    expect(await server.listSignals(deploymentId)).toHaveLength(1);
  });

  it('of one user’s token do not keep a shared instrument from another user', async () => {
    await server.scriptMinutes([100]);
    const failingTrader = await server.createTrader();
    const account = await failingTrader.linkBroker();
    // The longer warm-up makes this user's token the first to try.
    await failingTrader.deployStrategy({
      entry: {
        op: 'and',
        items: [{ left: { key: 'sma', params: [500] }, comparator: 'lt', right: 1 }],
      },
    });
    const deploymentId = await trader.deployStrategy();
    await server.control.addFault({
      ...account,
      operation: 'history',
      kind: 'serverErrorBefore',
      probability: 1,
    });
    await server.evaluateAfter(1);
    expect(await server.listSignals(deploymentId)).toHaveLength(1);
  });

  it('of one instrument are shown, and caught up while the others carry on', async () => {
    await server.scriptMinutes([100, 100]);
    await server.scriptMinutes([100, 100], OTHER_STOCK);
    const deploymentId = await trader.deployStrategy({ instruments: [STOCK, OTHER_STOCK] });
    await server.control.addFault({
      instrumentId: OTHER_STOCK,
      kind: 'serverErrorBefore',
      probability: 1,
    });
    await server.evaluateAfter(1);
    expect((await server.readDeployment(deploymentId)).issue).toMatchObject({
      code: 'unavailable',
      instrumentIds: [OTHER_STOCK],
    });
    expect(await server.listSignals(deploymentId)).toMatchObject([{ instrumentId: STOCK }]);

    await server.control.clearFaults({});
    await server.evaluateAfter(1);
    expect((await server.readDeployment(deploymentId)).issue).toBeNull();
    const at = Date.parse('2026-12-09T11:01:00+05:30');
    expect(await server.listSignals(deploymentId)).toMatchObject([{ at }, { at }]);
  });

  it('of the only feed are notified once, after two minutes', async () => {
    await trader.deployStrategy();
    delete server.settings.operatorFeed;
    const pushCounts: number[] = [];
    for (let minute = 1; minute <= 4; minute++) {
      await server.evaluateAfter(1);
      pushCounts.push(trader.listPushes().length);
    }
    expect(pushCounts).toEqual([0, 0, 1, 1]);
    expect(trader.listPushes()[0].title).toBe('Breakout: checks have stopped');
  });

  it('include a holiday that the calendar lacks, which gives no bars and no signals', async () => {
    server.clock.setTime('2026-12-25T09:00:00+05:30');
    const deploymentId = await (await server.createTrader()).deployStrategy();
    await server.evaluateAt('2026-12-25T09:30');

    expect(await server.listSignals(deploymentId)).toEqual([]);
    expect((await server.readDeployment(deploymentId)).issue?.code).toBe('staleData');
  });
});

describe('a 1D strategy', () => {
  let deploymentId: string;

  beforeEach(async () => {
    await server.scriptMinutes(createFlatMinutes(300, 100));
    deploymentId = await trader.deployStrategy({ timeframe: '1D' });
  });

  it('signals only once the closing price is out', async () => {
    await server.evaluateAt('2026-12-09T15:39');
    expect(await server.listSignals(deploymentId)).toEqual([]);
    await server.evaluateAfter(1);
    expect(await server.listSignals(deploymentId)).toMatchObject([
      { price: 100, product: 'delivery', isLate: false },
    ]);
  });

  it('repeats an alert that was not acted on, once, at the next open', async () => {
    await server.evaluateAt('2026-12-09T15:40');
    await server.evaluateAt('2026-12-10T09:15');
    await server.evaluateAfter(1);
    const [firstPush, ...repeats] = trader.listPushes();
    expect(repeats).toEqual([
      { ...firstPush, body: expect.stringContaining('market is now open') },
    ]);
  });

  it('does not repeat an alert that was acted on', async () => {
    await server.evaluateAt('2026-12-09T15:40');
    const [{ id: signalId }] = await server.listSignals(deploymentId);
    await server.callAs(trader.userId, recordSignalCall, { signalId });
    await server.evaluateAt('2026-12-10T09:15');
    expect(trader.listPushes()).toHaveLength(1);
  });

  it('follows an open trade minute by minute', async () => {
    await server.evaluateAt('2026-12-09T15:40');
    await server.evaluateAt('2026-12-10T09:20');
    await server.scriptMinutes([{ open: 100, high: 100, low: 97, close: 99 }]);
    await server.evaluateAfter(1);
    expect((await server.listSignals(deploymentId))[1]).toMatchObject({
      kind: 'exit',
      price: 98,
      at: Date.parse('2026-12-10T09:21:00+05:30'),
    });
  });

  it('rescales an open trade after a split, which trips no stop', async () => {
    await server.evaluateAt('2026-12-09T15:40');
    await server.control.applySplit({ instrumentId: STOCK, ratio: 2 });
    await server.evaluateAt('2026-12-10T09:16');
    await server.evaluateAfter(1);

    expect(await server.listSignals(deploymentId)).toHaveLength(1);
    const [{ trade }] = listOpenTrades((await server.readDeployment(deploymentId)).simulation);
    expect(trade).toMatchObject({ quantity: 20, entryPrice: 50, stopPrice: 49 });
  });
});
