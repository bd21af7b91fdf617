import { z } from 'zod';

import { brokerIdSchema } from '../market';

/** The broker that prices came from, and whose session they were read with. */
export const feedSourceSchema = z.object({
  broker: brokerIdSchema,
  owner: z.enum(['user', 'operator']),
});
export type FeedSource = z.infer<typeof feedSourceSchema>;
