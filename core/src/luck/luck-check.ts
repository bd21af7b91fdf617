import { z } from 'zod';

import { defineCall } from '../calls';
import { jobSchema } from '../jobs';
import { documentIdSchema } from '../storage';

import { luckResultSchema } from './luck-result';

const luckRequestSchema = z.object({
  formatVersion: z.literal(1),
  backtestId: documentIdSchema,
  strategyId: documentIdSchema,
  /** The number of earlier checks of this backtest, all of which failed or were cancelled. */
  sequenceNumber: z.int(),
});
export type LuckRequest = z.infer<typeof luckRequestSchema>;

const luckJobSchema = jobSchema.extend(luckRequestSchema.shape);

/** The document `luckChecks/{id}`. Its progress is in percent. */
export const luckCheckSchema = z.discriminatedUnion('status', [
  luckJobSchema.extend({ status: z.literal('done'), result: luckResultSchema }),
  luckJobSchema.extend({ status: jobSchema.shape.status.exclude(['done']) }),
]);
export type LuckCheck = z.infer<typeof luckCheckSchema>;

/** Counts as one backtest, unless the backtest already has a pending or finished check. */
export const runLuckCheckCall = defineCall({
  name: 'runLuckCheck',
  request: z.object({ backtestId: documentIdSchema }),
  response: z.object({ checkId: documentIdSchema }),
});
