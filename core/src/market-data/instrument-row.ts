import { z } from 'zod';

import {
  type Instrument,
  instrumentIdSchema,
  instrumentTypeSchema,
  parseInstrumentId,
} from '../market';

/** An instrument without field names or the parts of its id, which more than halves the list. */
export const instrumentRowSchema = z.tuple([
  instrumentIdSchema,
  z.string(),
  instrumentTypeSchema,
  z.string().nullable(),
  z.number().nullable(),
  z.number(),
  z.boolean(),
]);
export type InstrumentRow = z.infer<typeof instrumentRowSchema>;

export function toInstrumentRow(instrument: Instrument): InstrumentRow {
  const { id, name, type, sector, lotSize, tickSize, hasClosingAuction } = instrument;
  return [id, name, type, sector ?? null, lotSize, tickSize, hasClosingAuction ?? false];
}

export function parseInstrumentRow(row: InstrumentRow): Instrument {
  const [id, name, type, sector, lotSize, tickSize, hasClosingAuction] = row;
  return {
    id,
    ...parseInstrumentId(id),
    name,
    type,
    lotSize,
    tickSize,
    ...(sector !== null && { sector }),
    ...(hasClosingAuction && { hasClosingAuction }),
  };
}
