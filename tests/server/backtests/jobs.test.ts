import { range } from 'es-toolkit';
import type { ScheduledEvent, ScheduleFunction } from 'firebase-functions/scheduler';
import pRetry from 'p-retry';

import { CallError } from '@candlewright/core/calls';
import { cancelJobCall, jobSchema, retryJobCall } from '@candlewright/core/jobs';
import { MINUTE_MS } from '@candlewright/core/market';
import { BACKTEST_JOB } from '@candlewright/functions/backtests';
import { type JobRun, type JobUpdate, processJob } from '@candlewright/functions/jobs';

import { startTestServer, type TestServer } from '../support/test-server';

import { createTrader, type Trader } from './backtest-support';

let server: TestServer;
let trader: Trader;
let jobId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  trader = await createTrader(server);
  jobId = (await trader.queueBacktest()).backtestId;
});

/** Processes the queued job with `executeRun` in place of the backtest. */
function processWith(executeRun: (run: JobRun) => Promise<JobUpdate>, timeoutSignal?: AbortSignal) {
  return processJob(
    server.context,
    { ...BACKTEST_JOB, execute: (_context, _job, run) => executeRun(run) },
    jobId,
    timeoutSignal,
  );
}

function cancelJob(userId = trader.userId) {
  return server.callAs(userId, cancelJobCall, { collection: 'backtests', jobId });
}

function retryJob(attempt: number) {
  return server.callAs(trader.userId, retryJobCall, { collection: 'backtests', jobId, attempt });
}

async function sweepAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  await (server.functions.sweepJobs as ScheduleFunction).run({} as ScheduledEvent);
}

async function readState() {
  const job = jobSchema.parse((await server.db.doc(`backtests/${jobId}`).get()).data());
  return { ...job, usedCount: await trader.readUsedCount() };
}

async function listTriggeredAttempts() {
  const { docs } = await server.db.collection(`backtests/${jobId}/jobAttempts`).get();
  return docs.map(({ id }) => id);
}

test('a job moves from queued through running to done', async () => {
  const statuses = [(await readState()).status];
  await processWith(async () => {
    statuses.push((await readState()).status);
    return {};
  });
  expect([...statuses, (await readState()).status]).toEqual(['queued', 'running', 'done']);
});

test('a trigger that fires twice executes the job once', async () => {
  const executeRun = jest.fn(async () => ({}));
  await Promise.all([processWith(executeRun), processWith(executeRun)]);
  expect(executeRun).toHaveBeenCalledTimes(1);
});

test('progress is stored while the job runs', async () => {
  const progress = { completedCount: 2, totalCount: 3 };
  await processWith(async (run) => {
    run.reportProgress(progress);
    await pRetry(async () => expect((await readState()).progress).toEqual(progress), {
      retries: 4,
    });
    return {};
  });
  expect(await readState()).toMatchObject({ status: 'done', progress });
});

test('a failed job keeps its reason and is refunded', async () => {
  await processWith(() => Promise.reject(new CallError('invalid', 'Too many trades.')));
  expect(await readState()).toMatchObject({
    status: 'failed',
    error: { code: 'invalid', message: 'Too many trades.' },
    usedCount: 0,
  });
});

test('a job that is cancelled while running does not finish', async () => {
  await processWith(() => cancelJob());
  expect(await readState()).toMatchObject({ status: 'cancelled', usedCount: 1 });
});

test("a user cannot cancel another user's job", async () => {
  await expect(cancelJob('stranger')).rejects.toMatchObject({ details: { code: 'notFound' } });
});

test('a retry that is sent twice triggers one uncounted attempt', async () => {
  await Promise.all([retryJob(1), retryJob(1)]);
  expect(await listTriggeredAttempts()).toEqual(['2']);
  expect(await readState()).toMatchObject({ status: 'queued', usedCount: 1 });
});

test('a worker that a retry has superseded cannot finish the job', async () => {
  await processWith(() => retryJob(1));
  expect(await readState()).toMatchObject({ status: 'queued', attempt: 2 });
});

test('a job fails and is refunded after twelve attempts', async () => {
  for (const attempt of range(1, 13)) await retryJob(attempt);
  expect(await readState()).toMatchObject({ status: 'failed', usedCount: 0 });
});

test('an attempt that reaches the time limit triggers the next one', async () => {
  await processWith(({ signal }) => Promise.reject(signal.reason), AbortSignal.abort());
  expect(await listTriggeredAttempts()).toEqual(['2']);
  expect(await readState()).toMatchObject({ status: 'queued', usedCount: 1 });
});

test('a running job without a heartbeat is failed and refunded once', async () => {
  await processWith(async () => {
    await Promise.all([sweepAfter(4 * MINUTE_MS), sweepAfter(0)]);
    throw new CallError('unavailable', 'The broker is down.');
  });
  expect(await readState()).toMatchObject({
    status: 'failed',
    error: { message: expect.stringContaining('stopped before') },
    usedCount: 0,
  });
});

test('a job whose trigger never fired is failed and refunded', async () => {
  await sweepAfter(4 * MINUTE_MS);
  expect(await readState()).toMatchObject({ status: 'failed', usedCount: 0 });
});

test('the sweep leaves an old job that has a recent heartbeat', async () => {
  await processWith(async (run) => {
    server.clock.advanceBy(5 * MINUTE_MS);
    await run.commit({});
    await sweepAfter(MINUTE_MS);
    return {};
  });
  expect((await readState()).status).toBe('done');
});

test('a job that is deleted while running writes nothing', async () => {
  const partReference = server.db.doc(`backtests/${jobId}/parts/curve`);
  await processWith(async ({ reference }) => {
    await reference.delete();
    return { addWrites: (batch) => batch.set(partReference, {}) };
  });
  const snapshots = await server.db.getAll(server.db.doc(`backtests/${jobId}`), partReference);
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, false]);
});
