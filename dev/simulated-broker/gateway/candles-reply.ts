import {
  DAY_MS,
  getDayStart,
  getMinuteOfDay,
  MINUTE_MS,
  toExchangeDate,
  toTimeOfDay,
} from '@candlewright/core/market';
import { memoize, range } from 'es-toolkit';

import type { Bar } from '../market';

import { createSuccessReply } from './success-reply';

// Computed once, because one reply formats tens of thousands of times.
const TIMES_OF_DAY = range(DAY_MS / MINUTE_MS).map(toTimeOfDay);
const formatDate = memoize(toExchangeDate);

interface CandleFormat {
  utcOffset: '+0530' | '+05:30';
  /** Open interest is not simulated, and is always 0. */
  hasOpenInterest: boolean;
}

export function createCandlesReply(
  bars: Bar[],
  { utcOffset, hasOpenInterest }: CandleFormat,
): Response {
  const candles = bars.map(({ time, open, high, low, close, volume }) => {
    const date = formatDate(getDayStart(time));
    const timestamp = `${date}T${TIMES_OF_DAY[getMinuteOfDay(time)]}:00${utcOffset}`;
    return hasOpenInterest
      ? [timestamp, open, high, low, close, volume, 0]
      : [timestamp, open, high, low, close, volume];
  });
  return createSuccessReply({ candles });
}
