import { noop, range } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase-admin/app';

import {
  type BrokerRequestOptions,
  createAcquirePermit,
  runWithUserSession,
} from '@candlewright/functions/broker-links';
import { getBroker } from '@candlewright/functions/brokers';

import { createBrokerControl } from '../../../dev/simulated-broker';
import { connectAdmin } from '../../../dev/stack/connect-admin';
import { startTestServer, type TestServer } from '../support/test-server';

import { linkBroker } from './link-broker';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

/** Kite allows one quote request a second. */
function acquireQuotePermit(options: BrokerRequestOptions = {}, completion?: Promise<void>) {
  const broker = getBroker(server.settings, 'kite');
  return createAcquirePermit(
    server.db,
    broker,
    { accountId: 'owner' },
    options,
  )('quote', completion);
}

describe("a broker's rate limit", () => {
  test('holds across instances and users', async () => {
    const otherInstance = connectAdmin(getApps()[0].options.projectId, 'other-instance');
    await Promise.all([
      linkBroker(server, 'owner', 'kite'),
      linkBroker(server, 'stranger', 'kite'),
    ]);
    const sendRequests = (db: TestServer['db'], userId: string) =>
      runWithUserSession({ ...server.context, db }, userId, ({ broker, access }) =>
        Promise.all(range(10).map(() => broker.fetchFunds(access))),
      );

    await Promise.all([
      sendRequests(server.db, 'owner'),
      sendRequests(otherInstance.db, 'stranger'),
    ]);
    await otherInstance.db.terminate();
    await deleteApp(otherInstance.app);

    const control = createBrokerControl(server.broker.url);
    expect(await control.getRequestCounts({ operation: 'funds' })).toEqual({
      requestCount: 20,
      rateLimitedCount: 0,
    });
  });

  test('serves an open trade before a backtest that asked earlier', async () => {
    await acquireQuotePermit();
    const servedPriorities: string[] = [];

    await Promise.all(
      (['background', 'openTrade'] as const).map(async (priority) => {
        await acquireQuotePermit({ priority });
        servedPriorities.push(priority);
      }),
    );

    expect(servedPriorities).toEqual(['openTrade', 'background']);
  });

  test('refuses a request that would wait longer than maxWaitMs', async () => {
    const permits = Promise.all([acquireQuotePermit(), acquireQuotePermit({ maxWaitMs: 100 })]);
    await expect(permits).rejects.toMatchObject({ kind: 'rateLimited' });
  });

  test('grants no permit while an unanswered request may still fill the window', async () => {
    const pendingCompletion = new Promise<void>(noop);
    await acquireQuotePermit({}, pendingCompletion);
    await expect(acquireQuotePermit({ maxWaitMs: 1500 })).rejects.toMatchObject({
      kind: 'rateLimited',
    });
  });

  test('rejects an aborted request and still serves the next', async () => {
    await acquireQuotePermit();
    const controller = new AbortController();
    const permit = acquireQuotePermit({ signal: controller.signal });

    controller.abort(new Error('Cancelled by the test'));

    await expect(permit).rejects.toThrow('Cancelled by the test');
    await expect(acquireQuotePermit()).resolves.toBeUndefined();
  });
});
