import { z } from 'zod';

import { instrumentIdSchema, productSchema, sideSchema } from '../market';

export const orderTypeSchema = z.enum(['market', 'limit']);
export type OrderType = z.infer<typeof orderTypeSchema>;

export const orderStatusSchema = z.enum(['pending', 'open', 'complete', 'rejected', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** Identifies the instrument of an order, a position or a holding. */
export const instrumentReferenceSchema = z.object({
  /** Null for an instrument that the app does not list, such as an option: not tradable here. */
  instrumentId: instrumentIdSchema.nullable(),
  /** As the broker spells them. For display only. */
  brokerSymbol: z.string(),
  brokerExchange: z.string(),
});
export type InstrumentReference = z.infer<typeof instrumentReferenceSchema>;

/** `other` is a product that the app does not trade, such as margin funding or a cover order. */
export const brokerProductSchema = z.enum([...productSchema.options, 'other']);
export type BrokerProduct = z.infer<typeof brokerProductSchema>;

/** Quantities count shares, or lots of a future. */
export const brokerOrderSchema = instrumentReferenceSchema.extend({
  brokerOrderId: z.string(),
  tag: z.string().nullable(),
  side: sideSchema,
  /** A protected market order can read back as `limit`. `other` covers stop-loss orders. */
  type: z.enum([...orderTypeSchema.options, 'other']),
  product: brokerProductSchema,
  quantity: z.number(),
  limitPrice: z.number().nullable(),
  isAfterMarket: z.boolean(),
  status: orderStatusSchema,
  /** Open and cancelled orders can be partly filled. */
  filledQuantity: z.number(),
  averagePrice: z.number().nullable(),
  /** The broker's explanation of the status, verbatim. */
  reason: z.string().nullable(),
  /** True for a sale that was accepted, then rejected for lack of the depository's authorisation. */
  needsAuthorisation: z.boolean(),
  /** The broker's timestamp, which a modification can move. Null if it is unreadable. */
  time: z.number().nullable(),
});
export type BrokerOrder = z.infer<typeof brokerOrderSchema>;

export function isFinalOrderStatus(status: OrderStatus): boolean {
  return status === 'complete' || status === 'rejected' || status === 'cancelled';
}
