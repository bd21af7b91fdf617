import {
  countBarsInDay,
  getNextOpenTime,
  getNextTradingDay,
  getPreviousTradingDay,
  isMarketOpen,
} from '..';
import { TIMEFRAMES } from '../../market';

import { formatTime, parseTime } from './exchange-times';
import { SCHEDULES } from './schedules';

test.each([
  ['closed before the open', '2026-12-01 09:14', false],
  ['open at the open', '2026-12-01 09:15', true],
  ['open in the last minute', '2026-12-01 15:29', true],
  ['closed at the close', '2026-12-01 15:30', false],
  ['closed on a holiday', '2026-12-25 11:00', false],
  ['closed between two sessions', '2024-03-02 10:30', false],
])('the market is %s', (_title, time, expected) => {
  expect(isMarketOpen(SCHEDULES.stock, parseTime(time))).toBe(expected);
});

test.each([
  ['the same morning', '2026-12-01 08:00', '2026-12-01 09:15'],
  ['tomorrow once the market has opened', '2026-12-01 09:15', '2026-12-02 09:15'],
  ['after a holiday and a weekend', '2026-12-24 16:00', '2026-12-28 09:15'],
  ["the day's second session", '2024-03-02 10:30', '2024-03-02 11:30'],
])('the next open can be %s', (_title, time, expected) => {
  expect(formatTime(getNextOpenTime(SCHEDULES.stock, parseTime(time)))).toBe(expected);
});

test('the previous trading day skips weekends and holidays', () => {
  expect(getPreviousTradingDay(SCHEDULES.stock, parseTime('2026-12-28 12:00')).date).toBe(
    '2026-12-24',
  );
});

test('the next trading day can be a special session on a weekend', () => {
  expect(getNextTradingDay(SCHEDULES.stock, parseTime('2026-01-30')).date).toBe('2026-02-01');
});

test.each([
  ['stock', '2026-12-01', [375, 75, 25, 13, 7, 1]],
  ['auctionStock', '2026-12-01', [360, 72, 24, 12, 6, 1]],
  ['currency', '2026-12-01', [480, 96, 32, 16, 8, 1]],
  ['gold', '2026-06-01', [870, 174, 58, 29, 15, 1]],
  ['gold', '2026-12-01', [895, 179, 60, 30, 15, 1]],
  ['stock', '2024-03-02', [105, 21, 7, 5, 3, 1]],
  ['stock', '2026-12-25', [0, 0, 0, 0, 0, 0]],
] as const)('%s on %s has %j bars from 1m to 1D', (market, date, expectedCounts) => {
  const day = SCHEDULES[market].getDay(parseTime(date));

  expect(TIMEFRAMES.map((timeframe) => countBarsInDay(day, timeframe))).toEqual(expectedCounts);
});
