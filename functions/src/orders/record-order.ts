import { CallError } from '@candlewright/core/calls';
import { deploymentSchema, isRunning } from '@candlewright/core/deployments';
import {
  findSignalIssue,
  isStandingOrder,
  mayHaveFills,
  type Order,
  orderableSignalSchema,
  type Ticket,
} from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { updateAtomically } from '../platform';

import { findOrder, getOrderReference, listSignalOrders } from './order-store';

const deploymentStatusSchema = deploymentSchema.pick({ state: true, validUntil: true }).optional();

/** An entry of a deployment that is not running would get no exit signal. */
async function requireRunningDeployment(
  db: Firestore,
  deploymentId: string,
  now: number,
): Promise<void> {
  const snapshot = await db.collection(COLLECTIONS.deployments).doc(deploymentId).get();
  const deployment = deploymentStatusSchema.parse(snapshot.data());
  if (deployment && isRunning(deployment.state) && now < deployment.validUntil) return;
  throw new CallError(
    'conflict',
    'This alert’s deployment isn’t running, so its stop wouldn’t be watched.',
  );
}

/** After a relink, an exit signal must not sell the same instrument in another account. */
async function requireEntryAccount(
  db: Firestore,
  order: Order,
  entrySignalId: string,
): Promise<void> {
  const entryOrders = await listSignalOrders(db, order.userId, [entrySignalId]);
  if (entryOrders.filter(mayHaveFills).some(({ account }) => isEqual(account, order.account)))
    return;
  throw new CallError(
    'conflict',
    'You didn’t enter this trade in the broker account that is linked now. Link the one that you used.',
  );
}

/** The commit depends on the signal's version, so two devices cannot both give it an order. */
function recordSignalOrder(
  db: Firestore,
  order: Order,
  ticket: Ticket,
  signalId: string,
): Promise<void> {
  return updateAtomically(db.collection(COLLECTIONS.signals).doc(signalId), async (data, batch) => {
    if (data?.userId !== order.userId)
      throw new CallError('notFound', 'This alert no longer exists.');
    const signal = orderableSignalSchema.parse(data);
    const issue = findSignalIssue(signal, ticket);
    if (issue) throw new CallError('conflict', issue);

    const [ticketOrder, signalOrder] = await Promise.all([
      findOrder(db, order.id),
      signal.orderId ? findOrder(db, signal.orderId) : undefined,
      signal.entrySignalId
        ? requireEntryAccount(db, order, signal.entrySignalId)
        : requireRunningDeployment(db, signal.deploymentId, order.placedAt),
    ]);
    if (ticketOrder) throw new CallError('conflict', 'This ticket already has an order.');
    if (signalOrder && isStandingOrder(signalOrder)) {
      throw new CallError('conflict', 'This alert already has an order. See it in the Order Book.');
    }
    batch.create(getOrderReference(db, order.id), order);
    return { fields: { acted: true, orderId: order.id }, result: undefined };
  });
}

/** Resolves for at most one caller per ticket key. Only that caller may send the order. */
export async function recordOrder(db: Firestore, order: Order, ticket: Ticket): Promise<void> {
  if (ticket.signalId) await recordSignalOrder(db, order, ticket, ticket.signalId);
  else await getOrderReference(db, order.id).create(order);
}
