import { exchangeCalendarSchema, REGULAR_CALENDARS } from '..';
import { STARTING_CALENDARS } from '../../../../firebase/calendar';
import { exchangeSchema } from '../../market';

const { NSE } = REGULAR_CALENDARS;

test.each(exchangeSchema.options)('the starting calendar of %s is a valid document', (exchange) => {
  expect(exchangeCalendarSchema.parse(STARTING_CALENDARS[exchange])).toEqual(
    STARTING_CALENDARS[exchange],
  );
});

test.each([
  ['a date in another format', { holidays: ['26/01/2027'] }, ['holidays', 0]],
  [
    'a close before the open',
    { regularHours: { ...NSE.regularHours, close: '03:30' } },
    ['regularHours'],
  ],
  [
    'a special session that ends before it starts',
    { specialSessions: [{ date: '2027-10-29', open: '18:00', close: '07:00' }] },
    ['specialSessions', 0],
  ],
  [
    'a misspelt field',
    { specialSessions: [{ date: '2027-10-29', opens: '18:00' }] },
    ['specialSessions', 0],
  ],
])('%s is refused with its path', (_title, edit, expectedPath) => {
  const { error } = exchangeCalendarSchema.safeParse({ ...NSE, ...edit });

  expect(error?.issues.map(({ path }) => path)).toEqual([expectedPath]);
});
