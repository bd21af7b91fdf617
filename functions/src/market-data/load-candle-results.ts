import { type CallError } from '@candlewright/core/calls';
import { chunk, sumBy } from 'es-toolkit';
import pMap from 'p-map';

import { toCallError } from '../broker-links';
import { type Broker, BrokerError } from '../brokers';
import type { ServerContext } from '../platform';

import {
  assembleCandles,
  type CandleSpan,
  type ChunksById,
  findMissingSpans,
} from './candle-cache/chunks';
import { toDayRange } from './candle-cache/day-ranges';
import { fillSeries, type Series } from './candle-cache/fill-series';
import { getSeriesReference, listChunkIds, readChunks } from './candle-cache/series-store';
import {
  type CandleRequest,
  type CandleResult,
  DEFAULT_CANDLE_MAX_AGE_MS,
  type FeedReadOptions,
} from './candle-requests';
import type { FeedConnection } from './feed-connection';
import { createNotListedError, type InstrumentMaster, toInstrument } from './instrument-master';
import { loadInstrumentMaster } from './instrument-master-store';

const CHUNKS_PER_READ = 125;
const READS_IN_FLIGHT = 4;
const MAX_FILLS_IN_FLIGHT = 24;

/** All requests for one instrument load together, so that a split cannot fall between them. */
interface RequestedSeries extends Series {
  requests: CandleRequest[];
  /** Parallel to `requests`. */
  spans: CandleSpan[];
}

/** Passes each request's result to `onResult`. Throws if the session has expired or on abort. */
export async function loadCandleResults(
  context: ServerContext,
  connection: FeedConnection,
  requests: readonly CandleRequest[],
  { maxAgeMs = DEFAULT_CANDLE_MAX_AGE_MS, ...requestOptions }: FeedReadOptions,
  onResult: (result: CandleResult) => void,
): Promise<void> {
  const { broker, source } = connection;
  const { signal } = requestOptions;
  const startTime = context.clock.now();
  const minFetchedAt = startTime - maxAgeMs + 1;

  function reportLoaded(series: RequestedSeries, chunks: ChunksById, now: number): void {
    const { isContinuous } = series;
    const instrument = toInstrument(series.instrument);
    for (const [index, request] of series.requests.entries()) {
      const { candles, asOf } = assembleCandles(chunks, series.spans[index], now);
      onResult({ status: 'loaded', request, instrument, candles, asOf, source, isContinuous });
    }
  }

  function reportFailed(request: CandleRequest, error: CallError): void {
    onResult({ status: 'failed', request, error });
  }

  /** Returns the series that the cache does not cover. */
  async function loadFromCache(seriesList: RequestedSeries[]): Promise<RequestedSeries[]> {
    const chunksBySeries = await readChunks(context.db, seriesList, startTime);
    const incompleteSeries: RequestedSeries[] = [];
    for (const [index, series] of seriesList.entries()) {
      const chunks = chunksBySeries[index];
      const isCached = series.spans.every(
        (span) => findMissingSpans(chunks, span, startTime, minFetchedAt).length === 0,
      );
      if (isCached) reportLoaded(series, chunks, startTime);
      else incompleteSeries.push(series);
    }
    return incompleteSeries;
  }

  async function loadFromBroker(series: RequestedSeries): Promise<void> {
    try {
      const access = connection.createAccess(requestOptions);
      const { chunks, now } = await fillSeries(context, { broker, access }, series, minFetchedAt);
      reportLoaded(series, chunks, now);
    } catch (error) {
      if (!(error instanceof BrokerError) || error.kind === 'sessionExpired') throw error;
      for (const request of series.requests) reportFailed(request, toCallError(error));
    }
  }

  const master = await loadInstrumentMaster(context, broker.id);
  const { seriesList, unlistedRequests } = groupIntoSeries(context, broker, master, requests);
  for (const request of unlistedRequests) {
    reportFailed(request, createNotListedError(broker.id, request.instrumentId));
  }
  const incompleteSeries = await pMap(splitIntoReads(seriesList, startTime), loadFromCache, {
    concurrency: READS_IN_FLIGHT,
    signal,
  });
  await pMap(incompleteSeries.flat(), loadFromBroker, {
    concurrency: getFillConcurrency(broker),
    signal,
  });
}

function toCandleSpan({ timeframe, from, to }: CandleRequest): CandleSpan {
  return { timeframe, days: toDayRange(from, to) };
}

function groupIntoSeries(
  { db }: ServerContext,
  broker: Broker,
  master: InstrumentMaster,
  requests: readonly CandleRequest[],
): { seriesList: RequestedSeries[]; unlistedRequests: CandleRequest[] } {
  const seriesById = new Map<string, RequestedSeries>();
  const unlistedRequests: CandleRequest[] = [];
  for (const request of requests) {
    const { instrumentId, timeframe } = request;
    const instrument =
      request.isDynamic === true || request.isContinuous === true
        ? master.findNearestContract(instrumentId)
        : master.findInstrument(instrumentId);
    if (!instrument) {
      unlistedRequests.push(request);
      continue;
    }
    const isContinuous =
      request.isContinuous === true && broker.hasContinuousHistory(instrument, timeframe);
    const reference = getSeriesReference(db, broker.id, instrument.id, isContinuous);
    const newSeries = { reference, instrument, isContinuous, requests: [], spans: [] };
    const series: RequestedSeries = seriesById.get(reference.id) ?? newSeries;
    series.requests.push(request);
    series.spans.push(toCandleSpan(request));
    seriesById.set(reference.id, series);
  }
  return { seriesList: [...seriesById.values()], unlistedRequests };
}

function splitIntoReads(seriesList: RequestedSeries[], now: number): RequestedSeries[][] {
  const chunkCount = sumBy(seriesList, (series) => listChunkIds(series.spans, now).length);
  const readCount = Math.max(1, Math.ceil(chunkCount / CHUNKS_PER_READ));
  return chunk(seriesList, Math.max(1, Math.ceil(seriesList.length / readCount)));
}

/** Enough to use every permit, and few enough that instruments finish steadily, one after another. */
function getFillConcurrency(broker: Broker): number {
  const [shortestWindow] = broker.limits.rates.history.windows;
  return Math.min(2 * shortestWindow.maxRequests, MAX_FILLS_IN_FLIGHT);
}
