import { sortBy } from 'es-toolkit';

import { formatInstrumentId } from '../format';
import type { Instrument, InstrumentId, InstrumentType } from '../market';

import { toSearchKey } from './symbol-text';

const ORDER_BY_TYPE: Readonly<Record<InstrumentType, number>> = {
  index: 0,
  equity: 1,
  commodityFuture: 2,
  currencyFuture: 3,
};

export interface SearchEntry {
  instrument: Instrument;
  symbolKey: string;
  nameKey: string;
  nameWords: string[];
  /** The symbol, contract month and name. */
  keywords: string;
}

export interface InstrumentIndex {
  /** Ordered by type, symbol and expiry. `entries` has the same order. */
  instruments: readonly Instrument[];
  byId: ReadonlyMap<InstrumentId, Instrument>;
  entries: readonly SearchEntry[];
}

function createSearchEntry(instrument: Instrument): SearchEntry {
  const { id, symbol, name } = instrument;
  const nameKey = toSearchKey(name);
  const nameWords = name.split(' ').map(toSearchKey);
  const keywords = `${toSearchKey(formatInstrumentId(id))} ${nameKey}`;
  return { instrument, symbolKey: toSearchKey(symbol), nameKey, nameWords, keywords };
}

/** Sorts and normalizes once, so that each search is a single pass of string comparisons. */
export function buildInstrumentIndex(unsortedInstruments: readonly Instrument[]): InstrumentIndex {
  const instruments = sortBy(unsortedInstruments, [
    ({ type }) => ORDER_BY_TYPE[type],
    'symbol',
    'id',
  ]);
  return {
    instruments,
    byId: new Map(instruments.map((instrument) => [instrument.id, instrument])),
    entries: instruments.map(createSearchEntry),
  };
}
