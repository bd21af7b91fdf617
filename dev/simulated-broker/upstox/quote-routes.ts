import { DAY_MS } from '@candlewright/core/market';
import { round } from 'es-toolkit';
import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';

import {
  type BrokerEnv,
  createSuccessReply,
  formatDepth,
  formatTimestamp,
  type Guard,
  type Simulation,
} from '../gateway';
import type { Bar, Listing, Quote } from '../market';

import { getInstrumentKey, getQuoteKey } from './instruments';
import { parseFields, UpstoxError } from './protocol';

const MAX_KEY_COUNT = 500;
const MINUTES_BY_INTERVAL = { I1: 1, I30: 30 };

const ohlcQuerySchema = z.object({ interval: z.enum(['1d', 'I1', 'I30']) });

export function createQuoteRoutes({ market, clock }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();

  function createQuotesReply(
    request: HonoRequest,
    formatFields: (quote: Quote, listing: Listing) => object,
  ): Response {
    const entries = readInstrumentKeys(request).flatMap((key) => {
      const listing = market.findListing(getInstrumentKey, key);
      const quote = listing && market.findQuote(listing);
      if (!quote) return [];
      const commonFields = { last_price: quote.lastPrice, instrument_token: key };
      return [[getQuoteKey(listing), { ...commonFields, ...formatFields(quote, listing) }]];
    });
    return createSuccessReply(Object.fromEntries(entries));
  }

  routes.get('/v3/market-quote/ltp', guard('quotes'), ({ req: request }) =>
    createQuotesReply(request, (quote) => ({
      ltq: 1,
      volume: quote.dayBar.volume,
      cp: quote.previousClose,
    })),
  );

  routes.get('/v3/market-quote/ohlc', guard('quotes'), ({ req: request }) => {
    const { interval } = parseFields(ohlcQuerySchema, request.query());
    return createQuotesReply(request, ({ dayBar, previousDayBar }, listing) => {
      if (interval === '1d') return formatLastBars([previousDayBar, dayBar]);
      const range = { startTime: dayBar.time, endTime: dayBar.time + DAY_MS };
      return formatLastBars(
        market.getBars({ listing, interval: MINUTES_BY_INTERVAL[interval], ...range }),
      );
    });
  });

  routes.get('/v2/market-quote/quotes', guard('quotes'), ({ req: request }) =>
    createQuotesReply(request, (quote, listing) => formatFullQuote(quote, listing, clock.now())),
  );

  return routes;
}

function readInstrumentKeys(request: HonoRequest): string[] {
  const keys = (request.query('instrument_key') ?? '').split(',');
  if (keys.length > MAX_KEY_COUNT) {
    throw new UpstoxError(400, 'UDAPI100042', `Send at most ${MAX_KEY_COUNT} instrument keys`);
  }
  if (!keys.every((key) => /^[A-Z]+_[A-Z]+\|.+$/.test(key))) {
    throw new UpstoxError(400, 'UDAPI1087', 'Missing or invalid instrument_key');
  }
  return keys;
}

function formatLastBars(bars: (Bar | undefined)[]): object {
  const formatBar = (bar: Bar | undefined): object | null => {
    if (!bar) return null;
    const { time, ...values } = bar;
    return { ...values, ts: time };
  };
  return { prev_ohlc: formatBar(bars.at(-2)), live_ohlc: formatBar(bars.at(-1)) };
}

/** Unlike Kite's, this `ohlc.close` is the latest price; `net_change` leads to the previous close. */
function formatFullQuote(quote: Quote, listing: Listing, now: number): object {
  const { open, high, low, close, volume } = quote.dayBar;
  return {
    symbol: listing.symbol,
    ohlc: { open, high, low, close },
    depth: formatDepth(quote.lastPrice, listing.tickSize),
    timestamp: `${formatTimestamp(now).replace(' ', 'T')}.000+05:30`,
    last_trade_time: String(Math.floor(quote.lastTradeTime)),
    volume: listing.kind === 'index' ? null : volume,
    average_price: round((high + low + close) / 3, 2),
    net_change: round(quote.lastPrice - quote.previousClose, 4),
    oi: 0,
    lower_circuit_limit: quote.lowerCircuit,
    upper_circuit_limit: quote.upperCircuit,
  };
}
