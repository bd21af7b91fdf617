import type { BrokerProduct, InstrumentReference } from '@candlewright/core/brokers';
import { z } from 'zod';

import type { BrokerInstrument } from '../broker';
import { optionalTextSchema } from '../reply-fields';

/** `instrument_token` is the master's `instrument_key`. */
export const instrumentFieldsSchema = z.object({
  instrument_token: optionalTextSchema,
  trading_symbol: optionalTextSchema,
  exchange: optionalTextSchema,
});
type InstrumentFields = z.infer<typeof instrumentFieldsSchema>;

/** `identifier` is a stock's ISIN, an index's name or a contract's exchange token. */
export function parseInstrumentKey(key: string): { segment: string; identifier: string } {
  const [segment, identifier = ''] = key.split('|');
  return { segment, identifier };
}

export function isEquityRow(row: InstrumentFields): boolean {
  return parseInstrumentKey(row.instrument_token).segment.endsWith('_EQ');
}

/** Upstox has one code for stocks and for futures that are held overnight. */
export function parseProduct(row: InstrumentFields & { product: string }): BrokerProduct {
  if (row.product === 'D') return isEquityRow(row) ? 'delivery' : 'carryForward';
  return row.product === 'I' ? 'intraday' : 'other';
}

/** Matches on the key, since rows spell a symbol differently from the master: `NHPC-EQ`. */
export function createInstrumentResolver(
  master: readonly BrokerInstrument[],
): (row: InstrumentFields) => InstrumentReference {
  const idsByKey = new Map(master.map(({ brokerKey, id }) => [brokerKey, id]));
  return (row) => ({
    instrumentId: idsByKey.get(row.instrument_token) ?? null,
    brokerSymbol: row.trading_symbol || row.instrument_token,
    brokerExchange: row.exchange,
  });
}
