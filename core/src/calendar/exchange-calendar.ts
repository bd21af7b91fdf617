import { z } from 'zod';

import { brokerIdSchema, type Exchange, exchangeDateSchema, timeOfDaySchema } from '../market';

const tradingHoursSchema = z
  .strictObject({
    open: timeOfDaySchema,
    /** The end of continuous trading. */
    close: timeOfDaySchema,
    /** When the exchange's closing price is out, which closes the day bar. */
    closingPrice: timeOfDaySchema,
    /** When each broker force-closes intraday positions. */
    squareOff: z.record(brokerIdSchema, timeOfDaySchema),
  })
  .refine(
    ({ open, close, closingPrice }) => open < close && close < closingPrice,
    'open, close and closingPrice must be in increasing order',
  );
export type TradingHours = z.infer<typeof tradingHoursSchema>;

/** Replaces the regular hours where every filter that is present matches. */
const hoursOverrideSchema = z.strictObject({
  /** Inclusive. */
  from: exchangeDateSchema.optional(),
  /** Inclusive. */
  to: exchangeDateSchema.optional(),
  symbols: z.array(z.string().trim().toUpperCase()).optional(),
  closingAuctionOnly: z.boolean().optional(),
  hours: tradingHoursSchema,
});
export type HoursOverride = z.infer<typeof hoursOverrideSchema>;

/** An absent `open` or `close` is the usual one. Repeat a `date` for a day of several sessions. */
const specialSessionSchema = z
  .strictObject({
    date: exchangeDateSchema,
    open: timeOfDaySchema.optional(),
    close: timeOfDaySchema.optional(),
  })
  .refine(({ open, close }) => !open || !close || open < close, 'open must be before close');
export type SpecialSession = z.infer<typeof specialSessionSchema>;

/** The document `calendars/{exchange}`. Objects are strict, so that a misspelt field is reported. */
export const exchangeCalendarSchema = z.strictObject({
  /** Monday to Friday. */
  regularHours: tradingHoursSchema,
  /** The first match applies. */
  hoursOverrides: z.array(hoursOverrideSchema),
  holidays: z.array(exchangeDateSchema),
  /** These take precedence over weekends, `holidays` and the usual hours. */
  specialSessions: z.array(specialSessionSchema),
});
export type ExchangeCalendar = z.infer<typeof exchangeCalendarSchema>;

export type Calendars = Readonly<Record<Exchange, ExchangeCalendar>>;
