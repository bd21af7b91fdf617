import { isMarketOpen } from '@candlewright/core/calendar';
import { MINUTE_MS } from '@candlewright/core/market';

import { getSchedule, type Listing, type Market, roundToTick } from '../market';

import type { Account } from './account';
import { computeFunds, getFundsSegment } from './funds';
import {
  hasLimitPrice,
  hasTriggerPrice,
  type Order,
  OrderRefusal,
  type OrderRequest,
  type OrderTerms,
} from './order';
import { findHolding, findPosition, getOfferedQuantity, getOpeningQuantity } from './portfolio';

/** With regular hours: NSE 16:00 to 08:58, CDS 17:00 to 08:59, MCX from its close to 08:58. */
const AFTER_MARKET_WINDOWS = {
  NSE: { minutesAfterClose: 30, minutesBeforeOpen: 17 },
  CDS: { minutesAfterClose: 0, minutesBeforeOpen: 1 },
  MCX: { minutesAfterClose: 0, minutesBeforeOpen: 2 },
};

/** Throws an `OrderRefusal` for a request that never enters the order book. */
export function assertPlaceable(request: OrderRequest, now: number): void {
  const { listing, product, isAfterMarket } = request;
  if (listing.kind === 'index') refuseOrder('An index cannot be traded.');
  if (product === (listing.kind === 'stock' ? 'carryForward' : 'delivery')) {
    refuseOrder(`This product is not allowed on ${listing.exchange}.`);
  }
  assertValidTerms(listing, request);
  if (isAfterMarket && !isAfterMarketWindow(listing, now)) {
    throw new OrderRefusal('marketClosed', 'After market orders cannot be placed at this time.');
  }
  if (!isAfterMarket && !isMarketOpen(getSchedule(listing), now)) {
    throw new OrderRefusal(
      'marketClosed',
      'Markets are closed right now. Try placing an after market order (AMO).',
    );
  }
}

export function assertValidTerms(listing: Listing, terms: OrderTerms): void {
  const { tickSize, freezeQuantity, exchange } = listing;
  if (terms.quantity > freezeQuantity) {
    refuseOrder(`Quantity exceeds the exchange's freeze limit of ${freezeQuantity}.`);
  }
  if (exchange === 'MCX' && terms.validity === 'IOC') {
    refuseOrder('IOC orders are not allowed on MCX.');
  }
  if (hasLimitPrice(terms) && terms.price <= 0) refuseOrder('This order type needs a price.');
  if (hasTriggerPrice(terms) && terms.triggerPrice <= 0) {
    refuseOrder('This order type needs a trigger price.');
  }
  const isOffTick = (price: number): boolean => price > 0 && roundToTick(price, tickSize) !== price;
  if (isOffTick(terms.price) || isOffTick(terms.triggerPrice)) {
    refuseOrder(`The price must be a multiple of the tick size, ${tickSize}.`);
  }
}

function refuseOrder(message: string): never {
  throw new OrderRefusal('invalidOrder', message);
}

function isAfterMarketWindow({ exchange, symbol }: Listing, now: number): boolean {
  // The window does not move for a stock with a closing auction.
  const day = getSchedule({ exchange, symbol }).getDay(now);
  const { minutesAfterClose, minutesBeforeOpen } = AFTER_MARKET_WINDOWS[exchange];
  return (
    !day.isTradingDay ||
    now >= day.closeTime + minutesAfterClose * MINUTE_MS ||
    now < day.openTime - minutesBeforeOpen * MINUTE_MS
  );
}

/** Whether `request` would sell held shares that the user has not authorised at the depository. */
export function needsSaleAuthorisation(
  account: Account,
  { listing, side, product, quantity }: OrderRequest,
  now: number,
): boolean {
  if (account.hasDepositoryAuthority || listing.kind !== 'stock') return false;
  if (side !== 'sell' || product !== 'delivery') return false;
  const debitQuantity = getHoldingDebit(account, listing) + quantity;
  if (debitQuantity > getOpeningQuantity(findHolding(account, listing))) return false;
  const authorisation = account.saleAuthorisations.get(listing.isin);
  return (
    debitQuantity > (authorisation && now < authorisation.expiresAt ? authorisation.quantity : 0)
  );
}

/** Returns the shares that leave the holding if every unfinished delivery sale fills. */
function getHoldingDebit(account: Account, listing: Listing): number {
  const positionQuantity = findPosition(account, listing, 'delivery')?.quantity ?? 0;
  return getOfferedQuantity(account, listing) - positionQuantity;
}

/** Returns why the broker's risk system rejects `order`, which must be in `account.orders`. */
export function findRejectionReason(
  account: Account,
  order: Order,
  market: Market,
): string | undefined {
  return (
    findPriceRejection(order, market) ??
    findSquareOffRejection(account, order) ??
    findHoldingRejection(account, order) ??
    findFundsRejection(account, order, market)
  );
}

function findPriceRejection({ listing, state }: Order, market: Market): string | undefined {
  const quote = market.findQuote(listing);
  if (!quote) return 'This instrument has not traded yet.';
  const { lowerCircuit, upperCircuit } = quote;
  const isInBand = lowerCircuit <= state.price && state.price <= upperCircuit;
  if (!hasLimitPrice(state) || isInBand) return undefined;
  return `The price is outside the circuit limits. Enter a price from ${lowerCircuit} to ${upperCircuit}.`;
}

function findSquareOffRejection(account: Account, order: Order): string | undefined {
  const { listing, product, side, placedAt } = order;
  if (product !== 'intraday' || order.isAfterMarket) return undefined;
  const squareOffTime = getSchedule(listing).getDay(placedAt).squareOffTimes[account.broker];
  const positionQuantity = findPosition(account, listing, product)?.quantity ?? 0;
  const isExit = order.state.quantity <= (side === 'sell' ? positionQuantity : -positionQuantity);
  if (placedAt < squareOffTime || isExit) return undefined;
  return 'New intraday orders are not allowed after the square-off time.';
}

function findHoldingRejection(account: Account, order: Order): string | undefined {
  if (order.side !== 'sell' || order.product !== 'delivery') return undefined;
  const heldQuantity = getOpeningQuantity(findHolding(account, order.listing));
  if (getHoldingDebit(account, order.listing) <= heldQuantity) return undefined;
  return `Insufficient stock holding. Holding quantity: ${heldQuantity}. Check the orderbook for open sell orders.`;
}

function findFundsRejection(account: Account, order: Order, market: Market): string | undefined {
  const segment = getFundsSegment(order.listing);
  const otherOrders = account.orders.filter((other) => other !== order);
  const { available } = computeFunds(account, segment, market, otherOrders);
  const required = available - computeFunds(account, segment, market).available;
  if (required <= Math.max(0, available)) return undefined;
  return `Insufficient funds. Required margin is ${required.toFixed(2)} but available margin is ${available.toFixed(2)}.`;
}
