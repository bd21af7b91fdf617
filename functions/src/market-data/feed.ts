import { addExchangeDays, type ExchangeDate, type InstrumentId } from '@candlewright/core/market';
import type { FeedSource, Split } from '@candlewright/core/market-data';

import {
  type BrokerRequestOptions,
  type FeedCapacity,
  getFeedCapacity,
  rethrowAsCallError,
} from '../broker-links';
import { isBrokerError } from '../brokers';
import type { ServerContext } from '../platform';

import { getSeriesReference, readSeriesStates } from './candle-cache/series-store';
import {
  type CandleBatchOptions,
  type CandleRequest,
  type CandleResult,
  DEFAULT_CANDLE_MAX_AGE_MS,
  type FeedReadOptions,
  type LoadedCandles,
} from './candle-requests';
import { connectFeed, type FeedConnection } from './feed-connection';
import type { InstrumentMaster } from './instrument-master';
import { loadInstrumentMaster } from './instrument-master-store';
import { loadCandleResults } from './load-candle-results';
import { loadQuotes, type QuoteBatch } from './load-quotes';
import { appendQuotedBar, getLastSettledDate } from './quoted-day-candles';
import { openSettledDayCache } from './settled-day-cache';

/** Long enough to hold a trading day across any run of holidays. */
const SPLIT_CHECK_DAYS = 10;
/** If history takes longer than this to load, the quotes requested with it are requested again. */
const QUOTE_REFRESH_DELAY_MS = 5000;

/**
 * Opens the user's feed, or the operator's if `userId` is null or has no valid session. Throws
 * `CallError('linkBroker')` if there is neither.
 */
export async function openFeed(context: ServerContext, userId: string | null): Promise<Feed> {
  return new Feed(context, await connectFeed(context, userId).catch(rethrowAsCallError));
}

/** Market data for one request or job. Methods throw a `CallError`, or the abort signal's reason. */
export class Feed {
  constructor(
    private readonly context: ServerContext,
    private connection: FeedConnection,
  ) {}

  /** Changes to the operator's feed if the broker reports that the user's session has expired. */
  get source(): FeedSource {
    return this.connection.source;
  }

  get capacity(): FeedCapacity {
    return getFeedCapacity(this.connection.broker, this.connection.account);
  }

  loadInstruments(): Promise<InstrumentMaster> {
    return loadInstrumentMaster(this.context, this.source.broker).catch(rethrowAsCallError);
  }

  /** `maxAgeMs` defaults to 0. */
  loadQuotes(
    instrumentIds: readonly InstrumentId[],
    options: FeedReadOptions = {},
  ): Promise<QuoteBatch> {
    return this.runWithFailover((connection) =>
      loadQuotes(this.context, connection, instrumentIds, options),
    );
  }

  /** `maxAgeMs` defaults to a minute, here and in the batches. */
  async loadCandles(request: CandleRequest, options?: FeedReadOptions): Promise<LoadedCandles> {
    const [result] = await this.loadCandleBatch([request], options);
    if (result.status === 'failed') throw result.error;
    return result;
  }

  /** Returns a result for each request, in order. One instrument's failure affects no other. */
  async loadCandleBatch(
    requests: readonly CandleRequest[],
    { onProgress, ...options }: CandleBatchOptions = {},
  ): Promise<CandleResult[]> {
    const results = new Map<CandleRequest, CandleResult>();
    function recordResult(result: CandleResult): void {
      // Loads that were in flight at a failover or an abort still finish.
      if (results.has(result.request) || options.signal?.aborted) return;
      results.set(result.request, result);
      onProgress?.(result, results.size);
    }
    await this.runWithFailover((connection) => {
      const pendingRequests = requests.filter((request) => !results.has(request));
      return loadCandleResults(this.context, connection, pendingRequests, options, recordResult);
    });
    return requests.flatMap((request) => results.get(request) ?? []);
  }

  /** Loads day bars from `from` to now, taking the latest session from one batch of quotes. */
  async loadQuotedDayCandles(
    instrumentIds: readonly InstrumentId[],
    from: ExchangeDate,
    { onProgress, ...readOptions }: CandleBatchOptions = {},
  ): Promise<{ results: CandleResult[]; quoteBatch: QuoteBatch }> {
    const options = { maxAgeMs: DEFAULT_CANDLE_MAX_AGE_MS, ...readOptions };
    const startTime = this.context.clock.now();
    const [settledResults, earlyQuoteBatch] = await Promise.all([
      this.loadSettledDays(instrumentIds, from, { ...options, onProgress }),
      this.loadQuotes(instrumentIds, options),
    ]);
    const needsRefresh = this.context.clock.now() - startTime > QUOTE_REFRESH_DELAY_MS;
    const quoteBatch = needsRefresh
      ? await this.loadQuotes(instrumentIds, options)
      : earlyQuoteBatch;
    const results = settledResults.map((result) => appendQuotedBar(result, quoteBatch));
    return { results, quoteBatch };
  }

  /** Returns the splits found so far. They are current once candles up to today have been loaded. */
  async readSplits(instrumentIds: readonly InstrumentId[]): Promise<Map<InstrumentId, Split[]>> {
    const { db } = this.context;
    const references = instrumentIds.map((id) => getSeriesReference(db, this.source.broker, id));
    const states = await readSeriesStates(db, references);
    return new Map(instrumentIds.map((id, index) => [id, states[index].splits]));
  }

  /**
   * `readSplits` for a caller that loads no candles, at one broker request per instrument a day.
   * Call it when recording a price too: a split is found only against a bar cached before it.
   */
  async checkSplits(
    instrumentIds: readonly InstrumentId[],
    options?: BrokerRequestOptions,
  ): Promise<Map<InstrumentId, Split[]>> {
    const from = addExchangeDays(getLastSettledDate(this.context.clock.now()), -SPLIT_CHECK_DAYS);
    await this.loadCandleBatch(this.listSettledDayRequests(instrumentIds, from), options);
    return this.readSplits(instrumentIds);
  }

  private listSettledDayRequests(
    instrumentIds: readonly InstrumentId[],
    from: ExchangeDate,
  ): CandleRequest[] {
    const to = getLastSettledDate(this.context.clock.now());
    return instrumentIds.map((instrumentId) => ({ instrumentId, timeframe: '1D', from, to }));
  }

  private async loadSettledDays(
    instrumentIds: readonly InstrumentId[],
    from: ExchangeDate,
    { onProgress, ...options }: CandleBatchOptions,
  ): Promise<CandleResult[]> {
    const cache = await openSettledDayCache(this.context.db);
    const requests = this.listSettledDayRequests(instrumentIds, from);
    const results = new Map<CandleRequest, CandleResult>();
    function recordResult(result: CandleResult): void {
      results.set(result.request, result);
      onProgress?.(result, results.size);
    }

    for (const request of requests) {
      const cached = cache.findCandles(request, this.source);
      if (cached) recordResult(cached);
    }
    const uncachedRequests = requests.filter((request) => !results.has(request));
    const newResults = await this.loadCandleBatch(uncachedRequests, {
      ...options,
      onProgress: recordResult,
    });
    for (const result of newResults) {
      if (result.status === 'loaded') cache.storeCandles(result);
    }
    return requests.flatMap((request) => results.get(request) ?? []);
  }

  private async runWithFailover<Result>(
    read: (connection: FeedConnection) => Promise<Result>,
  ): Promise<Result> {
    const { connection } = this;
    try {
      return await read(connection);
    } catch (error) {
      if (!isBrokerError(error, 'sessionExpired')) rethrowAsCallError(error);
      this.connection = await connection.failOver();
      return this.runWithFailover(read);
    }
  }
}
