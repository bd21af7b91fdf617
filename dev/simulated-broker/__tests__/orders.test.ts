import {
  createFormRequest,
  createJsonRequest,
  KITE_ACCOUNT,
  KITE_MARKET_ORDER,
  parseTime,
  startTestBroker,
  UPSTOX_ACCOUNT,
} from './test-broker';

const RESTING_BUY = { order_type: 'LIMIT', price: '2950' };

let broker: Awaited<ReturnType<typeof startTestBroker>>;
beforeEach(async () => {
  broker = await startTestBroker();
  await broker.control.setPrice({ instrumentId: 'NSE:TCS', price: 3000 });
});

function cancelKiteOrder(orderId: string, variety = 'regular') {
  return broker.callKite(`/orders/${variety}/${orderId}`, { method: 'DELETE' });
}

describe('a request to Kite', () => {
  it.each<[string, Record<string, string>, string]>([
    ['no market protection', { market_protection: '0' }, 'market protection'],
    ['a tag of 21 characters', { tag: 'a'.repeat(21) }, 'tag'],
    ['a fractional quantity', { quantity: '1.5' }, 'quantity'],
    ['a price off the tick', { order_type: 'LIMIT', price: '2950.05' }, 'tick size'],
    ['a limit without a price', { order_type: 'LIMIT' }, 'needs a price'],
    ['a futures product for a stock', { product: 'NRML' }, 'product'],
    ['an index', { tradingsymbol: 'NIFTY 50' }, 'index'],
    [
      'more lots than the freeze limit',
      { exchange: 'MCX', tradingsymbol: 'GOLD27FEBFUT', product: 'NRML', quantity: '11' },
      'freeze limit',
    ],
  ])('with %s creates no order', async (_case, fields, expectedText) => {
    expect(await broker.placeKiteOrder(fields)).toMatchObject({
      httpStatus: 400,
      message: expect.stringContaining(expectedText),
    });
    expect(await broker.readLastKiteOrder()).toBeUndefined();
  });

  it('is refused with a JSON body', async () => {
    const reply = await broker.callKite('/orders/regular', createJsonRequest(KITE_MARKET_ORDER));
    expect(reply.error_type).toBe('InputException');
  });

  it('creates a second order when it repeats a tag', async () => {
    await broker.placeKiteOrder({ tag: 'ticket1' });
    await broker.placeKiteOrder({ tag: 'ticket1' });
    expect((await broker.callKite('/orders')).data).toHaveLength(2);
  });
});

describe('a request to Upstox', () => {
  it('is refused without a field that is required though unused', async () => {
    const reply = await broker.placeUpstoxOrder({ trigger_price: undefined });
    expect(reply.errors[0].message).toContain('trigger_price');
  });

  it('is refused on the host for reads', async () => {
    expect((await broker.placeUpstoxOrder({}, broker.settings.upstox.apiUrl)).httpStatus).toBe(404);
  });

  it('is refused for MCX', async () => {
    const goldKey = 'MCX_FO|440081';
    const reply = await broker.placeUpstoxOrder({ instrument_token: goldKey, quantity: 1 });
    expect(reply.errors[0].error_code).toBe('UDAPI1161');
  });

  it('is refused between midnight and 05:30', async () => {
    broker.setTime('2027-01-07T01:00');
    const reply = await broker.placeUpstoxOrder({ is_amo: true });
    expect(reply.errors[0].error_code).toBe('UDAPI100074');
  });

  it('creates an order that can be found by its tag', async () => {
    const [orderId] = (await broker.placeUpstoxOrder({ tag: 'ticket1' })).data.order_ids;
    const history = (await broker.callUpstox('/v2/order/history?tag=ticket1')).data;
    expect(history.at(-1)).toMatchObject({ order_id: orderId, status: 'complete' });
  });

  it('creates an order that is rejected with a queued reason', async () => {
    const outcomes = [{ kind: 'reject' as const, reason: 'Blocked <for> trading' }];
    await broker.control.queueOrderOutcomes({ ...UPSTOX_ACCOUNT, outcomes });
    await broker.placeUpstoxOrder();
    expect((await broker.callUpstox('/v2/order/retrieve-all')).data).toMatchObject([
      { status: 'rejected', status_message: 'Blocked <for> trading' },
    ]);
  });
});

describe('matching', () => {
  it('keeps an order pending for the latency', async () => {
    const slowBroker = await startTestBroker({ orderLatencyMs: 60_000 });
    await slowBroker.placeKiteOrder();
    expect((await slowBroker.readLastKiteOrder()).status).toBe('PUT ORDER REQ RECEIVED');
    slowBroker.setTime('2027-01-06T11:01:30');
    expect((await slowBroker.readLastKiteOrder()).status).toBe('COMPLETE');
  });

  it('fills a limit through the market at the market price', async () => {
    await broker.placeKiteOrder({ order_type: 'LIMIT', price: '3100' });
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      average_price: 3000,
    });
  });

  it('fills a resting order at its limit once a minute has touched it', async () => {
    await broker.control.scriptPrices({
      instrumentId: 'NSE:TCS',
      startTime: parseTime('2027-01-06T11:05'),
      bars: [{ open: 3000, high: 3000, low: 2940, close: 3000 }],
    });
    await broker.placeKiteOrder(RESTING_BUY);
    expect((await broker.readLastKiteOrder()).status).toBe('OPEN');
    broker.setTime('2027-01-06T11:30');
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      average_price: 2950,
    });
  });

  it('averages the fills of a partly filled order', async () => {
    const outcomes = [{ kind: 'partialFill' as const, quantity: 4 }];
    await broker.control.queueOrderOutcomes({ ...KITE_ACCOUNT, outcomes });
    await broker.placeKiteOrder();
    expect(await broker.readLastKiteOrder()).toMatchObject({ status: 'OPEN', filled_quantity: 4 });
    await broker.control.setPrice({ instrumentId: 'NSE:TCS', price: 3010 });
    await broker.control.releaseOrders(KITE_ACCOUNT);
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      average_price: 3006,
    });
  });

  it('matches a modified order on its new terms', async () => {
    const { order_id: orderId } = (await broker.placeKiteOrder(RESTING_BUY)).data;
    const modification = createFormRequest({ price: '3000', quantity: '7' }, 'PUT');
    await broker.callKite(`/orders/regular/${orderId}`, modification);
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      filled_quantity: 7,
    });
  });

  it('cancels an order once', async () => {
    const { order_id: orderId } = (await broker.placeKiteOrder(RESTING_BUY)).data;
    await cancelKiteOrder(orderId);
    expect((await broker.readLastKiteOrder()).status).toBe('CANCELLED');
    expect((await cancelKiteOrder(orderId)).httpStatus).toBe(400);
  });

  it('can accept a cancel that then loses to a fill', async () => {
    await broker.control.queueOrderOutcomes({
      ...KITE_ACCOUNT,
      outcomes: [{ kind: 'fillOnCancel' }],
    });
    const { order_id: orderId } = (await broker.placeKiteOrder(RESTING_BUY)).data;
    expect((await cancelKiteOrder(orderId)).httpStatus).toBe(200);
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      average_price: 2950,
    });
  });

  it('cancels an unfilled order at the close', async () => {
    await broker.placeKiteOrder(RESTING_BUY);
    broker.setTime('2027-01-06T15:30');
    expect((await broker.readLastKiteOrder()).status).toBe('CANCELLED');
  });

  it("lists only today's orders", async () => {
    await broker.placeKiteOrder();
    broker.setTime('2027-01-07T00:00');
    expect((await broker.callKite('/orders')).data).toEqual([]);
  });
});

describe('outside market hours', () => {
  it.each([
    ['15:59', 'amo', 400],
    ['16:00', 'amo', 200],
    ['16:00', 'regular', 400],
  ])(
    'at %s an NSE order of variety %s gets HTTP %i',
    async (timeOfDay, variety, expectedStatus) => {
      broker.setTime(`2027-01-06T${timeOfDay}`);
      expect((await broker.placeKiteOrder({}, variety)).httpStatus).toBe(expectedStatus);
    },
  );

  it('an after-market order fills at the next open', async () => {
    const startTime = parseTime('2027-01-07T09:15');
    await broker.control.scriptPrices({ instrumentId: 'NSE:TCS', startTime, bars: [3040] });
    broker.setTime('2027-01-06T18:00');
    await broker.placeKiteOrder({}, 'amo');
    broker.setTime('2027-01-07T10:00');
    await broker.issueTokens();
    expect(await broker.readLastKiteOrder()).toMatchObject({
      status: 'COMPLETE',
      average_price: 3040,
    });
  });

  it('an after-market order is cancelled only under its own variety', async () => {
    broker.setTime('2027-01-06T18:00');
    const { order_id: orderId } = (await broker.placeKiteOrder({}, 'amo')).data;
    expect((await cancelKiteOrder(orderId, 'regular')).httpStatus).toBe(400);
    expect((await cancelKiteOrder(orderId, 'amo')).httpStatus).toBe(200);
  });
});
