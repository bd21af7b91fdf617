import type { ExchangeDate } from '@candlewright/core/market';

import type { Listing } from './listing';

const MONTH_CODES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const WEEKLY_MONTH_CODES = '123456789OND';

/** Returns `{ year: '26', month: 'OCT', weeklyMonth: 'O', day: '16' }` for 2026-10-16. */
export function getExpiryCodes(
  expiry: ExchangeDate,
): Record<'year' | 'month' | 'weeklyMonth' | 'day', string> {
  const [year, month, day] = expiry.split('-');
  const monthIndex = Number(month) - 1;
  return {
    year: year.slice(2),
    month: MONTH_CODES[monthIndex],
    weeklyMonth: WEEKLY_MONTH_CODES[monthIndex],
    day,
  };
}

/** Returns the exchange's own symbol: `INFY`, `USDINR26OCTFUT`, or `USDINR26O16FUT` for a weekly. */
export function getTradingSymbol(listing: Listing): string {
  if (listing.kind !== 'future') return listing.symbol;
  const { year, month, weeklyMonth, day } = getExpiryCodes(listing.expiry);
  return `${listing.symbol}${year}${listing.isWeekly ? weeklyMonth + day : month}FUT`;
}

/** Returns an expiry for the stock futures that the masters list but that nothing trades. */
export function getStockFutureExpiry(today: ExchangeDate): ExchangeDate {
  const [year, month] = today.split('-').map(Number);
  return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}
