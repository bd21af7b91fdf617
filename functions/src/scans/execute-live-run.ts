import { isMarketOpen, type MarketSchedule } from '@candlewright/core/calendar';
import { CallError } from '@candlewright/core/calls';
import { type InstrumentId, MINUTE_MS } from '@candlewright/core/market';
import {
  describeMatchChange,
  findMatchChange,
  getScannerPath,
  getScannerRules,
  listMatchedIds,
  type LiveScan,
  liveScanSchema,
  type MatchChange,
  type Scan,
  type Scanner,
  type ScannerRules,
  type ScanResult,
  scanSchema,
} from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { notifyUser } from '../notifications';
import { hashDocumentId, type ServerContext, updateAtomically } from '../platform';

import { computeScanResult } from './compute-scan-result';
import { getScanExpiry, queryScans, readScanner } from './scan-store';

/** A run that starts a minute into the invocation still ends within the function's time limit. */
const RUN_TIMEOUT_MS = 7 * MINUTE_MS;

export interface LiveRun {
  reference: DocumentReference;
  /** As it was when the run was claimed. */
  liveScan: LiveScan;
  schedule: MarketSchedule;
  startTime: number;
}

function hashRules(rules: ScannerRules): string {
  return hashDocumentId(JSON.stringify(getScannerRules(rules)));
}

/** Returns null if the live scan has been stopped or restarted, or a later run has ended. */
function parseIfRunIsCurrent(
  data: DocumentData | undefined,
  { liveScan, startTime }: LiveRun,
): LiveScan | null {
  const current = liveScanSchema.optional().parse(data);
  if (current?.state !== 'live' || current.startedAt !== liveScan.startedAt) return null;
  return (current.lastRunAt ?? 0) < startTime ? current : null;
}

/** Returns what the first run after going live, or after an edit, is compared with. */
async function readInitialMatchedIds(
  db: Firestore,
  { liveScan, schedule }: LiveRun,
  scanner: Scanner,
  result: ScanResult,
): Promise<InstrumentId[]> {
  const { docs } = await queryScans(db, liveScan.userId, liveScan.scannerId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  const lastScan = scanSchema.optional().parse(docs.at(0)?.data());
  if (lastScan?.result && hashRules(lastScan.rules) === hashRules(scanner))
    return listMatchedIds(lastScan.result);
  // In market hours the first result follows within a minute. One at the next open is notified.
  return isMarketOpen(schedule, Math.max(liveScan.startedAt, scanner.updatedAt))
    ? listMatchedIds(result)
    : [];
}

function buildScan(
  { reference, liveScan, startTime }: LiveRun,
  scanner: Scanner,
  result: ScanResult,
): Scan {
  const totalCount = result.checkedCount + result.unchecked.length;
  return {
    id: reference.id,
    formatVersion: 1,
    userId: liveScan.userId,
    scannerId: liveScan.scannerId,
    createdAt: startTime,
    status: 'done',
    attempt: 1,
    heartbeatAt: startTime,
    progress: { completedCount: totalCount, totalCount },
    rules: getScannerRules(scanner),
    result,
  };
}

/** Compares and stores in one atomic write, so that each change is returned to exactly one run. */
function commitResult(
  db: Firestore,
  run: LiveRun,
  scanner: Scanner,
  result: ScanResult,
): Promise<MatchChange | null> {
  const { reference, startTime } = run;
  const rulesHash = hashRules(scanner);
  return updateAtomically<MatchChange | null>(reference, async (data, batch) => {
    const current = parseIfRunIsCurrent(data, run);
    if (!current) return { result: null };
    const baseline = current.baseline?.rulesHash === rulesHash ? current.baseline : null;
    const previousIds =
      baseline?.matchedIds ?? (await readInitialMatchedIds(db, run, scanner, result));
    const matchedIds = listMatchedIds(result, previousIds);
    const change = findMatchChange(previousIds, matchedIds);
    const previousChange = baseline ? current.lastChange : null;

    const scan = buildScan(run, scanner, result);
    batch.set(db.collection(COLLECTIONS.scans).doc(scan.id), {
      ...scan,
      expireAt: getScanExpiry(startTime),
    });
    const fields: Partial<LiveScan> = {
      scannerName: scanner.name,
      lastRunAt: startTime,
      baseline: { rulesHash, matchedIds },
      lastChange: change ? { ...change, at: startTime } : previousChange,
      error: null,
    };
    return { fields, result: change };
  });
}

function commitFailure(run: LiveRun, { code, message }: CallError): Promise<void> {
  const fields: Partial<LiveScan> = { lastRunAt: run.startTime, error: { code, message } };
  return updateAtomically(run.reference, (data) => ({
    fields: parseIfRunIsCurrent(data, run) ? fields : undefined,
    result: undefined,
  }));
}

/** Ends the live scan if its scanner is gone, as when the operator deletes a catalogue entry. */
async function readScannerOrStop(
  db: Firestore,
  { reference, liveScan }: LiveRun,
): Promise<Scanner> {
  try {
    return await readScanner(db, liveScan.userId, liveScan.scannerId);
  } catch (error) {
    if (error instanceof CallError && error.code === 'notFound') await reference.delete();
    throw error;
  }
}

/** Scans with the scanner's current rules. A failure is stored, and leaves the matches as they were. */
export async function executeLiveRun(context: ServerContext, run: LiveRun): Promise<void> {
  const { userId, scannerId, intervalMin } = run.liveScan;
  try {
    const scanner = await readScannerOrStop(context.db, run);
    const signal = AbortSignal.timeout(RUN_TIMEOUT_MS);
    const result = await computeScanResult(context, userId, scanner, { signal, intervalMin });
    const change = await commitResult(context.db, run, scanner, result);
    if (!change) return;
    await notifyUser(context, userId, {
      title: scanner.name,
      body: describeMatchChange(change),
      path: getScannerPath(scannerId),
    });
  } catch (error) {
    if (error instanceof CallError) return commitFailure(run, error);
    await commitFailure(run, new CallError('unavailable', 'The check could not be finished.'));
    throw error;
  }
}
