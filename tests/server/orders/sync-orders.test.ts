import type { HttpsFunction } from 'firebase-functions/https';

import { brokerIdSchema, MINUTE_MS } from '@candlewright/core/market';

import { startPostbackReceiver } from '../../../dev/drill/postback-receiver';
import { linkBroker } from '../broker-links/link-broker';

import { setUpOrderServer, type Trader } from './trader';

jest.mock('firebase-functions/logger');

const { createTrader } = setUpOrderServer();

const EXTERNAL_ORDER = {
  instrumentId: 'NSE:TCS',
  side: 'buy',
  product: 'delivery',
  quantity: 3,
} as const;

async function postUpstoxWebhook({ server, userId }: Trader, fields: object) {
  const receiver = await startPostbackReceiver();
  receiver.attachHandler(server.functions.brokerPostback as HttpsFunction);
  const body = JSON.stringify({ update_type: 'order', user_id: userId, ...fields });
  await fetch(`${receiver.url}/upstox`, { method: 'POST', body }).finally(receiver.close);
}

describe.each(brokerIdSchema.options)('at %s', (broker) => {
  test('an order whose reply was lost is unconfirmed until the order book lists its tag', async () => {
    const trader = await createTrader(broker);
    await trader.addFault('placeOrder', 'serverErrorAfter');

    expect(await trader.placeOrder()).toMatchObject({
      placement: 'unconfirmed',
      brokerOrderId: null,
    });
    expect(await trader.syncOrders()).toMatchObject([{ status: 'complete', isExternal: false }]);
  });

  test('an order placed elsewhere is stored once, however many syncs overlap', async () => {
    const trader = await createTrader(broker);
    await trader.control.placeExternalOrder({ ...trader.account, ...EXTERNAL_ORDER });

    await Promise.all([trader.syncOrders(), trader.syncOrders()]);

    expect(await trader.listOrders()).toMatchObject([
      { isExternal: true, symbol: 'TCS', filledQty: 3 },
    ]);
  });
});

test('an unconfirmed order ends as not placed once a book read five minutes on lacks it', async () => {
  const trader = await createTrader();
  await trader.addFault('placeOrder', 'serverErrorBefore');
  await trader.placeOrder();

  trader.server.clock.advanceBy(5 * MINUTE_MS - 1);
  expect(await trader.syncOrders()).toMatchObject([{ placement: 'unconfirmed' }]);
  trader.server.clock.advanceBy(1);
  expect(await trader.syncOrders()).toMatchObject([{ placement: 'notPlaced', isActive: false }]);
});

test('another broker account’s order book does not settle an unconfirmed order', async () => {
  const trader = await createTrader('upstox');
  await trader.addFault('placeOrder', 'replyDropped');
  await trader.placeOrder();
  await linkBroker(trader.server, trader.userId, 'kite');
  trader.server.clock.advanceBy(10 * MINUTE_MS);

  expect(await trader.syncOrders()).toMatchObject([{ placement: 'unconfirmed' }]);
});

test('a sync does not store orders for a deleted user', async () => {
  const trader = await createTrader();
  await trader.control.placeExternalOrder({ ...trader.account, ...EXTERNAL_ORDER });
  await trader.server.db.doc(`users/${trader.userId}`).delete();

  await Promise.allSettled([trader.syncOrders()]);

  expect(await trader.listOrders()).toEqual([]);
});

test('a postback causes a read of the order book, and its own status is ignored', async () => {
  const trader = await createTrader('upstox');
  const { brokerOrderId } = await trader.placeOrder({ price: 2900 });

  await postUpstoxWebhook(trader, {
    order_id: brokerOrderId,
    status: 'complete',
    filled_quantity: 10,
  });

  expect(await trader.listOrders()).toMatchObject([{ status: 'open', filledQty: 0 }]);
});

test('a repeated postback for a final order costs no request to the broker', async () => {
  const trader = await createTrader('upstox');
  const { brokerOrderId } = await trader.placeOrder();
  await trader.syncOrders();
  const countsBefore = await trader.control.getRequestCounts(trader.account);

  await postUpstoxWebhook(trader, { order_id: brokerOrderId });

  expect(await trader.control.getRequestCounts(trader.account)).toEqual(countsBefore);
});

test('the sweep finds a fill whose postback was lost', async () => {
  const trader = await createTrader();
  await trader.placeOrder();

  expect(await trader.sweepOrders()).toMatchObject([{ status: 'complete' }]);
});

test('an after-market order stays active overnight, although the session has expired', async () => {
  const trader = await createTrader();
  trader.server.clock.setTime('2026-12-09T18:00:00+05:30');
  await trader.placeOrder({ allowsAfterMarket: true });
  trader.server.clock.setTime('2026-12-10T08:00:00+05:30');

  expect(await trader.sweepOrders()).toMatchObject([{ placement: 'confirmed', isActive: true }]);
});

test('if no book can be read that day, the user is told once to check with the broker', async () => {
  const trader = await createTrader();
  const { server, userId } = trader;
  await server.db.collection('pushTokens').add({ userId, token: userId });
  await trader.addFault('placeOrder', 'replyDropped');
  await trader.placeOrder();
  await trader.control.expireTokens(trader.account);

  server.clock.setTime('2026-12-09T23:59:00+05:30');
  expect(await trader.sweepOrders()).toMatchObject([{ placement: 'unconfirmed' }]);
  server.clock.setTime('2026-12-10T00:00:00+05:30');
  await trader.sweepOrders();

  expect(await trader.sweepOrders()).toMatchObject([{ placement: 'unresolved', isActive: false }]);
  expect(server.sentPushes.filter(({ token }) => token === userId)).toMatchObject([
    { payload: { title: 'Check with your broker' } },
  ]);
});
