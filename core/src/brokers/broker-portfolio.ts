import { z } from 'zod';

import { brokerProductSchema, instrumentReferenceSchema } from './broker-order';

export const brokerPositionSchema = instrumentReferenceSchema.extend({
  product: brokerProductSchema,
  /**
   * Shares or lots. Negative when short, 0 when closed today. A negative `delivery` position is no
   * short: it records holdings sold today, and there is nothing to exit.
   */
  quantity: z.number(),
  /** Rupees gained per unit of `quantity` when the price rises ₹1; null if the unit is unconfirmed. */
  multiplier: z.number().nullable(),
  averagePrice: z.number().nullable(),
  lastPrice: z.number().nullable(),
  /** Realised plus unrealised, in rupees, at `lastPrice`. */
  pnl: z.number(),
});
export type BrokerPosition = z.infer<typeof brokerPositionSchema>;

export const brokerHoldingSchema = instrumentReferenceSchema.extend({
  isin: z.string(),
  /** Every share still owned, including unsettled, pledged and margin-funded ones. */
  quantity: z.number(),
  unsettledQuantity: z.number(),
  /** What delivery orders can sell. Open sell orders are not deducted. */
  sellableQuantity: z.number(),
  /** Null when the broker does not know the cost, as for transferred shares. */
  averagePrice: z.number().nullable(),
  lastPrice: z.number().nullable(),
  previousClose: z.number().nullable(),
});
export type BrokerHolding = z.infer<typeof brokerHoldingSchema>;

/** In rupees. `available` is free margin, which includes pledged collateral. */
const segmentFundsSchema = z.object({ available: z.number(), used: z.number() });

/** `equity` also funds currency futures. A segment that the account lacks is null. */
export const fundsSchema = z.object({
  equity: segmentFundsSchema.nullable(),
  commodity: segmentFundsSchema.nullable(),
});
export type Funds = z.infer<typeof fundsSchema>;

/** Returns the P&L at `price`, or the broker's own figure if the position cannot be repriced. */
export function calculatePositionPnl(position: BrokerPosition, price: number): number {
  const { pnl, quantity, multiplier, lastPrice } = position;
  if (multiplier === null || lastPrice === null) return pnl;
  return pnl + (price - lastPrice) * quantity * multiplier;
}

/** Returns the unrealised P&L at `price`, or null if the cost or the price is unknown. */
export function calculateHoldingPnl(holding: BrokerHolding, price: number | null): number | null {
  if (holding.averagePrice === null || price === null) return null;
  return (price - holding.averagePrice) * holding.quantity;
}
