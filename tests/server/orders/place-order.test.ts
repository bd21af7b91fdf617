import type { HttpsFunction } from 'firebase-functions/https';

import { unlinkBrokerCall } from '@candlewright/core/broker-links';
import { brokerIdSchema } from '@candlewright/core/market';
import { createFunctions } from '@candlewright/functions';

import { createTicket, expectRefusal, setUpOrderServer, TCS_PRICE } from './trader';

jest.mock('firebase-functions/logger');

const { createTrader } = setUpOrderServer();

describe.each(brokerIdSchema.options)('at %s', (broker) => {
  test('an accepted order is pending until the order book shows its fill', async () => {
    const trader = await createTrader(broker);

    expect(await trader.placeOrder()).toMatchObject({ placement: 'confirmed', status: 'pending' });
    expect(await trader.syncOrders()).toMatchObject([
      { status: 'complete', filledQty: 10, avgPrice: TCS_PRICE, isActive: false },
    ]);
  });

  test('simultaneous submissions of one ticket reach the broker once', async () => {
    const trader = await createTrader(broker);
    const ticket = createTicket();

    const results = await Promise.all([ticket, ticket, ticket].map(trader.submitTicket));

    expect(results.filter(({ isRepeat }) => !isRepeat)).toHaveLength(1);
    expect((await trader.readBook()).placements).toHaveLength(1);
  });

  test('a rejection keeps the broker’s reason verbatim', async () => {
    const trader = await createTrader(broker);
    const reason = 'RMS:Margin Exceeds,Required:6000.00 <for entity> & "account"';
    await trader.queueOutcome({ kind: 'reject', reason });
    await trader.placeOrder();

    expect(await trader.syncOrders()).toMatchObject([{ status: 'rejected', reason }]);
  });

  test('a token that the broker rejects places nothing and marks the link as expired', async () => {
    const trader = await createTrader(broker);
    await trader.control.expireTokens(trader.account);

    expect(await trader.placeOrder()).toMatchObject({ placement: 'notPlaced', isActive: false });
    const brokerStatus = await trader.server.db.doc(`brokerStatuses/${trader.userId}`).get();
    expect(brokerStatus.get('status')).toBe('expired');
  });

  test('an order in the evening is sent as an after-market order', async () => {
    const trader = await createTrader(broker);
    trader.server.clock.setTime('2026-12-09T18:00:00+05:30');

    await trader.placeOrder({ allowsAfterMarket: true });

    expect((await trader.readBook()).orders).toMatchObject([
      { isAfterMarket: true, status: 'pending' },
    ]);
  });
});

test('two tickets with the same terms give two orders', async () => {
  const trader = await createTrader();
  await trader.placeOrder();
  await trader.placeOrder();

  expect((await trader.readBook()).orders).toHaveLength(2);
});

test.each([{ qty: 99 }, { paper: true }, { price: 3000.01 }])(
  'a ticket edited to %j after an unknown outcome returns its first order',
  async (edit) => {
    const trader = await createTrader();
    const ticket = createTicket();
    await trader.addFault('placeOrder', 'replyDropped');
    await trader.submitTicket(ticket);

    const result = await trader.submitTicket({ ...ticket, ...edit });

    expect(result).toMatchObject({ isRepeat: true, order: { qty: 10, price: null, paper: false } });
    expect((await trader.readBook()).placements).toHaveLength(1);
  },
);

test('a retry finds its order even after the broker is unlinked', async () => {
  const trader = await createTrader();
  const ticket = createTicket();
  const { order } = await trader.submitTicket(ticket);
  await trader.server.callAs(trader.userId, unlinkBrokerCall, {});

  expect(await trader.submitTicket(ticket)).toEqual({ order, isRepeat: true });
});

test('a live ticket without a broker is refused, not filled on paper', async () => {
  const trader = await createTrader();
  await trader.server.callAs(trader.userId, unlinkBrokerCall, {});

  await expectRefusal(trader.placeOrder(), 'linkBroker');
  expect(await trader.listOrders()).toEqual([]);
});

test('a 429 ends the order as not placed, without a second request', async () => {
  const trader = await createTrader();
  await trader.addFault('placeOrder', 'rateLimited');

  expect(await trader.placeOrder()).toMatchObject({ placement: 'notPlaced' });
  expect((await trader.readBook()).placements).toHaveLength(1);
});

test('an instance that stalls after recording an order does not send it late', async () => {
  const trader = await createTrader();
  await trader.syncOrders();
  const { clock } = trader.server;
  const stalledClock = jest.spyOn(clock, 'now').mockImplementation(() => clock.advanceBy(31_000));

  const order = await trader.placeOrder().finally(() => stalledClock.mockRestore());

  expect(order.placement).toBe('notPlaced');
  expect((await trader.readBook()).placements).toEqual([]);
});

test.each([
  [{ price: 3000.03 }, 'steps of'],
  [{ qty: 1.5 }, 'whole number'],
  [{ product: 'carryForward' as const }, 'as delivery'],
  [{ instrumentId: 'NSE:NIFTY 50' }, 'is an index'],
])('%j is refused before anything is recorded', async (terms, messagePart) => {
  const trader = await createTrader();

  await expectRefusal(trader.placeOrder(terms), 'invalid', messagePart);
  expect(await trader.listOrders()).toEqual([]);
});

test('a currency future at Upstox is refused, because its unit is unconfirmed', async () => {
  const trader = await createTrader('upstox');
  const instrumentIds = await trader.control.listInstrumentIds({});
  const instrumentId = instrumentIds.findLast((id) => id.startsWith('CDS:USDINR'));

  await expectRefusal(trader.placeOrder({ instrumentId }), 'invalid', 'lots or units');
});

test('an order meant for the open market does not become an after-market order', async () => {
  const trader = await createTrader();
  trader.server.clock.setTime('2026-12-09T18:00:00+05:30');

  await expectRefusal(trader.placeOrder(), 'conflict', 'The market has closed');
});

test('between the close and the after-market window, the refusal says when orders resume', async () => {
  const trader = await createTrader('kite');
  trader.server.clock.setTime('2026-12-09T15:40:00+05:30');

  await expectRefusal(trader.placeOrder({ allowsAfterMarket: true }), 'conflict', 'from 16:00');
});

test('only the functions that place, modify or cancel use the static address', async () => {
  const { server } = await createTrader();
  const functions = createFunctions({ ...server.context, orderVpcConnector: 'orders' });

  const vpcSettings = Object.entries(functions)
    .map(
      ([name, cloudFunction]) => [name, (cloudFunction as HttpsFunction).__endpoint.vpc] as const,
    )
    .filter(([, vpc]) => vpc && 'connector' in vpc);

  const expectedVpc = { connector: 'orders', egressSettings: 'ALL_TRAFFIC' };
  expect(Object.fromEntries(vpcSettings)).toEqual({
    placeOrder: expectedVpc,
    modifyOrder: expectedVpc,
    cancelOrder: expectedVpc,
  });
});
