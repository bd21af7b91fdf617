import { brokerIdSchema } from '@candlewright/core/market';
import {
  cancelOrderCall,
  modifyOrderCall,
  type Order,
  type OrderAmounts,
} from '@candlewright/core/orders';

import { expectRefusal, setUpOrderServer, type Trader } from './trader';

const { createTrader } = setUpOrderServer();

const RESTING_PRICE = 2900;

async function cancelOrder({ server, userId }: Trader, { id }: Order) {
  return (await server.callAs(userId, cancelOrderCall, { orderId: id })).order;
}

async function modifyOrder({ server, userId }: Trader, { id }: Order, amounts: OrderAmounts) {
  return (await server.callAs(userId, modifyOrderCall, { orderId: id, ...amounts })).order;
}

describe.each(brokerIdSchema.options)('at %s', (broker) => {
  test('cancelling a partly filled order keeps its fills', async () => {
    const trader = await createTrader(broker);
    await trader.queueOutcome({ kind: 'partialFill', quantity: 4 });

    const order = await cancelOrder(trader, await trader.placeOrder());

    expect(order).toMatchObject({ status: 'cancelled', filledQty: 4, avgPrice: 3000 });
  });

  test('a cancel that loses to a fill returns the fill', async () => {
    const trader = await createTrader(broker);
    await trader.queueOutcome({ kind: 'fillOnCancel' });

    const order = await cancelOrder(trader, await trader.placeOrder());

    expect(order).toMatchObject({ status: 'complete', filledQty: 10 });
  });

  test('cancelling an order that has filled unnoticed returns the fill, not the refusal', async () => {
    const trader = await createTrader(broker);

    expect(await cancelOrder(trader, await trader.placeOrder())).toMatchObject({
      status: 'complete',
    });
  });

  test('a modification changes the price and quantity at the broker', async () => {
    const trader = await createTrader(broker);
    const order = await trader.placeOrder({ price: RESTING_PRICE });

    expect(await modifyOrder(trader, order, { qty: 7, price: 2950 })).toMatchObject({
      qty: 7,
      price: 2950,
    });
    expect((await trader.readBook()).orders).toMatchObject([{ quantity: 7, price: 2950 }]);
  });
});

test('a modification whose reply is lost is confirmed from the order book', async () => {
  const trader = await createTrader();
  const order = await trader.placeOrder({ price: RESTING_PRICE });
  await trader.addFault('modifyOrder', 'replyDropped');

  expect(await modifyOrder(trader, order, { qty: 10, price: 2950 })).toMatchObject({ price: 2950 });
});

test('a cancel that the broker did not process fails, and leaves the order open', async () => {
  const trader = await createTrader();
  const order = await trader.placeOrder({ price: RESTING_PRICE });
  await trader.addFault('cancelOrder', 'serverErrorBefore');

  await expectRefusal(cancelOrder(trader, order), 'unavailable');
  expect(await trader.listOrders()).toMatchObject([{ status: 'open' }]);
});

test('a modified price is checked against the tick', async () => {
  const trader = await createTrader();
  const order = await trader.placeOrder({ price: RESTING_PRICE });

  await expectRefusal(
    modifyOrder(trader, order, { qty: 10, price: 2950.03 }),
    'invalid',
    'steps of',
  );
});

test('a modification that the broker refuses gives the broker’s reason', async () => {
  const trader = await createTrader();
  const order = await trader.placeOrder({ price: RESTING_PRICE });

  await expectRefusal(
    modifyOrder(trader, order, { qty: 10, price: 100 }),
    'brokerRefused',
    'circuit limits',
  );
});

test('another user can neither cancel nor modify an order', async () => {
  const [owner, otherUser] = await Promise.all([createTrader(), createTrader()]);
  const order = await owner.placeOrder({ price: RESTING_PRICE });

  await expectRefusal(cancelOrder(otherUser, order), 'notFound');
  await expectRefusal(modifyOrder(otherUser, order, { qty: 1, price: null }), 'notFound');
});

test('a user past the rate limit for new orders can still cancel', async () => {
  const trader = await createTrader();
  const order = await trader.placeOrder({ price: RESTING_PRICE });
  await trader.server.db
    .doc(`rateLimits/user_${trader.userId}_placeLiveOrder`)
    .update({ callCount: 120 });

  await expectRefusal(trader.placeOrder(), 'rateLimited');
  expect(await cancelOrder(trader, order)).toMatchObject({ status: 'cancelled' });
});

describe('with an expired plan', () => {
  test('an order can be cancelled but not enlarged', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder({ price: RESTING_PRICE });
    await trader.expirePlan();

    await expectRefusal(modifyOrder(trader, order, { qty: 11, price: null }), 'subscribe');
    expect(await cancelOrder(trader, order)).toMatchObject({ status: 'cancelled' });
  });

  test.each([{ paper: false }, { paper: true }])(
    'a position can only be exited: %j',
    async (mode) => {
      const trader = await createTrader();
      await trader.placeOrder(mode);
      await trader.expirePlan();

      await expectRefusal(trader.placeOrder(mode), 'subscribe');
      await expectRefusal(trader.placeOrder({ ...mode, side: 'sell', qty: 11 }), 'subscribe');
      expect(await trader.placeOrder({ ...mode, side: 'sell' })).toMatchObject({
        placement: 'confirmed',
      });
    },
  );
});
