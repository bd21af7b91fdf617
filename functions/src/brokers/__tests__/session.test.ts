import { getBroker, listConfiguredBrokers } from '..';

import { ACCESS, createSuccess, getLastForm, parseExchangeTime, server } from './stub-support';

const SESSION_REPLY = { access_token: 'abc', user_id: 'AB1234', exchanges: ['BSE', 'NSE', 'MCX'] };
const SESSION_REQUEST = { code: 'token', now: 0, acquirePermit: ACCESS.acquirePermit };
const UPSTOX_TOKEN_ROUTE = 'POST /v2/login/authorization/token';

const KITE_POSTBACK = {
  user_id: 'AB1234',
  order_id: '220303000308932',
  order_timestamp: '2022-03-03 09:24:25',
  status: 'COMPLETE',
  checksum: 'f3336920db057beff5f3decf340d67ac78e0feda17f6e7bdb849473c43f9196d',
};

beforeEach(() => {
  server.setReplies('POST /session/token', createSuccess(SESSION_REPLY));
  server.setReplies(UPSTOX_TOKEN_ROUTE, { body: SESSION_REPLY });
});

it('a broker without keys is not offered', () => {
  const settings = { functionsUrl: 'http://127.0.0.1' };
  expect(listConfiguredBrokers(settings)).toEqual([]);
  expect(() => getBroker(settings, 'upstox')).toThrow('Upstox isn’t set up');
});

describe('a session', () => {
  it.each([
    ['kite', '2027-01-08T09:00', '2027-01-09T06:00'],
    ['kite', '2027-01-08T05:00', '2027-01-08T06:00'],
    ['upstox', '2027-01-08T05:00', '2027-01-09T03:30'],
    ['upstox', '2027-01-08T02:30', '2027-01-08T03:30'],
  ] as const)('at %s that starts %s expires %s', async (brokerId, start, expiry) => {
    const session = await server.brokers[brokerId].createSession({
      ...SESSION_REQUEST,
      now: parseExchangeTime(start),
    });
    expect(session.expiresAt).toBe(parseExchangeTime(expiry));
  });

  it("lists only the account's exchanges that the app supports", async () => {
    const session = await server.brokers.kite.createSession(SESSION_REQUEST);
    expect(session.exchanges).toEqual(['NSE', 'MCX']);
  });

  it('is requested from Kite with a checksum instead of the secret', async () => {
    await server.brokers.kite.createSession(SESSION_REQUEST);
    expect(getLastForm()).toEqual({
      api_key: 'key',
      request_token: 'token',
      checksum: '08a03d928417ea4085557933d3b187ff2a3515b039d6054dbd230c95d978a17a',
    });
  });

  it('is requested only once, since the code is single-use', async () => {
    server.setReplies(UPSTOX_TOKEN_ROUTE, 'dropConnection', { body: SESSION_REPLY });
    await expect(server.brokers.upstox.createSession(SESSION_REQUEST)).rejects.toMatchObject({
      kind: 'unavailable',
    });
    expect(server.requests).toHaveLength(1);
  });
});

it.each([
  ['kite', 'state=nonce&status=error&request_token=abc'],
  ['upstox', 'state=nonce&error=access_denied'],
] as const)('a declined consent at %s gives no code', (brokerId, query) => {
  expect(server.brokers[brokerId].parseRedirect(new URLSearchParams(query))).toEqual({
    state: 'nonce',
    code: null,
  });
});

describe('a postback', () => {
  it('gives only the ids, because the checksum does not cover the status', () => {
    expect(server.brokers.kite.parsePostback(JSON.stringify(KITE_POSTBACK))).toEqual({
      brokerUserId: 'AB1234',
      brokerOrderId: '220303000308932',
    });
  });

  it.each([{ order_id: '1' }, { checksum: 'f333' }, { checksum: undefined }])(
    'from Kite is ignored when altered with %p',
    (change) => {
      expect(
        server.brokers.kite.parsePostback(JSON.stringify({ ...KITE_POSTBACK, ...change })),
      ).toBeNull();
    },
  );

  it.each([
    'not JSON',
    'null',
    '{"update_type":"position","user_id":"AB1234","order_id":"1"}',
    '{"update_type":"order","user_id":"AB1234","order_id":"1/2"}',
  ])('from Upstox is ignored when it is %s', (body) => {
    expect(server.brokers.upstox.parsePostback(body)).toBeNull();
  });
});
