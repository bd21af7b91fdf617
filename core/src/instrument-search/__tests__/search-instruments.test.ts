import { searchInstruments } from '../search-instruments';

import { createTestIndex } from './create-test-index';

const index = createTestIndex();

function searchIds(query: string) {
  return searchInstruments(index, query).map(({ id }) => id);
}

test('an exact symbol ranks above a symbol prefix, a name prefix and a word in a name', () => {
  expect(searchIds('gold')).toEqual([
    'MCX:GOLD:2027-02-05',
    'MCX:GOLD:2027-04-05',
    'NSE:GOLDIAM',
    'NSE:AURUM',
    'NSE:ADGM',
  ]);
});

test.each([
  ['  Infy ', 'NSE:INFY'],
  ['nse:infy', 'NSE:INFY'],
  ['INFY.NS', 'NSE:INFY'],
  ['bajaj auto', 'NSE:BAJAJ-AUTO'],
  ['m&m', 'NSE:M&M'],
  ['nifty50', 'NSE:NIFTY 50'],
  ['mcx:kapas', 'MCX:KAPAS:2027-02-26'],
])('case, spacing and punctuation are ignored in "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('the words of a name match in any order', () => {
  expect(searchIds('services tata')).toEqual(['NSE:TCS']);
});

test('a month narrows a future to one contract', () => {
  expect(searchIds('gold apr')).toEqual(['MCX:GOLD:2027-04-05']);
});

test('a blank query lists every instrument', () => {
  expect(searchIds('  ')).toHaveLength(16);
});

test('a query is text, not a pattern', () => {
  expect(searchIds('T.*')).toEqual([]);
});

test('the start of a word ranks above the middle of one', () => {
  expect(searchIds('ir')).toEqual(['NSE:JISLDVREQS', 'NSE:JISLJALEQS', 'NSE:BHARTIARTL']);
});
