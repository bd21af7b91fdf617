import { range } from 'es-toolkit';

import { MINUTE_MS } from '@candlewright/core/market';
import {
  type LiveInterval,
  startLiveScanCall,
  stopLiveScanCall,
} from '@candlewright/core/scanners';
import { getLiveScanReference } from '@candlewright/functions/scans';

import { storeScanner } from '../../../dev/seed/store-scanner';
import { SIMULATED_STOCKS } from '../../../dev/simulated-broker';

import { expectRefusal, type ScanServer, startScanServer } from './scan-support';

const ALL_STOCK_IDS = SIMULATED_STOCKS.map(({ symbol }) => `NSE:${symbol}`);

let server: ScanServer;
let scannerId: string;

beforeEach(async () => {
  server = await startScanServer();
  await server.setPrices({ INFY: 1200, ITC: 400, TCS: 900 });
  scannerId = await server.createScanner({ name: 'Above 1000', conditions: 'close > 1000' });
});
afterEach(() => server.close());

function startLiveScan(id = scannerId, intervalMin: LiveInterval = 15) {
  return server.callAs(server.userId, startLiveScanCall, { scannerId: id, intervalMin });
}

async function runScheduleAfter(minutes: number) {
  server.clock.advanceBy(minutes * MINUTE_MS);
  await server.runSchedule('runLiveScans');
}

async function readLiveScan(id = scannerId) {
  return (await getLiveScanReference(server.db, server.userId, id).get()).data();
}

function listPushBodies() {
  return server.sentPushes.map(({ payload }) => payload.body);
}

describe('after its first run', () => {
  beforeEach(async () => {
    await startLiveScan();
    await runScheduleAfter(0);
  });

  test('a change sends one notification that says what came and went', async () => {
    await server.setPrices({ INFY: 950, TCS: 1100 });
    await runScheduleAfter(15);
    await runScheduleAfter(15);
    expect(server.sentPushes.map(({ payload }) => payload)).toEqual([
      {
        title: 'Above 1000',
        body: 'Now matching: TCS. No longer matching: INFY.',
        path: `/scanners/${scannerId}`,
      },
    ]);
  });

  test('the same matches at new prices send nothing', async () => {
    await server.setPrices({ INFY: 1300 });
    await runScheduleAfter(15);
    expect(await readLiveScan()).toMatchObject({ lastRunAt: server.clock.now() });
    expect(listPushBodies()).toEqual([]);
  });

  test('overlapping invocations send one notification', async () => {
    await server.setPrices({ TCS: 1100 });
    await Promise.all([runScheduleAfter(15), runScheduleAfter(0), runScheduleAfter(0)]);
    expect(listPushBodies()).toEqual(['Now matching: TCS.']);
  });

  test.each([
    ['before its interval has passed', '2026-12-09T11:14:10+05:30'],
    ['after the close', '2026-12-09T15:30:10+05:30'],
    ['on a Saturday', '2026-12-12T11:00:10+05:30'],
  ])('it does not run %s', async (_situation, isoTime) => {
    const firstRunTime = server.clock.now();
    server.clock.setTime(isoTime);
    await runScheduleAfter(0);
    expect(await readLiveScan()).toMatchObject({ lastRunAt: firstRunTime });
  });

  test('a shorter interval applies from the last run and keeps its matches', async () => {
    await startLiveScan(scannerId, 5);
    await server.setPrices({ TCS: 1100 });
    await runScheduleAfter(5);
    expect(listPushBodies()).toEqual(['Now matching: TCS.']);
  });

  test('scheduled runs are not counted', async () => {
    expect(await server.readScanCount()).toBe(0);
  });

  test('an outage is recorded, and neither it nor the recovery is a change', async () => {
    await server.control.addFault({ kind: 'serverErrorBefore', probability: 1 });
    await runScheduleAfter(15);
    expect(await readLiveScan()).toMatchObject({ error: { code: 'unavailable' } });
    await server.control.clearFaults({});
    await runScheduleAfter(15);
    expect(await readLiveScan()).toMatchObject({ error: null });
    expect(listPushBodies()).toEqual([]);
  });

  test('it expires without a notification once the plan has ended', async () => {
    await server.endPlan();
    await server.setPrices({ TCS: 1100 });
    await runScheduleAfter(15);
    expect(await readLiveScan()).toMatchObject({ state: 'expired' });
    expect(listPushBodies()).toEqual([]);
  });

  test('a stopped scanner sends nothing', async () => {
    await server.callAs(server.userId, stopLiveScanCall, { scannerId });
    await server.setPrices({ TCS: 1100 });
    await runScheduleAfter(15);
    expect(listPushBodies()).toEqual([]);
  });

  test('an edit applies from the next run and is not itself a change', async () => {
    const { conditions } = await storeScanner(server.context, server.userId, {
      conditions: 'close < 500',
    });
    await server.db.doc(`scanners/${scannerId}`).update({ conditions });
    await runScheduleAfter(15);
    await server.setPrices({ TCS: 450 });
    await runScheduleAfter(15);
    expect(listPushBodies()).toEqual(['Now matching: TCS.']);
  });

  test('an edit that the feed could not keep up with fails the run', async () => {
    await server.db
      .doc(`scanners/${scannerId}`)
      .update({ timeframe: '5m', 'universe.value': ALL_STOCK_IDS });
    await getLiveScanReference(server.db, server.userId, scannerId).update({ intervalMin: 5 });
    await runScheduleAfter(15);
    expect(await readLiveScan()).toMatchObject({ error: { code: 'conflict' } });
  });

  test('it ends if the scanner no longer exists', async () => {
    await server.db.doc(`scanners/${scannerId}`).delete();
    await runScheduleAfter(15);
    expect(await readLiveScan()).toBeUndefined();
  });
});

test("one stock's failed fetch is not a change", async () => {
  const intradayId = await server.createScanner({ timeframe: '15m' });
  await startLiveScan(intradayId);
  await runScheduleAfter(0);
  await server.control.addFault({
    operation: 'history',
    instrumentId: 'NSE:ITC',
    kind: 'serverErrorBefore',
    probability: 1,
  });
  await runScheduleAfter(15);
  const [scan] = (await server.db.collection('scans').get()).docs;
  expect(scan.get('result.unchecked')).toEqual([
    { instrumentId: 'NSE:ITC', reason: 'fetchFailed' },
  ]);
  await server.control.clearFaults({});
  await runScheduleAfter(15);
  expect(listPushBodies()).toEqual([]);
});

test("the first run is compared with the user's last scan", async () => {
  await server.runScan(scannerId);
  await startLiveScan();
  await server.setPrices({ TCS: 1100 });
  await runScheduleAfter(1);
  expect(listPushBodies()).toEqual(['Now matching: TCS.']);
});

test('a scanner made live overnight notifies its first matches at the open', async () => {
  server.clock.setTime('2026-12-09T20:00:00+05:30');
  await startLiveScan(await server.createScanner());
  server.clock.setTime('2026-12-10T09:15:10+05:30');
  await runScheduleAfter(0);
  expect(listPushBodies()).toEqual(['Now matching: INFY, ITC, TCS.']);
});

describe('while another scanner waits for the broker', () => {
  let slowScannerId: string;

  /** Calls `action` when the notification of the scanner that does not wait is sent. */
  async function runScheduleWithPushHook(action: () => Promise<unknown>) {
    server.context.push = { send: async () => void (await action()) };
    await runScheduleAfter(1);
  }

  beforeEach(async () => {
    slowScannerId = await server.createScanner({
      universe: { kind: 'basket', value: ['NSE:SBIN'] },
    });
    await server.runScan(scannerId);
    await startLiveScan(slowScannerId);
    server.clock.advanceBy(MINUTE_MS);
    await startLiveScan();
    await server.setPrices({ TCS: 1100 });
    await server.control.addFault({
      operation: 'history',
      instrumentId: 'NSE:SBIN',
      kind: 'replyDelayed',
      delayMs: 3000,
    });
  });

  test('a notification is not delayed', async () => {
    let slowLiveScan: unknown;
    await runScheduleWithPushHook(async () => (slowLiveScan = await readLiveScan(slowScannerId)));
    expect(slowLiveScan).toMatchObject({ lastRunAt: null });
  });

  test('stopping the waiting scanner discards its run', async () => {
    await runScheduleWithPushHook(() =>
      server.callAs(server.userId, stopLiveScanCall, { scannerId: slowScannerId }),
    );
    expect(await readLiveScan(slowScannerId)).toBeUndefined();
    expect(
      (await server.db.collection('scans').where('scannerId', '==', slowScannerId).get()).size,
    ).toBe(0);
  });
});

describe('going live', () => {
  test('of seven simultaneous requests by a trial user, five succeed', async () => {
    const scannerIds = await Promise.all(range(7).map(() => server.createScanner()));
    const outcomes = await Promise.allSettled(scannerIds.map((id) => startLiveScan(id)));
    const refusalCodes = outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? outcome.reason.details.code : [],
    );
    expect(refusalCodes).toEqual(['subscribe', 'subscribe']);
    expect(await server.countDocuments('liveScans')).toBe(5);
  });

  test('it is refused once the plan has ended', async () => {
    await server.endPlan();
    await expectRefusal(startLiveScan(), 'subscribe');
  });

  test('it is refused if the feed could not keep up', async () => {
    const largeScannerId = await server.createScanner({
      timeframe: '5m',
      universe: { kind: 'basket', value: ALL_STOCK_IDS },
    });
    await expectRefusal(startLiveScan(largeScannerId, 5), 'conflict');
  });

  test('stopping a ready-made scanner leaves it live for other users', async () => {
    const { id: catalogueId } = await storeScanner(server.context, null);
    await startLiveScan(catalogueId);
    await server.callAs(await server.createTrialUser(), stopLiveScanCall, {
      scannerId: catalogueId,
    });
    expect(await readLiveScan(catalogueId)).toMatchObject({ state: 'live' });
  });
});
