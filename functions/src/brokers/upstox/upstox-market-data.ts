import type { Quote } from '@candlewright/core/brokers';
import {
  type CandleRow,
  type Candles,
  type Timeframe,
  toExchangeDate,
} from '@candlewright/core/market';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { BrokerInstrument, CandleRequest } from '../broker';
import { candleReplySchema, collectCandles } from '../candle-reply';
import type { HttpClient } from '../http-client';
import { optionalPriceSchema, optionalQuantitySchema, unwrapEnvelope } from '../reply-fields';

import { UPSTOX_LIMITS } from './upstox-limits';

const INTERVALS: Record<Timeframe, string> = {
  '1m': 'minutes/1',
  '5m': 'minutes/5',
  '15m': 'minutes/15',
  '30m': 'minutes/30',
  '1h': 'hours/1',
  '1D': 'days/1',
};

/** A quote reply is keyed by symbol, not by the requested key, so it is indexed again. */
function indexByInstrumentKey<Row extends { instrument_token: string }>(
  rowSchema: z.ZodType<Row>,
): z.ZodType<Map<string, Row>> {
  return unwrapEnvelope(z.record(z.string(), rowSchema)).transform(
    (rows) => new Map(Object.values(rows).map((row) => [row.instrument_token, row])),
  );
}

const liveBarSchema = z.object({
  ts: z.number(),
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
  volume: optionalQuantitySchema,
});

const lastPriceReplySchema = indexByInstrumentKey(
  z.object({
    instrument_token: z.string(),
    last_price: optionalPriceSchema,
    cp: optionalPriceSchema,
  }),
);
const dayBarReplySchema = indexByInstrumentKey(
  z.object({ instrument_token: z.string(), live_ohlc: liveBarSchema.nullish() }),
);

export async function fetchCandles(client: HttpClient, request: CandleRequest): Promise<Candles> {
  const { instrument, timeframe, from, now } = request;
  const today = toExchangeDate(now);
  if (from > today) return collectCandles([], request);

  const to = request.to < today ? request.to : today;
  const series = `${encodeURIComponent(instrument.brokerKey)}/${INTERVALS[timeframe]}`;
  const intradayRows = to === today ? await fetchCandleRows(client, `intraday/${series}`) : [];
  // Upstox does not say when today's bars move from the intraday path to the history path.
  const needsHistory = from < today || intradayRows.length === 0;
  const historyRows = needsHistory ? await fetchCandleRows(client, `${series}/${to}/${from}`) : [];
  // History comes first, so that its corrected bars replace the intraday ones.
  return collectCandles([...historyRows, ...intradayRows], request);
}

function fetchCandleRows(client: HttpClient, relativePath: string): Promise<CandleRow[]> {
  return client.sendRequest({
    path: `/v3/historical-candle/${relativePath}`,
    requestClass: 'history',
    replySchema: candleReplySchema,
  });
}

export async function fetchQuotes(
  client: HttpClient,
  instruments: readonly BrokerInstrument[],
): Promise<Quote[]> {
  const quotes: Quote[] = [];
  for (const batch of chunk(instruments, UPSTOX_LIMITS.maxInstrumentsPerQuoteCall)) {
    quotes.push(...(await fetchQuoteBatch(client, batch)));
  }
  return quotes;
}

/** Takes two requests: only one has the previous close, and only the other has today's bar. */
async function fetchQuoteBatch(client: HttpClient, batch: BrokerInstrument[]): Promise<Quote[]> {
  const query = { instrument_key: batch.map(({ brokerKey }) => brokerKey).join(',') };
  const [pricesByKey, barsByKey] = await Promise.all([
    client.sendRequest({
      path: '/v3/market-quote/ltp',
      query,
      requestClass: 'quote',
      replySchema: lastPriceReplySchema,
    }),
    client.sendRequest({
      path: '/v3/market-quote/ohlc',
      query: { ...query, interval: '1d' },
      requestClass: 'quote',
      replySchema: dayBarReplySchema,
    }),
  ]);
  return batch.flatMap(({ id, brokerKey }) => {
    const prices = pricesByKey.get(brokerKey);
    if (!prices?.last_price) return [];
    const dayBar = toDayBar(barsByKey.get(brokerKey)?.live_ohlc);
    return { instrumentId: id, lastPrice: prices.last_price, previousClose: prices.cp, dayBar };
  });
}

function toDayBar(liveBar: z.infer<typeof liveBarSchema> | null | undefined): Quote['dayBar'] {
  if (!liveBar?.open) return null;
  const { ts, ...columns } = liveBar;
  return { date: toExchangeDate(ts), ...columns };
}
