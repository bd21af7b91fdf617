import {
  allocateCandles,
  type Candles,
  concatCandles,
  isIntraday,
  MINUTES_PER_BAR,
  sliceCandles,
  type Timeframe,
} from '@candlewright/core/market';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { packCandles, unpackCandles } from './candle-codec';
import {
  countDays,
  type DayRange,
  getProvisionalDays,
  intersectRanges,
  listPeriodIndices,
  mergeRanges,
  sliceCandlesByDays,
  subtractRanges,
} from './day-ranges';

/** At MCX's 895 bars a day, this stays under Firestore's 1 MiB limit even as raw doubles. */
const DAYS_PER_MINUTE_CHUNK = 21;
/** A decade, so that a scan usually reads one document per stock. */
const DAYS_PER_DAILY_CHUNK = 3653;

/** The document `candleSeries/{seriesId}/chunks/{timeframe}:{period index or "provisional"}`. */
export const chunkSchema = z.object({
  /** The days that were fetched, including those without bars. */
  coverage: z.array(z.object({ startDay: z.number(), endDay: z.number() })),
  fetchedAt: z.number(),
  barCount: z.number(),
  data: z.custom<Buffer>(Buffer.isBuffer),
});
export type Chunk = z.infer<typeof chunkSchema>;
export type ChunksById = ReadonlyMap<string, Chunk>;

export interface CandleSpan {
  timeframe: Timeframe;
  days: DayRange;
}

export interface FetchedSpan extends CandleSpan {
  candles: Candles;
  fetchedAt: number;
}

/** The part of a span that one chunk holds. */
interface ChunkPart {
  chunkId: string;
  days: DayRange;
  isProvisional: boolean;
}

function getDaysPerChunk(timeframe: Timeframe): number {
  return isIntraday(timeframe)
    ? DAYS_PER_MINUTE_CHUNK * MINUTES_PER_BAR[timeframe]
    : DAYS_PER_DAILY_CHUNK;
}

/** In time order. Future days are left out, and the provisional days are taken together. */
export function listChunkParts({ timeframe, days }: CandleSpan, now: number): ChunkPart[] {
  const provisionalDays = getProvisionalDays(now);
  const settledDays = { ...days, endDay: Math.min(days.endDay, provisionalDays.startDay) };
  const daysPerChunk = getDaysPerChunk(timeframe);
  const parts = listPeriodIndices(settledDays, daysPerChunk).map((index) => ({
    chunkId: `${timeframe}:${index}`,
    days: intersectRanges(settledDays, {
      startDay: index * daysPerChunk,
      endDay: (index + 1) * daysPerChunk,
    }),
    isProvisional: false,
  }));
  if (countDays(intersectRanges(days, provisionalDays)) > 0) {
    parts.push({ chunkId: `${timeframe}:provisional`, days: provisionalDays, isProvisional: true });
  }
  return parts;
}

/** Provisional bars count as missing if they were fetched before `minFetchedAt`. */
export function findMissingSpans(
  chunks: ChunksById,
  span: CandleSpan,
  now: number,
  minFetchedAt: number,
): CandleSpan[] {
  return listChunkParts(span, now).flatMap((part) => {
    const chunk = chunks.get(part.chunkId);
    const isUsable = chunk && (!part.isProvisional || chunk.fetchedAt >= minFetchedAt);
    const missingDays = isUsable ? subtractRanges(part.days, chunk.coverage) : [part.days];
    return missingDays.map((days) => ({ timeframe: span.timeframe, days }));
  });
}

function unpackChunks(chunks: readonly Chunk[]): Candles {
  const candles = allocateCandles(sumBy(chunks, (chunk) => chunk.barCount));
  let startIndex = 0;
  for (const { data, barCount } of chunks) {
    unpackCandles(data, sliceCandles(candles, startIndex, startIndex + barCount));
    startIndex += barCount;
  }
  return candles;
}

/** `chunks` must cover `span`. `asOf` is when its provisional bars were fetched, or else `now`. */
export function assembleCandles(
  chunks: ChunksById,
  span: CandleSpan,
  now: number,
): { candles: Candles; asOf: number } {
  const parts = listChunkParts(span, now);
  const candles = unpackChunks(parts.flatMap((part) => chunks.get(part.chunkId) ?? []));
  const provisionalPart = parts.find((part) => part.isProvisional);
  const provisionalChunk = provisionalPart && chunks.get(provisionalPart.chunkId);
  return {
    candles: sliceCandlesByDays(candles, span.days),
    asOf: provisionalChunk?.fetchedAt ?? now,
  };
}

/** Returns the chunks that `fetched` changes, by id. */
export function mergeIntoChunks(chunks: ChunksById, fetched: FetchedSpan): ChunksById {
  const { fetchedAt } = fetched;
  const changedChunks = new Map<string, Chunk>();
  for (const { chunkId, days, isProvisional } of listChunkParts(fetched, fetchedAt)) {
    const storedChunk = chunks.get(chunkId);
    // The provisional chunk is only ever replaced whole, and by a newer reply.
    const isPartial = subtractRanges(days, [fetched.days]).length > 0;
    const isOutdated = storedChunk !== undefined && storedChunk.fetchedAt > fetchedAt;
    if (isProvisional && (isPartial || isOutdated)) continue;

    const retainedChunks = storedChunk && !isProvisional ? [storedChunk] : [];
    const retainedCandles = unpackChunks(retainedChunks);
    const candles = concatCandles([
      sliceCandlesByDays(retainedCandles, { startDay: -Infinity, endDay: days.startDay }),
      sliceCandlesByDays(fetched.candles, days),
      sliceCandlesByDays(retainedCandles, { startDay: days.endDay, endDay: Infinity }),
    ]);
    const coverage = mergeRanges([...retainedChunks.flatMap((chunk) => chunk.coverage), days]);
    changedChunks.set(chunkId, { coverage, fetchedAt, ...packCandles(candles) });
  }
  return changedChunks;
}
