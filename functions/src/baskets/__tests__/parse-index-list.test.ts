import { parseIndexList } from '../parse-index-list';
import { deriveIndexName, readIndexList } from '../read-index-list';

const HEADER = 'Company Name,Industry,Symbol,Series,ISIN Code';
const STEEL_ROW = 'Alfa & Bravo Ltd.,Metals & Mining,A&B,EQ,INE001Z01011';
const POWER_ROW = 'Echo Power Ltd.,Power,ECHO-P,EQ,INE002Z01012';
const CLEAN_TEXT = [HEADER, STEEL_ROW, POWER_ROW].join('\n');

function parseText(text: string, encoding: BufferEncoding = 'utf8') {
  return parseIndexList(Buffer.from(text, encoding));
}

test.each([
  ['no changes', CLEAN_TEXT],
  ['a byte order mark and CRLF', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['mixed line endings', `${HEADER}\r\n${STEEL_ROW}\n${POWER_ROW}\r`],
  ['semicolons beneath title rows', `Nifty list, August\n\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ['padded cells', CLEAN_TEXT.replaceAll(',', ' ,\u00A0')],
  ['another letter case', CLEAN_TEXT.replace('Symbol', 'SYMBOL').replace('ECHO-P', 'echo-p')],
  ['empty rows', [HEADER, ',,,,', STEEL_ROW, '', POWER_ROW].join('\n')],
  ['reversed columns', CLEAN_TEXT.replace(/.+/g, (row) => row.split(',').reverse().join())],
  ['a repeated row', `${CLEAN_TEXT}\n${STEEL_ROW}`],
  [
    "NSE's placeholder for a demerger",
    `${CLEAN_TEXT}\nDummy Echo Ltd.,Power,DUMMYECHO,EQ,DUM002Z01012`,
  ],
])('a list with %s gives its stocks', (_variant, text) => {
  expect(parseText(text)).toEqual([
    { instrumentId: 'NSE:A&B', sector: 'Metals & Mining', isin: 'INE001Z01011' },
    { instrumentId: 'NSE:ECHO-P', sector: 'Power', isin: 'INE002Z01012' },
  ]);
});

test.each([
  [
    'a web page',
    '<html><body>Access denied</body></html>',
    'No header row has the column "Symbol"',
  ],
  [
    'a missing column',
    CLEAN_TEXT.replace('Industry', 'Notes'),
    'the header has no column "Industry"',
  ],
  ['a header alone', HEADER, 'No stock is listed'],
  ['a truncated download', CLEAN_TEXT.slice(0, -4), 'Row 3: ISIN Code is invalid: "INE002Z0"'],
  ['an empty industry', CLEAN_TEXT.replace(',Power,', ',,'), 'Row 3: Industry is empty'],
  ['a spreadsheet error', CLEAN_TEXT.replace('A&B', '#N/A'), 'Row 2: Symbol is invalid: "#N/A"'],
  ['an unclosed quote', CLEAN_TEXT.replace('Alfa', '"Alfa'), 'Row 2: Quoted field unterminated'],
  [
    'a stock in two sectors',
    `${CLEAN_TEXT}\n${POWER_ROW.replace(',Power,', ',Realty,')}`,
    'Row 4: NSE:ECHO-P',
  ],
])('%s is refused with its cause', (_variant, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('a UTF-16 file is refused with the encoding to use', () => {
  expect(() => parseText(`\uFEFF${CLEAN_TEXT}`, 'utf16le')).toThrow('UTF-8');
});

test.each([
  ['downloads/ind_nifty50list.csv', 'Nifty 50'],
  ['ind_nifty500list (1).csv', 'Nifty 500'],
  ['ind_niftynext50list.csv', 'Nifty Next 50'],
  ['IND_NIFTYMICROCAP250_LIST.CSV', 'Nifty Microcap 250'],
])('the file %s is the index %s', (filePath, expectedName) => {
  expect(deriveIndexName(filePath)).toBe(expectedName);
});

test('a renamed file requires --name', () => {
  expect(() => deriveIndexName('stocks.csv')).toThrow('--name');
});

test('an error starts with the path of its file', async () => {
  await expect(readIndexList('missing.csv')).rejects.toThrow(/^missing\.csv: .*no such file/);
});
