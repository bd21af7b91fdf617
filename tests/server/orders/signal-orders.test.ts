import { DAY_MS } from '@candlewright/core/market';
import { summarizeSignalOrders } from '@candlewright/core/orders';
import { listSignalOrders } from '@candlewright/functions/orders';

import { linkBroker } from '../broker-links/link-broker';

import { createTicket, expectRefusal, setUpOrderServer, type Trader } from './trader';

jest.mock('firebase-functions/logger');

const { createTrader } = setUpOrderServer();

async function storeSignal(
  { server, userId }: Trader,
  overrides: object = {},
  deploymentOverrides: object = {},
) {
  const deployment = await server.db.collection('deployments').add({
    state: 'active',
    validUntil: server.clock.now() + DAY_MS,
    ...deploymentOverrides,
  });
  const reference = await server.db.collection('signals').add({
    userId,
    deploymentId: deployment.id,
    mode: 'live',
    instrumentId: 'NSE:TCS',
    side: 'buy',
    product: 'intraday',
    hasTradeEnded: false,
    acted: false,
    ...overrides,
  });
  return reference.id;
}

test('three devices acting on one signal at once give one order', async () => {
  const trader = await createTrader();
  const signalId = await storeSignal(trader);

  const results = await Promise.allSettled([1, 2, 3].map(() => trader.placeOrder({ signalId })));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect((await trader.readBook()).placements).toHaveLength(1);
  expect((await trader.server.db.doc(`signals/${signalId}`).get()).get('acted')).toBe(true);
});

test('an unconfirmed order blocks a second one for its signal', async () => {
  const trader = await createTrader();
  const signalId = await storeSignal(trader);
  await trader.addFault('placeOrder', 'serverErrorBefore');
  await trader.placeOrder({ signalId });

  await expectRefusal(trader.placeOrder({ signalId }), 'conflict', 'already has an order');
});

test('after a rejection, the signal takes an order from a new ticket but not from the old one', async () => {
  const trader = await createTrader();
  const signalId = await storeSignal(trader);
  const rejectedTicket = createTicket({ signalId });
  await trader.queueOutcome({ kind: 'reject', reason: 'No funds' });
  await trader.submitTicket(rejectedTicket);
  await trader.syncOrders();

  expect(await trader.submitTicket(rejectedTicket)).toMatchObject({ isRepeat: true });
  await trader.placeOrder({ signalId, qty: 6 });
  await trader.syncOrders();

  const orders = await listSignalOrders(trader.server.db, trader.userId, [signalId]);
  expect(summarizeSignalOrders(orders, signalId)).toMatchObject({ filledQty: 6, workingQty: 0 });
});

test.each([
  [{ hasTradeEnded: true }, 'conflict'],
  [{ mode: 'paper' }, 'conflict'],
  [{ side: 'sell' }, 'conflict'],
  [{ product: 'delivery' }, 'conflict'],
  [{ userId: 'anotherUser' }, 'notFound'],
])('a signal with %j gives no live order', async (signalFields, code) => {
  const trader = await createTrader();

  await expectRefusal(
    trader.placeOrder({ signalId: await storeSignal(trader, signalFields) }),
    code,
  );
  expect((await trader.readBook()).placements).toEqual([]);
});

test('a live signal gives no paper order', async () => {
  const trader = await createTrader();

  await expectRefusal(
    trader.placeOrder({ signalId: await storeSignal(trader), paper: true }),
    'invalid',
  );
});

test.each([{ state: 'paused' }, { state: 'stopped' }, { validUntil: 0 }])(
  'an entry signal of a deployment with %j gives no order',
  async (deploymentFields) => {
    const trader = await createTrader();
    const signalId = await storeSignal(trader, {}, deploymentFields);

    await expectRefusal(trader.placeOrder({ signalId }), 'conflict', 'isn’t running');
  },
);

describe('an exit signal after an entry of 10 shares', () => {
  let trader: Trader;
  let signalId: string;

  beforeEach(async () => {
    trader = await createTrader('upstox');
    const entrySignalId = await storeSignal(trader);
    await trader.placeOrder({ signalId: entrySignalId });
    signalId = await storeSignal(trader, { side: 'sell', entrySignalId }, { state: 'stopped' });
  });

  test('gives an order although its deployment has stopped', async () => {
    const order = await trader.placeOrder({ signalId, side: 'sell', isExit: true });

    expect(order.placement).toBe('confirmed');
  });

  test('gives no order that is not reduce-only', async () => {
    await expectRefusal(trader.placeOrder({ signalId, side: 'sell', qty: 20 }), 'conflict');
  });

  test('does not sell the same stock in an account that was linked afterwards', async () => {
    await linkBroker(trader.server, trader.userId, 'kite');
    await trader.placeOrder();

    const exit = trader.placeOrder({ signalId, side: 'sell', isExit: true });

    await expectRefusal(exit, 'conflict', 'Link the one that you used');
  });
});
