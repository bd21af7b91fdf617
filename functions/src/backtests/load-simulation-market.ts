import { getMarketSchedule, type MarketSchedule } from '@candlewright/core/calendar';
import { CallError } from '@candlewright/core/calls';
import { listConditions, listIndicatorRefs } from '@candlewright/core/conditions';
import { formatInstrumentId } from '@candlewright/core/format';
import type { JobProgress } from '@candlewright/core/jobs';
import { type InstrumentId, MINUTE_MS, parseInstrumentId } from '@candlewright/core/market';
import type { SimulationMarket } from '@candlewright/core/simulation';
import type { StrategyRules } from '@candlewright/core/strategies';
import { compact, groupBy, uniq } from 'es-toolkit';
import pMap from 'p-map';

import { createProgressListener, type Feed, loadCalendars } from '../market-data';
import type { ServerContext } from '../platform';

import { buildInstrumentHistory } from './instrument-history';
import { planCandleRequests, type SimulationSpan } from './plan-candle-requests';

interface MarketLoadOptions {
  signal?: AbortSignal;
  /** Counts the strategy's instruments. */
  reportProgress?: (progress: JobProgress) => void;
}

export interface LoadedMarket {
  /** `asOf` is `endTime`, or up to a minute earlier if today's bars came from the cache. */
  market: SimulationMarket;
  /** Why each instrument that `market` has no contract for could not be loaded. */
  failures: ReadonlyMap<InstrumentId, CallError>;
}

/** Returns the instruments that conditions name, such as an index. */
export function listNamedInstrumentIds({ entry, exit }: StrategyRules): InstrumentId[] {
  const refs = compact([entry, exit])
    .flatMap(listConditions)
    .flatMap(({ left, right }) => [left, right].flatMap(listIndicatorRefs));
  return uniq(compact(refs.map((ref) => ref.instrument)));
}

/** Without a named instrument's candles, its conditions would be false for every instrument. */
function requireNamedInstruments(rules: StrategyRules, failures: LoadedMarket['failures']): void {
  for (const instrumentId of listNamedInstrumentIds(rules)) {
    const error = failures.get(instrumentId);
    if (!error) continue;
    throw new CallError(
      error.code,
      `A condition needs prices of ${formatInstrumentId(instrumentId)}. ${error.message}`,
    );
  }
}

/**
 * Loads all that simulating `span` reads: warm-up, longer time frames, named instruments, minutes
 * and expiries. Throws a `CallError` if an instrument that a condition names cannot be loaded.
 */
export async function loadSimulationMarket(
  { db, clock }: ServerContext,
  feed: Feed,
  span: SimulationSpan,
  { signal, reportProgress }: MarketLoadOptions = {},
): Promise<LoadedMarket> {
  const [calendars, master] = await Promise.all([loadCalendars(db), feed.loadInstruments()]);
  const getSchedule = (id: InstrumentId): MarketSchedule =>
    getMarketSchedule(calendars, master.findInstrument(id) ?? parseInstrumentId(id));
  const requests = planCandleRequests(span, getSchedule);
  const results = await feed.loadCandleBatch(requests, {
    priority: 'background',
    // Measured from `endTime`, so that a resumed or repeated load fetches nothing again.
    maxAgeMs: clock.now() - span.endTime + MINUTE_MS,
    signal,
    onProgress:
      reportProgress && createProgressListener(requests, span.rules.instruments, reportProgress),
  });
  signal?.throwIfAborted();

  const failures = new Map(
    results
      .filter((result) => result.status === 'failed')
      .map(({ request, error }) => [request.instrumentId, error]),
  );
  requireNamedInstruments(span.rules, failures);

  const loadedResults = results
    .filter((result) => result.status === 'loaded')
    .filter(({ request }) => !failures.has(request.instrumentId));
  const histories = new Map(
    await pMap(
      Object.entries(groupBy(loadedResults, ({ request }) => request.instrumentId)),
      async ([id, series]) =>
        [id, await buildInstrumentHistory(db, series, span.rules.timeframe)] as const,
    ),
  );
  const market: SimulationMarket = {
    asOf: Math.min(span.endTime, ...loadedResults.map(({ asOf }) => asOf)),
    getSchedule,
    getCandles: (id, timeframe) => histories.get(id)?.candlesByTimeframe.get(timeframe),
    getContract: (id) => histories.get(id)?.contract,
    getExpiryRecord: (id) => histories.get(id)?.expiryRecord,
  };
  return { market, failures };
}
