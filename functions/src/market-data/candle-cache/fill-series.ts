import { toExchangeDate } from '@candlewright/core/market';
import { pMapIterable } from 'p-map';

import type { Broker, BrokerAccess, BrokerInstrument } from '../../brokers';
import type { ServerContext } from '../../platform';

import {
  type CandleSpan,
  type Chunk,
  type ChunksById,
  type FetchedSpan,
  findMissingSpans,
} from './chunks';
import { getDayStartTime } from './day-ranges';
import { planFetches } from './fetch-plan';
import { detectSplit, type SeriesState } from './series-state';
import { dropSeries, readSeries, type SeriesRead, storeFetchedSpan } from './series-store';

const REQUESTS_IN_FLIGHT = 4;
/** A fill takes one pass, and one more after a split or a change of date. */
const MAX_PASSES = 6;

export interface Series extends SeriesRead {
  instrument: BrokerInstrument;
  isContinuous: boolean;
}

export interface CandleSource {
  broker: Broker;
  access: BrokerAccess;
}

/** Fetches what the cache lacks of `series.spans`, and returns chunks that cover them at `now`. */
export async function fillSeries(
  context: ServerContext,
  source: CandleSource,
  series: Series,
  minFetchedAt: number,
): Promise<{ chunks: ChunksById; now: number }> {
  let requiredFetchedAt = minFetchedAt;
  const listMissingSpans = (chunks: ChunksById, now: number): CandleSpan[] =>
    series.spans.flatMap((span) => findMissingSpans(chunks, span, now, requiredFetchedAt));

  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const now = context.clock.now();
    const { state, chunks } = await readSeries(context.db, series, now);
    const missingSpans = listMissingSpans(chunks, now);
    if (missingSpans.length === 0) return { chunks, now };

    const requests = planFetches(
      missingSpans,
      state,
      source.broker.limits.maxDaysPerHistoryCall,
      now,
    );
    const replies = pMapIterable(requests, (span) => fetchSpan(context, source, series, span), {
      concurrency: REQUESTS_IN_FLIGHT,
    });
    const storedChunks = await storeReplies(series, replies, state, now);
    // This call's own fetch is as fresh as any can be, also for a maximum age of 0.
    requiredFetchedAt = Math.min(requiredFetchedAt, now);
    if (!storedChunks) continue;
    const mergedChunks = new Map([...chunks, ...storedChunks]);
    if (listMissingSpans(mergedChunks, now).length === 0) return { chunks: mergedChunks, now };
  }
  throw new Error(`Series ${series.reference.id} is incomplete after ${MAX_PASSES} passes`);
}

async function fetchSpan(
  { clock }: ServerContext,
  { broker, access }: CandleSource,
  { instrument, isContinuous }: Series,
  span: CandleSpan,
): Promise<FetchedSpan> {
  // Taken before the request, so that every bar that had closed by `fetchedAt` is complete.
  const fetchedAt = clock.now();
  const candles = await broker.fetchCandles(access, {
    instrument,
    isContinuous,
    timeframe: span.timeframe,
    from: toExchangeDate(getDayStartTime(span.days.startDay)),
    to: toExchangeDate(getDayStartTime(span.days.endDay - 1)),
    now: fetchedAt,
  });
  return { ...span, candles, fetchedAt };
}

/**
 * Saves each reply as it arrives, so an interrupted fill resumes. Returns the stored chunks, or
 * null if the series was dropped, which makes every chunk read before that obsolete.
 */
async function storeReplies(
  { reference, instrument }: Series,
  replies: AsyncIterable<FetchedSpan>,
  state: SeriesState,
  verifiedAt: number,
): Promise<ChunksById | null> {
  const { generation } = state;
  const storedChunks = new Map<string, Chunk>();
  for await (const fetched of replies) {
    const split = detectSplit(state, fetched);
    if (split) {
      // A changed bar of a future or an index is a correction, which rescales no position.
      await dropSeries(reference, generation, instrument.type === 'equity' ? [split] : []);
      await storeFetchedSpan(reference, fetched, { generation: generation + 1, verifiedAt });
      return null;
    }
    const chunks = await storeFetchedSpan(reference, fetched, { generation, verifiedAt });
    if (!chunks) return null;
    for (const [chunkId, chunk] of chunks) storedChunks.set(chunkId, chunk);
  }
  return storedChunks;
}
