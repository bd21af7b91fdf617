import { z } from 'zod';

import { instrumentIdSchema } from '../market';

/** firebase/firestore.rules enforces the same limit. */
export const MAX_WATCHLIST_SIZE = 50;

/** The document `watchlists/{userId}`: the starred instruments, oldest first. */
export const watchlistSchema = z.object({
  userId: z.string(),
  instruments: z.array(instrumentIdSchema).max(MAX_WATCHLIST_SIZE),
});
