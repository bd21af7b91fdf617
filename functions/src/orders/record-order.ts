import { CallError } from '@candlewright/core/calls';
import {
  findSignalIssue,
  isStandingOrder,
  type Order,
  orderableSignalSchema,
  type Ticket,
} from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { Firestore } from 'firebase-admin/firestore';

import { updateAtomically } from '../platform';

import { findOrder, getOrderReference } from './order-store';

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
