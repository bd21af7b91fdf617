import { CallError, type CallRequest } from '@candlewright/core/calls';
import {
  applyCancelRequest,
  canModifyOrder,
  findFilledQuantityIssue,
  findLotIssue,
  findTickIssue,
  isOrderInAccount,
  type modifyOrderCall,
  type Order,
  orderSchema,
} from '@candlewright/core/orders';

import type { BrokerRequestOptions } from '../broker-links';
import { BrokerError, isBrokerError } from '../brokers';
import { readPlan } from '../plans';
import { readOwnedDocument, type ServerContext } from '../platform';

import { requireBrokerPosition } from './exit-check';
import { createExpiredPlanError } from './expired-plan-error';
import { type OrderSession, runWithOrderSession } from './order-session';
import { getOrderReference, updateOrder } from './order-store';
import { syncOrders } from './sync-orders';

/** A change must first read the order from the broker, and must not wait behind polling. */
const CHANGE_REQUEST_OPTIONS: BrokerRequestOptions = { priority: 'openTrade', maxWaitMs: 5000 };

function readOwnedOrder({ db }: ServerContext, userId: string, orderId: string): Promise<Order> {
  return readOwnedDocument(getOrderReference(db, orderId), orderSchema, userId);
}

/** Returns the stored order if the order book cannot be read; polling brings the change later. */
async function refreshOrder(
  context: ServerContext,
  session: OrderSession,
  order: Order,
): Promise<Order> {
  await syncOrders(context, session).catch((error: unknown) => {
    if (!(error instanceof BrokerError)) throw error;
  });
  return readOwnedOrder(context, order.userId, order.id);
}

function requireBrokerOrderId(session: OrderSession, order: Order): string {
  if (!isOrderInAccount(order, session.account)) {
    throw new CallError(
      'conflict',
      'This order belongs to another broker account. Link that account, or use its own app.',
    );
  }
  if (order.brokerOrderId === null) {
    throw new CallError('conflict', 'Your broker hasn’t confirmed this order yet.');
  }
  return order.brokerOrderId;
}

/** Runs `sendChange` and returns the order as the broker then reports it. */
function changeOrder(
  context: ServerContext,
  order: Order,
  sendChange: (session: OrderSession, brokerOrderId: string) => Promise<void>,
  hasTakenEffect: (current: Order) => boolean,
): Promise<Order> {
  async function runChange(session: OrderSession): Promise<Order> {
    try {
      await sendChange(session, requireBrokerOrderId(session, order));
    } catch (error) {
      if (!isBrokerError(error, 'refused') && !isBrokerError(error, 'outcomeUnknown')) throw error;
      // The order can have ended first, or the change can have been made although its reply was lost.
      const current = await refreshOrder(context, session, order);
      if (current.isActive && !hasTakenEffect(current)) throw error;
      return current;
    }
    return refreshOrder(context, session, order);
  }
  return runWithOrderSession(context, order.userId, runChange, CHANGE_REQUEST_OPTIONS);
}

/** Needs no current plan. An order that has already ended is returned as it is. */
export async function cancelOrder(
  context: ServerContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  const order = await readOwnedOrder(context, userId, orderId);
  if (!order.isActive) return order;

  async function sendCancellation(session: OrderSession, brokerOrderId: string): Promise<void> {
    await session.broker.cancelOrder(session.access, brokerOrderId);
    await updateOrder(context.db, order, (current) =>
      applyCancelRequest(current, context.clock.now()),
    );
  }
  return changeOrder(context, order, sendCancellation, ({ status }) => status === 'cancelled');
}

/** With an expired plan, the quantity cannot grow. An order that has ended is returned as it is. */
export async function modifyOrder(
  context: ServerContext,
  userId: string,
  { orderId, qty, price }: CallRequest<typeof modifyOrderCall>,
): Promise<Order> {
  const order = await readOwnedOrder(context, userId, orderId);
  if (!order.isActive) return order;
  if (qty > order.qty && (await readPlan(context, userId)) === 'expired') {
    throw createExpiredPlanError();
  }

  async function sendModification(session: OrderSession, brokerOrderId: string): Promise<void> {
    if (!canModifyOrder(order)) {
      throw new CallError('conflict', 'This order can be changed only in your broker’s app.');
    }
    const instrument = session.master.getInstrument(order.instrumentId);
    const issue =
      findFilledQuantityIssue(qty, order.filledQty) ??
      findLotIssue(instrument, qty) ??
      findTickIssue(instrument, price);
    if (issue) throw new CallError('invalid', issue);
    if (order.isExit && qty > order.qty) {
      await requireBrokerPosition(context, userId, { ...order, qty: qty - order.qty });
    }
    const modification = { brokerOrderId, quantity: qty, limitPrice: price };
    await session.broker.modifyOrder(session.access, modification);
  }
  return changeOrder(
    context,
    order,
    sendModification,
    (current) => current.qty === qty && (price === null || current.price === price),
  );
}
