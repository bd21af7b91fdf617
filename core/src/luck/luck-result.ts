import { z } from 'zod';

import { exchangeDateSchema, instrumentIdSchema } from '../market';

// Every return is rupee P&L after costs, as a percentage of the capital.

const percentilesSchema = z.object({
  p5: z.number(),
  p25: z.number(),
  p50: z.number(),
  p75: z.number(),
  p95: z.number(),
});
export type Percentiles = z.infer<typeof percentilesSchema>;

/** Bins of equal width from `min` to `max`. */
const histogramSchema = z.object({ min: z.number(), max: z.number(), counts: z.array(z.int()) });
export type Histogram = z.infer<typeof histogramSchema>;

const chanceSchema = z.object({
  runCount: z.int(),
  /** The number of random runs with a strictly lower return than the backtest's. */
  beatenCount: z.int(),
  /** The factor by which the runs' time in the market was scaled up. At least 1. */
  exposureScale: z.number(),
  medianReturnPct: z.number(),
  histogram: histogramSchema,
});
export type Chance = z.infer<typeof chanceSchema>;

const resamplingSchema = z.object({
  resampleCount: z.int(),
  blockDays: z.int(),
  /** The number of resamples that ended below the capital. */
  lossCount: z.int(),
  returnPct: percentilesSchema,
  drawdownPct: percentilesSchema,
  /** The backtest's own drawdown, on daily closes like the resamples'. */
  observedDrawdownPct: z.number(),
});
export type Resampling = z.infer<typeof resamplingSchema>;

const outcomeSchema = z.object({ returnPct: z.number(), tradeCount: z.int() });
export type Outcome = z.infer<typeof outcomeSchema>;

const periodOutcomesSchema = z.object({
  from: exchangeDateSchema,
  to: exchangeDateSchema,
  /** By cell index. Null where the cell exceeds a backtest's trade limit. */
  outcomes: z.array(outcomeSchema.nullable()),
});
export type PeriodOutcomes = z.infer<typeof periodOutcomesSchema>;

const sensitivitySchema = z.object({
  inSample: periodOutcomesSchema,
  outOfSample: periodOutcomesSchema,
});
export type Sensitivity = z.infer<typeof sensitivitySchema>;

const dependenceSchema = z.object({
  /** Null unless at least two instruments have bars. */
  withoutBestInstrument: z
    .object({ instrumentId: instrumentIdSchema, returnPct: z.number() })
    .nullable(),
  withoutBestTradesReturnPct: z.number(),
  nextOpenReturnPct: z.number(),
});
export type Dependence = z.infer<typeof dependenceSchema>;

export const luckResultSchema = outcomeSchema.extend({
  chance: chanceSchema,
  /** Null if the backtest has too few days. */
  resampling: resamplingSchema.nullable(),
  /** Null if the backtest has a single day. */
  sensitivity: sensitivitySchema.nullable(),
  dependence: dependenceSchema,
});
export type LuckResult = z.infer<typeof luckResultSchema>;
