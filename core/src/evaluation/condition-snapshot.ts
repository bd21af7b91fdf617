import { z } from 'zod';

/** One condition on one bar, as shown for a trade, an alert or a scan match. Null is missing. */
export const conditionSnapshotSchema = z.object({
  left: z.number().nullable(),
  right: z.number().nullable(),
  isTrue: z.boolean(),
});
export type ConditionSnapshot = z.infer<typeof conditionSnapshotSchema>;
