import type { Quote } from '@candlewright/core/brokers';
import {
  type Candles,
  type Instrument,
  type Timeframe,
  toExchangeDate,
} from '@candlewright/core/market';
import { chunk, compact } from 'es-toolkit';
import { z } from 'zod';

import type { BrokerInstrument, CandleRequest } from '../broker';
import { candleReplySchema, collectCandles } from '../candle-reply';
import type { HttpClient } from '../http-client';
import {
  optionalPriceSchema,
  optionalQuantitySchema,
  optionalTimestampSchema,
  unwrapEnvelope,
} from '../reply-fields';

import { getQualifiedSymbol, parseBrokerKey } from './kite-instrument-key';
import { KITE_LIMITS } from './kite-limits';

const INTERVALS: Record<Timeframe, string> = {
  '1m': 'minute',
  '5m': '5minute',
  '15m': '15minute',
  '30m': '30minute',
  '1h': '60minute',
  '1D': 'day',
};

const quoteRowSchema = z.object({
  last_price: optionalPriceSchema,
  timestamp: optionalTimestampSchema,
  // An index has no trades, and so neither of these two.
  last_trade_time: optionalTimestampSchema,
  volume: optionalQuantitySchema,
  ohlc: z.object({
    open: z.number(),
    high: z.number(),
    low: z.number(),
    close: optionalPriceSchema,
  }),
});
const quoteReplySchema = unwrapEnvelope(z.record(z.string(), quoteRowSchema.optional()));

export function hasContinuousHistory(instrument: Instrument, timeframe: Timeframe): boolean {
  return instrument.type === 'commodityFuture' && timeframe === '1D';
}

export async function fetchCandles(client: HttpClient, request: CandleRequest): Promise<Candles> {
  const { instrument, timeframe, from, to, isContinuous } = request;
  const token = parseBrokerKey(instrument.brokerKey).instrument_token;
  const rows = await client.sendRequest({
    path: `/instruments/historical/${token}/${INTERVALS[timeframe]}`,
    query: {
      // Whole days, because a bound inside a bar returns a part of that bar.
      from: `${from} 00:00:00`,
      to: `${to} 23:59:59`,
      continuous: isContinuous && hasContinuousHistory(instrument, timeframe) ? '1' : '0',
    },
    requestClass: 'history',
    replySchema: candleReplySchema,
  });
  return collectCandles(rows, request);
}

export async function fetchQuotes(
  client: HttpClient,
  instruments: readonly BrokerInstrument[],
): Promise<Quote[]> {
  const quotes: Quote[] = [];
  for (const batch of chunk(instruments, KITE_LIMITS.maxInstrumentsPerQuoteCall)) {
    const rowsBySymbol = await client.sendRequest({
      // The lighter quote calls have no volume.
      path: '/quote',
      query: batch.map((instrument): [string, string] => ['i', getQualifiedSymbol(instrument)]),
      requestClass: 'quote',
      replySchema: quoteReplySchema,
    });
    quotes.push(
      ...compact(
        batch.map((instrument) =>
          toQuote(instrument, rowsBySymbol[getQualifiedSymbol(instrument)]),
        ),
      ),
    );
  }
  return quotes;
}

function toQuote(
  instrument: Instrument,
  row: z.infer<typeof quoteRowSchema> | undefined,
): Quote | null {
  if (!row?.last_price) return null;
  const { last_price: lastPrice, volume } = row;
  const { open, high, low, close: previousClose } = row.ohlc;
  const time = row.last_trade_time ?? row.timestamp;
  const dayBar =
    time !== null && open > 0
      ? { date: toExchangeDate(time), open, high, low, close: lastPrice, volume }
      : null;
  return { instrumentId: instrument.id, lastPrice, previousClose, dayBar };
}
