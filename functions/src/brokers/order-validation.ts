import { getTradingRestriction } from '@candlewright/core/brokers';
import type { BrokerId } from '@candlewright/core/market';
import { findLotIssue, findProductIssue, ticketSchema } from '@candlewright/core/orders';

import type { OrderModification, OrderRequest } from './broker';
import { BrokerError } from './broker-error';

const TAG_PATTERN = /^[A-Za-z0-9]{1,20}$/;
const amountsSchema = ticketSchema.pick({ qty: true, price: true });

/** The finest tick is ₹0.0025. Rounding to it removes float error, which brokers reject. */
export const PRICE_DECIMALS = 4;

/** Throws a `refused` error for an order that must not reach the broker. */
export function assertOrderAllowed(brokerId: BrokerId, request: OrderRequest): void {
  const reason =
    getTradingRestriction(brokerId, request.instrument) ??
    validateAmounts(request) ??
    findProductIssue(request.instrument, request.product) ??
    findLotIssue(request.instrument, request.quantity);
  if (reason) throw new BrokerError('refused', reason);

  // An order whose tag the broker altered could not be found after a timeout.
  if (!TAG_PATTERN.test(request.tag)) {
    const detail = `tag "${request.tag}" does not match ${TAG_PATTERN}`;
    throw new BrokerError('refused', 'This order couldn’t be sent.', detail);
  }
}

/** Returns the limit price of `order` after `modification`, or throws a `refused` error. */
export function resolveModifiedPrice(
  order: { order_type: string; price: number | null },
  modification: OrderModification,
): number | null {
  // A limit order without a price fails validation instead of becoming a market order.
  const currentLimitPrice = order.order_type === 'LIMIT' ? (order.price ?? 0) : null;
  const limitPrice = modification.limitPrice ?? currentLimitPrice;
  const reason = ['MARKET', 'LIMIT'].includes(order.order_type)
    ? validateAmounts({ ...modification, limitPrice })
    : 'Only market and limit orders can be changed here. Use your broker’s app.';
  if (reason) throw new BrokerError('refused', reason);
  return limitPrice;
}

function validateAmounts({
  quantity,
  limitPrice,
}: OrderRequest | OrderModification): string | null {
  const { error } = amountsSchema.safeParse({ qty: quantity, price: limitPrice });
  return error?.issues[0].message ?? null;
}
