import { findFuturesContract, getTradingRestriction } from '@candlewright/core/brokers';
import type { BrokerId } from '@candlewright/core/market';

import type { OrderModification, OrderRequest } from './broker';
import { BrokerError } from './broker-error';

const TAG_PATTERN = /^[A-Za-z0-9]{1,20}$/;

/** The finest tick is ₹0.0025. Rounding to it removes float error, which brokers reject. */
export const PRICE_DECIMALS = 4;

/** Throws a `refused` error for an order that must not reach the broker. */
export function assertOrderAllowed(brokerId: BrokerId, request: OrderRequest): void {
  const reason =
    getTradingRestriction(brokerId, request.instrument) ??
    validateAmounts(request) ??
    validateContractTerms(request);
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
  if (!Number.isSafeInteger(quantity) || quantity < 1) {
    return 'The quantity must be a whole number, 1 or more.';
  }
  if (limitPrice !== null && !(Number.isFinite(limitPrice) && limitPrice > 0)) {
    return 'The limit price must be above zero.';
  }
  return null;
}

function validateContractTerms({ instrument, product, quantity }: OrderRequest): string | null {
  if (instrument.type === 'equity') {
    return product === 'carryForward' ? 'A stock is held overnight as delivery.' : null;
  }
  if (product === 'delivery') return 'A future is held overnight as carry-forward.';

  const maxLots = findFuturesContract(instrument.symbol)?.maxLotsPerOrder ?? Infinity;
  return quantity > maxLots
    ? `The exchange takes at most ${maxLots} lots of ${instrument.symbol} in one order.`
    : null;
}
