import { z } from 'zod';

import { findIndicator, INDICATOR_CATEGORIES } from '../indicators';

/**
 * The operator's presentation of one indicator, stored at `indicatorListings/{key}`. Evaluation and
 * validation never read a listing, so no edit to one can break a saved strategy.
 */
export const indicatorListingSchema = z.object({
  key: z.string().refine((key) => findIndicator(key) !== undefined, 'Unknown indicator key'),
  name: z.string().trim().min(1).max(80),
  description: z.string().trim().min(1).max(600),
  category: z.string().trim().toLowerCase().pipe(z.enum(INDICATOR_CATEGORIES)),
  /** Removes the indicator from the picker and from suggestions. */
  hidden: z.boolean(),
});
export type IndicatorListing = z.infer<typeof indicatorListingSchema>;
