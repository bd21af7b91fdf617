import { randomUUID } from 'node:crypto';

import { toExchangeDate } from '@candlewright/core/market';
import { buildUsageId } from '@candlewright/core/plans';
import { runScanCall, type Scan, scanSchema } from '@candlewright/core/scanners';
import { processJob } from '@candlewright/functions/jobs';
import { registerPushToken } from '@candlewright/functions/notifications';
import { SCAN_JOB } from '@candlewright/functions/scans';

import { type ScannerOverrides, storeScanner } from '../../../dev/seed/store-scanner';
import { createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer } from '../support/test-server';

export type ScanServer = Awaited<ReturnType<typeof startScanServer>>;

/** Starts a server with one trial user, ten seconds after a bar has closed on a Wednesday. */
export async function startScanServer() {
  const server = await startTestServer({
    startTime: '2026-12-09T11:00:10+05:30',
    brokerOptions: { hasRateLimits: false },
  });
  const { context, db, clock } = server;
  const control = createBrokerControl(server.broker.url);
  const userId = await server.createTrialUser();
  await registerPushToken(context, userId, 'device');

  async function createScanner(overrides?: ScannerOverrides) {
    return (await storeScanner(context, userId, overrides)).id;
  }

  async function runScan(scannerId: string) {
    const { scanId } = await server.callAs(userId, runScanCall, {
      scannerId,
      scanId: randomUUID(),
    });
    await processJob(context, SCAN_JOB, scanId);
    return scanSchema.parse((await db.doc(`scans/${scanId}`).get()).data());
  }

  async function setPrices(pricesBySymbol: Record<string, number>) {
    for (const [symbol, price] of Object.entries(pricesBySymbol))
      await control.setPrice({ instrumentId: `NSE:${symbol}`, price });
  }

  const getUsageReference = () =>
    db.doc(`usage/${buildUsageId(userId, toExchangeDate(clock.now()))}`);
  const readScanCount = async () => (await getUsageReference().get()).get('scans') ?? 0;
  const countDocuments = async (collection: string) => (await db.collection(collection).get()).size;
  const endPlan = () => db.doc(`users/${userId}`).update({ accessEndsAt: clock.now() });
  return {
    ...server,
    control,
    userId,
    createScanner,
    runScan,
    setPrices,
    getUsageReference,
    readScanCount,
    countDocuments,
    endPlan,
  };
}

export function listMatchIds({ result }: Scan) {
  return result?.matches.map(({ instrumentId }) => instrumentId);
}

export function expectRefusal(call: Promise<unknown>, code: string) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}
