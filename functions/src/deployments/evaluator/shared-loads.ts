import { CallError } from '@candlewright/core/calls';
import type { Clock } from '@candlewright/core/market';
import { groupBy, maxBy, partition, sortBy, uniqBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { Feed, LoadedCandles } from '../../market-data';

import type { CandleNeed } from './plan-check';

export type LoadOutcome = LoadedCandles | CallError;

/** One deployment's need, with the feed that may fetch it. */
export interface CandleDemand {
  need: CandleNeed;
  hasOpenTrade: boolean;
  feed: Pick<Feed, 'loadCandles'>;
}

type OutcomeLookup = (demand: Pick<CandleDemand, 'need' | 'feed'>) => Promise<LoadOutcome>;

function toLoadError(error: unknown, signal: AbortSignal): CallError {
  if (error instanceof CallError) return error;
  if (signal.aborted)
    return new CallError('timeout', 'The broker is not sending prices fast enough.');
  logger.error('Loading candles failed', error);
  return new CallError('internal', 'Prices could not be loaded.');
}

function hasAnyOpenTrade(demands: readonly CandleDemand[]): boolean {
  return demands.some(({ hasOpenTrade }) => hasOpenTrade);
}

/**
 * Loads one series through the feed that needs the most history, whose reply covers the others.
 * If that fails, the next feed tries, so that one user's bad token affects nobody else.
 */
function startSeriesLoad(
  demands: readonly CandleDemand[],
  clock: Clock,
  signal: AbortSignal,
): Map<CandleDemand['feed'], Promise<LoadOutcome>> {
  const priority = hasAnyOpenTrade(demands) ? 'openTrade' : 'deployment';
  const minFetchedAt = maxBy(demands, ({ need }) => need.minFetchedAt)?.need.minFetchedAt ?? 0;

  async function loadUnlessServed(
    { feed, need }: CandleDemand,
    earlierLoad?: Promise<LoadOutcome>,
  ): Promise<LoadOutcome> {
    const outcome = await earlierLoad;
    if (outcome && (signal.aborted || !(outcome instanceof CallError))) return outcome;
    return feed
      .loadCandles(need.request, { priority, signal, maxAgeMs: clock.now() - minFetchedAt + 1 })
      .catch((error: unknown) => toLoadError(error, signal));
  }

  const loadsByFeed = new Map<CandleDemand['feed'], Promise<LoadOutcome>>();
  let load: Promise<LoadOutcome> | undefined;
  for (const demand of uniqBy(
    sortBy(demands, [({ need }) => need.request.from]),
    ({ feed }) => feed,
  )) {
    load = loadUnlessServed(demand, load);
    loadsByFeed.set(demand.feed, load);
  }
  return loadsByFeed;
}

/** Starts one load for each series in `demands`, open trades first. The feeds must be one broker's. */
export function startSharedLoads(
  demands: readonly CandleDemand[],
  clock: Clock,
  signal: AbortSignal,
): OutcomeLookup {
  const demandGroups = Object.values(groupBy(demands, ({ need }) => need.seriesKey));
  const loadsBySeries = new Map(
    partition(demandGroups, hasAnyOpenTrade)
      .flat()
      .map((group) => [group[0].need.seriesKey, startSeriesLoad(group, clock, signal)]),
  );
  return ({ need, feed }) => {
    const load = loadsBySeries.get(need.seriesKey)?.get(feed);
    if (!load) throw new Error(`No load was started for seriesKey ${need.seriesKey}`);
    return load;
  };
}
