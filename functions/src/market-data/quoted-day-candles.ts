import { CallError } from '@candlewright/core/calls';
import {
  concatCandles,
  createCandlesFromRows,
  type ExchangeDate,
  parseExchangeDate,
  toExchangeDate,
} from '@candlewright/core/market';

import { getDayStartTime, getProvisionalDays } from './candle-cache/day-ranges';
import type { CandleResult } from './candle-requests';
import type { QuoteBatch } from './load-quotes';

/** Returns the latest date whose bars no longer change, and so are fetched only once. */
export function getLastSettledDate(now: number): ExchangeDate {
  return toExchangeDate(getDayStartTime(getProvisionalDays(now).startDay - 1));
}

/** Adds the quote's session to settled day bars if it is a later one. Fails without a quote. */
export function appendQuotedBar(result: CandleResult, { quotes, asOf }: QuoteBatch): CandleResult {
  if (result.status === 'failed') return result;
  const { request, instrument } = result;
  const quote = quotes.get(instrument.id);
  if (!quote) {
    const error = new CallError('unavailable', `There is no price for ${instrument.symbol} now.`);
    return { status: 'failed', request, error };
  }
  if (!quote.dayBar || quote.dayBar.date <= request.to) return { ...result, asOf };

  const { date, open, high, low, close, volume } = quote.dayBar;
  const bar = createCandlesFromRows([[parseExchangeDate(date), open, high, low, close, volume]]);
  return { ...result, candles: concatCandles([result.candles, bar]), asOf };
}
