import { z } from 'zod';

/** A split, bonus or other corporate action for which the broker has rescaled a stock's history. */
export const splitSchema = z.object({
  /** New price over old: about 0.5 when each share becomes two. Round the rescaled quantity. */
  priceRatio: z.number().positive(),
  /** The earliest time at which it can have taken effect. Prices from before are on the old scale. */
  time: z.number(),
});
export type Split = z.infer<typeof splitSchema>;

/** Returns the factor that brings a price recorded at `pricedAt` to today's scale; 1 if none. */
export function getPriceRatioSince(splits: readonly Split[], pricedAt: number): number {
  return splits
    .filter((split) => split.time > pricedAt)
    .reduce((ratio, split) => ratio * split.priceRatio, 1);
}
