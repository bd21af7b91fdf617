import { range } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';

import { createTimeTicks, findNearestIndex } from '../time-axis';
import { createValueScale, createValueTicks } from '../value-axis';

function getValueLabels(min: number, max: number) {
  return createValueTicks(createValueScale([min, max], 0, 200), 2).map(({ label }) => label);
}

function getTimeLabels(startIsoTime: string, stepMs: number, pointCount: number) {
  const width = 300;
  const times = range(pointCount).map((index) => Date.parse(startIsoTime) + index * stepMs);
  const positions = times.map((_time, index) => (index * width) / pointCount);
  return createTimeTicks(times, positions, width).map(({ label }) => label);
}

describe('the value axis', () => {
  test('large amounts are labelled in lakhs and crores', () => {
    expect(getValueLabels(5_000_000, 15_000_000)).toEqual(['50L', '1.0Cr', '1.5Cr']);
  });

  test('a narrow range of large prices keeps its digits, grouped the Indian way', () => {
    expect(getValueLabels(125_000, 125_200)).toEqual(['1,25,000', '1,25,100', '1,25,200']);
  });

  test('labels have as many decimals as tell them apart', () => {
    expect(getValueLabels(83.1, 83.11)).toEqual(['83.100', '83.105', '83.110']);
  });

  test('a flat series lies in the middle of a labelled axis', () => {
    expect(getValueLabels(100, 100)).toEqual(['99', '100', '101']);
  });
});

describe('the time axis', () => {
  test('a session is labelled at round hours of exchange time', () => {
    expect(getTimeLabels('2026-12-09T09:15:00+05:30', 5 * MINUTE_MS, 48)).toEqual([
      '10:00',
      '11:00',
      '12:00',
      '13:00',
    ]);
  });

  test('the month that starts a year is labelled with the year', () => {
    expect(getTimeLabels('2026-10-15T00:00:00+05:30', DAY_MS, 120)).toEqual([
      'Nov',
      'Dec',
      '2027',
      'Feb',
    ]);
  });
});

test.each([
  [-20, 0],
  [19, 0],
  [21, 1],
  [500, 2],
])('a touch at %d selects the nearest point, %d', (x, expectedIndex) => {
  expect(findNearestIndex(new Float64Array([10, 30, 90]), x)).toBe(expectedIndex);
});
