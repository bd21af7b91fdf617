import { getCandlesCall, getQuotesCall, listInstrumentsCall } from '@candlewright/core/market-data';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import pMap from 'p-map';

import { rethrowAsCallError } from '../broker-links';
import { listConfiguredBrokers } from '../brokers';
import {
  type Callable,
  createCallable,
  enforceUserRateLimit,
  HEAVY_FUNCTION_OPTIONS,
  type ServerContext,
} from '../platform';

import { toCandleRows } from './candle-rows';
import { openFeed } from './feed';
import { loadInstrumentMaster } from './instrument-master-store';
import { listInstruments } from './list-instruments';

const QUOTE_MAX_AGE_MS = 1000;
const CHART_MAX_AGE_MS = 15_000;

interface MarketDataFunctions {
  listInstruments: Callable;
  getQuotes: Callable;
  getCandles: Callable;
  refreshInstrumentMasters: ScheduleFunction;
}

export function createMarketDataFunctions(context: ServerContext): MarketDataFunctions {
  return {
    listInstruments: createCallable(listInstrumentsCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, { name: 'instruments', callsPerMinute: 30 });
      return listInstruments(context, userId).catch(rethrowAsCallError);
    }),

    getQuotes: createCallable(getQuotesCall, async ({ userId }, { instrumentIds }) => {
      await enforceUserRateLimit(context, userId, { name: 'quotes', callsPerMinute: 120 });
      const feed = await openFeed(context, userId);
      const batch = await feed.loadQuotes(instrumentIds, { maxAgeMs: QUOTE_MAX_AGE_MS });
      return { ...batch, quotes: [...batch.quotes.values()] };
    }),

    getCandles: createCallable(getCandlesCall, async ({ userId }, request) => {
      await enforceUserRateLimit(context, userId, { name: 'candles', callsPerMinute: 60 });
      const feed = await openFeed(context, userId);
      const loaded = await feed.loadCandles(request, { maxAgeMs: CHART_MAX_AGE_MS });
      return { rows: toCandleRows(loaded.candles), source: loaded.source, asOf: loaded.asOf };
    }),

    // Before the open, so that no order waits for a download and no expiry goes unrecorded.
    refreshInstrumentMasters: onSchedule(
      { ...HEAVY_FUNCTION_OPTIONS, schedule: 'every day 08:00', timeZone: 'Asia/Kolkata' },
      async () => {
        const brokers = listConfiguredBrokers(context.getSettings());
        await pMap(brokers, (broker) => loadInstrumentMaster(context, broker), {
          stopOnError: false,
        });
      },
    ),
  };
}
