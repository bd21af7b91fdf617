import { CallError } from '@candlewright/core/calls';
import { applyBookExpiry } from '@candlewright/core/orders';
import { shuffle } from 'es-toolkit';
import pMap from 'p-map';

import type { ServerContext } from '../platform';

import { listActiveOrders, listUserIdsWithActiveOrders } from './order-store';
import { settleOrder } from './settle-order';
import { syncOrdersInBackground } from './sync-orders';

const USER_CONCURRENCY = 20;

async function sweepUserOrders(context: ServerContext, userId: string): Promise<void> {
  // With an expired session or an unavailable broker, the next sweep tries again.
  await syncOrdersInBackground(context, userId).catch((error: unknown) => {
    if (!(error instanceof CallError)) throw error;
  });
  const now = context.clock.now();
  for (const order of await listActiveOrders(context.db, userId)) {
    await settleOrder(context, order, (current) => applyBookExpiry(current, now));
  }
}

/** Syncs every user who has an active order. One user's failure affects no other. */
export async function sweepOrders(context: ServerContext): Promise<void> {
  // Shuffled, so that a run which times out does not always miss the same users.
  const userIds = shuffle(await listUserIdsWithActiveOrders(context.db));
  await pMap(userIds, (userId) => sweepUserOrders(context, userId), {
    concurrency: USER_CONCURRENCY,
    stopOnError: false,
  });
}
