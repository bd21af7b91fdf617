import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';

import { runBacktestCall } from '@candlewright/core/backtests';

import { storeStrategy } from '../../../dev/seed/store-strategy';
import { startTestServer, type TestServer } from '../support/test-server';

import { createTrader, type Trader } from './backtest-support';

let server: TestServer;
let trader: Trader;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  trader = await createTrader(server);
});

function requestBacktest(strategyId: string, backtestId: string = randomUUID()) {
  return server.callAs(trader.userId, runBacktestCall, { strategyId, backtestId });
}

test('a backtest is queued with the default range, capital and slippage', async () => {
  const { backtestId } = await trader.queueBacktest();
  expect(await trader.readBacktest(backtestId)).toMatchObject({
    status: 'queued',
    from: '2025-12-09',
    to: '2026-12-08',
    capital: 1_000_000,
    slippagePct: 0.02,
  });
});

test('sixty simultaneous requests from a trial user start exactly 50 backtests', async () => {
  const strategy = await storeStrategy(server.context, trader.userId);
  const outcomes = await Promise.all(
    range(60).map(() =>
      requestBacktest(strategy.id).then(
        () => 'started',
        (error) => error.details.code,
      ),
    ),
  );

  const stored = await server.db.collection('backtests').where('userId', '==', trader.userId).get();
  expect(countBy(outcomes, (outcome) => outcome)).toEqual({ started: 50, subscribe: 10 });
  expect(stored.size).toBe(50);
  expect(await trader.readUsedCount()).toBe(50);
});

test('a repeated request is counted once', async () => {
  const strategy = await storeStrategy(server.context, trader.userId);
  const backtestId = randomUUID();
  await Promise.all(range(3).map(() => requestBacktest(strategy.id, backtestId)));
  expect(await trader.readUsedCount()).toBe(1);
});

test('a catalogue strategy can be backtested without a copy', async () => {
  const { id } = await storeStrategy(server.context, 'operator');
  await server.db.doc(`strategies/${id}`).update({ ownerId: null, isCatalogue: true });
  const { backtestId } = await requestBacktest(id);
  expect(await trader.readBacktest(backtestId)).toMatchObject({
    userId: trader.userId,
    strategyId: id,
  });
});

test("another user's strategy is not found", async () => {
  const { id } = await storeStrategy(server.context, 'stranger');
  await expect(requestBacktest(id)).rejects.toMatchObject({ details: { code: 'notFound' } });
});

test('a stored strategy that is invalid is refused with the reason', async () => {
  const { id } = await storeStrategy(server.context, trader.userId);
  await server.db.doc(`strategies/${id}`).update({ stopLossPct: 0 });
  await expect(requestBacktest(id)).rejects.toThrow('Stop-loss must be more than 0%');
});

test('a range past the limit is refused without being counted', async () => {
  await expect(trader.queueBacktest({ timeframe: '5m' }, { from: '2025-01-01' })).rejects.toThrow(
    'up to 1 year',
  );
  expect(await trader.readUsedCount()).toBe(0);
});
