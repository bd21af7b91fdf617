// Stocks only: a future's id holds its expiry, so a published one would go stale.
import { buildInstrumentId, type InstrumentId } from '@candlewright/core/market';

function buildStockIds(symbols: string[]): InstrumentId[] {
  return symbols.map((symbol) => buildInstrumentId({ exchange: 'NSE', symbol }));
}

export const LARGE_CAPS: InstrumentId[] = buildStockIds([
  'RELIANCE',
  'HDFCBANK',
  'BHARTIARTL',
  'TCS',
  'ICICIBANK',
  'INFY',
  'LT',
  'ITC',
  'M&M',
  'SUNPHARMA',
]);

export const CYCLICALS: InstrumentId[] = buildStockIds([
  'TATASTEEL',
  'HINDALCO',
  'JSWSTEEL',
  'SBIN',
  'BAJFINANCE',
  'ADANIPORTS',
  'M&M',
  'LT',
  'ONGC',
  'DLF',
]);

export const DEFENSIVES: InstrumentId[] = buildStockIds([
  'HINDUNILVR',
  'ITC',
  'NESTLEIND',
  'BRITANNIA',
  'TATACONSUM',
  'SUNPHARMA',
  'CIPLA',
  'DRREDDY',
  'POWERGRID',
  'NTPC',
]);

/** Kept short, because an intraday backtest fetches each instrument's minutes. */
export const MOST_TRADED: InstrumentId[] = buildStockIds([
  'RELIANCE',
  'HDFCBANK',
  'ICICIBANK',
  'INFY',
  'SBIN',
]);

/** For a signal too rare to occur among ten stocks. */
export const BROAD_MARKET: InstrumentId[] = [
  ...new Set([...LARGE_CAPS, ...CYCLICALS, ...DEFENSIVES]),
];
