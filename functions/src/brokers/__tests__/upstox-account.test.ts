import {
  ACCESS,
  createMarketBuy,
  createSuccess,
  createUpstoxError,
  getLastRequest,
  server,
  UPSTOX_FUTURE,
  UPSTOX_STOCK,
} from './stub-support';

const MASTER = [UPSTOX_STOCK, UPSTOX_FUTURE];
const PLACE_ROUTE = 'POST /hft/v3/order/place';
const STOCK_FIELDS = {
  instrument_token: UPSTOX_STOCK.brokerKey,
  trading_symbol: 'M&M-EQ',
  exchange: 'NSE',
};
const FUTURE_FIELDS = { instrument_token: UPSTOX_FUTURE.brokerKey, exchange: 'MCX' };
const ORDER_ROW = {
  ...STOCK_FIELDS,
  order_id: '1',
  status: 'open',
  transaction_type: 'SELL',
  order_type: 'LIMIT',
  product: 'D',
  quantity: 10,
  filled_quantity: 0,
  price: 3000,
};

function placeOrder(instrument = UPSTOX_STOCK) {
  return server.brokers.upstox.placeOrder(ACCESS, createMarketBuy(instrument));
}

describe('placing and modifying', () => {
  it('an order has every required field and is never sliced', async () => {
    server.setReplies(PLACE_ROUTE, createSuccess({ order_ids: ['1'] }));
    await placeOrder();
    expect(JSON.parse(getLastRequest().body)).toEqual({
      instrument_token: 'NSE_EQ|INE101A01026',
      transaction_type: 'BUY',
      quantity: 1,
      product: 'I',
      validity: 'DAY',
      order_type: 'MARKET',
      price: 0,
      trigger_price: 0,
      disclosed_quantity: 0,
      market_protection: -1,
      is_amo: false,
      slice: false,
      tag: 'ticket1',
    });
  });

  it('a futures order is refused without a request', async () => {
    await expect(placeOrder(UPSTOX_FUTURE)).rejects.toThrow('lots or units');
    expect(server.requests).toEqual([]);
  });

  it('a futures order placed elsewhere is not modified', async () => {
    server.setReplies('GET /v2/order/details', createSuccess({ ...ORDER_ROW, ...FUTURE_FIELDS }));
    const modification = { brokerOrderId: '1', quantity: 2, limitPrice: null };
    await expect(server.brokers.upstox.modifyOrder(ACCESS, modification)).rejects.toThrow(
      'lots or units',
    );
  });

  it.each([
    [401, 'UDAPI100050', 'sessionExpired'],
    [401, 'UDAPI100067', 'refused'],
    [403, 'UDAPI1154', 'refused'],
    [400, 'UDAPI10005', 'rateLimited'],
    [400, 'UDAPI100500', 'outcomeUnknown'],
  ])('HTTP %i with %s is %s', async (status, errorCode, kind) => {
    server.setReplies(PLACE_ROUTE, createUpstoxError(status, errorCode));
    await expect(placeOrder()).rejects.toMatchObject({ kind });
  });

  it('a refusal that asks for the TPIN needs authorisation', async () => {
    server.setReplies(PLACE_ROUTE, createUpstoxError(400, 'UDAPI0', 'Enter your CDSL TPIN.'));
    await expect(placeOrder()).rejects.toMatchObject({ kind: 'authorisationNeeded' });
  });

  it('the deprecated errorCode field is read too', async () => {
    const errors = [{ errorCode: 'UDAPI100050', message: 'Invalid token' }];
    server.setReplies(PLACE_ROUTE, { status: 400, body: { status: 'error', errors } });
    await expect(placeOrder()).rejects.toMatchObject({ kind: 'sessionExpired' });
  });
});

describe('orders', () => {
  async function readOrder(changes: object) {
    server.setReplies('GET /v2/order/retrieve-all', createSuccess([{ ...ORDER_ROW, ...changes }]));
    const [order] = await server.brokers.upstox.fetchOrders(ACCESS, MASTER);
    return order;
  }

  it.each([
    ['after market order req received', 'pending'],
    ['not cancelled', 'open'],
    ['not modified', 'open'],
    ['cancelled after market order', 'cancelled'],
  ])('the status "%s" is %s', async (status, expected) => {
    expect(await readOrder({ status })).toMatchObject({ status: expected });
  });

  it.each(['2027-01-08 10:00:00', '08-Jan-2027 10:00:00'])(
    '%s is in exchange time',
    async (timestamp) => {
      expect(await readOrder({ order_timestamp: timestamp })).toMatchObject({
        time: Date.UTC(2027, 0, 8, 4, 30),
      });
    },
  );

  it('the product D is delivery for a stock and carry-forward for a future', async () => {
    expect(await readOrder({})).toMatchObject({ product: 'delivery' });
    expect(await readOrder(FUTURE_FIELDS)).toMatchObject({ product: 'carryForward' });
  });

  it("an option is kept under the broker's symbol", async () => {
    const order = await readOrder({
      instrument_token: 'NSE_FO|9',
      trading_symbol: 'NIFTY27JAN26000CE',
    });
    expect(order).toMatchObject({ instrumentId: null, brokerSymbol: 'NIFTY27JAN26000CE' });
  });
});

describe('a position', () => {
  async function readPosition(changes: object) {
    const row = {
      ...STOCK_FIELDS,
      product: 'I',
      quantity: -5,
      buy_price: 90,
      sell_price: 100,
      pnl: 40,
      ...changes,
    };
    server.setReplies('GET /v2/portfolio/short-term-positions', createSuccess([row]));
    const [position] = await server.brokers.upstox.fetchPositions(ACCESS, MASTER);
    return position;
  }

  it.each([0, null])(
    "with the average price %p takes its own side's price",
    async (averagePrice) => {
      expect(await readPosition({ average_price: averagePrice })).toMatchObject({
        averagePrice: 100,
      });
    },
  );

  it('in a future has no multiplier, because its unit is unconfirmed', async () => {
    expect(await readPosition({ ...FUTURE_FIELDS, multiplier: 100 })).toMatchObject({
      multiplier: null,
      pnl: 40,
    });
  });
});

describe('a holding', () => {
  async function readHolding(changes: object) {
    const row = { ...STOCK_FIELDS, isin: 'INE101A01026', quantity: 20, ...changes };
    server.setReplies('GET /v2/portfolio/long-term-holdings', createSuccess([row]));
    const [holding] = await server.brokers.upstox.fetchHoldings(ACCESS, MASTER);
    return holding;
  }

  it('under BSE is matched by its ISIN', async () => {
    const holding = await readHolding({ instrument_token: 'BSE_EQ|INE101A01026', exchange: 'BSE' });
    expect(holding.instrumentId).toBe('NSE:M&M');
  });

  it('does not count unsettled shares twice', async () => {
    expect(await readHolding({ t1_quantity: 5 })).toMatchObject({
      quantity: 20,
      unsettledQuantity: 5,
    });
  });

  it('adds unsettled shares that its total cannot include', async () => {
    expect(await readHolding({ quantity: 0, t1_quantity: 5 })).toMatchObject({ quantity: 5 });
  });

  it('excludes shares sold today, but not those in open orders', async () => {
    server.setReplies(
      'GET /v2/order/retrieve-all',
      createSuccess([{ ...ORDER_ROW, filled_quantity: 4 }]),
    );
    expect(await readHolding({ cnc_used_quantity: 10 })).toMatchObject({
      quantity: 16,
      sellableQuantity: 16,
    });
  });
});
