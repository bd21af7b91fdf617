import type { Instrument } from '../market';

import type { InstrumentIndex } from './instrument-index';
import { normalizeSymbol, toSearchKey } from './symbol-text';

/**
 * Ranks the exact symbol first, then the symbols, names and words in names that start with
 * `query`, then whatever contains each of its words. A blank `query` matches everything.
 */
export function searchInstruments(index: InstrumentIndex, query: string): readonly Instrument[] {
  const words = normalizeSymbol(query)
    .replace(/^(MCX|CDS):/, '')
    .split(' ')
    .map(toSearchKey);
  const queryKey = words.join('');
  if (queryKey === '') return index.instruments;

  const exactMatches: Instrument[] = [];
  const symbolMatches: Instrument[] = [];
  const nameMatches: Instrument[] = [];
  const wordMatches: Instrument[] = [];
  const substringMatches: Instrument[] = [];
  for (const { instrument, symbolKey, nameKey, nameWords, keywords } of index.entries) {
    if (symbolKey === queryKey) exactMatches.push(instrument);
    else if (symbolKey.startsWith(queryKey)) symbolMatches.push(instrument);
    else if (nameKey.startsWith(queryKey)) nameMatches.push(instrument);
    else if (nameWords.some((word) => word.startsWith(queryKey))) wordMatches.push(instrument);
    else if (words.every((word) => keywords.includes(word))) substringMatches.push(instrument);
  }
  return [...exactMatches, ...symbolMatches, ...nameMatches, ...wordMatches, ...substringMatches];
}
