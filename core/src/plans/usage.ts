import { z } from 'zod';

import { type ExchangeDate, exchangeDateSchema } from '../market';

export const usageSchema = z.object({
  userId: z.string(),
  day: exchangeDateSchema,
  backtests: z.int(),
  scans: z.int(),
});
export type Usage = z.infer<typeof usageSchema>;
export type UsageCounter = 'backtests' | 'scans';

export function buildUsageId(userId: string, day: ExchangeDate): string {
  return `${userId}_${day}`;
}
