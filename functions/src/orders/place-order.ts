import { getTradingRestriction } from '@candlewright/core/brokers';
import { CallError } from '@candlewright/core/calls';
import { formatPrice } from '@candlewright/core/format';
import {
  buildOrderId,
  findTermsIssue,
  type PlacementResult,
  type Ticket,
} from '@candlewright/core/orders';
import * as logger from 'firebase-functions/logger';

import { openFeed } from '../market-data';
import { enforceUserRateLimit, isWriteConflict, type ServerContext } from '../platform';

import { ORDER_RATE_LIMITS } from './order-rate-limits';
import { findOrder } from './order-store';
import { recordPaperFill } from './paper-fills';
import { placeLiveOrder } from './place-live-order';

function isWithinLimit({ side, price }: Ticket, fillPrice: number): boolean {
  if (price === null) return true;
  return side === 'buy' ? fillPrice <= price : fillPrice >= price;
}

async function placePaperOrder(
  context: ServerContext,
  userId: string,
  ticket: Ticket,
): Promise<PlacementResult> {
  if (ticket.signalId)
    throw new CallError('invalid', 'Use Record on the alert to trade it on paper.');
  await enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.placePaper);

  const feed = await openFeed(context, userId);
  const instrument = (await feed.loadInstruments()).getInstrument(ticket.instrumentId);
  const { id, symbol, lotSize, tickSize } = instrument;
  const issue = getTradingRestriction(null, instrument) ?? findTermsIssue(instrument, ticket);
  if (issue) throw new CallError('invalid', issue);

  const { quotes, asOf } = await feed.loadQuotes([id]);
  const fillPrice = quotes.get(id)?.lastPrice;
  if (fillPrice === undefined || lotSize === null) {
    throw new CallError('unavailable', `There is no price for ${symbol} right now.`);
  }
  if (!isWithinLimit(ticket, fillPrice)) {
    const message = `A paper order fills at once at the last price, ${formatPrice(fillPrice, tickSize)}, which is beyond your limit.`;
    throw new CallError('conflict', message);
  }
  const fill = { ...ticket, limitPrice: ticket.price, lotSize, fillPrice, pricedAt: asOf };
  return recordPaperFill(context, userId, fill);
}

/** Gives the ticket's key at most one order, and returns that order to every later call. */
export async function placeOrder(
  context: ServerContext,
  userId: string,
  ticket: Ticket,
): Promise<PlacementResult> {
  try {
    if (ticket.paper) return await placePaperOrder(context, userId, ticket);
    return { order: await placeLiveOrder(context, userId, ticket), isRepeat: false };
  } catch (error) {
    // A repeat fails when it records the order, or at an earlier check such as the market's hours.
    const existingOrder = await findOrder(context.db, buildOrderId(userId, ticket.key));
    if (!existingOrder) throw error;
    if (!(error instanceof CallError) && !isWriteConflict(error)) {
      logger.error('Placing a recorded order failed', error, { orderId: existingOrder.id });
    }
    return { order: existingOrder, isRepeat: true };
  }
}
