import { randomBytes } from 'node:crypto';

import { range } from 'es-toolkit';

import {
  listSignalHoldingsCall,
  recordSignalCall,
  type Signal,
  stopDeploymentCall,
} from '@candlewright/core/deployments';
import { placeOrderCall, syncOrdersCall } from '@candlewright/core/orders';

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

async function evaluateNextSignal(deploymentId: string) {
  await server.evaluateAfter(1);
  return (await server.listSignals(deploymentId)).at(-1) as Signal;
}

function recordSignal({ id: signalId }: Signal, userId = trader.userId) {
  return server.callAs(userId, recordSignalCall, { signalId });
}

async function listPaperPositions() {
  return (await server.db.collection('positions').get()).docs.map((snapshot) => snapshot.data());
}

async function listHoldings() {
  return (await server.callAs(trader.userId, listSignalHoldingsCall, {})).holdings;
}

function placeOrder(terms: {
  side: 'buy' | 'sell';
  qty: number;
  paper: boolean;
  signalId?: string;
}) {
  return server.callAs(trader.userId, placeOrderCall, {
    key: randomBytes(9).toString('hex'),
    instrumentId: STOCK,
    product: 'intraday',
    price: null,
    ...terms,
  });
}

describe('on paper', () => {
  let deploymentId: string;
  let entry: Signal;

  beforeEach(async () => {
    await server.scriptMinutes([100, 97, 97]);
    deploymentId = await trader.deployStrategy();
    entry = await evaluateNextSignal(deploymentId);
  });

  it('fills once at the signal’s price, however often Record is tapped', async () => {
    await Promise.all(range(4).map(() => recordSignal(entry)));
    await recordSignal(entry);
    expect(await listPaperPositions()).toMatchObject([
      { instrumentId: STOCK, qty: 10, avgPrice: 100 },
    ]);
  });

  it('closes the position once at the exit signal’s price', async () => {
    await recordSignal(entry);
    const exit = await evaluateNextSignal(deploymentId);
    await Promise.all(range(4).map(() => recordSignal(exit)));
    expect(await listPaperPositions()).toMatchObject([{ qty: 0, realisedPnl: -30 }]);
  });

  it('lists a holding as told to exit until the exit is recorded', async () => {
    await recordSignal(entry);
    const exit = await evaluateNextSignal(deploymentId);
    expect(await listHoldings()).toMatchObject([
      { deploymentId, exitSignalId: exit.id, quantity: 10 },
    ]);
    await recordSignal(exit);
    expect(await listHoldings()).toEqual([]);
  });

  it('exits only what is left after a sale by hand', async () => {
    await recordSignal(entry);
    await placeOrder({ side: 'sell', qty: 4, paper: true });
    await recordSignal(await evaluateNextSignal(deploymentId));
    expect(await listPaperPositions()).toMatchObject([{ qty: 0 }]);
  });

  it('refuses an exit whose entry was never recorded, even with other shares held', async () => {
    await placeOrder({ side: 'buy', qty: 10, paper: true });
    await expect(recordSignal(await evaluateNextSignal(deploymentId))).rejects.toMatchObject(
      buildRefusal('conflict', 'nothing to record'),
    );
  });

  it('counts a sale by hand against a stopped deployment’s shares first', async () => {
    await recordSignal(entry);
    await server.scriptMinutes([100, 97]);
    const stoppedId = await trader.deployStrategy();
    await recordSignal(await evaluateNextSignal(stoppedId));
    await server.callAs(trader.userId, stopDeploymentCall, { deploymentId: stoppedId });
    await placeOrder({ side: 'sell', qty: 10, paper: true });
    const exit = await evaluateNextSignal(deploymentId);
    expect(await listHoldings()).toMatchObject([{ exitSignalId: exit.id, quantity: 10 }]);
  });

  it('refuses an entry whose trade has ended', async () => {
    await server.evaluateAfter(1);
    await expect(recordSignal(entry)).rejects.toMatchObject(
      buildRefusal('conflict', 'already ended'),
    );
  });

  it('refuses another user', async () => {
    await expect(recordSignal(entry, await server.createTrialUser())).rejects.toMatchObject(
      buildRefusal('notFound'),
    );
  });
});

it('exits twice the recorded shares after a two-for-one split', async () => {
  await server.scriptMinutes([...range(271).map(() => 100), 96]);
  const deploymentId = await trader.deployStrategy({ holdOvernight: true });
  await recordSignal(await evaluateNextSignal(deploymentId));
  await server.control.applySplit({ instrumentId: STOCK, ratio: 2 });
  await server.evaluateAt('2026-12-10T09:16');
  const exit = await evaluateNextSignal(deploymentId);
  expect(await listHoldings()).toMatchObject([{ quantity: 20 }]);

  await recordSignal(exit);
  expect(await listPaperPositions()).toMatchObject([{ qty: 0, realisedPnl: -40 }]);
});

describe('live', () => {
  let account: Awaited<ReturnType<Trader['linkBroker']>>;
  let entry: Signal;

  beforeEach(async () => {
    await server.scriptMinutes([100, 97, 97]);
    account = await trader.linkBroker();
    entry = await evaluateNextSignal(await trader.deployStrategy({}, { mode: 'live' }));
    await placeOrder({ side: 'buy', qty: 7, paper: false, signalId: entry.id });
    await server.evaluateAfter(1);
    await server.callAs(trader.userId, syncOrdersCall, {});
  });

  it('asks to exit what was filled, not what the strategy holds', async () => {
    expect(await listHoldings()).toMatchObject([{ quantity: 7, isConfirmed: true }]);
  });

  it('deducts what the user sold in the broker’s own app', async () => {
    await server.control.placeExternalOrder({
      ...account,
      instrumentId: STOCK,
      side: 'sell',
      product: 'intraday',
      quantity: 5,
    });
    expect(await listHoldings()).toMatchObject([{ quantity: 2 }]);
  });

  it('marks the quantity unconfirmed when the broker cannot be asked', async () => {
    await server.control.expireTokens(account);
    expect(await listHoldings()).toMatchObject([{ quantity: 7, isConfirmed: false }]);
  });

  it('keeps the holding, unconfirmed, after another broker account is linked', async () => {
    await trader.linkBroker('kite');
    expect(await listHoldings()).toMatchObject([{ quantity: 7, isConfirmed: false }]);
  });

  it('refuses to record a live signal on paper', async () => {
    await expect(recordSignal(entry)).rejects.toMatchObject(buildRefusal('invalid'));
  });
});
