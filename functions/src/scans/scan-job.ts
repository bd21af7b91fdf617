import type { CallRequest } from '@candlewright/core/calls';
import { getScannerRules, type runScanCall, scanSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

import { enqueueJob, type JobDefinition } from '../jobs';
import type { ServerContext } from '../platform';

import { computeScanResult } from './compute-scan-result';
import { getScanExpiry, readScanner, resolveUniverse } from './scan-store';

export const SCAN_JOB: JobDefinition = {
  triggerName: 'processScan',
  collection: COLLECTIONS.scans,
  counter: 'scans',
  async execute(context, jobData, run) {
    const { userId, rules } = scanSchema.parse(jobData);
    return { fields: { result: await computeScanResult(context, userId, rules, run) } };
  },
};

export async function enqueueScan(
  context: ServerContext,
  userId: string,
  { scanId, scannerId }: CallRequest<typeof runScanCall>,
): Promise<void> {
  const rules = getScannerRules(await readScanner(context.db, userId, scannerId));
  const instrumentIds = await resolveUniverse(context.db, rules.universe);
  await enqueueJob(context, SCAN_JOB, {
    id: scanId,
    userId,
    totalCount: instrumentIds.length,
    fields: { formatVersion: 1, scannerId, rules, expireAt: getScanExpiry(context.clock.now()) },
  });
}
