import { SETTLE_DELAY_MS } from '@candlewright/core/bars';
import { isMarketOpen, type MarketSchedule } from '@candlewright/core/calendar';
import { MINUTE_MS } from '@candlewright/core/market';
import { getLiveScanSchedule, getNextRunTime, liveScanSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import { delay } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { loadCalendars } from '../market-data';
import { readPlan } from '../plans';
import { type ServerContext, updateAtomically } from '../platform';

import { executeLiveRun, type LiveRun } from './execute-live-run';

const RUNS_IN_FLIGHT = 20;

/** Of overlapping invocations, only one gets the run. A live scan whose plan has ended expires here. */
function claimLiveRun(
  context: ServerContext,
  reference: DocumentReference,
  schedule: MarketSchedule,
): Promise<LiveRun | null> {
  return updateAtomically<LiveRun | null>(reference, async (current) => {
    const liveScan = liveScanSchema.optional().parse(current);
    const startTime = context.clock.now();
    if (liveScan?.state !== 'live' || liveScan.nextRunAt > startTime) return { result: null };
    if ((await readPlan(context, liveScan.userId)) === 'expired') {
      return { fields: { state: 'expired' }, result: null };
    }
    return {
      fields: { nextRunAt: getNextRunTime(schedule, liveScan.intervalMin, startTime) },
      result: { reference, liveScan, schedule, startTime },
    };
  });
}

/** Runs each live scan that is due. After a minute it leaves the rest to the next invocation. */
export async function runLiveScans(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const claimDeadline = clock.now() + MINUTE_MS;
  const schedule = getLiveScanSchedule(await loadCalendars(db));
  if (!isMarketOpen(schedule, clock.now())) return;
  const { docs } = await db
    .collection(COLLECTIONS.liveScans)
    .where('state', '==', 'live')
    .where('nextRunAt', '<=', clock.now())
    .select()
    .get();
  if (docs.length === 0) return;

  // The schedule fires as a bar closes, before the broker's candle is final.
  await delay(Math.max(0, SETTLE_DELAY_MS - (clock.now() % MINUTE_MS)));
  await pMap(
    docs,
    async ({ ref }) => {
      if (clock.now() > claimDeadline) return;
      try {
        const run = await claimLiveRun(context, ref, schedule);
        if (run) await executeLiveRun(context, run);
      } catch (error) {
        logger.error('Live scan failed', error, { path: ref.path });
      }
    },
    { concurrency: RUNS_IN_FLIGHT },
  );
}
