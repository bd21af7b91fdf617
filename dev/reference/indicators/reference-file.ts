import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import {
  type Candles,
  createCandlesFromRows,
  type Timeframe,
  timeframeSchema,
} from '@candlewright/core/market';
import { z } from 'zod';

const referenceCaseSchema = z.object({
  name: z.string(),
  params: z.record(z.string(), z.number()),
  outputs: z.record(
    z.string(),
    z.array(
      z
        .number()
        .nullable()
        .transform((value) => value ?? NaN),
    ),
  ),
  /** Bars on which the library's own answer is rounding noise. */
  unstableBars: z.array(z.int()).default([]),
});

const referenceFileSchema = z.object({
  timeframe: timeframeSchema,
  times: z.array(z.string()),
  candles: z.array(z.tuple([z.number(), z.number(), z.number(), z.number(), z.number()])),
  cases: z.array(referenceCaseSchema),
});

export type ReferenceCase = z.infer<typeof referenceCaseSchema>;

export interface ReferenceFile {
  timeframe: Timeframe;
  candles: Candles;
  cases: ReferenceCase[];
}

export function readReferenceFile(path: string): ReferenceFile {
  const { timeframe, times, candles, cases } = referenceFileSchema.parse(
    JSON.parse(gunzipSync(readFileSync(path)).toString()),
  );
  return {
    timeframe,
    candles: createCandlesFromRows(candles.map((row, index) => [Date.parse(times[index]), ...row])),
    cases,
  };
}
