import { COLLECTIONS } from '@candlewright/core/storage';
import pMap from 'p-map';

import { isWriteConflict, type ServerContext } from '../platform';

/** Brings the stored `plan` up to date for the operator. Access never depends on this having run. */
export async function expirePlans({ db, clock }: ServerContext): Promise<void> {
  const { docs } = await db
    .collection(COLLECTIONS.users)
    .where('plan', 'in', ['trial', 'active'])
    .where('accessEndsAt', '<=', clock.now())
    .select()
    .get();
  await pMap(
    docs,
    async ({ ref, updateTime }) => {
      try {
        await ref.update({ plan: 'expired' }, { lastUpdateTime: updateTime });
      } catch (error) {
        // A conflict means that a purchase or a reward has just changed the user.
        if (!isWriteConflict(error)) throw error;
      }
    },
    { concurrency: 20 },
  );
}
