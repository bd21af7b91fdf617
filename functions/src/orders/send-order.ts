import {
  applyPlacementReply,
  type Order,
  type PlacementReply,
  type Ticket,
} from '@candlewright/core/orders';
import * as logger from 'firebase-functions/logger';

import { BrokerError } from '../brokers';
import type { ServerContext } from '../platform';

import type { OrderSession } from './order-session';
import { updateOrder } from './order-store';
import { buildOrderTag } from './order-tag';

/** An instance that stalls for longer must not send: the order may by then count as not placed. */
const SEND_TIMEOUT_MS = 30_000;

interface OutgoingOrder {
  order: Order;
  ticket: Ticket;
  /** The broker's rate limit permit for this order's one request. */
  permit: Promise<void>;
}

function toPlacementReply({ kind, message }: BrokerError): PlacementReply {
  switch (kind) {
    case 'refused':
    case 'authorisationNeeded':
      return { kind: 'rejected', reason: message, needsAuthorisation: kind !== 'refused' };
    case 'sessionExpired':
      return { kind: 'notPlaced', reason: 'Your broker session had expired.' };
    default:
      return { kind: 'notPlaced', reason: message };
  }
}

/** Sends the recorded `order` once and stores the reply. Without one, it stays unconfirmed. */
export async function sendOrder(
  context: ServerContext,
  session: OrderSession,
  { order, ticket, permit }: OutgoingOrder,
): Promise<Order> {
  async function storeReply(reply: PlacementReply): Promise<Order> {
    const update = await updateOrder(context.db, order, (current) =>
      applyPlacementReply(current, reply, context.clock.now()),
    );
    return update.order;
  }

  async function acquirePermit(): Promise<void> {
    await permit;
    if (context.clock.now() > order.placedAt + SEND_TIMEOUT_MS) {
      throw new BrokerError('unavailable', 'It couldn’t be sent in time. Try again.');
    }
  }

  const access = { ...session.access, acquirePermit };
  try {
    const brokerOrderId = await session.broker.placeOrder(access, {
      instrument: session.master.getInstrument(ticket.instrumentId),
      side: ticket.side,
      quantity: ticket.qty,
      limitPrice: ticket.price,
      product: ticket.product,
      isAfterMarket: order.isAfterMarket,
      tag: buildOrderTag(ticket.key),
    });
    return await storeReply({ kind: 'accepted', brokerOrderId });
  } catch (error) {
    if (!(error instanceof BrokerError)) throw error;
    if (error.kind === 'outcomeUnknown') {
      logger.warn('Order outcome is unknown', { orderId: order.id, detail: error.detail });
      return order;
    }
    const failedOrder = await storeReply(toPlacementReply(error));
    // `runWithUserSession` marks the link as expired when it sees this error.
    if (error.kind === 'sessionExpired') throw error;
    return failedOrder;
  }
}
