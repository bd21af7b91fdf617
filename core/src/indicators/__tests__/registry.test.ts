import { countBy, uniq } from 'es-toolkit';

import { findIndicator, getIndicator, INDICATORS } from '..';

test('there are at least 100 indicators besides prices and patterns', () => {
  const indicators = INDICATORS.filter(
    ({ category }) => category !== 'price' && category !== 'pattern',
  );

  expect(indicators.length).toBeGreaterThanOrEqual(100);
});

test('there are at least 20 candlestick patterns', () => {
  expect(countBy(INDICATORS, ({ category }) => category).pattern).toBeGreaterThanOrEqual(20);
});

test('no two indicators share a name, ignoring case and punctuation', () => {
  const names = INDICATORS.flatMap(({ key, name, shortName, aliases }) =>
    uniq([key, name, shortName, ...aliases].map((text) => text.toLowerCase().replace(/\W/g, ''))),
  );

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('short names and aliases are identifiers', () => {
  const names = INDICATORS.flatMap(({ shortName, aliases }) => [shortName, ...aliases]);

  expect(names.filter((name) => !/^[a-z][a-z\d]*$/i.test(name))).toEqual([]);
});

test('no required parameter follows an optional one', () => {
  const misordered = INDICATORS.filter(({ parameters }) =>
    parameters.some(({ isOptional }, index) => !isOptional && parameters[index - 1]?.isOptional),
  );

  expect(misordered).toEqual([]);
});

test('findIndicator returns undefined for an unknown key', () => {
  expect(findIndicator('constructor')).toBeUndefined();
});

test('getIndicator names an unknown key in its error', () => {
  expect(() => getIndicator('rsj')).toThrow('Unknown indicator key "rsj"');
});
