import type { Product, Side } from '@candlewright/core/market';
import { round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { Listing } from '../market';

export type OrderType = 'market' | 'limit' | 'stopMarket' | 'stopLimit';

export type OrderStatus =
  | 'received'
  | 'afterMarketReceived'
  | 'validationPending'
  | 'openPending'
  | 'open'
  | 'triggerPending'
  | 'modifyPending'
  | 'modified'
  | 'cancelPending'
  | 'complete'
  | 'rejected'
  | 'cancelled';

/** What happens to an order in place of ordinary matching. */
export const orderOutcomeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reject'), reason: z.string() }),
  /** Fills `quantity` and keeps the rest open until released. */
  z.object({ kind: z.literal('partialFill'), quantity: z.int().positive() }),
  z.object({ kind: z.literal('holdPending') }),
  z.object({ kind: z.literal('holdOpen') }),
  /** Stays open; a cancel request is accepted but loses to a fill. */
  z.object({ kind: z.literal('fillOnCancel') }),
]);
export type OrderOutcome = z.infer<typeof orderOutcomeSchema>;

/** The fields of an order that a modification can change. An unused price is 0. */
export interface OrderTerms {
  type: OrderType;
  /** Shares, or lots of a future. */
  quantity: number;
  price: number;
  triggerPrice: number;
  validity: 'DAY' | 'IOC';
}

export interface OrderRequest extends OrderTerms {
  listing: Listing;
  side: Side;
  product: Product;
  isAfterMarket: boolean;
  /** True for an order from the broker's own app, for which no postback is sent. */
  isExternal: boolean;
  tag: string | null;
}

/** One row of an order's history. */
export interface OrderState extends OrderTerms {
  status: OrderStatus;
  statusMessage: string | null;
  filledQuantity: number;
  averagePrice: number;
  /** Null until the order reaches the exchange. */
  exchangeOrderId: string | null;
  updatedAt: number;
}

export interface Fill {
  id: string;
  quantity: number;
  price: number;
  time: number;
}

export interface Order extends Omit<OrderRequest, keyof OrderTerms> {
  id: string;
  placedAt: number;
  /** By the system clock, so that an order leaves `received` under a frozen clock too. */
  receivedAt: number;
  state: OrderState;
  /** Oldest first; ends with `state`. */
  history: OrderState[];
  fills: Fill[];
  outcome: OrderOutcome | undefined;
}

export type RefusalReason =
  | 'invalidOrder'
  | 'marketClosed'
  | 'authorisationRequired'
  | 'orderNotFound'
  | 'notCancellable'
  | 'notModifiable';

/** A request that the broker refuses in its reply, leaving the order book unchanged. */
export class OrderRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
  }
}

export function isFinal({ status }: OrderState): boolean {
  return status === 'complete' || status === 'rejected' || status === 'cancelled';
}

export function hasLimitPrice({ type }: OrderTerms): boolean {
  return type === 'limit' || type === 'stopLimit';
}

export function hasTriggerPrice({ type }: OrderTerms): boolean {
  return type === 'stopMarket' || type === 'stopLimit';
}

export function getUnfilledQuantity(state: OrderState): number {
  return state.quantity - state.filledQuantity;
}

export function getAveragePrice(fills: readonly Fill[]): number {
  const value = sumBy(fills, (fill) => fill.quantity * fill.price);
  return round(value / sumBy(fills, (fill) => fill.quantity), 4);
}
