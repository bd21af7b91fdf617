import { inspect } from 'node:util';

import { BrokerError } from '..';

import {
  ACCESS,
  createKiteError,
  createMarketBuy,
  createSuccess,
  KITE_STOCK,
  server,
  type StubReply,
} from './stub-support';

const PLACE_ROUTE = 'POST /orders/regular';
const BOOK_ROUTE = 'GET /orders';

const placeOrder = (access = ACCESS) =>
  server.brokers.kite.placeOrder(access, createMarketBuy(KITE_STOCK));
const fetchOrders = (access = ACCESS) => server.brokers.kite.fetchOrders(access, []);

afterEach(() => jest.restoreAllMocks());

describe('an order request', () => {
  it.each<[string, StubReply]>([
    ['a dropped connection', 'dropConnection'],
    ['a 5xx with a reason', createKiteError(500, 'OrderException')],
    ['a 408', createKiteError(408, 'OrderException')],
    ["a proxy's error page", { status: 403, body: '<html>Forbidden</html>' }],
    ['a 200 that is not JSON', { body: '<html>OK</html>' }],
    ['a 200 without an order id', createSuccess({})],
    ['a redirect', { status: 307, headers: { Location: '/orders/regular' }, body: '' }],
  ])('has an unknown outcome after %s, and is not resent', async (_description, reply) => {
    server.setReplies(PLACE_ROUTE, reply, createSuccess({ order_id: '1' }));
    await expect(placeOrder()).rejects.toMatchObject({ kind: 'outcomeUnknown' });
    expect(server.requests).toHaveLength(1);
  });

  it('has an unknown outcome after a timeout', async () => {
    const shortTimeout = AbortSignal.timeout(20);
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);
    server.setReplies(PLACE_ROUTE, 'neverReply');
    await expect(placeOrder()).rejects.toMatchObject({
      kind: 'outcomeUnknown',
      detail: 'Transport failure: TimeoutError',
    });
  });

  it('is not resent after a 429', async () => {
    server.setReplies(PLACE_ROUTE, createKiteError(429, 'NetworkException', 'Too many requests'));
    await expect(placeOrder()).rejects.toMatchObject({ kind: 'rateLimited' });
    expect(server.requests).toHaveLength(1);
  });
});

describe('a read', () => {
  it('is retried after a transient failure, with a permit for each attempt', async () => {
    const acquirePermit = jest.fn(ACCESS.acquirePermit);
    server.setReplies(BOOK_ROUTE, { status: 429, body: '' }, createSuccess([]));
    await expect(fetchOrders({ ...ACCESS, acquirePermit })).resolves.toEqual([]);
    expect(acquirePermit.mock.calls.map(([requestClass]) => requestClass)).toEqual([
      'other',
      'other',
    ]);
  });

  it('is unavailable after three failed attempts', async () => {
    server.setReplies(BOOK_ROUTE, 'dropConnection', { status: 502, body: '' }, createSuccess(null));
    await expect(fetchOrders()).rejects.toMatchObject({ kind: 'unavailable' });
    expect(server.requests).toHaveLength(3);
  });

  it('is not retried once the session has expired', async () => {
    server.setReplies(BOOK_ROUTE, createKiteError(403, 'TokenException'));
    await expect(fetchOrders()).rejects.toMatchObject({ kind: 'sessionExpired' });
    expect(server.requests).toHaveLength(1);
  });

  it('is neither sent nor retried when its permit is denied', async () => {
    const denial = new BrokerError('rateLimited', 'No permit');
    const acquirePermit = jest.fn(() => Promise.reject(denial));
    await expect(fetchOrders({ ...ACCESS, acquirePermit })).rejects.toBe(denial);
    expect(acquirePermit).toHaveBeenCalledTimes(1);
    expect(server.requests).toEqual([]);
  });
});

describe('an error', () => {
  it('omits a token or secret that the broker echoes', async () => {
    server.setReplies(
      PLACE_ROUTE,
      createKiteError(400, 'InputException', 'Bad access-token, secret'),
    );
    const error = await placeOrder().catch((reason) => reason);
    expect(error.message).toBe('Bad [redacted], [redacted]');
    expect(error.detail).toBe('HTTP 400 InputException: Bad [redacted], [redacted]');
  });

  it('omits a token that fetch quotes as an invalid header', async () => {
    const error = await placeOrder({ ...ACCESS, accessToken: 'private\nvalue' }).catch(
      (reason) => reason,
    );
    expect(error).toBeInstanceOf(BrokerError);
    expect(inspect(error)).not.toContain('key:private');
  });
});
