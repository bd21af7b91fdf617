import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { instrumentIdSchema, productSchema, sideSchema } from '../market';

import { getWorkingQuantity, type Order } from './order';
import type { Ticket } from './ticket';

/** The fields of `signals/{signalId}` that placing an order reads and writes. */
export const orderableSignalSchema = z.object({
  userId: z.string(),
  deploymentId: z.string(),
  mode: z.enum(['live', 'paper']),
  /** Only an exit signal has one. */
  entrySignalId: z.string().optional(),
  instrumentId: instrumentIdSchema,
  side: sideSchema,
  product: productSchema,
  /** True on an entry signal whose trade has ended. Always false on an exit signal. */
  hasTradeEnded: z.boolean(),
  /** Set with the signal's first order, whatever becomes of that order. */
  acted: z.boolean(),
  /** The signal's latest order. */
  orderId: z.string().optional(),
});
type OrderableSignal = z.infer<typeof orderableSignalSchema>;

/** A signal has at most one order for which this is true. */
export function isStandingOrder({ status }: Order): boolean {
  return status !== 'rejected' && status !== 'cancelled';
}

/** False only for an order that is known to have ended unfilled. */
export function mayHaveFills(order: Order): boolean {
  return order.filledQty > 0 || isStandingOrder(order);
}

/** Returns the user-facing reason why `signal` cannot give the live order in `ticket`, or null. */
export function findSignalIssue(signal: OrderableSignal, ticket: Ticket): string | null {
  if (signal.mode === 'paper') return 'A paper alert can’t place a real order.';
  if (signal.hasTradeEnded) return 'This alert’s trade has already ended.';
  const matchesSignal =
    ticket.instrumentId === signal.instrumentId &&
    ticket.side === signal.side &&
    ticket.product === signal.product &&
    ticket.isExit === (signal.entrySignalId !== undefined);
  return matchesSignal ? null : 'An order from an alert keeps its instrument, side and product.';
}

export interface SignalOrderSummary {
  /** Includes the fills of orders that were then cancelled. */
  filledQty: number;
  /** What can still fill. */
  workingQty: number;
  /** While there is one, the signal takes no other order. */
  standingOrder: Order | undefined;
}

/** `orders` can hold the orders of other signals too. */
export function summarizeSignalOrders(
  orders: readonly Order[],
  signalId: string,
): SignalOrderSummary {
  const signalOrders = orders.filter((order) => order.signalId === signalId);
  return {
    filledQty: sumBy(signalOrders, (order) => order.filledQty),
    workingQty: sumBy(signalOrders, getWorkingQuantity),
    standingOrder: signalOrders.find(isStandingOrder),
  };
}
