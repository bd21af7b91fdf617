import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';

import { deleteStrategyBacktests } from '../backtests';
import type { ServerContext } from '../platform';

import { stopDeployments } from './change-deployment';

/** Succeeds for a strategy that is already gone, so that an interrupted call can be repeated. */
export async function deleteStrategy(
  context: ServerContext,
  userId: string,
  strategyId: string,
): Promise<void> {
  const reference = context.db.collection(COLLECTIONS.strategies).doc(strategyId);
  const snapshot = await reference.get();
  if (snapshot.exists) {
    if (snapshot.get('ownerId') !== userId)
      throw new CallError('notFound', 'This strategy no longer exists.');
    await stopDeployments(context, userId, strategyId);
    await reference.delete();
  }
  // A deployment can have been committed between the stop and the delete.
  await stopDeployments(context, userId, strategyId);
  await deleteStrategyBacktests(context.db, userId, strategyId);
}
