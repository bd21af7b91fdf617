import { range } from 'es-toolkit';

import { KITE_ACCOUNT, startTestBroker, TCS_KEY } from './test-broker';

describe('rate limits', () => {
  afterEach(() => jest.restoreAllMocks());

  async function startLimitedBroker() {
    const broker = await startTestBroker({ hasRateLimits: true });
    const systemClock = jest.spyOn(performance, 'now');
    async function requestQuoteAt(systemTime: number) {
      systemClock.mockReturnValue(systemTime);
      return (await broker.callKite('/quote/ltp?i=NSE:TCS')).httpStatus;
    }
    return { control: broker.control, requestQuoteAt };
  }

  it('allow one Kite quote a second, by the system clock', async () => {
    const { control, requestQuoteAt } = await startLimitedBroker();
    expect(await requestQuoteAt(0)).toBe(200);
    expect(await requestQuoteAt(999)).toBe(429);
    expect(await requestQuoteAt(1000)).toBe(200);
    expect(await control.getRequestCounts({ ...KITE_ACCOUNT, operation: 'quotes' })).toEqual({
      requestCount: 3,
      rateLimitedCount: 1,
    });
  });

  it('can be lifted for an account', async () => {
    const { control, requestQuoteAt } = await startLimitedBroker();
    await control.setRateLimits({ isEnabled: false, account: KITE_ACCOUNT });
    expect([await requestQuoteAt(0), await requestQuoteAt(0)]).toEqual([200, 200]);
  });
});

describe('an injected fault', () => {
  it.each([
    ['rateLimited', 429, 0],
    ['serverErrorBefore', 503, 0],
    ['serverErrorAfter', 503, 1],
  ] as const)('%s answers %i and leaves %i orders', async (kind, expectedStatus, expectedCount) => {
    const broker = await startTestBroker();
    await broker.control.addFault({ kind, operation: 'placeOrder' });
    expect((await broker.placeKiteOrder()).httpStatus).toBe(expectedStatus);
    expect((await broker.control.readAccount(KITE_ACCOUNT)).orders).toHaveLength(expectedCount);
  });

  it('replyDropped closes the connection after the order is placed', async () => {
    const broker = await startTestBroker();
    await broker.control.addFault({ kind: 'replyDropped', operation: 'placeOrder' });
    await expect(broker.placeKiteOrder({ tag: 'ticket1' })).rejects.toThrow('fetch failed');
    expect(await broker.readLastKiteOrder()).toMatchObject({ tag: 'ticket1', status: 'COMPLETE' });
  });

  it('occurs once by default, and the failed placement is recorded too', async () => {
    const broker = await startTestBroker();
    await broker.control.addFault({ kind: 'rateLimited' });
    await broker.placeKiteOrder({ tag: 'ticket1' });
    const { data } = await broker.placeKiteOrder({ tag: 'ticket1' });
    expect((await broker.control.readAccount(KITE_ACCOUNT)).placements).toMatchObject([
      { tag: 'ticket1', orderId: null },
      { tag: 'ticket1', orderId: data.order_id },
    ]);
  });

  it('does not affect another account', async () => {
    const broker = await startTestBroker();
    await broker.control.addFault({ kind: 'serverErrorBefore', clientId: 'OTHER' });
    expect((await broker.placeKiteOrder()).httpStatus).toBe(200);
  });

  it("does not affect another instrument's history", async () => {
    const broker = await startTestBroker();
    await broker.control.addFault({ kind: 'serverErrorBefore', instrumentId: 'NSE:TCS' });
    const fetchToday = (key: string) =>
      broker.callUpstox(`/v3/historical-candle/intraday/${encodeURIComponent(key)}/days/1`);
    expect((await fetchToday('NSE_INDEX|Nifty 50')).httpStatus).toBe(200);
    expect((await fetchToday(TCS_KEY)).httpStatus).toBe(503);
  });

  it('with a probability hits the same requests for the same seed', async () => {
    async function collectStatuses() {
      const broker = await startTestBroker();
      await broker.control.addFault({ kind: 'serverErrorBefore', probability: 0.5, seed: 7 });
      const statuses: number[] = [];
      for (const index of range(16))
        statuses[index] = (await broker.callKite('/orders')).httpStatus;
      return statuses;
    }
    const statuses = await collectStatuses();
    expect(new Set(statuses)).toEqual(new Set([200, 503]));
    expect(await collectStatuses()).toEqual(statuses);
  });
});
