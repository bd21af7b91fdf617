import { join } from 'node:path';

import { difference } from 'es-toolkit';

import { getIndicator, INDICATORS } from '..';
import { checkIndicators } from '../../../../dev/reference/check-indicators';
import { listComparisons } from '../../../../dev/reference/indicators/list-comparisons';
import { readReferenceFile } from '../../../../dev/reference/indicators/reference-file';

import {
  computeValues,
  createCandles,
  expectSeriesCloseTo,
  FIXTURE_DIRECTORY,
  generateBars,
} from './indicator-fixtures';
import { LIBRARY_CASES } from './library-cases';
import { WORKED_EXAMPLES } from './worked-examples';

describe('TA-Lib and pandas-ta', () => {
  const results = checkIndicators(FIXTURE_DIRECTORY).filter(({ status }) => status !== 'skipped');

  test.each(results)('$name agrees with ours', ({ status, detail }) => {
    expect({ status, detail }).toEqual({ status: 'passed' });
  });
});

describe('trading-signals', () => {
  // The library seeds its averages differently, so only the bars after both have settled count.
  const settledBarCount = 200;
  const bars = generateBars(1200, 7);
  const candles = createCandles(bars);
  const libraryBars = bars.map(([open, high, low, close, volume = 0]) => ({
    open,
    high,
    low,
    close,
    volume,
  }));

  test.each(LIBRARY_CASES)('$key agrees with ours', ({ key, params, computeExpected }) => {
    const values = computeValues(key, candles, { params });
    const rows = computeExpected(libraryBars, [...candles.close], [...candles.volume]);

    for (const { field } of getIndicator(key).outputs) {
      const expected = rows
        .slice(-settledBarCount)
        .map((row) => (typeof row === 'number' ? row : row![field]));
      expectSeriesCloseTo(values[field].slice(-settledBarCount), expected);
    }
  });
});

test.each(WORKED_EXAMPLES)('$key gives the values of its worked example', (example) => {
  const values = computeValues(example.key, example.candles, { params: example.params ?? [] });

  for (const { field } of getIndicator(example.key).outputs) {
    const expected = example.expected[field];
    expectSeriesCloseTo(values[field].slice(-expected.length), expected);
  }
});

test('every indicator is checked against outside values that are not all zero', () => {
  const { cases, candles } = readReferenceFile(
    join(FIXTURE_DIRECTORY, 'indicators/synthetic.json.gz'),
  );
  const referenceComparisons = cases.flatMap((referenceCase) =>
    listComparisons(referenceCase).filter(({ referenceField, adjust }) => {
      const reference = referenceCase.outputs[referenceField];
      return (adjust?.(reference, candles) ?? reference).some(Boolean);
    }),
  );
  const checkedKeys = [...referenceComparisons, ...LIBRARY_CASES, ...WORKED_EXAMPLES].map(
    ({ key }) => key,
  );
  const allKeys = INDICATORS.map(({ key }) => key);

  expect(difference(allKeys, checkedKeys)).toEqual([]);
});
