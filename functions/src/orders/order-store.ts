import { type Order, orderSchema } from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';
import { chunk, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import { updateAtomically } from '../platform';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

export function getOrderReference(db: Firestore, orderId: string): DocumentReference {
  return db.collection(COLLECTIONS.orders).doc(orderId);
}

function queryUserOrders(db: Firestore, userId: string): Query {
  return db.collection(COLLECTIONS.orders).where('userId', '==', userId);
}

async function runOrderQuery(query: Query): Promise<Order[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => orderSchema.parse(snapshot.data()));
}

export async function findOrder(db: Firestore, orderId: string): Promise<Order | undefined> {
  const snapshot = await getOrderReference(db, orderId).get();
  return orderSchema.optional().parse(snapshot.data());
}

/** Returns the orders that exist, by id. */
export async function findOrders(
  db: Firestore,
  orderIds: readonly string[],
): Promise<Map<string, Order>> {
  if (orderIds.length === 0) return new Map();
  const snapshots = await db.getAll(...uniq(orderIds).map((id) => getOrderReference(db, id)));
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, orderSchema.parse(snapshot.data())]),
  );
}

export function listActiveOrders(db: Firestore, userId: string): Promise<Order[]> {
  return runOrderQuery(queryUserOrders(db, userId).where('isActive', '==', true));
}

export function listOrdersByBrokerOrderId(
  db: Firestore,
  userId: string,
  brokerOrderId: string,
): Promise<Order[]> {
  return runOrderQuery(queryUserOrders(db, userId).where('brokerOrderId', '==', brokerOrderId));
}

/** Returns the live and paper orders of `signalIds`, for `summarizeSignalOrders`. */
export async function listSignalOrders(
  db: Firestore,
  userId: string,
  signalIds: readonly string[],
): Promise<Order[]> {
  const batches = await Promise.all(
    chunk(uniq(signalIds), MAX_IN_FILTER_VALUES).map((ids) =>
      runOrderQuery(queryUserOrders(db, userId).where('signalId', 'in', ids)),
    ),
  );
  return batches.flat();
}

export async function listUserIdsWithActiveOrders(db: Firestore): Promise<string[]> {
  const { docs } = await db
    .collection(COLLECTIONS.orders)
    .where('isActive', '==', true)
    .select('userId')
    .get();
  return uniq(docs.map((snapshot) => String(snapshot.get('userId'))));
}

export type OrderTransition = (order: Order) => Order;

interface OrderUpdate {
  order: Order;
  hasChanged: boolean;
}

/** Applies `transition` to the stored version of `order`. A deleted order is not written again. */
export function updateOrder(
  db: Firestore,
  order: Order,
  transition: OrderTransition,
): Promise<OrderUpdate> {
  return updateAtomically<OrderUpdate>(getOrderReference(db, order.id), (data) => {
    if (!data) return { result: { order, hasChanged: false } };
    const current = orderSchema.parse(data);
    const next = transition(current);
    const hasChanged = next !== current;
    return { fields: hasChanged ? next : undefined, result: { order: next, hasChanged } };
  });
}
