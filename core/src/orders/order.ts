import { z } from 'zod';

import {
  brokerOrderSchema,
  brokerProductSchema,
  orderStatusSchema,
  type OrderType,
} from '../brokers';
import {
  brokerIdSchema,
  type InstrumentId,
  instrumentIdSchema,
  type Product,
  sideSchema,
} from '../market';

import { ticketSchema } from './ticket';

/** Whether the order reached the broker, which `status` alone cannot express. */
const placementSchema = z.enum([
  /** Recorded and possibly sent, but not acknowledged. It is never sent again. */
  'unconfirmed',
  /** `status` is the broker's own. Paper orders are always confirmed. */
  'confirmed',
  /** The broker has no such order. `status` is `rejected`. */
  'notPlaced',
  /** The outcome can no longer be read from the broker. `status` is the last one known. */
  'unresolved',
]);

const orderStateSchema = z.enum([
  ...orderStatusSchema.options,
  ...placementSchema.exclude(['confirmed']).options,
  'partlyFilled',
]);
export type OrderState = z.infer<typeof orderStateSchema>;

/** Quantities count shares, or lots of a future. */
const orderAmountsSchema = z.object({
  qty: z.number(),
  /** The limit price; null for a market order. */
  price: z.number().nullable(),
  filledQty: z.number(),
  avgPrice: z.number().nullable(),
});

const orderEventSchema = orderAmountsSchema.extend({
  kind: z.enum([...orderStateSchema.options, 'submitted', 'modified', 'cancelRequested']),
  /** When the server learned of the event. */
  time: z.number(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

/** The document `orders/{id}`. */
export const orderSchema = orderAmountsSchema.extend({
  id: z.string(),
  userId: z.string(),
  paper: z.boolean(),
  /** Null for a paper order. */
  account: z.object({ broker: brokerIdSchema, brokerUserId: z.string() }).nullable(),
  brokerOrderId: z.string().nullable(),
  /** True for an order that was placed outside the app. */
  isExternal: z.boolean(),
  isExit: ticketSchema.shape.isExit,
  signalId: z.string().nullable(),
  /** Null for an instrument that the app does not list. */
  instrumentId: instrumentIdSchema.nullable(),
  /** For display. */
  symbol: z.string(),
  side: sideSchema,
  type: brokerOrderSchema.shape.type,
  product: brokerProductSchema,
  isAfterMarket: z.boolean(),
  placement: placementSchema,
  status: orderStatusSchema,
  /** Whether the outcome is still awaited. Derived, and stored for queries. */
  isActive: z.boolean(),
  /** For a confirmed order, the broker's text verbatim. */
  reason: z.string().nullable(),
  /** True for a sale rejected for lack of the depository's authorisation. */
  needsAuthorisation: z.boolean(),
  placedAt: z.number(),
  updatedAt: z.number(),
  /** When the order book that last changed this order was requested. */
  bookReadAt: z.number().nullable(),
  /** Midnight after the order's trading day, when it leaves the broker's order book. */
  bookEndsAt: z.number(),
  /** Oldest first. */
  timeline: z.array(orderEventSchema),
});
export type Order = z.infer<typeof orderSchema>;
export type BrokerAccount = NonNullable<Order['account']>;

/** `key` is a ticket's key, or another value that is unique among the user's orders. */
export function buildOrderId(userId: string, key: string): string {
  return `${userId}_${key}`;
}

/** Returns the one state that the user sees. */
export function getOrderState({ placement, status, filledQty }: Order): OrderState {
  if (placement !== 'confirmed') return placement;
  return status === 'open' && filledQty > 0 ? 'partlyFilled' : status;
}

/** Returns the quantity that can still fill. */
export function getWorkingQuantity({ isActive, qty, filledQty }: Order): number {
  return isActive ? qty - filledQty : 0;
}

export function isOrderInAccount({ account }: Order, other: BrokerAccount): boolean {
  return account?.broker === other.broker && account.brokerUserId === other.brokerUserId;
}

export function canCancelOrder(order: Order): boolean {
  return order.isActive && order.brokerOrderId !== null;
}

export type ModifiableOrder = Order & {
  instrumentId: InstrumentId;
  type: OrderType;
  product: Product;
};

export function canModifyOrder(order: Order): order is ModifiableOrder {
  const isSupported =
    order.instrumentId !== null && order.type !== 'other' && order.product !== 'other';
  return isSupported && canCancelOrder(order);
}
