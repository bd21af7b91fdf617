import { trim, uniq } from 'es-toolkit';
import Papa from 'papaparse';

import { formatInstrumentId } from '../format';
import type { Instrument } from '../market';

import type { InstrumentIndex } from './instrument-index';
import { normalizeSymbol, toCompanyKey } from './symbol-text';

const SEPARATOR_PATTERN = /[,;|\t\r\n]/;
const LIST_MARKER_PATTERN = /^(\d+[.)]|[-*•])\s+/;
const WRAPPING_CHARACTERS = [...` "'“”‘’[]`];
/** In order of preference, for a table that has several of these columns. */
const COLUMN_HEADER_PATTERNS = [
  /^((nse|stock|trading)[ _]?)?(symbol|ticker|code)s?:?$/i,
  /^((scrip|instrument|stock|company)s?( name)?|name):?$/i,
];

type FindInstrument = (text: string) => Instrument | undefined;

export interface PastedList {
  /** In the order pasted, without duplicates. */
  instruments: Instrument[];
  unrecognizedEntries: string[];
}

function cleanCell(cell: string): string {
  return trim(cell.trim().replace(LIST_MARKER_PATTERN, ''), WRAPPING_CHARACTERS);
}

function splitIntoCells(text: string): string[] {
  return text.split(SEPARATOR_PATTERN).map(cleanCell);
}

function isColumnHeader(cell: string): boolean {
  return COLUMN_HEADER_PATTERNS.some((pattern) => pattern.test(cell));
}

function createInstrumentFinder({ instruments }: InstrumentIndex): FindInstrument {
  const bySymbol = new Map<string, Instrument>();
  const byName = new Map<string, Instrument | undefined>();
  // In reverse, so that a symbol ends up with its stock, or else with its nearest contract.
  for (const instrument of [...instruments].reverse()) {
    const { id, exchange, symbol, name } = instrument;
    for (const spelling of [id, symbol, `${exchange}:${symbol}`, formatInstrumentId(id)]) {
      bySymbol.set(spelling.toUpperCase(), instrument);
    }
    // A name that two instruments share identifies neither.
    const companyKey = toCompanyKey(name);
    if (companyKey) byName.set(companyKey, byName.has(companyKey) ? undefined : instrument);
  }
  return (text) => bySymbol.get(normalizeSymbol(text)) ?? byName.get(toCompanyKey(text));
}

/** Returns the cells under a table's symbol header, or null if `text` is not such a table. */
function readSymbolColumn(text: string, findInstrument: FindInstrument): string[] | null {
  const lines = text.split(/[\r\n]+/);
  const headerIndex = lines
    .map(splitIntoCells)
    .findIndex((cells) => cells.length > 1 && cells.some(isColumnHeader));
  const leadingCells = lines.slice(0, headerIndex + 1).flatMap(splitIntoCells);
  if (headerIndex === -1 || leadingCells.some(findInstrument)) return null;

  const { data } = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), {
    skipEmptyLines: 'greedy',
  });
  const [header, ...rows] = data.map((row) => row.map(cleanCell));
  const columnIndex = COLUMN_HEADER_PATTERNS.map((pattern) =>
    header.findIndex((cell) => pattern.test(cell)),
  ).find((index) => index !== -1);
  return columnIndex === undefined ? null : rows.map((row) => row.at(columnIndex) ?? row.join(' '));
}

/** Spaces separate symbols in `INFY TCS`, but `Reliance Power` must not be read as RELIANCE. */
function splitIntoEntries(cell: string, findInstrument: FindInstrument): string[] {
  if (findInstrument(cell)) return [cell];
  const words = cell.split(/\s+/).map(cleanCell);
  return words.filter(findInstrument).length >= 2 ? words : [cell];
}

/** Reads symbols or company names from a list or a table. Only exact matches are recognized. */
export function parsePastedList(index: InstrumentIndex, text: string): PastedList {
  const findInstrument = createInstrumentFinder(index);
  const cells = readSymbolColumn(text, findInstrument) ?? splitIntoCells(text);
  const entries = cells
    .flatMap((cell) => splitIntoEntries(cell, findInstrument))
    .filter((entry) => entry !== '' && !isColumnHeader(entry));
  return {
    instruments: uniq(entries.flatMap((entry) => findInstrument(entry) ?? [])),
    unrecognizedEntries: uniq(entries.filter((entry) => !findInstrument(entry))),
  };
}
