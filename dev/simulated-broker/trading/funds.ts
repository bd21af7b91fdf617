import type { Product } from '@candlewright/core/market';
import { groupBy, round, sumBy } from 'es-toolkit';

import type { Listing, Market } from '../market';

import type { Account, FundsSegment, Position } from './account';
import { getUnfilledQuantity, isFinal, type Order } from './order';
import { findPosition } from './portfolio';

/** The share of a leveraged position's value that the broker blocks. */
const MARGIN_RATES = { NSE: 0.2, CDS: 0.025, MCX: 0.12 };

export interface Funds {
  openingBalance: number;
  usedMargin: number;
  realisedProfit: number;
  available: number;
}

export function getFundsSegment(listing: Listing): FundsSegment {
  return listing.exchange === 'MCX' ? 'commodity' : 'equity';
}

/** `orders` are those whose unfilled quantity blocks margin. */
export function computeFunds(
  account: Account,
  segment: FundsSegment,
  market: Market,
  orders: readonly Order[] = account.orders,
): Funds {
  const positions = account.positions.filter(({ listing }) => getFundsSegment(listing) === segment);
  const orderGroups = groupBy(
    orders.filter((order) => !isFinal(order.state) && getFundsSegment(order.listing) === segment),
    (order) => `${order.listing.id} ${order.product} ${order.side}`,
  );
  const usedMargin =
    sumBy(positions, getPositionMargin) +
    sumBy(Object.values(orderGroups), (group) => getOrderMargin(account, group, market));
  const realisedProfit = sumBy(positions, (position) => position.realisedProfit);
  const openingBalance = account.cash[segment];
  return {
    openingBalance: round(openingBalance, 2),
    usedMargin: round(usedMargin, 2),
    realisedProfit: round(realisedProfit, 2),
    available: round(openingBalance + realisedProfit - usedMargin, 2),
  };
}

function getMarginPerUnit(listing: Listing, product: Product, price: number): number {
  return price * listing.multiplier * (product === 'delivery' ? 1 : MARGIN_RATES[listing.exchange]);
}

/** Negative for holdings sold today, whose proceeds can be spent at once. */
function getPositionMargin({ listing, product, quantity, averagePrice }: Position): number {
  const marginQuantity = product === 'delivery' ? quantity : Math.abs(quantity);
  return marginQuantity * getMarginPerUnit(listing, product, averagePrice);
}

/** `orders` share an instrument, product and side. What closes a position needs no margin. */
function getOrderMargin(account: Account, orders: Order[], market: Market): number {
  const [{ listing, product, side }] = orders;
  if (product === 'delivery' && side === 'sell') return 0;
  const positionQuantity = findPosition(account, listing, product)?.quantity ?? 0;
  const oppositeQuantity = side === 'buy' ? -positionQuantity : positionQuantity;
  let closableQuantity = product === 'delivery' ? 0 : Math.max(0, oppositeQuantity);
  let margin = 0;
  for (const { state } of orders) {
    const closingQuantity = Math.min(closableQuantity, getUnfilledQuantity(state));
    const openingQuantity = getUnfilledQuantity(state) - closingQuantity;
    const price = state.price || market.getLastPrice(listing);
    margin += openingQuantity * getMarginPerUnit(listing, product, price);
    closableQuantity -= closingQuantity;
  }
  return margin;
}
