import { DAY_MS } from '@candlewright/core/market';
import { createCountedJob, requireUser } from '@candlewright/functions/plans';

import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

function startScan(userId: string) {
  return createCountedJob(server.context, 'scans', server.db.collection('scans').doc(), {
    userId,
    createdAt: server.clock.now(),
  });
}

test('counters turn over at midnight in exchange time', async () => {
  const userId = await server.createTrialUser();
  await server.db
    .doc(`usage/${userId}_2026-12-09`)
    .set({ userId, day: '2026-12-09', backtests: 0, scans: 50 });
  server.clock.setTime('2026-12-09T23:59:59+05:30');
  await expect(startScan(userId)).rejects.toMatchObject({ code: 'subscribe' });
  server.clock.advanceBy(1000);
  await expect(startScan(userId)).resolves.toEqual({ isNew: true });
});

test('the end of a trial takes effect before any sweep has run', async () => {
  const userId = await server.createTrialUser();
  server.clock.advanceBy(7 * DAY_MS);
  await expect(startScan(userId)).rejects.toMatchObject({ code: 'subscribe' });
});

test('the sweep stores the expired plan', async () => {
  const userId = await server.createTrialUser();
  server.clock.advanceBy(7 * DAY_MS);
  await server.runSchedule('sweepAccounts');
  expect((await requireUser(server.context, userId)).plan).toBe('expired');
});
