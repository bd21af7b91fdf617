import type { PushPayload } from '@candlewright/core/notifications';
import type { Order } from '@candlewright/core/orders';

import { notifyUser } from '../notifications';
import type { ServerContext } from '../platform';

import { type OrderTransition, updateOrder } from './order-store';

/** The broker reports fills itself, but cannot report these two outcomes. */
function buildOutcomeNotification(order: Order): PushPayload | null {
  const subject = `${order.side} order for ${order.symbol}`;
  const path = `/orders?orderId=${encodeURIComponent(order.id)}`;
  if (order.placement === 'notPlaced') {
    return {
      title: 'Order not placed',
      body: `Your broker has no record of your ${subject}.`,
      path,
    };
  }
  if (order.placement === 'unresolved' && !order.isExternal) {
    const body = `We couldn’t confirm what happened to your ${subject}.`;
    return { title: 'Check with your broker', body, path };
  }
  return null;
}

/** Applies a transition that no waiting caller reports to the user. */
export async function settleOrder(
  context: ServerContext,
  order: Order,
  transition: OrderTransition,
): Promise<void> {
  if (transition(order) === order) return;
  const update = await updateOrder(context.db, order, transition);
  const notification = update.hasChanged && buildOutcomeNotification(update.order);
  if (notification) await notifyUser(context, order.userId, notification);
}
