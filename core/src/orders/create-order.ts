import { type BrokerOrder, isFinalOrderStatus } from '../brokers';
import { formatInstrumentId } from '../format';

import { type BrokerAccount, buildOrderId, getOrderState, type Order } from './order';
import { appendEvent, getDayEnd, readBrokerFields } from './order-transitions';
import type { OrderTerms, Ticket } from './ticket';

type OrderDraft = OrderTerms & Pick<Ticket, 'key' | 'instrumentId' | 'isExit' | 'signalId'>;

interface OrderRouting {
  account: BrokerAccount;
  /** For an after-market order, the open at which it goes to the exchange; otherwise null. */
  opensAt: number | null;
}

function createSubmittedOrder(userId: string, draft: OrderDraft, now: number): Order {
  const order: Order = {
    id: buildOrderId(userId, draft.key),
    userId,
    paper: false,
    account: null,
    brokerOrderId: null,
    isExternal: false,
    isExit: draft.isExit,
    signalId: draft.signalId ?? null,
    instrumentId: draft.instrumentId,
    symbol: formatInstrumentId(draft.instrumentId),
    side: draft.side,
    qty: draft.qty,
    type: draft.price === null ? 'market' : 'limit',
    price: draft.price,
    product: draft.product,
    isAfterMarket: false,
    placement: 'unconfirmed',
    status: 'pending',
    isActive: true,
    filledQty: 0,
    avgPrice: null,
    reason: null,
    needsAuthorisation: false,
    placedAt: now,
    updatedAt: now,
    bookReadAt: null,
    bookEndsAt: getDayEnd(now),
    timeline: [],
  };
  return appendEvent(order, 'submitted', now);
}

/** Returns the record that is stored before the broker is called. */
export function createLiveOrder(
  userId: string,
  draft: OrderDraft,
  { account, opensAt }: OrderRouting,
  now: number,
): Order {
  return {
    ...createSubmittedOrder(userId, draft, now),
    account,
    isAfterMarket: opensAt !== null,
    bookEndsAt: getDayEnd(opensAt ?? now),
  };
}

export function createPaperOrder(
  userId: string,
  draft: OrderDraft,
  fillPrice: number,
  now: number,
): Order {
  const order: Order = {
    ...createSubmittedOrder(userId, draft, now),
    paper: true,
    placement: 'confirmed',
    status: 'complete',
    isActive: false,
    filledQty: draft.qty,
    avgPrice: fillPrice,
  };
  return appendEvent(order, 'complete', now);
}

export function createExternalOrder(
  { id, userId }: Pick<Order, 'id' | 'userId'>,
  brokerOrder: BrokerOrder,
  { account, opensAt }: OrderRouting,
  readAt: number,
): Order {
  const { instrumentId, brokerSymbol, side, product, isAfterMarket, status, time } = brokerOrder;
  const order: Order = {
    ...readBrokerFields(brokerOrder),
    id,
    userId,
    paper: false,
    account,
    isExternal: true,
    isExit: false,
    signalId: null,
    instrumentId,
    symbol: instrumentId ? formatInstrumentId(instrumentId) : brokerSymbol,
    side,
    product,
    isAfterMarket,
    isActive: !isFinalOrderStatus(status),
    placedAt: time ?? readAt,
    updatedAt: readAt,
    bookReadAt: readAt,
    bookEndsAt: getDayEnd(opensAt ?? readAt),
    timeline: [],
  };
  return appendEvent(order, getOrderState(order), order.placedAt);
}
