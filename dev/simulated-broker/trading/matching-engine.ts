import { getNextOpenTime } from '@candlewright/core/calendar';
import { type Clock, MINUTE_MS } from '@candlewright/core/market';

import { getSchedule, type Market } from '../market';

import type { Account } from './account';
import {
  getAveragePrice,
  getUnfilledQuantity,
  hasLimitPrice,
  hasTriggerPrice,
  isFinal,
  type Order,
  type OrderState,
} from './order';
import { applyTrade, getOrCreatePosition } from './portfolio';
import { settleAccount } from './settlement';

const FIRST_EXCHANGE_ORDER_ID = 1_100_000_000_000_000;
const FIRST_TRADE_ID = 50_000_000;

export interface MatchingOptions {
  market: Market;
  clock: Clock;
  /** How long an order stays pending before it reaches the exchange. */
  orderLatencyMs: number;
  onOrderUpdate: (account: Account, order: Order) => void;
}

interface PricePoint {
  price: number;
  time: number;
}

/** Moves orders through their states as the clock and the prices move. */
export class MatchingEngine {
  private exchangeOrderCount = 0;
  private tradeCount = 0;

  constructor(private readonly options: MatchingOptions) {}

  updateOrder(account: Account, order: Order, changes: Partial<OrderState>): void {
    order.state = { ...order.state, updatedAt: this.options.clock.now(), ...changes };
    order.history.push(order.state);
    this.options.onOrderUpdate(account, order);
  }

  /** Applies all that has happened to `order` since its last update, also after a clock jump. */
  advanceOrder(account: Account, order: Order): void {
    if (order.state.exchangeOrderId === null) this.submitWhenDue(account, order);
    if (order.state.status === 'triggerPending') this.matchTrigger(account, order);
    if (order.state.status === 'open' && !order.outcome) this.matchRestingOrder(account, order);

    const isAtExchange = order.state.exchangeOrderId !== null && !isFinal(order.state);
    const closeTime = getCloseTime(order);
    if (isAtExchange && this.options.clock.now() >= closeTime) {
      this.updateOrder(account, order, { status: 'cancelled', updatedAt: closeTime });
    }
  }

  /** Opens `order` at `time`, and fills it at the market price if its limit allows. */
  openOrder(account: Account, order: Order, time: number): void {
    const status = hasTriggerPrice(order.state) ? 'triggerPending' : 'open';
    const exchangeOrderId =
      order.state.exchangeOrderId ?? String(FIRST_EXCHANGE_ORDER_ID + ++this.exchangeOrderCount);
    this.updateOrder(account, order, { status, exchangeOrderId, updatedAt: time });
    if (status === 'open' && !order.outcome) this.matchAtMarket(account, order, time);
  }

  matchAtMarket(account: Account, order: Order, time: number): void {
    const price = this.getPriceAt(order, time);
    if (isWithinLimit(order, price)) this.fillOrder(account, order, { price, time });
  }

  /** Fills up to `quantity` at the market price, or at the order's limit if that is better. */
  forceFill(account: Account, order: Order, quantity: number, time: number): void {
    const marketPrice = this.getPriceAt(order, time);
    const price = isWithinLimit(order, marketPrice) ? marketPrice : order.state.price;
    this.fillOrder(account, order, { price, time }, quantity);
  }

  private submitWhenDue(account: Account, order: Order): void {
    const { outcome } = order;
    const time = this.findSubmissionTime(order);
    if (time === undefined || outcome?.kind === 'holdPending') return;

    this.updateOrder(account, order, { status: 'validationPending', updatedAt: time });
    if (outcome?.kind === 'reject') {
      const statusMessage = outcome.reason;
      this.updateOrder(account, order, { status: 'rejected', statusMessage, updatedAt: time });
      return;
    }
    this.updateOrder(account, order, { status: 'openPending', updatedAt: time });
    this.openOrder(account, order, time);
    if (outcome?.kind === 'partialFill') this.forceFill(account, order, outcome.quantity, time);
    if (order.state.validity === 'IOC' && !isFinal(order.state)) {
      this.updateOrder(account, order, { status: 'cancelled', updatedAt: time });
    }
  }

  /** Returns undefined while `order` is still to wait. A rejection does not wait for the open. */
  private findSubmissionTime(order: Order): number | undefined {
    const { clock, orderLatencyMs } = this.options;
    const now = clock.now();
    if (order.isAfterMarket && order.outcome?.kind !== 'reject') {
      const openTime = getNextOpenTime(getSchedule(order.listing), order.placedAt);
      return now >= openTime ? openTime : undefined;
    }
    const elapsedMs = Math.max(now - order.placedAt, Date.now() - order.receivedAt);
    return elapsedMs >= orderLatencyMs ? Math.min(now, order.placedAt + orderLatencyMs) : undefined;
  }

  private matchTrigger(account: Account, order: Order): void {
    const direction = order.side === 'buy' ? 'above' : 'below';
    const touch = this.findTouch(order, order.state.triggerPrice, direction);
    if (!touch) return;
    this.updateOrder(account, order, { status: 'open', updatedAt: touch.time });
    if (!order.outcome && isWithinLimit(order, touch.price)) this.fillOrder(account, order, touch);
  }

  private matchRestingOrder(account: Account, order: Order): void {
    const direction = order.side === 'buy' ? 'below' : 'above';
    const touch = this.findTouch(order, order.state.price, direction);
    if (touch) this.fillOrder(account, order, touch);
  }

  /** Finds when the market first reached `price` between the order's last update and the close. */
  private findTouch(
    order: Order,
    price: number,
    direction: 'above' | 'below',
  ): PricePoint | undefined {
    const { market, clock } = this.options;
    const { listing, state } = order;
    const isTouched = (low: number, high: number): boolean =>
      direction === 'below' ? low <= price : high >= price;
    const touchedBar = market
      .getBars({
        listing,
        interval: 1,
        startTime: state.updatedAt - MINUTE_MS + 1,
        endTime: getCloseTime(order),
      })
      // The extremes of the minute in which the order opened may precede the order.
      .find(({ time, low, high, close }) =>
        time < state.updatedAt ? isTouched(close, close) : isTouched(low, high),
      );
    return touchedBar && { price, time: Math.min(clock.now(), touchedBar.time + MINUTE_MS - 1) };
  }

  /** Returns the last price if `time` is within a minute of the clock, else its minute's open. */
  private getPriceAt({ listing }: Order, time: number): number {
    const { market, clock } = this.options;
    if (clock.now() - time < MINUTE_MS) return market.getLastPrice(listing);
    const minuteBar = market
      .getBars({ listing, interval: 1, startTime: time - MINUTE_MS + 1, endTime: time + 1 })
      .at(0);
    return minuteBar?.open ?? market.getLastPrice(listing);
  }

  private fillOrder(
    account: Account,
    order: Order,
    { price, time }: PricePoint,
    maximumQuantity = Infinity,
  ): void {
    const quantity = Math.min(maximumQuantity, getUnfilledQuantity(order.state));
    settleAccount(account, this.options.market, time);
    const position = getOrCreatePosition(account, order.listing, order.product);
    applyTrade(position, order.side, quantity, price);

    order.fills.push({ id: String(FIRST_TRADE_ID + ++this.tradeCount), quantity, price, time });
    const filledQuantity = order.state.filledQuantity + quantity;
    this.updateOrder(account, order, {
      status: filledQuantity === order.state.quantity ? 'complete' : 'open',
      filledQuantity,
      averagePrice: getAveragePrice(order.fills),
      updatedAt: time,
    });
  }
}

function getCloseTime({ listing, state }: Order): number {
  return getSchedule(listing).getDay(state.updatedAt).closeTime;
}

function isWithinLimit({ side, state }: Order, price: number): boolean {
  if (!hasLimitPrice(state)) return true;
  return side === 'buy' ? price <= state.price : price >= state.price;
}
