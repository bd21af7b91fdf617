import {
  DAY_MS,
  exchangeSchema,
  getDayStart,
  MINUTE_MS,
  parseTimeOfDay,
  type TimeOfDay,
} from '@candlewright/core/market';
import { z } from 'zod';

import type { BrokerSession } from './broker';
import { isBrokerError } from './broker-error';
import { optionalTextSchema } from './reply-fields';

/** Both brokers use these field names, and neither sends the expiry. */
export const sessionReplySchema = z.object({
  access_token: z.string().min(1),
  user_id: z.string().min(1),
  user_name: optionalTextSchema,
  exchanges: z.array(z.string()),
});

/** The session expires at the first `dailyExpiry` after `now`. */
export function toBrokerSession(
  reply: z.infer<typeof sessionReplySchema>,
  now: number,
  dailyExpiry: TimeOfDay,
): BrokerSession {
  const expiryToday = getDayStart(now) + parseTimeOfDay(dailyExpiry) * MINUTE_MS;
  return {
    accessToken: reply.access_token,
    expiresAt: expiryToday > now ? expiryToday : expiryToday + DAY_MS,
    brokerUserId: reply.user_id,
    userName: reply.user_name,
    exchanges: exchangeSchema.options.filter((exchange) => reply.exchanges.includes(exchange)),
  };
}

export function ignoreExpiredSession(error: unknown): void {
  if (!isBrokerError(error, 'sessionExpired')) throw error;
}
