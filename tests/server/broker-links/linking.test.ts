import {
  brokerCallbackCall,
  listBrokersCall,
  startBrokerLinkCall,
} from '@candlewright/core/broker-links';
import { type BrokerId, MINUTE_MS } from '@candlewright/core/market';
import { runWithUserSession } from '@candlewright/functions/broker-links';

import { getFunctionsUrl } from '../../../dev/dev-environment';
import { createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer, type TestServer } from '../support/test-server';

const RETURN_URL = 'candlewright://broker-return';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({ brokerOptions: { functionsUrl: getFunctionsUrl() } });
  await server.createTrialUser('owner');
  await server.createTrialUser('stranger');
});
afterEach(() => server.close());

async function callBrokerRedirect(search: string) {
  const response = {
    set: jest.fn(),
    redirect: jest.fn(),
    status: jest.fn().mockReturnThis(),
    type: jest.fn().mockReturnThis(),
    send: jest.fn(),
  };
  const handleRequest = server.functions.brokerRedirect as (...args: unknown[]) => Promise<void>;
  await handleRequest({ url: `/${search}`, headers: {} }, response);
  return response;
}

/** Approves the consent page and follows the redirects. Returns what the app receives. */
async function giveConsent(userId: string, broker: BrokerId = 'kite') {
  const { consentUrl } = await server.callAs(userId, startBrokerLinkCall, {
    broker,
    returnUrl: RETURN_URL,
  });
  const reply = await fetch(consentUrl, {
    method: 'POST',
    body: new URLSearchParams({ clientId: 'AB1234' }),
    redirect: 'manual',
  });
  const response = await callBrokerRedirect(new URL(reply.headers.get('location')!).search);
  const appUrl = new URL(response.redirect.mock.calls[0][0]);
  const { state, code } = Object.fromEntries(appUrl.searchParams);
  return { appUrl, state, code };
}

async function readStatus(userId: string) {
  return (await server.db.doc(`brokerStatuses/${userId}`).get()).data();
}

describe('linking a broker', () => {
  test('lists the configured brokers and the operator feed', async () => {
    expect(await server.callAs('owner', listBrokersCall, {})).toEqual({
      brokers: ['kite', 'upstox'],
      hasOperatorFeed: true,
    });
  });

  test.each([
    ['kite', '2026-12-10T06:00:00+05:30'],
    ['upstox', '2026-12-10T03:30:00+05:30'],
  ] as const)('consent at %s gives a session until %s', async (broker, expiryTime) => {
    await server.callAs('owner', brokerCallbackCall, await giveConsent('owner', broker));

    expect(await readStatus('owner')).toMatchObject({
      userId: 'owner',
      broker,
      status: 'linked',
      brokerUserId: 'AB1234',
      expiresAt: Date.parse(expiryTime),
    });
  });

  test("the redirect forwards the browser to the attempt's return address", async () => {
    const { appUrl, state, code } = await giveConsent('owner');
    expect(appUrl.href).toBe(`${RETURN_URL}?${new URLSearchParams({ state, code })}`);
  });

  test('no document holds the token in clear text', async () => {
    await server.callAs('owner', brokerCallbackCall, await giveConsent('owner'));
    const token = await runWithUserSession(
      server.context,
      'owner',
      async ({ access }) => access.accessToken,
    );

    const link = (await server.db.doc('brokerLinks/owner').get()).data();
    expect(JSON.stringify([link, await readStatus('owner')])).not.toContain(token);
  });

  test('a consent address passed to someone else links nothing', async () => {
    const callback = server.callAs('stranger', brokerCallbackCall, await giveConsent('owner'));

    await expect(callback).rejects.toMatchObject({ details: { code: 'notFound' } });
    expect((await server.db.collection('brokerLinks').get()).size).toBe(0);
  });

  test('repeated callbacks all succeed and exchange the code once', async () => {
    const consent = await giveConsent('owner');
    const sendCallback = () => server.callAs('owner', brokerCallbackCall, consent);

    const replies = [
      ...(await Promise.all([sendCallback(), sendCallback()])),
      await sendCallback(),
    ];

    expect(replies).toEqual([{ broker: 'kite' }, { broker: 'kite' }, { broker: 'kite' }]);
    const control = createBrokerControl(server.broker.url);
    expect(await control.getRequestCounts({ operation: 'login' })).toMatchObject({
      requestCount: 1,
    });
  });

  test('a state expires after ten minutes', async () => {
    const consent = await giveConsent('owner');
    server.clock.advanceBy(10 * MINUTE_MS);

    await expect(server.callAs('owner', brokerCallbackCall, consent)).rejects.toThrow(
      'link has expired',
    );
  });

  test('a code that the broker refuses uses up the state', async () => {
    const { state, code } = await giveConsent('owner');

    await expect(
      server.callAs('owner', brokerCallbackCall, { state, code: 'wrong' }),
    ).rejects.toHaveProperty('details.code');
    await expect(server.callAs('owner', brokerCallbackCall, { state, code })).rejects.toThrow(
      'link has expired',
    );
  });

  test('a return address outside the allowed prefixes is refused', async () => {
    const request = { broker: 'kite', returnUrl: 'https://other.test/' } as const;
    await expect(server.callAs('owner', startBrokerLinkCall, request)).rejects.toMatchObject({
      details: { code: 'invalid' },
    });
  });

  test.each(['', '?state=a/b&code=1', `?state=${'0'.repeat(48)}&code=1`])(
    'a redirect with the query "%s" forwards nowhere',
    async (search) => {
      const response = await callBrokerRedirect(search);
      expect(response.status).toHaveBeenCalledWith(400);
      expect(response.redirect).not.toHaveBeenCalled();
    },
  );
});

test('an account deleted during the exchange keeps no broker session', async () => {
  const { state, code } = await giveConsent('owner');
  await server.db.doc('users/owner').delete();

  await server.callAs('owner', brokerCallbackCall, { state, code });

  expect((await server.db.doc('brokerLinks/owner').get()).exists).toBe(false);
});
