import { range } from 'es-toolkit';

import { deleteStrategyCall, deployStrategyCall } from '@candlewright/core/deployments';
import { DAY_MS } from '@candlewright/core/market';

import { grantSubscription } from '../../../dev/seed/stack-user';
import { SIMULATED_STOCKS } from '../../../dev/simulated-broker';

import {
  buildRefusal,
  type DeploymentServer,
  startDeploymentServer,
  type Trader,
} from './deployment-support';

let server: DeploymentServer;
let trader: Trader;

beforeEach(async () => {
  server = await startDeploymentServer();
  trader = await server.createTrader();
});
afterEach(() => server.close());

async function countDeployments() {
  return (await server.db.collection('deployments').get()).size;
}

function listStockIds(startIndex: number, endIndex: number) {
  return SIMULATED_STOCKS.slice(startIndex, endIndex).map(({ symbol }) => `NSE:${symbol}`);
}

describe('deploying', () => {
  it('starts active in market hours, valid for 30 days', async () => {
    expect(await server.readDeployment(await trader.deployStrategy())).toMatchObject({
      state: 'active',
      validUntil: server.clock.now() + 30 * DAY_MS,
    });
  });

  it('starts waiting while the market is closed', async () => {
    server.clock.setTime('2026-12-09T18:00:00+05:30');
    expect((await server.readDeployment(await trader.deployStrategy())).state).toBe('waiting');
  });

  it('keeps its own copy of the rules when the strategy is edited', async () => {
    const request = await trader.buildRequest();
    await server.callAs(trader.userId, deployStrategyCall, request);
    await server.db.doc(`strategies/${request.strategyId}`).update({ stopLossPct: 9 });
    expect((await server.readDeployment(request.deploymentId)).rules.stopLossPct).toBe(2);
  });

  it('creates one deployment for a request that is sent three times at once', async () => {
    const request = await trader.buildRequest();
    await Promise.all(
      range(3).map(() => server.callAs(trader.userId, deployStrategyCall, request)),
    );
    expect(await countDeployments()).toBe(1);
  });

  it('admits exactly five of eight simultaneous requests on the trial', async () => {
    const results = await Promise.allSettled(range(8).map(() => trader.deployStrategy()));
    const codes = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.details.code : [],
    );
    expect(codes).toEqual(['subscribe', 'subscribe', 'subscribe']);
    expect(await countDeployments()).toBe(5);
  });

  it('admits a subscriber’s sixth deployment', async () => {
    await grantSubscription(server.context, trader.userId);
    await Promise.all(range(6).map(() => trader.deployStrategy()));
    expect(await countDeployments()).toBe(6);
  });

  it('refuses a user whose plan has ended', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    await expect(trader.deployStrategy()).rejects.toMatchObject(buildRefusal('subscribe'));
  });

  it('refuses another user’s strategy', async () => {
    const request = await trader.buildRequest();
    const call = server.callAs(await server.createTrialUser(), deployStrategyCall, request);
    await expect(call).rejects.toMatchObject(buildRefusal('notFound'));
  });

  it('names the capital that is needed when a lot does not fit', async () => {
    await server.scriptMinutes([500]);
    const call = trader.deployStrategy(
      { sizing: { type: 'capitalPct', value: 10 } },
      { capital: 4999 },
    );
    await expect(call).rejects.toMatchObject(buildRefusal('invalid', 'at least ₹5,000'));
  });

  it('refuses an instrument that the broker does not list', async () => {
    await expect(trader.deployStrategy({ instruments: ['NSE:NOSUCH'] })).rejects.toMatchObject(
      buildRefusal('invalid', 'NOSUCH'),
    );
  });

  it('refuses what the feed could not keep up with', async () => {
    await trader.deployStrategy({ instruments: listStockIds(100, 150) });
    await expect(
      trader.deployStrategy({ instruments: listStockIds(150, 170) }),
    ).rejects.toMatchObject(buildRefusal('conflict', 'could not keep up'));
  });

  it('counts an instrument that is already followed as no further load', async () => {
    await trader.deployStrategy({ instruments: listStockIds(100, 150) });
    await trader.deployStrategy({ instruments: listStockIds(110, 160) });
    expect(await countDeployments()).toBe(2);
  });
});

describe('deploying live', () => {
  const LIVE = { mode: 'live' } as const;

  it('needs a linked broker', async () => {
    await expect(trader.deployStrategy({}, LIVE)).rejects.toMatchObject(buildRefusal('linkBroker'));
  });

  it('refuses a window that ends after the broker’s square-off', async () => {
    await trader.linkBroker('upstox');
    const call = trader.deployStrategy({ instruments: ['NSE:INFY'], windowEnd: '15:10' }, LIVE);
    await expect(call).rejects.toMatchObject(buildRefusal('invalid', 'squares off INFY at 15:05'));
  });

  it('refuses an overnight stock short, which paper trading admits', async () => {
    await trader.linkBroker();
    const draft = { side: 'sell', holdOvernight: true } as const;
    await expect(trader.deployStrategy(draft, LIVE)).rejects.toMatchObject(
      buildRefusal('invalid', 'short overnight'),
    );
    await expect(trader.deployStrategy(draft)).resolves.toEqual(expect.any(String));
  });

  it('refuses an instrument that the broker cannot trade', async () => {
    await trader.linkBroker('upstox');
    const instruments = (await server.control.listInstrumentIds({}))
      .filter((id) => id.startsWith('MCX:GOLDM:'))
      .slice(0, 1);
    await expect(trader.deployStrategy({ instruments }, LIVE)).rejects.toMatchObject(
      buildRefusal('invalid', 'through Upstox'),
    );
  });
});

describe('deleting a strategy', () => {
  it('stops its deployments and no others', async () => {
    const otherId = await trader.deployStrategy();
    const request = await trader.buildRequest();
    await server.callAs(trader.userId, deployStrategyCall, request);
    await server.callAs(trader.userId, deleteStrategyCall, request);

    expect((await server.db.doc(`strategies/${request.strategyId}`).get()).exists).toBe(false);
    expect((await server.readDeployment(request.deploymentId)).state).toBe('stopped');
    expect((await server.readDeployment(otherId)).state).toBe('active');
  });

  it('can be repeated', async () => {
    const request = await trader.buildRequest();
    await server.callAs(trader.userId, deleteStrategyCall, request);
    await expect(server.callAs(trader.userId, deleteStrategyCall, request)).resolves.toEqual({});
  });

  it('is refused to another user', async () => {
    const call = server.callAs(
      await server.createTrialUser(),
      deleteStrategyCall,
      await trader.buildRequest(),
    );
    await expect(call).rejects.toMatchObject(buildRefusal('notFound'));
  });
});
