import { type Product, toExchangeDate } from '@candlewright/core/market';
import { format, parseISO } from 'date-fns';

import { type FormatPostback, formatTimestamp, ORDER_TYPE_CODES } from '../gateway';
import { getTradingSymbol, type Listing } from '../market';
import {
  type Account,
  getUnfilledQuantity,
  isFinal,
  type Order,
  type OrderState,
  type OrderStatus,
} from '../trading';

import { getInstrumentKey } from './instruments';

const STATUS_TEXTS: Record<OrderStatus, string> = {
  received: 'put order req received',
  afterMarketReceived: 'after market order req received',
  validationPending: 'validation pending',
  openPending: 'open pending',
  open: 'open',
  triggerPending: 'trigger pending',
  modifyPending: 'modify pending',
  modified: 'modified',
  cancelPending: 'cancel pending',
  complete: 'complete',
  rejected: 'rejected',
  cancelled: 'cancelled',
};

export function formatInstrument(listing: Listing, product: Product): object {
  return {
    exchange: listing.exchange,
    instrument_token: getInstrumentKey(listing),
    trading_symbol: getTradingSymbol(listing),
    product: product === 'intraday' ? 'I' : 'D',
  };
}

function formatOrderIdentity({ id, listing, product, side }: Order): object {
  return {
    ...formatInstrument(listing, product),
    // Orders spell a stock's symbol differently from the master.
    ...(listing.kind === 'stock' && { trading_symbol: `${listing.symbol}-EQ` }),
    order_id: id,
    order_ref_id: `simulated-${id}`,
    transaction_type: side.toUpperCase(),
  };
}

export function formatOrder(account: Account, order: Order, state: OrderState): object {
  const { status, statusMessage, exchangeOrderId } = state;
  const isCancelledBeforeOpen = status === 'cancelled' && order.isAfterMarket && !exchangeOrderId;
  return {
    ...formatOrderIdentity(order),
    status: isCancelledBeforeOpen ? 'cancelled after market order' : STATUS_TEXTS[status],
    status_message: statusMessage,
    status_message_raw: statusMessage && `RMS:${statusMessage}`,
    order_type: ORDER_TYPE_CODES[state.type],
    validity: state.validity,
    quantity: state.quantity,
    filled_quantity: state.filledQuantity,
    pending_quantity: isFinal(state) ? 0 : getUnfilledQuantity(state),
    disclosed_quantity: 0,
    price: state.price,
    trigger_price: state.triggerPrice,
    average_price: state.averagePrice,
    tag: order.tag,
    is_amo: order.isAfterMarket,
    variety: order.isAfterMarket ? 'AMO' : 'SIMPLE',
    order_timestamp: formatTimestamp(order.placedAt),
    exchange_timestamp: exchangeOrderId && formatTimestamp(state.updatedAt),
    exchange_order_id: exchangeOrderId ?? '',
    placed_by: account.clientId,
  };
}

export function formatTrades(order: Order): object[] {
  return order.fills.map((fill) => ({
    ...formatOrderIdentity(order),
    trade_id: fill.id,
    order_type: ORDER_TYPE_CODES[order.state.type],
    quantity: fill.quantity,
    average_price: fill.price,
    exchange_order_id: order.state.exchangeOrderId,
    exchange_timestamp: formatTradeTimestamp(fill.time),
    order_timestamp: formatTradeTimestamp(order.placedAt),
  }));
}

/** Returns `03-Aug-2017 15:03:42`, which only trades use. */
function formatTradeTimestamp(time: number): string {
  const date = toExchangeDate(time);
  return formatTimestamp(time).replace(date, format(parseISO(date), 'dd-MMM-yyyy'));
}

export const formatUpstoxPostback: FormatPostback = (account, order, state) => {
  const isPosted = isFinal(state) || state.status === 'open' || state.status === 'received';
  if (!isPosted) return undefined;
  return {
    update_type: 'order',
    user_id: account.clientId,
    instrument_key: getInstrumentKey(order.listing),
    ...formatOrder(account, order, state),
  };
};
