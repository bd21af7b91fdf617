import { z } from 'zod';

import { defineCall } from '../calls';
import { jobSchema } from '../jobs';
import { instrumentIdSchema } from '../market';
import { feedSourceSchema } from '../market-data';
import { backtestRowSchema, backtestSummarySchema } from '../metrics';
import { documentIdSchema } from '../storage';
import { strategyRulesSchema } from '../strategies';

import { backtestSetupSchema } from './backtest-setup';

const instrumentResultSchema = backtestRowSchema.extend({
  /** What was traded. Absent if `coverage` is null. */
  contract: z
    .object({ id: instrumentIdSchema, tickSize: z.number(), isContinuous: z.boolean() })
    .optional(),
  /** The user-facing reason why `coverage` is null. */
  noDataReason: z.string().optional(),
});
export type InstrumentResult = z.infer<typeof instrumentResultSchema>;

const backtestRequestSchema = backtestSetupSchema.extend({
  formatVersion: z.literal(1),
  strategyId: documentIdSchema,
  strategyName: z.string(),
  /** A copy, so that editing the strategy changes no earlier run. */
  rules: strategyRulesSchema,
});
export type BacktestRequest = z.infer<typeof backtestRequestSchema>;

const backtestOutcomeSchema = z.object({
  summary: backtestSummarySchema,
  /** One for each of `rules.instruments`, in that order. */
  results: z.array(instrumentResultSchema),
  /** The charges are also this broker's. */
  source: feedSourceSchema,
  /** No bar that closed later was read. */
  asOf: z.number(),
});
export type BacktestOutcome = z.infer<typeof backtestOutcomeSchema>;

const backtestJobSchema = jobSchema.extend(backtestRequestSchema.shape);

export const finishedBacktestSchema = backtestJobSchema.extend({
  ...backtestOutcomeSchema.shape,
  status: z.literal('done'),
});
export type FinishedBacktest = z.infer<typeof finishedBacktestSchema>;

/** The document `backtests/{id}`. Its trades and curves are in subcollections. */
export const backtestSchema = z.discriminatedUnion('status', [
  finishedBacktestSchema,
  backtestJobSchema.extend({ status: jobSchema.shape.status.exclude(['done']) }),
]);
export type Backtest = z.infer<typeof backtestSchema>;

/** The document `latestBacktests/{userId}_{strategyId}`: the headline of the last run to finish. */
export const latestBacktestSchema = z.object({
  userId: z.string(),
  strategyId: documentIdSchema,
  rules: strategyRulesSchema,
  backtestId: documentIdSchema,
  createdAt: z.number(),
  netReturnPct: z.number(),
  tradeCount: z.int(),
});
export type LatestBacktest = z.infer<typeof latestBacktestSchema>;

/** Omitted settings take their defaults. Repeating a `backtestId` starts and counts nothing. */
export const runBacktestCall = defineCall({
  name: 'runBacktest',
  request: backtestSetupSchema
    .partial()
    .extend({ backtestId: documentIdSchema, strategyId: documentIdSchema }),
  response: z.object({ backtestId: documentIdSchema }),
});
