import { hash } from 'node:crypto';

import type { Product } from '@candlewright/core/market';

import { APP_CREDENTIALS } from '../broker-settings';
import { type FormatPostback, formatTimestamp, ORDER_TYPE_CODES } from '../gateway';
import { getTradingSymbol, type Listing } from '../market';
import {
  type Account,
  type Fill,
  getUnfilledQuantity,
  isFinal,
  type Order,
  type OrderState,
  type OrderStatus,
} from '../trading';

import { getInstrumentToken } from './instruments';

export const PRODUCT_CODES: Readonly<Record<Product, string>> = {
  delivery: 'CNC',
  intraday: 'MIS',
  carryForward: 'NRML',
};

const STATUS_TEXTS: Record<OrderStatus, string> = {
  received: 'PUT ORDER REQ RECEIVED',
  afterMarketReceived: 'AMO REQ RECEIVED',
  validationPending: 'VALIDATION PENDING',
  openPending: 'OPEN PENDING',
  open: 'OPEN',
  triggerPending: 'TRIGGER PENDING',
  modifyPending: 'MODIFY PENDING',
  modified: 'MODIFIED',
  cancelPending: 'CANCEL PENDING',
  complete: 'COMPLETE',
  rejected: 'REJECTED',
  cancelled: 'CANCELLED',
};

export function getVariety(order: Order): string {
  return order.isAfterMarket ? 'amo' : 'regular';
}

export function formatInstrument(listing: Listing, product: Product): object {
  return {
    exchange: listing.exchange,
    tradingsymbol: getTradingSymbol(listing),
    instrument_token: getInstrumentToken(listing),
    product: PRODUCT_CODES[product],
  };
}

export function formatOrder(account: Account, order: Order, state: OrderState): object {
  const { status, statusMessage, exchangeOrderId } = state;
  const exchangeTimestamp = exchangeOrderId && formatTimestamp(state.updatedAt);
  const isCancelledBeforeOpen = status === 'cancelled' && order.isAfterMarket && !exchangeOrderId;
  return {
    placed_by: account.clientId,
    order_id: order.id,
    exchange_order_id: exchangeOrderId,
    parent_order_id: null,
    status: isCancelledBeforeOpen ? 'CANCELLED AMO' : STATUS_TEXTS[status],
    status_message: statusMessage,
    status_message_raw: statusMessage && `RMS:${statusMessage}`,
    order_timestamp: formatTimestamp(order.placedAt),
    exchange_update_timestamp: exchangeTimestamp,
    exchange_timestamp: exchangeTimestamp,
    variety: getVariety(order),
    modified: order.history.some((earlier) => earlier.status === 'modified'),
    ...formatInstrument(order.listing, order.product),
    order_type: ORDER_TYPE_CODES[state.type],
    transaction_type: order.side.toUpperCase(),
    validity: state.validity,
    quantity: state.quantity,
    disclosed_quantity: 0,
    price: state.price,
    trigger_price: state.triggerPrice,
    // Kite promises this only for a complete order; the trades give a partial fill's price.
    average_price: status === 'complete' ? state.averagePrice : 0,
    filled_quantity: state.filledQuantity,
    pending_quantity: status === 'rejected' ? 0 : getUnfilledQuantity(state),
    cancelled_quantity: status === 'cancelled' ? getUnfilledQuantity(state) : 0,
    market_protection: 0,
    meta: {},
    tag: order.tag,
    ...(order.tag && { tags: [order.tag] }),
    guid: `simulated${order.id}`,
  };
}

export function formatTrade(order: Order, fill: Fill): object {
  return {
    trade_id: fill.id,
    order_id: order.id,
    exchange_order_id: order.state.exchangeOrderId,
    ...formatInstrument(order.listing, order.product),
    transaction_type: order.side.toUpperCase(),
    average_price: fill.price,
    quantity: fill.quantity,
    fill_timestamp: formatTimestamp(fill.time),
    exchange_timestamp: formatTimestamp(fill.time),
    order_timestamp: formatTimestamp(order.placedAt).split(' ')[1],
  };
}

export const formatKitePostback: FormatPostback = (account, order, state) => {
  if (!isFinal(state) && state.status !== 'open') return undefined;
  const signedText = order.id + formatTimestamp(order.placedAt) + APP_CREDENTIALS.kite.apiSecret;
  return {
    ...formatOrder(account, order, state),
    status: isFinal(state) ? STATUS_TEXTS[state.status] : 'UPDATE',
    user_id: account.clientId,
    app_id: 1,
    unfilled_quantity: 0,
    checksum: hash('sha256', signedText),
  };
};
