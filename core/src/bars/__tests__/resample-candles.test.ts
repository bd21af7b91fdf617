import { resampleCandles } from '..';
import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { SCHEDULES } from '../../calendar/__tests__/schedules';
import { createCandlesFromRows, type OperandTimeframe } from '../../market';

import { createUnitVolumeCandles } from './create-unit-volume-candles';

/** Returns how many of the source bars each resampled bar holds, by its start. */
function countSourceBars(times: string[], timeframe: OperandTimeframe, schedule = SCHEDULES.stock) {
  const { time, volume } = resampleCandles(createUnitVolumeCandles(times), timeframe, schedule);
  return Object.fromEntries(Array.from(time, (start, index) => [formatTime(start), volume[index]]));
}

test('a bar takes the first open, the extremes, the last close and the total volume', () => {
  const minutes = createCandlesFromRows([
    [parseTime('2026-12-01 09:15'), 100, 102, 99, 101, 10],
    [parseTime('2026-12-01 09:16'), 101, 106, 97, 104, 20],
    [parseTime('2026-12-01 09:19'), 104, 105, 102, 103, 30],
    [parseTime('2026-12-01 09:20'), 103, 104, 101, 102, 40],
  ]);

  expect(resampleCandles(minutes, '5m', SCHEDULES.stock)).toEqual(
    createCandlesFromRows([
      [parseTime('2026-12-01 09:15'), 100, 106, 97, 103, 60],
      [parseTime('2026-12-01 09:20'), 103, 104, 101, 102, 40],
    ]),
  );
});

test('minutes are returned without a copy', () => {
  const minutes = createUnitVolumeCandles(['2026-12-01 09:15']);

  expect(resampleCandles(minutes, '1m', SCHEDULES.stock)).toBe(minutes);
});

test.each(['5m', '1W'] as const)('no candles give no %s bars', (timeframe) => {
  expect(countSourceBars([], timeframe)).toEqual({});
});

test("the grid starts at the market's open even if the first trade is later", () => {
  expect(
    countSourceBars(['2026-12-01 10:59', '2026-12-01 11:14', '2026-12-01 11:15'], '1h'),
  ).toEqual({
    '2026-12-01 10:15': 2,
    '2026-12-01 11:15': 1,
  });
});

test('hourly commodity bars start on the hour', () => {
  expect(countSourceBars(['2026-12-01 10:59', '2026-12-01 23:54'], '1h', SCHEDULES.gold)).toEqual({
    '2026-12-01 10:00': 1,
    '2026-12-01 23:00': 1,
  });
});

test('a special session has its own grid', () => {
  expect(countSourceBars(['2025-10-21 13:45', '2025-10-21 14:44'], '1h')).toEqual({
    '2025-10-21 13:45': 2,
  });
});

test('a weekend session that the calendar does not know of takes the usual grid', () => {
  expect(countSourceBars(['2020-02-01 09:20', '2020-02-01 09:40'], '30m')).toEqual({
    '2020-02-01 09:15': 2,
  });
});

test('a trade after the close does not change the short last bar', () => {
  expect(
    countSourceBars(['2026-12-01 15:14', '2026-12-01 15:29', '2026-12-01 15:31'], '1h'),
  ).toEqual({
    '2026-12-01 14:15': 1,
    '2026-12-01 15:15': 1,
    '2026-12-01 15:30': 1,
  });
});

test('a week starts on Monday and runs across the new year', () => {
  expect(countSourceBars(['2026-12-29', '2027-01-01', '2027-01-04'], '1W')).toEqual({
    '2026-12-28 00:00': 2,
    '2027-01-04 00:00': 1,
  });
});

test('a month starts on the 1st', () => {
  expect(countSourceBars(['2024-01-31', '2024-02-01', '2024-02-29', '2024-03-01'], '1M')).toEqual({
    '2024-01-01 00:00': 1,
    '2024-02-01 00:00': 2,
    '2024-03-01 00:00': 1,
  });
});

test('a weekend session in the calendar belongs to its own week', () => {
  expect(countSourceBars(['2026-01-30', '2026-02-01'], '1W')).toEqual({ '2026-01-26 00:00': 2 });
});

test('an unknown weekend session joins the next week, since its own has closed', () => {
  expect(countSourceBars(['2020-01-31', '2020-02-01', '2020-02-03'], '1W')).toEqual({
    '2020-01-27 00:00': 1,
    '2020-02-03 00:00': 2,
  });
});
