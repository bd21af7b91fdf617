import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@candlewright/core/market';
import { deleteScannerCall, runScanCall, startLiveScanCall } from '@candlewright/core/scanners';

import { storeScanner } from '../../../dev/seed/store-scanner';
import { STARTING_SCANNERS } from '../../../firebase/scanners';

import { expectRefusal, listMatchIds, type ScanServer, startScanServer } from './scan-support';

let server: ScanServer;

beforeEach(async () => {
  server = await startScanServer();
});
afterEach(() => server.close());

describe('results', () => {
  test('a daily scan reads the forming bar and says so', async () => {
    await server.setPrices({ INFY: 1200, ITC: 400, TCS: 999 });
    const { result } = await server.runScan(
      await server.createScanner({ conditions: 'close > 1000' }),
    );
    expect(result).toMatchObject({
      matches: [
        { instrumentId: 'NSE:INFY', lastPrice: 1200, leftValues: [1200], rightValues: [1000] },
      ],
      checkedCount: 3,
      isBarForming: true,
    });
  });

  test("a daily scan on a Saturday reads Friday's closed bar", async () => {
    server.clock.setTime('2026-12-12T11:00:00+05:30');
    const { result } = await server.runScan(await server.createScanner());
    expect(result).toMatchObject({
      barTime: Date.parse('2026-12-11T00:00:00+05:30'),
      isBarForming: false,
      checkedCount: 3,
    });
  });

  test('an intraday scan sees a price only once its bar has closed', async () => {
    const scannerId = await server.createScanner({ timeframe: '5m', conditions: 'close > 90000' });
    await server.setPrices({ INFY: 100_000 });
    server.clock.advanceBy(4 * MINUTE_MS);
    expect(listMatchIds(await server.runScan(scannerId))).toEqual([]);
    server.clock.advanceBy(MINUTE_MS);
    expect(listMatchIds(await server.runScan(scannerId))).toEqual(['NSE:INFY']);
  });

  test("a sector scan checks the sector's stocks", async () => {
    await server.db
      .doc('baskets/banks')
      .set({ id: 'banks', kind: 'sector', name: 'Banks', instruments: ['NSE:SBIN'] });
    const scannerId = await server.createScanner({ universe: { kind: 'sector', value: 'banks' } });
    expect(listMatchIds(await server.runScan(scannerId))).toEqual(['NSE:SBIN']);
  });

  test("every ready-made scanner's conditions can be checked", async () => {
    for (const { id, conditions, timeframe } of STARTING_SCANNERS) {
      const universe = { kind: 'basket' as const, value: ['NSE:INFY'] };
      const { result } = await server.runScan(
        await server.createScanner({ conditions, timeframe, universe }),
      );
      expect([id, result?.checkedCount]).toEqual([id, 1]);
    }
  });
});

describe('instruments that cannot be checked', () => {
  test('a failed fetch is named, and the other stocks are checked', async () => {
    await server.control.addFault({
      operation: 'history',
      instrumentId: 'NSE:ITC',
      kind: 'serverErrorBefore',
      probability: 1,
    });
    const { result } = await server.runScan(await server.createScanner());
    expect(result).toMatchObject({
      checkedCount: 2,
      unchecked: [{ instrumentId: 'NSE:ITC', reason: 'fetchFailed' }],
    });
  });

  test('a stock that the broker does not list is named', async () => {
    const scannerId = await server.createScanner({
      universe: { kind: 'basket', value: ['NSE:DELISTED', 'NSE:TCS'] },
    });
    expect((await server.runScan(scannerId)).result?.unchecked).toEqual([
      { instrumentId: 'NSE:DELISTED', reason: 'notListed' },
    ]);
  });

  test('a stock with too little history is named', async () => {
    const scannerId = await server.createScanner({
      conditions: 'close > SMA(500) on 1M',
      universe: { kind: 'basket', value: ['NSE:TCS'] },
    });
    expect((await server.runScan(scannerId)).result?.unchecked).toEqual([
      { instrumentId: 'NSE:TCS', reason: 'missingValue' },
    ]);
  });

  test('an outage fails the scan and is not counted', async () => {
    await server.control.addFault({
      operation: 'history',
      kind: 'serverErrorBefore',
      probability: 1,
    });
    expect((await server.runScan(await server.createScanner())).status).toBe('failed');
    expect(await server.readScanCount()).toBe(0);
  });

  test('a condition on an unlisted instrument fails the scan and names it', async () => {
    const scan = await server.runScan(
      await server.createScanner({ conditions: 'close > close of "NSE:DELISTED"' }),
    );
    expect(scan.error?.message).toContain('DELISTED');
  });
});

describe('runScan', () => {
  test("a trial user's 51st scan of the day is refused", async () => {
    const scannerId = await server.createScanner();
    await server
      .getUsageReference()
      .set({ userId: server.userId, day: '2026-12-09', backtests: 0, scans: 49 });
    await server.runScan(scannerId);
    await expectRefusal(server.runScan(scannerId), 'subscribe');
    expect(await server.readScanCount()).toBe(50);
  });

  test('a repeated request is counted once', async () => {
    const request = { scannerId: await server.createScanner(), scanId: randomUUID() };
    await Promise.all([1, 2, 3].map(() => server.callAs(server.userId, runScanCall, request)));
    expect(await server.readScanCount()).toBe(1);
  });

  test('a missing sector is refused', async () => {
    const scannerId = await server.createScanner({
      universe: { kind: 'sector', value: 'missing' },
    });
    await expectRefusal(server.runScan(scannerId), 'invalid');
  });

  test('a stored scanner without conditions is refused', async () => {
    const scannerId = await server.createScanner();
    await server.db.doc(`scanners/${scannerId}`).update({ 'conditions.items': [] });
    await expectRefusal(server.runScan(scannerId), 'invalid');
  });
});

test("another user's scanner cannot be run, made live or deleted", async () => {
  const { id: scannerId } = await storeScanner(server.context, 'otherUser');
  await expectRefusal(server.runScan(scannerId), 'notFound');
  await expectRefusal(
    server.callAs(server.userId, startLiveScanCall, { scannerId, intervalMin: 5 }),
    'notFound',
  );
  await expectRefusal(server.callAs(server.userId, deleteScannerCall, { scannerId }), 'notFound');
});

test('a ready-made scanner cannot be deleted', async () => {
  const { id: scannerId } = await storeScanner(server.context, null);
  await expectRefusal(server.callAs(server.userId, deleteScannerCall, { scannerId }), 'notFound');
});

test('deleting a scanner removes its live state and results', async () => {
  const scannerId = await server.createScanner();
  await server.runScan(scannerId);
  await server.callAs(server.userId, startLiveScanCall, { scannerId, intervalMin: 5 });
  await server.callAs(server.userId, deleteScannerCall, { scannerId });
  expect(await Promise.all(['scanners', 'liveScans', 'scans'].map(server.countDocuments))).toEqual([
    0, 0, 0,
  ]);
});
