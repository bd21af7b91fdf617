import type { CallRequest } from '@candlewright/core/calls';
import {
  getLiveScanSchedule,
  getNextRunTime,
  type LiveScan,
  liveScanSchema,
  type startLiveScanCall,
} from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

import { loadCalendars, openFeed } from '../market-data';
import { commitWithinLimit, requireCurrentPlan, type SlotRequest } from '../plans';
import type { ServerContext } from '../platform';

import { getLiveScanReference, readScanner, resolveUniverse } from './scan-store';
import { requireSustainableRate } from './sustainable-rate';

function createSlotRequest({ db }: ServerContext, userId: string, scannerId: string): SlotRequest {
  async function countUsedSlots(): Promise<number> {
    const { docs } = await db
      .collection(COLLECTIONS.liveScans)
      .where('userId', '==', userId)
      .where('state', '==', 'live')
      .select('scannerId')
      .get();
    return docs.filter((snapshot) => snapshot.get('scannerId') !== scannerId).length;
  }
  return { userId, limitName: 'liveScanners', countUsedSlots };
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
  await commitWithinLimit(context, createSlotRequest(context, userId, scannerId), async (batch) => {
    const snapshot = await reference.get();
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
  });
}
