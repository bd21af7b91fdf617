import { getLatestCloseTime, SETTLE_DELAY_MS } from '@candlewright/core/bars';
import {
  type DataRequirement,
  type EvaluationContext,
  getHistoryStart,
} from '@candlewright/core/evaluation';
import { type IntradayTimeframe, toExchangeDate } from '@candlewright/core/market';
import { uniq } from 'es-toolkit';

import {
  type CandleBatchOptions,
  type CandleResult,
  type Feed,
  getLastSettledDate,
  type QuoteBatch,
} from '../market-data';

export interface CandleLoad extends Pick<EvaluationContext, 'getSchedule'> {
  feed: Feed;
  requirements: readonly DataRequirement[];
  now: number;
  options: CandleBatchOptions;
}

export interface ScanCandles {
  results: CandleResult[];
  /** The time at which every instrument is evaluated, however long loading took. */
  asOf: number;
  /** The quotes that the latest day bars were built from. */
  quoteBatch?: QuoteBatch;
}

/** Settled days come from the cache, and today's bar from one batch of fresh quotes. */
export async function loadDayCandles({
  feed,
  requirements,
  now,
  options,
  getSchedule,
}: CandleLoad): Promise<ScanCandles> {
  const startTimes = requirements.map((requirement) =>
    getHistoryStart(requirement, getSchedule(requirement.instrumentId), now),
  );
  const { results, quoteBatch } = await feed.loadQuotedDayCandles(
    requirements.map(({ instrumentId }) => instrumentId),
    toExchangeDate(Math.min(...startTimes)),
    { ...options, maxAgeMs: 0 },
  );
  return { results, quoteBatch, asOf: quoteBatch.asOf };
}

/** Cached candles are reused if they were fetched after the latest `timeframe` bar became final. */
export async function loadIntradayCandles(
  { feed, requirements, now, options, getSchedule }: CandleLoad,
  timeframe: IntradayTimeframe,
): Promise<ScanCandles> {
  const asOf = now - SETTLE_DELAY_MS;
  const schedules = uniq(requirements.map(({ instrumentId }) => getSchedule(instrumentId)));
  const closeTime = Math.max(
    ...schedules.map((schedule) => getLatestCloseTime(schedule, timeframe, asOf)),
  );
  const requests = requirements.map((requirement) => ({
    instrumentId: requirement.instrumentId,
    timeframe: requirement.timeframe,
    from: toExchangeDate(
      getHistoryStart(requirement, getSchedule(requirement.instrumentId), closeTime),
    ),
    // An intraday bar never reads its own day's day bar.
    to: requirement.timeframe === '1D' ? getLastSettledDate(now) : toExchangeDate(now),
  }));
  const results = await feed.loadCandleBatch(requests, { ...options, maxAgeMs: asOf - closeTime });
  return { results, asOf };
}
