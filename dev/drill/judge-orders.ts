import type { Order } from '@candlewright/core/orders';
import { countBy } from 'es-toolkit';

import type { AccountRecord, OrderRecord } from '../simulated-broker/control/commands';

export interface Verdict {
  /** Tickets that reached the broker more than once, whether or not it accepted them. */
  duplicated: number;
  /** Orders at the broker that the app does not know as its own. */
  lost: number;
  /** Orders whose status or filled quantity in the app is not the broker's. */
  mismatched: number;
}

type AppOrder = Pick<Order, 'brokerOrderId' | 'isExternal' | 'status' | 'filledQty'>;
type BookOrder = Pick<OrderRecord, 'orderId' | 'status' | 'filledQuantity'>;

function matchesBook(order: AppOrder, bookOrder: BookOrder | undefined): boolean {
  if (!bookOrder) return order.status === 'rejected' && order.filledQty === 0;
  return order.status === bookOrder.status && order.filledQty === bookOrder.filledQuantity;
}

/** Compares one account's records at the broker with its user's orders in the app. */
export function judgeOrders(
  book: Pick<AccountRecord, 'placements'> & { orders: BookOrder[] },
  appOrders: readonly AppOrder[],
): Verdict {
  const requestCounts = Object.values(countBy(book.placements, ({ tag }) => String(tag)));
  const bookOrders = new Map(book.orders.map((order) => [order.orderId, order]));
  const knownOrderIds = new Set(
    appOrders.filter((order) => !order.isExternal).map((order) => order.brokerOrderId),
  );
  return {
    duplicated: requestCounts.filter((count) => count > 1).length,
    lost: book.orders.filter(({ orderId }) => !knownOrderIds.has(orderId)).length,
    mismatched: appOrders.filter(
      (order) => !matchesBook(order, bookOrders.get(order.brokerOrderId ?? '')),
    ).length,
  };
}
