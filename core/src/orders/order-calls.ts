import { z } from 'zod';

import { defineCall } from '../calls';
import { documentIdSchema } from '../storage';

import { orderSchema } from './order';
import { ticketSchema } from './ticket';

const placementResultSchema = z.object({
  order: orderSchema,
  /** True if `order` was looked up by the ticket's key, so that its terms can be earlier ones. */
  isRepeat: z.boolean(),
});
export type PlacementResult = z.infer<typeof placementResultSchema>;

/** Idempotent by the ticket's `key`. A broker's rejection is an order, not an error. */
export const placeOrderCall = defineCall({
  name: 'placeOrder',
  request: ticketSchema,
  response: placementResultSchema,
});

/** `qty` is the new total, including what has filled. A null `price` keeps the type and price. */
export const modifyOrderCall = defineCall({
  name: 'modifyOrder',
  request: ticketSchema.pick({ qty: true, price: true }).extend({ orderId: documentIdSchema }),
  response: z.object({ order: orderSchema }),
});

/** The returned order is complete if a fill came first. */
export const cancelOrderCall = defineCall({
  name: 'cancelOrder',
  request: z.object({ orderId: documentIdSchema }),
  response: z.object({ order: orderSchema }),
});

/** Updates the caller's order documents from the broker's order book. */
export const syncOrdersCall = defineCall({
  name: 'syncOrders',
  request: z.object({}),
  response: z.object({ asOf: z.number() }),
});
