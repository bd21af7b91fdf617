import { getLatestCloseTime } from '@candlewright/core/bars';
import { getMarketSchedule, REGULAR_CALENDARS } from '@candlewright/core/calendar';

import { getNextMarketEventTime } from '../check-times';

// 11 December 2026 is a Friday. The following Tuesday has two short sessions.
const schedule = getMarketSchedule(
  {
    ...REGULAR_CALENDARS,
    NSE: {
      ...REGULAR_CALENDARS.NSE,
      specialSessions: [
        { date: '2026-12-15', open: '09:15', close: '10:00' },
        { date: '2026-12-15', open: '11:30', close: '12:30' },
      ],
    },
  },
  { exchange: 'NSE' },
);
const parseTime = (dayAndTime: string) => Date.parse(`2026-12-${dayAndTime}:00+05:30`);

it.each([
  ['1m', '11T11:03', '11T11:03'],
  ['5m', '11T11:03', '11T11:00'],
  ['5m', '11T09:19', '10T15:30'],
  ['1h', '11T15:29', '11T15:15'],
  ['1h', '11T15:30', '11T15:30'],
  ['1D', '11T15:39', '10T15:40'],
  ['1D', '11T15:40', '11T15:40'],
  ['1m', '14T09:15', '11T15:30'],
  ['5m', '15T11:32', '15T10:00'],
] as const)('the latest %s close at %s is %s', (timeframe, time, expectedTime) => {
  expect(getLatestCloseTime(schedule, timeframe, parseTime(time))).toBe(parseTime(expectedTime));
});

it.each([
  ['5m', '11T11:00', '11T11:05'],
  ['1h', '11T15:15', '11T15:30'],
  ['1D', '11T11:00', '11T15:30'],
  ['1D', '11T15:30', '11T15:40'],
  ['1D', '11T15:40', '14T09:15'],
  ['1m', '15T10:00', '15T11:30'],
  ['1h', '15T10:00', '15T10:15'],
] as const)('a %s deployment checked at %s is next due at %s', (timeframe, time, expectedTime) => {
  expect(getNextMarketEventTime(schedule, timeframe, parseTime(time))).toBe(
    parseTime(expectedTime),
  );
});
