import { z } from 'zod';

import { type ExchangeDate, exchangeDateSchema } from './exchange-time';

export const exchangeSchema = z.enum(['NSE', 'CDS', 'MCX']);
export type Exchange = z.infer<typeof exchangeSchema>;

/** An index has prices that conditions can read, but cannot be traded. */
export const instrumentTypeSchema = z.enum([
  'equity',
  'index',
  'currencyFuture',
  'commodityFuture',
]);
export type InstrumentType = z.infer<typeof instrumentTypeSchema>;

/** `exchange:symbol`, plus `:expiry` for a future: `NSE:M&M`, `MCX:GOLD:2027-02-05`. */
export const instrumentIdSchema = z
  .string()
  .regex(/^(NSE|CDS|MCX):[A-Z0-9][A-Z0-9&\-. ]{0,39}(:\d{4}-\d{2}-\d{2})?$/, 'Unknown instrument');
export type InstrumentId = z.infer<typeof instrumentIdSchema>;

export const instrumentSchema = z.object({
  id: instrumentIdSchema,
  exchange: exchangeSchema,
  /** For a future, the root: `GOLDM`. */
  symbol: z.string(),
  name: z.string(),
  type: instrumentTypeSchema,
  sector: z.string().optional(),
  /** Rupees that one share or lot gains when the price rises ₹1; null if the multiplier is unknown. */
  lotSize: z.number().positive().nullable(),
  /** In rupees. */
  tickSize: z.number().positive(),
  expiry: exchangeDateSchema.optional(),
  /** True for a stock whose continuous trading ends early for the closing auction. */
  hasClosingAuction: z.boolean().optional(),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export interface InstrumentIdParts {
  exchange: Exchange;
  symbol: string;
  expiry?: ExchangeDate;
}

export function buildInstrumentId({ exchange, symbol, expiry }: InstrumentIdParts): InstrumentId {
  return expiry ? `${exchange}:${symbol}:${expiry}` : `${exchange}:${symbol}`;
}

export function parseInstrumentId(instrumentId: InstrumentId): InstrumentIdParts {
  const [exchange, symbol, expiry] = instrumentId.split(':');
  return { exchange: exchangeSchema.parse(exchange), symbol, ...(expiry && { expiry }) };
}
