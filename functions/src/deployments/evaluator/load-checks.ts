import { setMaxListeners } from 'node:events';

import type { Calendars } from '@candlewright/core/calendar';
import { CallError } from '@candlewright/core/calls';
import { type Deployment, deploymentSchema } from '@candlewright/core/deployments';
import type { BrokerId } from '@candlewright/core/market';
import { groupBy, memoize } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { type Feed, loadCalendars, loadInstrumentMaster, openFeed } from '../../market-data';
import type { ServerContext } from '../../platform';
import { createMarketDirectory, type MarketDirectory } from '../market-directory';

import { type CandleNeed, type DueInstrument, listDueInstruments } from './plan-check';
import { type CandleDemand, type LoadOutcome, startSharedLoads } from './shared-loads';

interface ConnectedDeployment {
  snapshot: DocumentSnapshot;
  deployment: Deployment;
  /** An error if the user has no feed. */
  feed: Feed | CallError;
  brokerId: BrokerId;
}

/** All that one check of one deployment reads from the market. */
export interface LoadedCheck {
  snapshot: DocumentSnapshot;
  deployment: Deployment;
  /** A whole minute. Nothing that closes later is read. */
  asOf: number;
  directory: MarketDirectory;
  dueInstruments: DueInstrument[];
  outcomes: ReadonlyMap<CandleNeed, LoadOutcome>;
}

interface LoadOptions {
  asOf: number;
  /** Candles that have not arrived by then count as failed. */
  timeoutMs: number;
  onLoaded: (check: LoadedCheck) => unknown;
}

/** Returns a lookup that opens each user's feed once. Users of the operator's feed share one. */
function createFeedLookup(context: ServerContext): (userId: string) => Promise<Feed | CallError> {
  let operatorFeed: Feed | undefined;
  return memoize(async (userId: string) => {
    try {
      const feed = await openFeed(context, userId);
      return feed.source.owner === 'operator' ? (operatorFeed ??= feed) : feed;
    } catch (error) {
      if (error instanceof CallError) return error;
      throw error;
    }
  });
}

/** Runs `task`, and logs its failure so that the other deployments carry on. */
async function runIsolated(
  scope: Record<string, string>,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    logger.error('Deployment check failed', error, scope);
  }
}

function listDemands(
  feed: Feed | CallError,
  dueInstruments: readonly DueInstrument[],
): CandleDemand[] {
  if (feed instanceof CallError) return [];
  return dueInstruments.flatMap(({ needs, hasOpenTrade }) =>
    needs.map((need) => ({ need, hasOpenTrade, feed })),
  );
}

async function loadBrokerChecks(
  context: ServerContext,
  group: readonly ConnectedDeployment[],
  calendars: Calendars,
  { asOf, timeoutMs, onLoaded }: LoadOptions,
): Promise<void> {
  const master = await loadInstrumentMaster(context, group[0].brokerId);
  const getDirectory = memoize((isDynamic: boolean) =>
    createMarketDirectory(master, calendars, isDynamic),
  );
  const plans = group.map(({ snapshot, deployment, feed }) => {
    const directory = getDirectory(deployment.rules.dynamicContracts);
    return {
      snapshot,
      deployment,
      feed,
      directory,
      dueInstruments: listDueInstruments(deployment, directory, asOf),
    };
  });

  const signal = AbortSignal.timeout(timeoutMs);
  setMaxListeners(0, signal);
  const demands = plans.flatMap(({ feed, dueInstruments }) => listDemands(feed, dueInstruments));
  const getOutcome = startSharedLoads(demands, context.clock, signal);

  await Promise.all(
    plans.map(({ feed, ...plan }) =>
      runIsolated({ deploymentId: plan.deployment.id }, async () => {
        const outcomes = new Map<CandleNeed, LoadOutcome>();
        for (const need of plan.dueInstruments.flatMap(({ needs }) => needs)) {
          outcomes.set(need, feed instanceof CallError ? feed : await getOutcome({ need, feed }));
        }
        await onLoaded({ ...plan, asOf, outcomes });
      }),
    ),
  );
}

/** Calls `onLoaded` for each deployment as soon as its own candles have loaded or failed. */
export async function loadChecks(
  context: ServerContext,
  snapshots: readonly DocumentSnapshot[],
  options: LoadOptions,
): Promise<void> {
  if (snapshots.length === 0) return;
  const getFeed = createFeedLookup(context);
  const connected: ConnectedDeployment[] = [];
  const [calendars] = await Promise.all([
    loadCalendars(context.db),
    ...snapshots.map((snapshot) =>
      runIsolated({ deploymentId: snapshot.id }, async () => {
        const deployment = deploymentSchema.parse(snapshot.data());
        const feed = await getFeed(deployment.userId);
        const brokerId = feed instanceof CallError ? deployment.brokerId : feed.source.broker;
        connected.push({ snapshot, deployment, feed, brokerId });
      }),
    ),
  ]);
  await Promise.all(
    Object.entries(groupBy(connected, ({ brokerId }) => brokerId)).map(([brokerId, group]) =>
      runIsolated({ brokerId }, () => loadBrokerChecks(context, group, calendars, options)),
    ),
  );
}
