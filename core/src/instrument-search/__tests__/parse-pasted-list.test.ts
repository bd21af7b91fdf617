import { parsePastedList } from '../parse-pasted-list';

import { createTestIndex } from './create-test-index';

const index = createTestIndex();

function parseIds(text: string) {
  const { instruments, unrecognizedEntries } = parsePastedList(index, text);
  return { ids: instruments.map(({ id }) => id), unrecognizedEntries };
}

test.each([
  ['commas', 'INFY, TCS,M&M,'],
  ['lines', '\nINFY\r\nTCS\r\n\r\nM&M\n'],
  ['tabs', 'INFY\tTCS\tM&M'],
  ['spaces', 'INFY TCS\u00a0 M&M'],
  ['mixed separators', 'INFY; TCS\n| M&M'],
  ['any case', 'infy, Tcs, m&m'],
  ['exchange prefixes and suffixes', 'NSE:INFY-EQ, TCS.NS, nse: M&M'],
  ['quotes and brackets', `["INFY", 'TCS', “M&M”]`],
  ['list markers', '1. INFY\n2) TCS\n• M&M'],
  ['duplicates', 'INFY, TCS, infy, M&M'],
  ['company names', 'Infosys Ltd.\ntata consultancy services\nMahindra & Mahindra Limited'],
  ['a header row', '\ufeffSymbol\nINFY\nTCS\nM&M'],
  ['a header in the same row', 'Symbol, INFY, TCS\nM&M'],
  [
    'a table',
    'Company Name,Industry,Symbol\n"Infosys, Ltd.",IT,INFY\nTata,IT,TCS\nMahindra,Auto,M&M',
  ],
  [
    'a table under a title',
    'My holdings\n\nInstrument\tValue\nINFY\t1,20,000\nTCS\t2,000\nM&M\t3,10,500',
  ],
])('a list with %s gives the same instruments', (_description, text) => {
  expect(parseIds(text)).toEqual({
    ids: ['NSE:INFY', 'NSE:TCS', 'NSE:M&M'],
    unrecognizedEntries: [],
  });
});

test('an unrecognized entry is reported once, as it was typed', () => {
  expect(parseIds('INFY, Relaince, TCS, Relaince')).toEqual({
    ids: ['NSE:INFY', 'NSE:TCS'],
    unrecognizedEntries: ['Relaince'],
  });
});

test("another company's name is not read as the symbol that it starts with", () => {
  expect(parseIds('Reliance Power')).toEqual({ ids: [], unrecognizedEntries: ['Reliance Power'] });
});

test('a name that two instruments share is not recognized', () => {
  expect(parseIds('Jain Irrigation').unrecognizedEntries).toEqual(['Jain Irrigation']);
});

test("a future's root gives its nearest contract", () => {
  expect(parseIds('gold').ids).toEqual(['MCX:GOLD:2027-02-05']);
});

test('a future with its month gives that contract', () => {
  expect(parseIds('GOLD Apr 2027').ids).toEqual(['MCX:GOLD:2027-04-05']);
});
