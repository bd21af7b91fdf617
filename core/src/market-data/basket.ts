import { z } from 'zod';

import { instrumentIdSchema } from '../market';
import { documentIdSchema } from '../storage';

/** The document `baskets/{id}`: the stocks of a sector or of an index, kept by the operator. */
export const basketSchema = z.object({
  id: documentIdSchema,
  kind: z.enum(['sector', 'index']),
  name: z.string().trim().min(1),
  instruments: z.array(instrumentIdSchema),
});
export type Basket = z.infer<typeof basketSchema>;
