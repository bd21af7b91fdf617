import { getMarketSchedule, type MarketSchedule } from '@candlewright/core/calendar';
import { listDataRequirements } from '@candlewright/core/evaluation';
import { type InstrumentId, parseInstrumentId } from '@candlewright/core/market';
import {
  type LiveInterval,
  packSnapshots,
  type ScanMatch,
  type ScannerRules,
  type ScanResult,
} from '@candlewright/core/scanners';

import type { JobRun } from '../jobs';
import { createProgressListener, loadCalendars, openFeed } from '../market-data';
import type { ServerContext } from '../platform';

import { checkInstruments } from './check-instruments';
import { type CandleLoad, loadDayCandles, loadIntradayCandles } from './load-scan-candles';
import { resolveUniverse } from './scan-store';
import { requireSustainableRate } from './sustainable-rate';

interface ScanOptions {
  signal: AbortSignal;
  reportProgress?: JobRun['reportProgress'];
  /** Set for a live run, whose scanner or feed can have changed since it went live. */
  intervalMin?: LiveInterval;
}

/** Runs one scan on the user's feed. Both a user's run and a live run come through here. */
export async function computeScanResult(
  context: ServerContext,
  userId: string,
  rules: ScannerRules,
  { signal, reportProgress, intervalMin }: ScanOptions,
): Promise<ScanResult> {
  const { universe, conditions, timeframe } = rules;
  const [feed, calendars, instrumentIds] = await Promise.all([
    openFeed(context, userId),
    loadCalendars(context.db),
    resolveUniverse(context.db, universe),
  ]);
  if (intervalMin) requireSustainableRate(feed, rules, instrumentIds, intervalMin);
  const master = await feed.loadInstruments();
  const getSchedule = (instrumentId: InstrumentId): MarketSchedule =>
    getMarketSchedule(
      calendars,
      master.findInstrument(instrumentId) ?? parseInstrumentId(instrumentId),
    );

  const requirements = listDataRequirements([conditions], timeframe, instrumentIds);
  const requestOptions = { priority: 'background', signal } as const;
  const onProgress =
    reportProgress && createProgressListener(requirements, instrumentIds, reportProgress);
  const load: CandleLoad = {
    feed,
    requirements,
    getSchedule,
    now: context.clock.now(),
    options: { ...requestOptions, onProgress },
  };
  const candles = await (timeframe === '1D'
    ? loadDayCandles(load)
    : loadIntradayCandles(load, timeframe));
  const { matches, unchecked, barTime } = checkInstruments(
    rules,
    instrumentIds,
    candles,
    getSchedule,
  );

  const matchedIds = matches.map(({ instrumentId }) => instrumentId);
  const { quotes } = candles.quoteBatch ?? (await feed.loadQuotes(matchedIds, requestOptions));
  const { asOf } = candles;
  return {
    matches: matches.map(({ instrumentId, tickSize, close, snapshots }): ScanMatch => ({
      instrumentId,
      tickSize,
      lastPrice: quotes.get(instrumentId)?.lastPrice ?? close,
      previousClose: quotes.get(instrumentId)?.previousClose ?? null,
      ...packSnapshots(snapshots),
    })),
    unchecked,
    checkedCount: instrumentIds.length - unchecked.length,
    barTime,
    isBarForming:
      timeframe === '1D' &&
      barTime !== null &&
      instrumentIds.some(
        (instrumentId) => asOf < getSchedule(instrumentId).getDay(barTime).closingPriceTime,
      ),
    source: feed.source,
    asOf,
  };
}
