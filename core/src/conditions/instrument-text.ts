import { buildInstrumentId, type InstrumentId, parseInstrumentId } from '../market';

const INDEX_IDS_BY_NICKNAME = new Map([
  ['NIFTY', 'NSE:NIFTY 50'],
  ['NIFTY50', 'NSE:NIFTY 50'],
  ['BANKNIFTY', 'NSE:NIFTY BANK'],
  ['NIFTYBANK', 'NSE:NIFTY BANK'],
]);

export function findIndexByNickname(name: string): InstrumentId | undefined {
  return INDEX_IDS_BY_NICKNAME.get(name.toUpperCase().replace(/\s/g, ''));
}

/** Reads an NSE symbol, an index's nickname or a whole id. The result is not validated. */
export function toInstrumentId(name: string): InstrumentId {
  if (name.includes(':')) return name.toUpperCase();
  const symbol = name.trim().replace(/\s+/g, ' ').toUpperCase();
  return findIndexByNickname(symbol) ?? buildInstrumentId({ exchange: 'NSE', symbol });
}

/** Returns the symbol if that identifies the instrument, and otherwise the whole id. */
export function formatInstrument(instrumentId: InstrumentId): string {
  const { symbol } = parseInstrumentId(instrumentId);
  return toInstrumentId(symbol) === instrumentId ? symbol : instrumentId;
}
