import { z } from 'zod';

import { exchangeDateSchema, instrumentIdSchema } from '../market';

export const quoteSchema = z.object({
  instrumentId: instrumentIdSchema,
  lastPrice: z.number().positive(),
  previousClose: z.number().positive().nullable(),
  /** The latest session so far. Before the open and on holidays, `date` is an earlier day. */
  dayBar: z
    .object({
      date: exchangeDateSchema,
      open: z.number(),
      high: z.number(),
      low: z.number(),
      close: z.number(),
      volume: z.number(),
    })
    .nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;
