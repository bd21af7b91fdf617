import { z } from 'zod';

import { brokerIdSchema, exchangeSchema } from '../market';

/** The document `brokerStatuses/{userId}`, which is absent while no broker is linked. */
export const brokerStatusSchema = z.object({
  userId: z.string(),
  broker: brokerIdSchema,
  /** Can still be `linked` after `expiresAt`: read it through `getLinkState`. */
  status: z.enum(['linked', 'expired']),
  expiresAt: z.number(),
  /** The user's client id at the broker. */
  brokerUserId: z.string(),
  userName: z.string(),
  /** The exchanges on which the account may trade. */
  exchanges: z.array(exchangeSchema),
});
export type BrokerStatus = z.infer<typeof brokerStatusSchema>;

export type LinkState = BrokerStatus['status'] | 'none';

export function getLinkState(
  brokerStatus: Pick<BrokerStatus, 'status' | 'expiresAt'> | null | undefined,
  now: number,
): LinkState {
  if (!brokerStatus) return 'none';
  return now < brokerStatus.expiresAt ? brokerStatus.status : 'expired';
}
