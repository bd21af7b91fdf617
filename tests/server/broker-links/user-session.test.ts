import { unlinkBrokerCall } from '@candlewright/core/broker-links';
import { runWithUserSession } from '@candlewright/functions/broker-links';

import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer, type TestServer } from '../support/test-server';

import { linkBroker } from './link-broker';

const ACCOUNT = { broker: 'kite', clientId: 'owner' } as const;

let server: TestServer;
let control: BrokerControl;

beforeEach(async () => {
  server = await startTestServer();
  await server.createTrialUser('owner');
  await server.createTrialUser('stranger');
  control = createBrokerControl(server.broker.url);
  await linkBroker(server, 'owner', 'kite');
});
afterEach(() => server.close());

function fetchFunds(userId: string) {
  return runWithUserSession(server.context, userId, ({ broker, access }) =>
    broker.fetchFunds(access),
  );
}

async function readStatus() {
  return (await server.db.doc('brokerStatuses/owner').get()).get('status');
}

describe("a user's session", () => {
  test("is never replaced by the operator's token", async () => {
    await expect(fetchFunds('stranger')).rejects.toMatchObject({ code: 'linkBroker' });
  });

  test('expires by the clock without a request to the broker', async () => {
    server.clock.setTime('2026-12-10T06:00:00+05:30');

    await expect(fetchFunds('owner')).rejects.toMatchObject({ code: 'linkBroker' });
    expect(await readStatus()).toBe('expired');
    expect(await control.getRequestCounts({ operation: 'funds' })).toMatchObject({
      requestCount: 0,
    });
  });

  test('is marked expired when the broker rejects its token', async () => {
    await control.expireTokens(ACCOUNT);

    await expect(fetchFunds('owner')).rejects.toMatchObject({ code: 'linkBroker' });
    expect(await readStatus()).toBe('expired');
  });

  test('stays linked when a request with the previous token fails after relinking', async () => {
    const lateRequest = runWithUserSession(server.context, 'owner', async ({ broker, access }) => {
      await control.expireTokens(ACCOUNT);
      await linkBroker(server, 'owner', 'kite');
      return broker.fetchFunds(access);
    });

    await expect(lateRequest).rejects.toMatchObject({ code: 'linkBroker' });
    expect(await readStatus()).toBe('linked');
  });
});

describe('unlinking', () => {
  test('ends the session at the broker and removes the link', async () => {
    await server.callAs('owner', unlinkBrokerCall, {});

    expect(await control.readAccount(ACCOUNT)).toMatchObject({ activeSessionCount: 0 });
    expect(await readStatus()).toBeUndefined();
    expect((await server.db.doc('brokerLinks/owner').get()).exists).toBe(false);
  });

  test('keeps the link for another attempt while the broker is down', async () => {
    await control.addFault({ kind: 'serverErrorBefore', operation: 'logout', probability: 1 });

    await expect(server.callAs('owner', unlinkBrokerCall, {})).rejects.toMatchObject({
      details: { code: 'unavailable' },
    });
    expect(await readStatus()).toBe('linked');
  });

  test('succeeds for a user without a link', async () => {
    expect(await server.callAs('stranger', unlinkBrokerCall, {})).toEqual({});
  });
});
