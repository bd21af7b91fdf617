import {
  buildInstrumentId,
  type InstrumentId,
  instrumentIdSchema,
} from '@candlewright/core/market';
import { isEqual } from 'es-toolkit';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['Industry', 'Symbol', 'ISIN Code'];
const ISIN_PATTERN = /^IN[A-Z0-9]{9}\d$/;
const INDUSTRY_PATTERN = /^[A-Za-z][\w &,./'()-]{1,79}$/;
/** NSE lists a demerged company under such a symbol until its shares begin to trade. */
const PLACEHOLDER_SYMBOL_PREFIX = 'DUMMY';

export interface IndexMember {
  instrumentId: InstrumentId;
  sector: string;
  isin: string;
}

interface Table {
  rows: string[][];
  headerIndex: number;
  errors: Papa.ParseError[];
}

function findColumn(header: readonly string[], name: string): number {
  const toKey = (text: string): string => text.toLowerCase().replace(/[ _-]/g, '');
  return header.findIndex((cell) => toKey(cell) === toKey(name));
}

/** The header row identifies the delimiter, which title rows would hide from a guess. */
function parseTable(text: string): Table {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      transform: (cell) => cell.replace(/\s+/g, ' ').trim(),
    });
    const headerIndex = rows.findIndex((row) => findColumn(row, 'Symbol') >= 0);
    if (headerIndex >= 0) return { rows, headerIndex, errors };
  }
  throw new Error(
    'No header row has the column "Symbol". Expected an NSE index list saved as CSV in UTF-8.',
  );
}

/** `cells` are in the order of `REQUIRED_COLUMNS`. Returns null for a placeholder row. */
function parseMember(
  [sector, symbol, isin]: readonly string[],
  rowNumber: number,
): IndexMember | null {
  const createCellError = (column: string, value: string): Error =>
    new Error(`Row ${rowNumber}: ${column} is ${value ? `invalid: "${value}"` : 'empty'}.`);
  if (symbol.toUpperCase().startsWith(PLACEHOLDER_SYMBOL_PREFIX)) return null;
  const instrumentId = buildInstrumentId({ exchange: 'NSE', symbol: symbol.toUpperCase() });
  if (!instrumentIdSchema.safeParse(instrumentId).success) throw createCellError('Symbol', symbol);
  if (!ISIN_PATTERN.test(isin.toUpperCase())) throw createCellError('ISIN Code', isin);
  if (!INDUSTRY_PATTERN.test(sector)) throw createCellError('Industry', sector);
  return { instrumentId, sector, isin: isin.toUpperCase() };
}

/** Parses an NSE index constituents file. Throws an error that names the first unreadable row. */
export function parseIndexList(bytes: Uint8Array): IndexMember[] {
  const { rows, headerIndex, errors } = parseTable(
    new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n'),
  );
  const syntaxError = errors.at(0);
  if (syntaxError) throw new Error(`Row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}.`);
  const columnIndexes = REQUIRED_COLUMNS.map((name) => {
    const index = findColumn(rows[headerIndex], name);
    if (index < 0) throw new Error(`Row ${headerIndex + 1}: the header has no column "${name}".`);
    return index;
  });

  const membersById = new Map<InstrumentId, IndexMember>();
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex <= headerIndex || row.every((cell) => cell === '')) continue;
    const member = parseMember(
      columnIndexes.map((index) => row.at(index) ?? ''),
      rowIndex + 1,
    );
    if (!member) continue;
    if (!isEqual(membersById.get(member.instrumentId) ?? member, member)) {
      throw new Error(
        `Row ${rowIndex + 1}: ${member.instrumentId} is listed earlier with different values.`,
      );
    }
    membersById.set(member.instrumentId, member);
  }
  if (membersById.size === 0) throw new Error('No stock is listed below the header row.');
  return [...membersById.values()];
}
