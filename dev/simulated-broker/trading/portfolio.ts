import type { Product, Side } from '@candlewright/core/market';
import { sumBy } from 'es-toolkit';

import type { Listing } from '../market';

import type { Account, Holding, Position, TradeTotals } from './account';
import { getUnfilledQuantity, isFinal } from './order';

export const NO_TRADES: Readonly<TradeTotals> = {
  buyQuantity: 0,
  buyValue: 0,
  sellQuantity: 0,
  sellValue: 0,
};

export function findPosition(
  account: Account,
  listing: Listing,
  product: Product,
): Position | undefined {
  return account.positions.find(
    (position) => position.listing.id === listing.id && position.product === product,
  );
}

export function findHolding(account: Account, listing: Listing): Holding | undefined {
  return account.holdings.find((holding) => holding.listing.id === listing.id);
}

export function getOrCreatePosition(
  account: Account,
  listing: Listing,
  product: Product,
): Position {
  const existingPosition = findPosition(account, listing, product);
  if (existingPosition) return existingPosition;
  const position = {
    listing,
    product,
    quantity: 0,
    averagePrice: 0,
    realisedProfit: 0,
    overnight: NO_TRADES,
    today: NO_TRADES,
  };
  account.positions.push(position);
  return position;
}

export function applyTrade(position: Position, side: Side, quantity: number, price: number): void {
  const direction = side === 'buy' ? 1 : -1;
  const heldQuantity = Math.abs(position.quantity);
  if (position.quantity * direction >= 0) {
    position.averagePrice =
      (heldQuantity * position.averagePrice + quantity * price) / (heldQuantity + quantity);
  } else {
    const profitPerUnit = (position.averagePrice - price) * direction * position.listing.multiplier;
    position.realisedProfit += Math.min(quantity, heldQuantity) * profitPerUnit;
    if (quantity === heldQuantity) position.averagePrice = 0;
    if (quantity > heldQuantity) position.averagePrice = price;
  }
  position.quantity += direction * quantity;
  position.today = addTotals(
    position.today,
    createTotals(position.listing, direction * quantity, price),
  );
}

/** Returns the totals of one trade. `signedQuantity` is negative for a sale. */
export function createTotals(listing: Listing, signedQuantity: number, price: number): TradeTotals {
  const quantity = Math.abs(signedQuantity);
  const value = quantity * price * listing.multiplier;
  return signedQuantity > 0
    ? { ...NO_TRADES, buyQuantity: quantity, buyValue: value }
    : { ...NO_TRADES, sellQuantity: quantity, sellValue: value };
}

export function addTotals(left: TradeTotals, right: TradeTotals): TradeTotals {
  return {
    buyQuantity: left.buyQuantity + right.buyQuantity,
    buyValue: left.buyValue + right.buyValue,
    sellQuantity: left.sellQuantity + right.sellQuantity,
    sellValue: left.sellValue + right.sellValue,
  };
}

/** A side without trades has the price 0. */
export function getAveragePrices(totals: TradeTotals, multiplier: number): Record<Side, number> {
  return {
    buy: totals.buyQuantity && totals.buyValue / totals.buyQuantity / multiplier,
    sell: totals.sellQuantity && totals.sellValue / totals.sellQuantity / multiplier,
  };
}

export function getProfit(totals: TradeTotals, lastPrice: number, multiplier: number): number {
  const openValue = (totals.buyQuantity - totals.sellQuantity) * lastPrice * multiplier;
  return totals.sellValue - totals.buyValue + openValue;
}

/** Returns the shares held at the start of the day. */
export function getOpeningQuantity(holding: Holding | undefined): number {
  return holding ? holding.settledQuantity + holding.t1Quantity : 0;
}

/** Returns the shares sold out of the holding today. */
export function getSoldQuantity(account: Account, listing: Listing): number {
  return Math.max(0, -(findPosition(account, listing, 'delivery')?.quantity ?? 0));
}

/** Returns the shares that unfinished delivery orders are still to sell. */
export function getOfferedQuantity(account: Account, listing: Listing): number {
  const sellOrders = account.orders.filter(
    (order) =>
      !isFinal(order.state) &&
      order.listing.id === listing.id &&
      order.product === 'delivery' &&
      order.side === 'sell',
  );
  return sumBy(sellOrders, (order) => getUnfilledQuantity(order.state));
}
