import { RUNNING_STATES } from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';

import type { SlotRequest } from '../plans';
import type { ServerContext } from '../platform';

export function createSlotRequest(
  { db, clock }: ServerContext,
  userId: string,
  deploymentId: string,
): SlotRequest {
  async function countUsedSlots(): Promise<number> {
    const { docs } = await db
      .collection(COLLECTIONS.deployments)
      .where('userId', '==', userId)
      .where('state', 'in', RUNNING_STATES)
      .select('validUntil')
      .get();
    const now = clock.now();
    return docs.filter(
      (snapshot) => snapshot.id !== deploymentId && snapshot.get('validUntil') > now,
    ).length;
  }
  return { userId, limitName: 'deployments', countUsedSlots };
}
