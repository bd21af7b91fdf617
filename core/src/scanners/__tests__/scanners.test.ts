import { range, sumBy } from 'es-toolkit';

import {
  describeMatchChange,
  findMatchChange,
  getLiveScanSchedule,
  getNextRunTime,
  packSnapshots,
  scannerRulesSchema,
  unpackSnapshots,
} from '..';
import { REGULAR_CALENDARS } from '../../calendar';

const createIds = (count: number) => range(count).map((index) => `NSE:S${index}`);

function findRulesError(instrumentIds: string[], operandTimeframe?: string) {
  const left = { key: 'rsi', params: [14], timeframe: operandTimeframe };
  return scannerRulesSchema.safeParse({
    timeframe: '1D',
    universe: { kind: 'basket', value: instrumentIds },
    conditions: { op: 'and', items: [{ left, comparator: 'lt', right: 30 }] },
  }).error?.issues[0].message;
}

/** Firestore's storage size, with a document's 32 bytes of overhead for every map. */
function measureStoredBytes(value: unknown): number {
  if (typeof value === 'string') return value.length + 1;
  if (typeof value === 'number') return 8;
  if (typeof value !== 'object' || value === null) return 1;
  return Array.isArray(value)
    ? sumBy(value, measureStoredBytes)
    : 32 + measureStoredBytes(Object.entries(value));
}

test('a basket of 500 stocks is valid', () => {
  expect(findRulesError(createIds(500))).toBeUndefined();
});

test.each([
  ['Maximum 500 stocks', createIds(501)],
  ['Add at least one stock', []],
  ['A stock is in the basket twice', ['NSE:TCS', 'NSE:TCS']],
  ['A basket can hold only NSE stocks', ['MCX:GOLD:2027-02-05']],
])('an invalid basket is refused with "%s"', (expectedMessage, instrumentIds) => {
  expect(findRulesError(instrumentIds)).toBe(expectedMessage);
});

test("a condition on a shorter time frame than the scanner's is refused", () => {
  expect(findRulesError(['NSE:TCS'], '5m')).toContain('5m');
});

test('snapshots survive packing', () => {
  const snapshots = [
    { left: 28.5, right: 30, isTrue: true },
    { left: 101, right: null, isTrue: false },
  ];
  expect(unpackSnapshots(packSnapshots(snapshots))).toEqual(snapshots);
});

test("the values of 500 matches of 40 conditions take under half of a document's 1 MiB", () => {
  const packed = packSnapshots(range(40).map(() => ({ left: 1.5, right: 2.5, isTrue: true })));
  expect(500 * measureStoredBytes(packed)).toBeLessThan(2 ** 19);
});

test('the order of matches is not a change', () => {
  expect(findMatchChange(['NSE:A', 'NSE:B'], ['NSE:B', 'NSE:A'])).toBeNull();
});

test('a long change names five symbols and counts the rest', () => {
  expect(describeMatchChange({ addedIds: createIds(8), removedIds: [] })).toBe(
    'Now matching: S0, S1, S2, S3, S4 and 3 more.',
  );
});

test.each([
  [15, '11:00:05', '11:15'],
  [15, '11:07:00', '11:15'],
  [60, '09:15:00', '10:15'],
  [30, '11:00:05', '11:15'],
] as const)(
  'at %i minutes, the run after %s is at %s, counted from the open',
  (intervalMin, lastRunTime, expectedTime) => {
    const parseTime = (time: string) => Date.parse(`2026-12-09T${time}+05:30`);
    expect(
      getNextRunTime(getLiveScanSchedule(REGULAR_CALENDARS), intervalMin, parseTime(lastRunTime)),
    ).toBe(parseTime(expectedTime));
  },
);
