import { getDayStart, toExchangeDate } from '@candlewright/core/market';

import type { Listing } from '../market';

import { type Account, type AccountId, createAccount, getAccountKey } from './account';
import { MatchingEngine, type MatchingOptions } from './matching-engine';
import {
  isFinal,
  type Order,
  OrderRefusal,
  type OrderRequest,
  type OrderState,
  type OrderTerms,
} from './order';
import {
  assertPlaceable,
  assertValidTerms,
  findRejectionReason,
  needsSaleAuthorisation,
} from './order-checks';
import { findHolding } from './portfolio';
import { settleAccount } from './settlement';

const MAX_MODIFICATION_COUNT = 25;
/** With the date prefix, a Kite id has 19 digits and so does not fit a JavaScript number. */
const ORDER_SEQUENCE_DIGITS = { kite: 13, upstox: 9 };
const AUTHORISATION_MESSAGE =
  'Authorise this sale with your CDSL TPIN and OTP, then place the order again.';

/** The accounts and order books behind both brokers' APIs. */
export class OrderSystem {
  private readonly accounts = new Map<string, Account>();
  private readonly engine: MatchingEngine;
  private orderCount = 0;

  constructor(private readonly options: MatchingOptions) {
    this.engine = new MatchingEngine(options);
  }

  /** Returns the account as of the clock, creating it on first use. */
  getAccount(accountId: AccountId): Account {
    const { market, clock } = this.options;
    const key = getAccountKey(accountId);
    const account =
      this.accounts.get(key) ?? createAccount(accountId, market, getDayStart(clock.now()));
    this.accounts.set(key, account);
    this.advanceAccount(account);
    return account;
  }

  advanceAllAccounts(): void {
    for (const account of this.accounts.values()) this.advanceAccount(account);
  }

  /** Returns today's orders, with the after-market orders that still wait for the open. */
  getOrderBook(account: Account): Order[] {
    const dayStart = getDayStart(this.options.clock.now());
    return account.orders.filter(({ state }) => !isFinal(state) || state.updatedAt >= dayStart);
  }

  getOrder(account: Account, orderId: string): Order {
    const order = this.getOrderBook(account).find(({ id }) => id === orderId);
    if (!order) throw new OrderRefusal('orderNotFound', 'Order not found.');
    return order;
  }

  placeOrder(account: Account, request: OrderRequest): Order {
    const now = this.options.clock.now();
    assertPlaceable(request, now);
    const isUnauthorised = needsSaleAuthorisation(account, request, now);
    // Kite refuses an unauthorised sale in its reply; Upstox accepts and then rejects it.
    if (isUnauthorised && account.broker === 'kite') {
      throw new OrderRefusal('authorisationRequired', AUTHORISATION_MESSAGE);
    }

    const order = this.createOrder(account, request, now);
    account.orders.push(order);
    const reason = isUnauthorised
      ? AUTHORISATION_MESSAGE
      : findRejectionReason(account, order, this.options.market);
    const queuedOutcome = account.queuedOutcomes.shift();
    order.outcome = reason ? { kind: 'reject', reason } : queuedOutcome;
    this.options.onOrderUpdate(account, order);
    this.engine.advanceOrder(account, order);
    return order;
  }

  modifyOrder(account: Account, order: Order, terms: OrderTerms): void {
    const { status, filledQuantity } = order.state;
    if (isFinal(order.state) || status === 'received') {
      throw new OrderRefusal('notModifiable', `An order that is ${status} cannot be modified.`);
    }
    const modifications = order.history.filter((state) => state.status === 'modified');
    if (modifications.length >= MAX_MODIFICATION_COUNT) {
      throw new OrderRefusal('invalidOrder', 'Maximum allowed order modifications exceeded.');
    }
    if (terms.quantity <= filledQuantity) {
      throw new OrderRefusal('invalidOrder', `Quantity must exceed the ${filledQuantity} filled.`);
    }
    assertValidTerms(order.listing, terms);
    this.assertRiskAccepts(account, order, terms);

    this.engine.updateOrder(account, order, { status: 'modifyPending' });
    this.engine.updateOrder(account, order, { ...terms, status: 'modified' });
    if (status === 'afterMarketReceived') this.engine.updateOrder(account, order, { status });
    else this.engine.openOrder(account, order, this.options.clock.now());
  }

  cancelOrder(account: Account, order: Order): void {
    const { status, quantity } = order.state;
    if (isFinal(order.state)) {
      throw new OrderRefusal('notCancellable', `An order that is ${status} cannot be cancelled.`);
    }
    const now = this.options.clock.now();
    const losesToFill = order.outcome?.kind === 'fillOnCancel' && status !== 'afterMarketReceived';
    if (losesToFill && status === 'received') this.engine.openOrder(account, order, now);
    this.engine.updateOrder(account, order, { status: 'cancelPending' });
    if (losesToFill) this.engine.forceFill(account, order, quantity, now);
    else this.engine.updateOrder(account, order, { status: 'cancelled' });
  }

  /** Returns the account's held and partly filled orders to ordinary matching. */
  releaseOrders(account: Account): void {
    const heldOrders = account.orders.filter(({ outcome }) => outcome && outcome.kind !== 'reject');
    for (const order of heldOrders) {
      order.outcome = undefined;
      if (order.state.status === 'open') {
        this.engine.matchAtMarket(account, order, this.options.clock.now());
      }
    }
    this.advanceAccount(account);
  }

  splitHoldings(listing: Listing, ratio: number): void {
    for (const account of this.accounts.values()) {
      const holding = findHolding(account, listing);
      if (!holding) continue;
      holding.settledQuantity = Math.floor(holding.settledQuantity * ratio);
      holding.t1Quantity = Math.floor(holding.t1Quantity * ratio);
      holding.averagePrice /= ratio;
    }
  }

  private advanceAccount(account: Account): void {
    for (const order of account.orders) {
      if (!isFinal(order.state)) this.engine.advanceOrder(account, order);
    }
    settleAccount(account, this.options.market, this.options.clock.now());
  }

  private assertRiskAccepts(account: Account, order: Order, terms: OrderTerms): void {
    const modifiedOrder = { ...order, state: { ...order.state, ...terms } };
    const orders = account.orders.map((other) => (other === order ? modifiedOrder : other));
    const reason = findRejectionReason({ ...account, orders }, modifiedOrder, this.options.market);
    if (reason) throw new OrderRefusal('invalidOrder', reason);
  }

  private createOrder(account: Account, request: OrderRequest, now: number): Order {
    const { listing, side, product, isAfterMarket, isExternal, tag, ...terms } = request;
    const datePrefix = toExchangeDate(now).slice(2).replaceAll('-', '');
    const sequence = String(++this.orderCount).padStart(ORDER_SEQUENCE_DIGITS[account.broker], '0');
    const state: OrderState = {
      ...terms,
      status: isAfterMarket ? 'afterMarketReceived' : 'received',
      statusMessage: null,
      filledQuantity: 0,
      averagePrice: 0,
      exchangeOrderId: null,
      updatedAt: now,
    };
    return {
      id: datePrefix + sequence,
      listing,
      side,
      product,
      isAfterMarket,
      isExternal,
      tag,
      placedAt: now,
      receivedAt: Date.now(),
      state,
      history: [state],
      fills: [],
      outcome: undefined,
    };
  }
}
