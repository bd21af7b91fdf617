import { range } from 'es-toolkit';

import {
  extendDeploymentCall,
  listOpenTrades,
  pauseDeploymentCall,
  resumeDeploymentCall,
  stopDeploymentCall,
} from '@candlewright/core/deployments';
import { DAY_MS } from '@candlewright/core/market';

import { grantSubscription } from '../../../dev/seed/stack-user';

import {
  buildRefusal,
  type DeploymentServer,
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

async function readState(deploymentId: string) {
  return (await server.readDeployment(deploymentId)).state;
}

it('waits from the close until the next open', async () => {
  const deploymentId = await trader.deployStrategy();
  await server.evaluateAt('2026-12-09T15:30');
  expect(await readState(deploymentId)).toBe('waiting');
  await server.evaluateAt('2026-12-10T09:15');
  expect(await readState(deploymentId)).toBe('active');
});

it('gives no entry for bars that closed during a pause', async () => {
  await server.scriptMinutes([100, 100, 99, 99]);
  const deploymentId = await trader.deployStrategy();
  await server.callAs(trader.userId, pauseDeploymentCall, { deploymentId });
  await server.evaluateAfter(2);
  await server.callAs(trader.userId, resumeDeploymentCall, { deploymentId });
  await server.evaluateAfter(1);

  expect(await readState(deploymentId)).toBe('active');
  expect(await server.listSignals(deploymentId)).toEqual([]);
});

it('reports on resume, as late, a stop that was hit during the pause', async () => {
  await server.scriptMinutes([100, 97, 99, 99, 99]);
  const deploymentId = await trader.deployStrategy();
  await server.evaluateAfter(1);
  await server.callAs(trader.userId, pauseDeploymentCall, { deploymentId });
  await server.evaluateAfter(4);
  expect(await server.listSignals(deploymentId)).toHaveLength(1);

  await server.callAs(trader.userId, resumeDeploymentCall, { deploymentId });
  await server.evaluateAfter(0);
  expect((await server.listSignals(deploymentId))[1]).toMatchObject({
    kind: 'exit',
    price: 97,
    isLate: true,
  });
});

it('ends, on resume, a trade whose contract expired during the pause', async () => {
  await grantSubscription(server.context, trader.userId);
  const [contractId] = (await server.control.listInstrumentIds({}))
    .filter((id) => id.startsWith('MCX:NATURALGAS:'))
    .sort();
  await server.scriptMinutes([100], contractId);
  const deploymentId = await trader.deployStrategy(
    { instruments: [contractId], dynamicContracts: false, holdOvernight: true },
    { capital: 2_000_000, validityDays: 90 },
  );
  await server.evaluateAfter(1);
  await server.callAs(trader.userId, pauseDeploymentCall, { deploymentId });
  server.clock.advanceBy(35 * DAY_MS);
  await server.callAs(trader.userId, resumeDeploymentCall, { deploymentId });
  await server.evaluateAfter(0);

  expect((await server.listSignals(deploymentId))[1]).toMatchObject({
    instrumentId: contractId,
    trade: { exitReason: 'expiry' },
  });
});

it('resumes only one of two paused deployments into the plan’s last slot', async () => {
  const pausedIds = await Promise.all(range(2).map(() => trader.deployStrategy()));
  for (const deploymentId of pausedIds)
    await server.callAs(trader.userId, pauseDeploymentCall, { deploymentId });
  await Promise.all(range(4).map(() => trader.deployStrategy()));

  await Promise.allSettled(
    pausedIds.map((deploymentId) =>
      server.callAs(trader.userId, resumeDeploymentCall, { deploymentId }),
    ),
  );
  expect((await Promise.all(pausedIds.map(readState))).sort()).toEqual(['active', 'paused']);
});

it('cannot resume a stopped deployment', async () => {
  const deploymentId = await trader.deployStrategy();
  await server.callAs(trader.userId, stopDeploymentCall, { deploymentId });
  await expect(
    server.callAs(trader.userId, resumeDeploymentCall, { deploymentId }),
  ).rejects.toMatchObject(buildRefusal('conflict'));
});

it('refuses every change by another user', async () => {
  const request = {
    deploymentId: await trader.deployStrategy(),
    validUntil: server.clock.now() + 60 * DAY_MS,
  };
  const otherUserId = await server.createTrialUser();
  for (const contract of [
    pauseDeploymentCall,
    resumeDeploymentCall,
    extendDeploymentCall,
    stopDeploymentCall,
  ]) {
    await expect(server.callAs(otherUserId, contract, request)).rejects.toMatchObject(
      buildRefusal('notFound'),
    );
  }
});

describe('with an open trade and one day of validity', () => {
  let deploymentId: string;

  beforeEach(async () => {
    await server.scriptMinutes(range(400).map(() => 100));
    deploymentId = await trader.deployStrategy({ holdOvernight: true }, { validityDays: 1 });
    await server.evaluateAfter(1);
  });

  it('warns once before it ends', async () => {
    await server.evaluateAt('2026-12-10T09:20');
    await server.evaluateAt('2026-12-10T09:30');
    expect(trader.listPushes().filter(({ title }) => title === 'Breakout ends soon')).toHaveLength(
      1,
    );
  });

  it('expires when its validity passes, and says that the stop is no longer watched', async () => {
    await server.evaluateAt('2026-12-10T11:01');
    expect(await readState(deploymentId)).toBe('expired');
    expect(trader.listPushes().at(-1)).toMatchObject({
      title: 'Breakout has expired',
      body: expect.stringContaining('no longer watched'),
    });
  });

  it('keeps running with its trade when extended', async () => {
    await server.callAs(trader.userId, extendDeploymentCall, {
      deploymentId,
      validUntil: server.clock.now() + 3 * DAY_MS,
    });
    await server.evaluateAt('2026-12-10T11:01');
    const { state, simulation } = await server.readDeployment(deploymentId);
    expect(state).toBe('active');
    expect(listOpenTrades(simulation)).toMatchObject([
      { instrumentId: STOCK, trade: { entryPrice: 100 } },
    ]);
  });
});

it('expires at the moment the plan ends, without a further signal', async () => {
  await server.scriptMinutes([100]);
  const deploymentId = await trader.deployStrategy();
  const accessEndsAt = server.clock.now() + 1000;
  await server.db.doc(`users/${trader.userId}`).update({ accessEndsAt });
  await server.evaluateAfter(1);

  expect(await server.readDeployment(deploymentId)).toMatchObject({
    state: 'expired',
    endedAt: accessEndsAt,
  });
  expect(await server.listSignals(deploymentId)).toEqual([]);
});

describe('before the open', () => {
  const countReminders = () =>
    trader.listPushes().filter(({ path }) => path === '/link-broker').length;

  beforeEach(async () => {
    server.clock.setTime('2026-12-09T18:00:10+05:30');
    await trader.linkBroker();
    await Promise.all(range(2).map(() => trader.deployStrategy({}, { mode: 'live' })));
    await server.evaluateAfter(0);
  });

  it('reminds the user of live deployments once to relink', async () => {
    await server.evaluateAt('2026-12-10T08:45');
    await server.evaluateAfter(1);
    expect(countReminders()).toBe(1);
  });

  it('does not remind a user who has relinked', async () => {
    server.clock.setTime('2026-12-10T08:30:00+05:30');
    await trader.linkBroker();
    await server.evaluateAt('2026-12-10T08:45');
    expect(countReminders()).toBe(0);
  });
});
