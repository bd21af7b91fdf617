import fc from 'fast-check';

import { getWarmUpBars, type IndicatorDefinition, INDICATORS } from '..';
import { allocateCandles, buildCandles, sliceCandles } from '../../market';

import {
  BARS_PER_DAY,
  computeValues,
  createCandles,
  generateBars,
  generateIrregularCandles,
} from './indicator-fixtures';

const SEED = 20240101;
const MAX_SAMPLED_PARAM = 40;
const RUNNING_TOTAL_KEYS = ['obv', 'adl', 'pvt', 'pvi', 'nvi'];

const IRREGULAR_SERIES = [1, 2, 3, 4].map(generateIrregularCandles);
const candlesArbitrary = fc.constantFrom(...IRREGULAR_SERIES);

function createParamsArbitrary({ parameters }: IndicatorDefinition): fc.Arbitrary<number[]> {
  const sampledParams = parameters.map(({ min, max, isInteger }) => {
    const bounds = { min, max: Math.min(max, MAX_SAMPLED_PARAM) };
    return isInteger ? fc.integer(bounds) : fc.double({ ...bounds, noNaN: true });
  });
  return fc.oneof(fc.constant<number[]>([]), fc.tuple(...sampledParams));
}

test.each(INDICATORS)('appending bars changes no earlier value of $key', (definition) => {
  const property = fc.property(
    candlesArbitrary,
    createParamsArbitrary(definition),
    fc.nat(299),
    (candles, params, barCount) => {
      const before = computeValues(definition.key, sliceCandles(candles, 0, barCount), { params });
      const after = computeValues(definition.key, candles, { params });

      for (const { field } of definition.outputs) {
        expect(before[field]).toHaveLength(barCount);
        const changedIndex = before[field].findIndex(
          (value, index) => !Object.is(value, after[field][index]),
        );
        expect(changedIndex).toBe(-1);
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 25 });
});

test.each(INDICATORS)('$key is either missing, or finite and within its range', (definition) => {
  const property = fc.property(
    candlesArbitrary,
    createParamsArbitrary(definition),
    (candles, params) => {
      const values = computeValues(definition.key, candles, { params });

      for (const {
        field,
        range: { min, max } = { min: -Infinity, max: Infinity },
      } of definition.outputs) {
        const outlier = values[field].find(
          (value) => Math.abs(value) === Infinity || value < min - 1e-9 || value > max + 1e-9,
        );
        expect(outlier).toBeUndefined();
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 8 });
});

test.each(INDICATORS)('$key has a value again after irregular bars', ({ key }) => {
  const lastValues = Object.values(computeValues(key, IRREGULAR_SERIES[0])).map((series) =>
    series.at(-1),
  );

  expect(lastValues).not.toContainEqual(NaN);
});

test('every indicator gives empty outputs for no bars', () => {
  const outputs = INDICATORS.flatMap(({ key }) =>
    Object.values(computeValues(key, allocateCandles(0))),
  );

  expect(outputs.filter((series) => series.length > 0)).toEqual([]);
});

test('no indicator modifies its candles', () => {
  const candles = generateIrregularCandles(5);
  const original = buildCandles((column) => candles[column].slice());

  for (const { key } of INDICATORS) computeValues(key, candles);

  expect(candles).toEqual(original);
});

describe('warm-up', () => {
  const history = createCandles(generateBars(1500, 11));
  const settlingIndicators = INDICATORS.filter(({ key }) => !RUNNING_TOTAL_KEYS.includes(key));

  test.each(settlingIndicators)('$key settles to within 0.1% of its spread', (definition) => {
    const warmUpBars = getWarmUpBars(definition, [], BARS_PER_DAY);
    const settled = computeValues(definition.key, history);

    const property = fc.property(fc.integer({ min: 1000, max: 1499 }), (index) => {
      const recent = computeValues(
        definition.key,
        sliceCandles(history, index - warmUpBars, index + 1),
      );

      for (const { field } of definition.outputs) {
        const expected = settled[field][index];
        if (Number.isNaN(expected)) continue;
        const nearby = settled[field].subarray(index - 200, index + 1).filter(Number.isFinite);
        const tolerance = 0.001 * (Math.max(...nearby) - Math.min(...nearby));
        expect(Math.abs(recent[field][warmUpBars] - expected)).toBeLessThanOrEqual(tolerance);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 10 });
  });
});
