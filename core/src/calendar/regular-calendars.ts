import { type Calendars, type TradingHours } from './exchange-calendar';

const NSE_HOURS: TradingHours = {
  open: '09:15',
  close: '15:30',
  closingPrice: '15:40',
  squareOff: { kite: '15:25', upstox: '15:20' },
};

/** Weekday hours without holidays, for an exchange whose calendar has not been published. */
export const REGULAR_CALENDARS: Calendars = {
  NSE: {
    regularHours: NSE_HOURS,
    hoursOverrides: [
      {
        from: '2026-08-03',
        closingAuctionOnly: true,
        // `closingPrice` stays, so that a stock's day bar closes together with an index's.
        hours: { ...NSE_HOURS, close: '15:15', squareOff: { kite: '15:12', upstox: '15:05' } },
      },
    ],
    holidays: [],
    specialSessions: [],
  },
  CDS: {
    regularHours: {
      open: '09:00',
      close: '17:00',
      closingPrice: '17:10',
      squareOff: { kite: '16:45', upstox: '16:45' },
    },
    hoursOverrides: [],
    holidays: [],
    specialSessions: [],
  },
  MCX: {
    // The hours of US winter time. They are the longer ones, so no bar closes early without a calendar.
    regularHours: {
      open: '09:00',
      close: '23:55',
      closingPrice: '23:58',
      squareOff: { kite: '23:30', upstox: '23:30' },
    },
    hoursOverrides: [],
    holidays: [],
    specialSessions: [],
  },
};
