import { gzipSync } from 'node:zlib';

import { DAY_MS, toExchangeDate } from '@candlewright/core/market';
import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';

import {
  type BrokerEnv,
  createCandlesReply,
  createSuccessReply,
  formatDepth,
  formatTimestamp,
  type Guard,
  type Simulation,
} from '../gateway';
import { type BarQuery, type Listing, type Quote, roundToTick } from '../market';

import { formatMaster, getInstrumentToken, getSymbolKey, getTokenKey } from './instruments';
import { createInputError, parseFields } from './protocol';

const INTERVALS = new Map<string, { interval: BarQuery['interval']; maxDayCount: number }>([
  ['minute', { interval: 1, maxDayCount: 60 }],
  ['3minute', { interval: 3, maxDayCount: 100 }],
  ['5minute', { interval: 5, maxDayCount: 100 }],
  ['10minute', { interval: 10, maxDayCount: 100 }],
  ['15minute', { interval: 15, maxDayCount: 200 }],
  ['30minute', { interval: 30, maxDayCount: 200 }],
  ['60minute', { interval: 60, maxDayCount: 400 }],
  ['day', { interval: 'day', maxDayCount: 2000 }],
]);

const QUOTE_ENDPOINTS = [
  { path: '/quote/ltp', maxInstrumentCount: 1000, formatQuote: formatLastPrice },
  { path: '/quote/ohlc', maxInstrumentCount: 1000, formatQuote: formatOhlc },
  { path: '/quote', maxInstrumentCount: 500, formatQuote: formatFullQuote },
];

const timestampSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}( \d{2}:\d{2}:\d{2})?$/)
  .transform((timestamp) => {
    const [date, timeOfDay = '00:00:00'] = timestamp.split(' ');
    return Date.parse(`${date}T${timeOfDay}+05:30`);
  })
  .pipe(z.number());

const flagSchema = z.stringbool({ truthy: ['1'], falsy: ['0'] }).default(false);

const historyQuerySchema = z.object({
  from: timestampSchema,
  to: timestampSchema,
  continuous: flagSchema,
  oi: flagSchema,
});

const masterPathSchema = z.object({ exchange: z.enum(['NSE', 'NFO', 'CDS', 'MCX']).optional() });

export function createMarketRoutes({ market, clock }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();
  const findListing = (request: HonoRequest): Listing | undefined =>
    market.findListing(getTokenKey, request.param('token') ?? '');

  routes.get('/instruments/:exchange?', guard('instruments'), (context) => {
    const { exchange } = parseFields(masterPathSchema, context.req.param());
    const csv = formatMaster(market.getListings(), toExchangeDate(clock.now()), exchange);
    return context.body(gzipSync(csv), 200, {
      'Content-Type': 'text/csv',
      'Content-Encoding': 'gzip',
    });
  });

  routes.get(
    '/instruments/historical/:token/:interval',
    guard('history', findListing),
    ({ req: request }) => {
      const listing = findListing(request);
      if (!listing) throw createInputError('invalid token');
      const intervalRule = INTERVALS.get(request.param('interval'));
      if (!intervalRule) throw createInputError('invalid interval');
      const { interval, maxDayCount } = intervalRule;
      const { from, to, continuous, oi } = parseFields(historyQuerySchema, request.query());
      if (from > to) throw createInputError('invalid from date');
      if (to - from > maxDayCount * DAY_MS) {
        throw createInputError(`interval exceeds max limit: ${maxDayCount} days`);
      }
      if (continuous && interval !== 'day') {
        throw createInputError('invalid interval for continuous data');
      }
      if (continuous && listing.exchange !== 'MCX') {
        throw createInputError('invalid segment for continuous data');
      }

      const range = { startTime: from, endTime: to + 1 };
      const bars = market.getBars({ listing, interval, ...range, isContinuous: continuous });
      return createCandlesReply(bars, { utcOffset: '+0530', hasOpenInterest: oi });
    },
  );

  for (const { path, maxInstrumentCount, formatQuote } of QUOTE_ENDPOINTS) {
    routes.get(path, guard('quotes'), ({ req: request }) => {
      const keys = request.queries('i') ?? [];
      if (keys.length === 0 || keys.length > maxInstrumentCount) {
        throw createInputError(`Send 1 to ${maxInstrumentCount} instruments as \`i\`.`);
      }
      const entries = keys.flatMap((key) => {
        const listing = market.findListing(getSymbolKey, key);
        const quote = listing && market.findQuote(listing);
        return quote ? [[key, formatQuote(listing, quote)]] : [];
      });
      return createSuccessReply(Object.fromEntries(entries));
    });
  }

  return routes;
}

function formatLastPrice(listing: Listing, quote: Quote): object {
  return { instrument_token: getInstrumentToken(listing), last_price: quote.lastPrice };
}

function formatOhlc(listing: Listing, quote: Quote): object {
  const { open, high, low } = quote.dayBar;
  return {
    ...formatLastPrice(listing, quote),
    ohlc: { open, high, low, close: quote.previousClose },
  };
}

function formatFullQuote(listing: Listing, quote: Quote): object {
  const { high, low, close, volume } = quote.dayBar;
  const timestamp = formatTimestamp(quote.lastTradeTime);
  const indexFields = { ...formatOhlc(listing, quote), timestamp, net_change: 0 };
  if (listing.kind === 'index') return indexFields;
  return {
    ...indexFields,
    last_trade_time: timestamp,
    last_quantity: 1,
    buy_quantity: 0,
    sell_quantity: 0,
    volume,
    average_price: roundToTick((high + low + close) / 3, listing.tickSize),
    oi: 0,
    oi_day_high: 0,
    oi_day_low: 0,
    lower_circuit_limit: quote.lowerCircuit,
    upper_circuit_limit: quote.upperCircuit,
    depth: formatDepth(quote.lastPrice, listing.tickSize),
  };
}
