import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';
import { type Strategy, strategySchema } from '@candlewright/core/strategies';
import type { Firestore } from 'firebase-admin/firestore';

/** Reads the user's own or a catalogue strategy. Clients write these, so all of it is validated. */
export async function readStrategy(
  db: Firestore,
  userId: string,
  strategyId: string,
): Promise<Strategy> {
  const data = (await db.collection(COLLECTIONS.strategies).doc(strategyId).get()).data();
  if (data?.ownerId !== userId && data?.isCatalogue !== true) {
    throw new CallError('notFound', 'This strategy no longer exists.');
  }
  const result = strategySchema.safeParse(data);
  if (!result.success) {
    throw new CallError('invalid', `Edit this strategy first: ${result.error.issues[0].message}`);
  }
  return result.data;
}
