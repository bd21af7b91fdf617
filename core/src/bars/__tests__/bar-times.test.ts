import { computeBarCloseTimes, getBarCloseTime, sliceClosedBars } from '..';
import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { SCHEDULES } from '../../calendar/__tests__/schedules';

import { createUnitVolumeCandles } from './create-unit-volume-candles';

test.each([
  ['a minute closes a minute later', 'stock', '1m', '2026-12-01 09:15', '2026-12-01 09:16'],
  ['a full bar closes after its duration', 'stock', '1h', '2026-12-01 14:15', '2026-12-01 15:15'],
  ['the last hourly stock bar is short', 'stock', '1h', '2026-12-01 15:15', '2026-12-01 15:30'],
  [
    'the last 15m MCX bar is short in winter',
    'gold',
    '15m',
    '2026-12-01 23:45',
    '2026-12-01 23:55',
  ],
  [
    'a bar after the close has its full duration',
    'stock',
    '5m',
    '2019-10-27 18:15',
    '2019-10-27 18:20',
  ],
  ['a day closes when the closing price is out', 'stock', '1D', '2026-12-01', '2026-12-01 15:40'],
  [
    'an unknown weekend day closes at the usual time',
    'stock',
    '1D',
    '2020-02-01',
    '2020-02-01 15:40',
  ],
  ['a week closes with its Friday', 'stock', '1W', '2026-11-30', '2026-12-04 15:40'],
  ['a week closes on Thursday before a holiday', 'stock', '1W', '2026-12-21', '2026-12-24 15:40'],
  ['a week waits for its Budget Sunday', 'stock', '1W', '2026-01-26', '2026-02-01 15:40'],
  ['a month closes with its last trading day', 'stock', '1M', '2026-03-01', '2026-03-30 15:40'],
] as const)('%s', (_title, market, timeframe, barStart, expected) => {
  expect(formatTime(getBarCloseTime(parseTime(barStart), timeframe, SCHEDULES[market]))).toBe(
    expected,
  );
});

test("each bar's close time follows its own day's hours", () => {
  const bars = createUnitVolumeCandles([
    '2026-03-06 22:00',
    '2026-03-06 23:00',
    '2026-03-09 23:00',
  ]);

  expect(Array.from(computeBarCloseTimes(bars, '1h', SCHEDULES.gold), formatTime)).toEqual([
    '2026-03-06 23:00',
    '2026-03-06 23:55',
    '2026-03-09 23:30',
  ]);
});

test.each([
  ['2026-12-01 15:14', 0],
  ['2026-12-01 15:15', 1],
  ['2026-12-01 15:29', 1],
  ['2026-12-01 15:30', 2],
])('as of %s, %i of the last two hourly bars have closed', (asOf, expectedCount) => {
  const bars = createUnitVolumeCandles(['2026-12-01 14:15', '2026-12-01 15:15']);

  expect(sliceClosedBars(bars, '1h', SCHEDULES.stock, parseTime(asOf)).time).toHaveLength(
    expectedCount,
  );
});
