import type { PushPayload } from '@candlewright/core/notifications';
import { COLLECTIONS } from '@candlewright/core/storage';
import * as logger from 'firebase-functions/logger';

import { findUser } from '../plans';
import type { ServerContext } from '../platform';

/** Sends `payloads` to each of the user's devices. A failed delivery is logged, not thrown. */
export async function notifyUser(
  context: ServerContext,
  userId: string,
  ...payloads: PushPayload[]
): Promise<void> {
  const { db, push } = context;
  if (!push || payloads.length === 0) return;
  const [user, tokens] = await Promise.all([
    findUser(context, userId),
    db.collection(COLLECTIONS.pushTokens).where('userId', '==', userId).get(),
  ]);
  if (!user?.pushEnabled) return;

  const deliveries = await Promise.allSettled(
    tokens.docs.flatMap((snapshot) =>
      payloads.map((payload) => push.send(String(snapshot.get('token')), payload)),
    ),
  );
  const failureCount = deliveries.filter(({ status }) => status === 'rejected').length;
  if (failureCount > 0) logger.warn('Push delivery failed', { userId, failureCount });
}
