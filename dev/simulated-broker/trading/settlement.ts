import { getNextTradingDay } from '@candlewright/core/calendar';
import { DAY_MS, getDayStart } from '@candlewright/core/market';

import { getSchedule, type Market, type StockListing } from '../market';

import type { Account, Position } from './account';
import { getFundsSegment } from './funds';
import { applyTrade, createTotals, findHolding, getOpeningQuantity, NO_TRADES } from './portfolio';

/** Carries the account's cash, positions and holdings over to the day of `now`. */
export function settleAccount(account: Account, market: Market, now: number): void {
  const dayStart = getDayStart(now);
  if (dayStart <= account.dayStart) return;
  const schedule = getSchedule({ exchange: 'NSE' });

  if (schedule.getDay(account.dayStart).isTradingDay) settleT1Shares(account);
  for (const position of account.positions) settlePosition(account, position, market, dayStart);
  if (getNextTradingDay(schedule, account.dayStart).closeTime < dayStart) settleT1Shares(account);

  account.holdings = account.holdings.filter((holding) => getOpeningQuantity(holding) > 0);
  account.positions = account.positions
    .filter(({ product, quantity }) => product === 'carryForward' && quantity !== 0)
    .map((position) => ({
      ...position,
      realisedProfit: 0,
      overnight: createTotals(position.listing, position.quantity, position.averagePrice),
      today: NO_TRADES,
    }));
  account.dayStart = dayStart;
}

function settleT1Shares(account: Account): void {
  for (const holding of account.holdings) {
    holding.settledQuantity += holding.t1Quantity;
    holding.t1Quantity = 0;
  }
}

function settlePosition(
  account: Account,
  position: Position,
  market: Market,
  dayStart: number,
): void {
  const { listing, product } = position;
  if (product === 'intraday') {
    closeAtDayEnd(position, market, account.dayStart);
  } else if (listing.kind === 'future' && listing.expiryTime < dayStart) {
    closeAtDayEnd(position, market, listing.expiryTime);
  } else if (listing.kind === 'stock') {
    deliverShares(account, listing, position);
  }
  account.cash[getFundsSegment(listing)] += position.realisedProfit;
}

function closeAtDayEnd(position: Position, market: Market, dayStart: number): void {
  const { listing, quantity, averagePrice } = position;
  if (quantity === 0) return;
  const dayBar = market
    .getBars({ listing, interval: 'day', startTime: dayStart, endTime: dayStart + DAY_MS })
    .at(0);
  const side = quantity > 0 ? 'sell' : 'buy';
  applyTrade(position, side, Math.abs(quantity), dayBar?.close ?? averagePrice);
}

function deliverShares(account: Account, listing: StockListing, position: Position): void {
  const { quantity, averagePrice } = position;
  account.cash.equity -= quantity * averagePrice;
  const holding = findHolding(account, listing);
  if (!holding) {
    account.holdings.push({ listing, settledQuantity: 0, t1Quantity: quantity, averagePrice });
  } else if (quantity > 0) {
    const heldQuantity = getOpeningQuantity(holding);
    holding.averagePrice =
      (heldQuantity * holding.averagePrice + quantity * averagePrice) / (heldQuantity + quantity);
    holding.t1Quantity += quantity;
  } else {
    holding.settledQuantity += quantity;
  }
}
