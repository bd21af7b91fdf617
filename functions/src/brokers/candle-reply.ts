import {
  type CandleRow,
  type Candles,
  createCandlesFromRows,
  DAY_MS,
  parseExchangeDate,
  sliceCandlesByTime,
} from '@candlewright/core/market';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { CandleRequest } from './broker';
import { unwrapEnvelope } from './reply-fields';

// Without an offset, Date.parse would use the host's zone. Kite writes it without the colon.
const barTimeSchema = z.string().regex(/\+05:?30$/);

/** Both brokers send time, open, high, low, close and volume, and optionally open interest. */
const rawRowSchema = z.tuple(
  [barTimeSchema, z.number(), z.number(), z.number(), z.number(), z.number()],
  z.unknown(),
);

function toCandleRow(row: z.infer<typeof rawRowSchema>): CandleRow {
  const [timestamp, open, high, low, close, volume] = row;
  return [Date.parse(timestamp), open, high, low, close, volume];
}

export const candleReplySchema = unwrapEnvelope(
  z
    .object({ candles: z.array(rawRowSchema) })
    .transform(({ candles }) => candles.map(toCandleRow))
    .refine((rows) => rows.every(([time]) => Number.isFinite(time))),
);

/** Sorts `rows` and trims them to the requested days. Of rows with equal times, the first is kept. */
export function collectCandles(rows: readonly CandleRow[], { from, to }: CandleRequest): Candles {
  const sortedRows = uniqBy(rows, ([time]) => time).sort((left, right) => left[0] - right[0]);
  return sliceCandlesByTime(
    createCandlesFromRows(sortedRows),
    parseExchangeDate(from),
    parseExchangeDate(to) + DAY_MS,
  );
}
