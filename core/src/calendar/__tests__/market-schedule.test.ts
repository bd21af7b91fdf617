import { getMarketSchedule, REGULAR_CALENDARS } from '..';

import { formatTime, formatTimeOfDay, parseTime } from './exchange-times';
import { SCHEDULES } from './schedules';

test.each([
  ['stocks trade regular hours on a weekday', 'stock', '2026-12-01', ['09:15-15:30']],
  ['stocks do not trade on a Saturday', 'stock', '2026-12-05', []],
  ['stocks do not trade on a holiday', 'stock', '2026-04-14', []],
  ['stocks trade on a Budget Sunday', 'stock', '2026-02-01', ['09:15-15:30']],
  ['a special session opens a holiday', 'stock', '2025-10-21', ['13:45-14:45']],
  ['a day can have two sessions', 'stock', '2024-03-02', ['09:15-10:00', '11:30-12:30']],
  ['a closing auction ends trading early', 'auctionStock', '2026-08-03', ['09:15-15:15']],
  ['there was no closing auction in July 2026', 'auctionStock', '2026-07-31', ['09:15-15:30']],
  ['currencies do not trade on a bank holiday', 'currency', '2026-04-01', []],
  ['stocks trade on a bank holiday', 'stock', '2026-04-01', ['09:15-15:30']],
  ['MCX closes at 23:55 in US winter time', 'gold', '2026-03-06', ['09:00-23:55']],
  ['MCX closes at 23:30 from the start of US summer time', 'gold', '2026-03-09', ['09:00-23:30']],
  ['MCX closes at 23:30 to the end of US summer time', 'gold', '2026-10-30', ['09:00-23:30']],
  ['MCX trades in the evening of a stock holiday', 'gold', '2026-04-14', ['17:00-23:30']],
  ['MCX does not trade on a national holiday', 'gold', '2026-01-26', []],
  ['MCX has no evening session on 1 January', 'gold', '2026-01-01', ['09:00-17:00']],
  ['farm goods close at 17:00 in summer too', 'menthaOil', '2026-06-01', ['09:00-17:00']],
  ['farm goods do not trade on an evening-only day', 'menthaOil', '2026-04-14', []],
] as const)('%s', (_title, market, date, expectedSessions) => {
  const { sessions } = SCHEDULES[market].getDay(parseTime(date));

  expect(
    sessions.map(
      ({ openTime, closeTime }) => `${formatTimeOfDay(openTime)}-${formatTimeOfDay(closeTime)}`,
    ),
  ).toEqual(expectedSessions);
});

test('every stock has its closing price at the same time, with or without an auction', () => {
  const time = parseTime('2026-12-01');

  expect(SCHEDULES.auctionStock.getDay(time).closingPriceTime).toBe(
    SCHEDULES.stock.getDay(time).closingPriceTime,
  );
});

test('the closing price follows the close of a special session', () => {
  const { closingPriceTime } = SCHEDULES.stock.getDay(parseTime('2024-11-01'));

  expect(formatTime(closingPriceTime)).toBe('2024-11-01 19:10');
});

test.each([
  ['stock', '2026-12-01', 'kite', '15:25'],
  ['auctionStock', '2026-12-01', 'kite', '15:12'],
  ['auctionStock', '2026-12-01', 'upstox', '15:05'],
  ['currency', '2026-12-01', 'kite', '16:45'],
  ['gold', '2026-06-01', 'kite', '23:05'],
  ['gold', '2026-01-01', 'kite', '16:35'],
] as const)('%s on %s is squared off by %s at %s', (market, date, broker, expectedTime) => {
  const { squareOffTimes } = SCHEDULES[market].getDay(parseTime(date));

  expect(formatTimeOfDay(squareOffTimes[broker])).toBe(expectedTime);
});

test('a holiday that the operator adds applies although the date was resolved before', () => {
  const time = parseTime('2027-03-22');
  const edited = {
    ...REGULAR_CALENDARS,
    NSE: { ...REGULAR_CALENDARS.NSE, holidays: ['2027-03-22'] },
  };

  expect(getMarketSchedule(REGULAR_CALENDARS, { exchange: 'NSE' }).getDay(time).isTradingDay).toBe(
    true,
  );
  expect(getMarketSchedule(edited, { exchange: 'NSE' }).getDay(time).isTradingDay).toBe(false);
});
