import { CallError, type CallRequest } from '@candlewright/core/calls';
import { PLAN_LIMITS } from '@candlewright/core/plans';
import {
  getLiveScanSchedule,
  getNextRunTime,
  type LiveScan,
  liveScanSchema,
  type startLiveScanCall,
} from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import { FieldValue } from 'firebase-admin/firestore';

import { loadCalendars, openFeed } from '../market-data';
import { requireCurrentPlan } from '../plans';
import { type ServerContext, updateAtomically } from '../platform';

import { getLiveScanReference, readScanner, resolveUniverse } from './scan-store';
import { requireSustainableRate } from './sustainable-rate';

/** Throws `subscribe` unless the plan allows `scannerId` to be live beside the user's others. */
async function requireFreeSlot(
  context: ServerContext,
  userId: string,
  scannerId: string,
): Promise<void> {
  const [plan, { docs }] = await Promise.all([
    requireCurrentPlan(context, userId),
    context.db
      .collection(COLLECTIONS.liveScans)
      .where('userId', '==', userId)
      .where('state', '==', 'live')
      .select('scannerId')
      .get(),
  ]);
  const limit = PLAN_LIMITS[plan].liveScanners;
  if (docs.filter((snapshot) => snapshot.get('scannerId') !== scannerId).length < limit) return;
  const advice = plan === 'trial' ? 'Subscribe to run more, or stop one.' : 'Stop one first.';
  throw new CallError('subscribe', `Your plan runs ${limit} live scanners at once. ${advice}`);
}

export async function startLiveScan(
  context: ServerContext,
  userId: string,
  { scannerId, intervalMin }: CallRequest<typeof startLiveScanCall>,
): Promise<void> {
  const { db, clock } = context;
  const [scanner] = await Promise.all([
    readScanner(db, userId, scannerId),
    requireCurrentPlan(context, userId),
  ]);
  const [feed, calendars, instrumentIds] = await Promise.all([
    openFeed(context, userId),
    loadCalendars(db),
    resolveUniverse(db, scanner.universe),
  ]);
  requireSustainableRate(feed, scanner, instrumentIds, intervalMin);

  const reference = getLiveScanReference(db, userId, scannerId);
  const now = clock.now();
  const newLiveScan: LiveScan = {
    formatVersion: 1,
    userId,
    scannerId,
    scannerName: scanner.name,
    state: 'live',
    intervalMin,
    startedAt: now,
    nextRunAt: now,
    lastRunAt: null,
    baseline: null,
    lastChange: null,
    error: null,
  };
  // The commit also changes the user's document, so that simultaneous requests count again in turn.
  await updateAtomically(db.collection(COLLECTIONS.users).doc(userId), async (_user, batch) => {
    const [snapshot] = await Promise.all([
      reference.get(),
      requireFreeSlot(context, userId, scannerId),
    ]);
    const current = liveScanSchema.optional().parse(snapshot.data());
    if (current?.state === 'live') {
      const nextRunAt =
        current.lastRunAt === null
          ? now
          : getNextRunTime(getLiveScanSchedule(calendars), intervalMin, current.lastRunAt);
      batch.update(reference, { intervalMin, nextRunAt }, { lastUpdateTime: snapshot.updateTime });
    } else {
      batch.set(reference, newLiveScan);
    }
    return { fields: { liveScanRevision: FieldValue.increment(1) }, result: undefined };
  });
}
