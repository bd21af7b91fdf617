import { isEqual, pick } from 'es-toolkit';

import { type BrokerOrder, isFinalOrderStatus } from '../brokers';
import { DAY_MS, getDayNumber, getDayStart, MINUTE_MS } from '../market';

import { getOrderState, type Order, type OrderEvent } from './order';

// Every transition returns its `order` argument itself when nothing changes.

/** How long a broker may take to list an order that it has received. */
export const CONFIRMATION_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_TIMELINE_LENGTH = 100;

type BrokerFields = Pick<
  Order,
  | 'brokerOrderId'
  | 'placement'
  | 'status'
  | 'type'
  | 'qty'
  | 'price'
  | 'filledQty'
  | 'avgPrice'
  | 'reason'
  | 'needsAuthorisation'
>;

export function getDayEnd(time: number): number {
  return getDayStart(time) + DAY_MS;
}

export function readBrokerFields(brokerOrder: BrokerOrder): BrokerFields {
  return {
    ...pick(brokerOrder, ['brokerOrderId', 'status', 'type', 'reason', 'needsAuthorisation']),
    placement: 'confirmed',
    qty: brokerOrder.quantity,
    price: brokerOrder.limitPrice,
    filledQty: brokerOrder.filledQuantity,
    avgPrice: brokerOrder.averagePrice,
  };
}

export function appendEvent(order: Order, kind: OrderEvent['kind'], time: number): Order {
  const event = { kind, time, ...pick(order, ['qty', 'price', 'filledQty', 'avgPrice']) };
  return { ...order, timeline: [...order.timeline, event].slice(-MAX_TIMELINE_LENGTH) };
}

function applyChanges(order: Order, changes: Partial<Order>, now: number): Order {
  let next = { ...order, ...changes, updatedAt: Math.max(now, order.updatedAt) };
  next.isActive = !isFinalOrderStatus(next.status) && next.placement !== 'unresolved';

  // A market order that gains a price was not modified: the broker added its price protection.
  const isModified = next.qty !== order.qty || (order.price !== null && next.price !== order.price);
  if (isModified) next = appendEvent(next, 'modified', next.updatedAt);

  const state = getOrderState(next);
  const hasProgressed = state !== getOrderState(order) || next.filledQty > order.filledQty;
  return hasProgressed ? appendEvent(next, state, next.updatedAt) : next;
}

/** The broker's answer to a placement. An unknown outcome is no answer, and changes nothing. */
export type PlacementReply =
  | { kind: 'accepted'; brokerOrderId: string }
  | { kind: 'rejected'; reason: string; needsAuthorisation: boolean }
  /** The request was not sent, or was turned away before the broker's order system. */
  | { kind: 'notPlaced'; reason: string };

export function applyPlacementReply(order: Order, reply: PlacementReply, now: number): Order {
  // A postback can lead to the order book being read before the reply arrives.
  if (order.placement === 'confirmed') return order;
  const { kind, ...fields } = reply;
  const placement = kind === 'notPlaced' ? 'notPlaced' : 'confirmed';
  const status = kind === 'accepted' ? 'pending' : 'rejected';
  return applyChanges(order, { ...fields, placement, status }, now);
}

/** Reads of the order book overlap, so an older one can be applied after a newer one. */
function isStaleSnapshot(order: Order, snapshot: BrokerOrder, readAt: number): boolean {
  if (snapshot.filledQuantity < order.filledQty) return true;
  if (order.brokerOrderId !== null && isFinalOrderStatus(order.status)) {
    return snapshot.status !== order.status;
  }
  if (isFinalOrderStatus(snapshot.status) || snapshot.filledQuantity > order.filledQty) {
    return false;
  }
  return order.bookReadAt !== null && readAt < order.bookReadAt;
}

/**
 * Applies a row of the order book that was requested at `readAt`. The broker's final status never
 * changes. `notPlaced` and `unresolved` are our own conclusions, so a row overrides them.
 */
export function applyBrokerSnapshot(order: Order, snapshot: BrokerOrder, readAt: number): Order {
  // An order can outlive its expected day, as on a holiday that the calendar lacks.
  const bookEndsAt = isFinalOrderStatus(snapshot.status)
    ? order.bookEndsAt
    : Math.max(order.bookEndsAt, getDayEnd(readAt));
  const fields = { ...readBrokerFields(snapshot), bookEndsAt };
  const isUnchanged = isEqual({ ...order, ...fields }, order);
  if (isUnchanged || isStaleSnapshot(order, snapshot, readAt)) return order;
  return applyChanges(order, { ...fields, bookReadAt: readAt }, readAt);
}

/** For an order that is absent from its account's order book, requested at `readAt`. */
export function applyBookAbsence(order: Order, readAt: number): Order {
  if (order.placement !== 'unconfirmed') return applyBookExpiry(order, readAt);
  if (readAt - order.placedAt < CONFIRMATION_TIMEOUT_MS) return order;
  // An order book covers one day, so absence from a later day's proves nothing.
  return getDayNumber(readAt) === getDayNumber(order.placedAt)
    ? applyChanges(order, { placement: 'notPlaced', status: 'rejected' }, readAt)
    : applyChanges(order, { placement: 'unresolved' }, readAt);
}

/** Marks an active order as unresolved once no order book can list it any more. */
export function applyBookExpiry(order: Order, now: number): Order {
  const hasExpired = order.isActive && now >= order.bookEndsAt;
  return hasExpired ? applyChanges(order, { placement: 'unresolved' }, now) : order;
}

function isCancelRequested(order: Order): boolean {
  return order.isActive && order.timeline.at(-1)?.kind === 'cancelRequested';
}

export function applyCancelRequest(order: Order, now: number): Order {
  if (!order.isActive || isCancelRequested(order)) return order;
  return appendEvent({ ...order, updatedAt: now }, 'cancelRequested', now);
}
