import { type InstrumentId, parseExchangeDate, parseInstrumentId } from '../market';

import { formatExchangeTime } from './dates';

/** Gives `INFY` for a stock and `GOLD Feb 2027` for a future. */
export function formatInstrumentId(instrumentId: InstrumentId): string {
  const { symbol, expiry } = parseInstrumentId(instrumentId);
  return expiry ? `${symbol} ${formatExchangeTime(parseExchangeDate(expiry), 'MMM yyyy')}` : symbol;
}
