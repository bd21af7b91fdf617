import { findLowerBound, getDayNumber, timeframeSchema } from '@candlewright/core/market';
import { type Split, splitSchema } from '@candlewright/core/market-data';
import { z } from 'zod';

import type { FetchedSpan } from './chunks';
import { getProvisionalDays, getSettlementTime, sliceCandlesByDays } from './day-ranges';

const MAX_ANCHOR_CHANGE = 0.02;

/** A time frame's latest settled bar in the cache. Fetching it again reveals a rescaled history. */
const anchorBarSchema = z.object({
  timeframe: timeframeSchema,
  time: z.number(),
  close: z.number(),
});
export type AnchorBar = z.infer<typeof anchorBarSchema>;

/** The document `candleSeries/{seriesId}`. All of its chunks are on one price scale. */
export const seriesStateSchema = z.object({
  /** Incremented when the chunks are dropped, which invalidates fetches that are in flight. */
  generation: z.number().default(0),
  /** Incremented by every write, so that concurrent writers conflict. */
  revision: z.number().default(0),
  /** When the cached prices were last known to be on the broker's scale. */
  verifiedAt: z.number().default(0),
  anchors: z.array(anchorBarSchema).default([]),
  splits: z.array(splitSchema).default([]),
});
export type SeriesState = z.infer<typeof seriesStateSchema>;

export function isVerifiedToday({ verifiedAt }: SeriesState, now: number): boolean {
  return verifiedAt >= getSettlementTime(getDayNumber(now));
}

/** Returns null unless `fetched` holds an anchor bar whose close has moved by more than 2%. */
export function detectSplit(state: SeriesState, fetched: FetchedSpan): Split | null {
  const anchor = state.anchors.find(({ timeframe }) => timeframe === fetched.timeframe);
  if (!anchor) return null;
  const { time, close } = fetched.candles;
  const index = findLowerBound(time, anchor.time);
  if (time[index] !== anchor.time || close[index] <= 0) return null;
  if (Math.abs(close[index] - anchor.close) <= anchor.close * MAX_ANCHOR_CHANGE) return null;

  const nextSettlementTime = getSettlementTime(getProvisionalDays(state.verifiedAt).startDay + 1);
  return {
    priceRatio: close[index] / anchor.close,
    time: Math.min(nextSettlementTime, fetched.fetchedAt),
  };
}

export function advanceAnchors(anchors: AnchorBar[], fetched: FetchedSpan): AnchorBar[] {
  const { timeframe, candles, fetchedAt } = fetched;
  const settledDays = { startDay: -Infinity, endDay: getProvisionalDays(fetchedAt).startDay };
  const { time, close } = sliceCandlesByDays(candles, settledDays);
  const index = close.findLastIndex((price) => price > 0);
  const currentAnchor = anchors.find((anchor) => anchor.timeframe === timeframe);
  if (index < 0 || (currentAnchor && currentAnchor.time > time[index])) return anchors;
  return [
    ...anchors.filter((anchor) => anchor !== currentAnchor),
    { timeframe, time: time[index], close: close[index] },
  ];
}
