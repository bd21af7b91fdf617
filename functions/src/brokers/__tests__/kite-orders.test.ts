import type { OrderRequest } from '..';

import {
  ACCESS,
  createKiteError,
  createMarketBuy,
  createSuccess,
  getLastForm,
  getLastRequest,
  KITE_FUTURE,
  KITE_STOCK,
  server,
} from './stub-support';

const ORDER_ID = '1953367517686685697';
const ACKNOWLEDGEMENT = createSuccess({ order_id: ORDER_ID });
const ORDER_ROW = {
  order_id: ORDER_ID,
  status: 'OPEN',
  variety: 'regular',
  exchange: 'NSE',
  tradingsymbol: 'M&M',
  transaction_type: 'BUY',
  order_type: 'LIMIT',
  product: 'CNC',
  quantity: 10,
  filled_quantity: 0,
  price: 3000,
  average_price: 0,
  order_timestamp: '2027-01-08 10:00:00',
};

function placeOrder(changes: Partial<OrderRequest> = {}) {
  return server.brokers.kite.placeOrder(ACCESS, { ...createMarketBuy(KITE_STOCK), ...changes });
}

async function readOrder(changes: object) {
  server.setReplies('GET /orders', createSuccess([{ ...ORDER_ROW, ...changes }]));
  const [order] = await server.brokers.kite.fetchOrders(ACCESS, [KITE_STOCK]);
  return order;
}

function setCurrentOrder(changes: object) {
  server.setReplies(`GET /orders/${ORDER_ID}`, createSuccess([{ ...ORDER_ROW, ...changes }]));
}

describe('placing', () => {
  beforeEach(() => server.setReplies('POST /orders/regular', ACKNOWLEDGEMENT));

  it('a market order asks for market protection', async () => {
    await placeOrder();
    expect(getLastForm()).toMatchObject({
      tradingsymbol: 'M&M',
      order_type: 'MARKET',
      market_protection: '-1',
    });
  });

  it('a futures quantity is sent in lots', async () => {
    await placeOrder({ instrument: KITE_FUTURE, quantity: 2, product: 'carryForward' });
    expect(getLastForm()).toMatchObject({
      tradingsymbol: 'GOLD27FEBFUT',
      quantity: '2',
      product: 'NRML',
    });
  });

  it('a limit price is sent without floating-point error', async () => {
    await placeOrder({ limitPrice: 0.1 + 0.2 });
    expect(getLastForm()).toMatchObject({ order_type: 'LIMIT', price: '0.3' });
  });

  it.each<[string, Partial<OrderRequest>]>([
    ['a fractional quantity', { quantity: 1.5 }],
    ['a limit price of zero', { limitPrice: 0 }],
    ['a tag of 21 characters', { tag: 'a'.repeat(21) }],
    ["a future's product on a stock", { product: 'carryForward' }],
    ["a stock's product on a future", { instrument: KITE_FUTURE, product: 'delivery' }],
    ['more lots than the exchange takes', { instrument: KITE_FUTURE, quantity: 11 }],
    ['an unknown multiplier', { instrument: { ...KITE_FUTURE, lotSize: null } }],
  ])('an order with %s is refused without a request', async (_description, changes) => {
    await expect(placeOrder(changes)).rejects.toMatchObject({ kind: 'refused' });
    expect(server.requests).toEqual([]);
  });

  it.each([
    [400, 'MarginException', 'refused'],
    [403, 'PermissionException', 'refused'],
    [403, 'TokenException', 'sessionExpired'],
    [428, 'InputException', 'authorisationNeeded'],
    [400, 'NetworkException', 'outcomeUnknown'],
    [400, 'GeneralException', 'outcomeUnknown'],
  ])('HTTP %i with %s is %s', async (status, errorType, kind) => {
    server.setReplies('POST /orders/regular', createKiteError(status, errorType));
    await expect(placeOrder()).rejects.toMatchObject({ kind });
  });
});

describe('changing', () => {
  const MODIFICATION = { brokerOrderId: ORDER_ID, quantity: 5, limitPrice: null };

  it("a cancellation uses the order's own variety", async () => {
    setCurrentOrder({ variety: 'amo' });
    server.setReplies(`DELETE /orders/amo/${ORDER_ID}`, ACKNOWLEDGEMENT);
    await server.brokers.kite.cancelOrder(ACCESS, ORDER_ID);
    expect(getLastRequest().route).toBe(`DELETE /orders/amo/${ORDER_ID}`);
  });

  it('a new quantity alone keeps the limit price', async () => {
    setCurrentOrder({});
    server.setReplies(`PUT /orders/regular/${ORDER_ID}`, ACKNOWLEDGEMENT);
    await server.brokers.kite.modifyOrder(ACCESS, MODIFICATION);
    expect(getLastForm()).toEqual({ quantity: '5', order_type: 'LIMIT', price: '3000' });
  });

  it('a stop-loss order is not modified, since it would lose its trigger', async () => {
    setCurrentOrder({ order_type: 'SL' });
    await expect(server.brokers.kite.modifyOrder(ACCESS, MODIFICATION)).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});

describe('the order book', () => {
  it.each([
    ['AMO REQ RECEIVED', 'pending'],
    ['OPEN PENDING', 'pending'],
    ['A NEW STATUS', 'pending'],
    ['TRIGGER PENDING', 'open'],
    ['CANCEL PENDING', 'open'],
    ['CANCELLED AMO', 'cancelled'],
  ])('reads %s as %s', async (status, expected) => {
    expect(await readOrder({ status })).toMatchObject({ status: expected });
  });

  it('reads a timestamp without an offset as exchange time', async () => {
    expect(await readOrder({})).toMatchObject({ time: Date.UTC(2027, 0, 8, 4, 30) });
  });

  it("keeps an unlisted row under the broker's symbol", async () => {
    const order = await readOrder({
      exchange: 'BSE',
      product: 'MTF',
      order_type: 'SL-M',
      price: null,
      order_timestamp: '10:00:00',
    });
    expect(order).toMatchObject({
      instrumentId: null,
      brokerSymbol: 'M&M',
      brokerExchange: 'BSE',
      product: 'other',
      type: 'other',
      time: null,
    });
  });

  it("uses the risk system's text when a rejection has no other", async () => {
    const order = await readOrder({
      status: 'REJECTED',
      status_message: null,
      status_message_raw: 'RMS:Blocked ',
    });
    expect(order.reason).toBe('RMS:Blocked ');
  });

  it("prices a partial fill from the order's own trades, up to its filled quantity", async () => {
    server.setReplies(
      'GET /trades',
      createSuccess([
        { order_id: '7', quantity: 4, average_price: 50 },
        { order_id: ORDER_ID, quantity: 1, average_price: 2996 },
        { order_id: ORDER_ID, quantity: 3, average_price: 3000 },
        { order_id: ORDER_ID, quantity: 6, average_price: 2900 },
      ]),
    );
    expect(await readOrder({ filled_quantity: 4 })).toMatchObject({
      status: 'open',
      filledQuantity: 4,
      averagePrice: 2999,
    });
  });
});
