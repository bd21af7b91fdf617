import { CallError } from '@candlewright/core/calls';
import { deploymentSchema, RUNNING_STATES } from '@candlewright/core/deployments';
import { isIntraday, MINUTES_PER_BAR, type Timeframe } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { sum, sumBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Feed } from '../market-data';

const feedConsumerSchema = deploymentSchema.pick({ rules: true, history: true });
type FeedConsumer = z.infer<typeof feedConsumerSchema>;

/** A day bar is fetched after the close, when nothing else is. */
function getClosesPerMinute(timeframe: Timeframe): number {
  return isIntraday(timeframe) ? 1 / MINUTES_PER_BAR[timeframe] : 0;
}

/** Returns the sustained candle requests of `consumers` together, with every allowed trade open. */
export function estimateRequestsPerMinute(consumers: readonly FeedConsumer[]): number {
  const ratesBySeries = new Map<string, number>();
  for (const { rules, history } of consumers) {
    for (const { timeframe, instrumentIds } of history) {
      const rate = Math.min(getClosesPerMinute(timeframe), getClosesPerMinute(rules.timeframe));
      for (const key of instrumentIds.map((instrumentId) => `${instrumentId}/${timeframe}`)) {
        ratesBySeries.set(key, Math.max(rate, ratesBySeries.get(key) ?? 0));
      }
    }
  }
  // An open trade raises its instrument's minute series to one request a minute.
  const openTradeRates = uniq(consumers.flatMap(({ rules }) => rules.instruments))
    .map((instrumentId) => 1 - (ratesBySeries.get(`${instrumentId}/1m`) ?? 0))
    .sort((left, right) => right - left)
    .slice(
      0,
      sumBy(consumers, ({ rules }) => Math.min(rules.maxOpenTrades, rules.instruments.length)),
    );
  return Math.round(sum([...ratesBySeries.values(), ...openTradeRates]));
}

/** Refuses `candidate` if it would take the deployments that share the feed's rate limit past it. */
export async function requireFeedCapacity(
  db: Firestore,
  feed: Feed,
  candidate: FeedConsumer,
): Promise<void> {
  const { poolId, requestsPerMinute } = feed.capacity;
  const { docs } = await db
    .collection(COLLECTIONS.deployments)
    .where('feedPoolId', '==', poolId)
    .where('state', 'in', RUNNING_STATES)
    .select(...feedConsumerSchema.keyof().options)
    .get();
  const consumers = docs.flatMap(
    (snapshot) => feedConsumerSchema.safeParse(snapshot.data()).data ?? [],
  );
  const allowedRate = Math.max(requestsPerMinute, estimateRequestsPerMinute(consumers));
  if (estimateRequestsPerMinute([...consumers, candidate]) <= allowedRate) return;

  const advice =
    feed.source.owner === 'operator' ? 'link your own broker' : 'stop another deployment';
  throw new CallError(
    'conflict',
    `The price feed can follow ${requestsPerMinute} instruments a minute and could not keep up with this. Use fewer instruments or open trades, or ${advice}.`,
  );
}
