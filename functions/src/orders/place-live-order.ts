import { getTradingRestriction } from '@candlewright/core/brokers';
import { CallError } from '@candlewright/core/calls';
import { formatTime } from '@candlewright/core/format';
import { BROKER_NAMES, type Instrument } from '@candlewright/core/market';
import {
  createLiveOrder,
  findExchangeIssue,
  findTermsIssue,
  getOrderTiming,
  type Order,
  type OrderTiming,
  type Ticket,
} from '@candlewright/core/orders';
import { noop } from 'es-toolkit';

import { loadCalendars } from '../market-data';
import { readPlan } from '../plans';
import { enforceUserRateLimit, type ServerContext } from '../platform';

import { isReduceOnly, requireBrokerPosition } from './exit-check';
import { ORDER_RATE_LIMITS } from './order-rate-limits';
import { type OrderSession, runWithOrderSession } from './order-session';
import { recordOrder } from './record-order';
import { sendOrder } from './send-order';

function assertValidTerms(session: OrderSession, instrument: Instrument, ticket: Ticket): void {
  const issue =
    getTradingRestriction(session.broker.id, instrument) ??
    findExchangeIssue(instrument, session.exchanges) ??
    findTermsIssue(instrument, ticket);
  if (issue) throw new CallError('invalid', issue);
}

function assertValidTiming({ broker }: OrderSession, timing: OrderTiming, ticket: Ticket): void {
  if (timing.kind === 'blackout') {
    const message = `The market is closed. ${BROKER_NAMES[broker.id]} takes orders again from ${formatTime(timing.endsAt)}.`;
    throw new CallError('conflict', message);
  }
  if (timing.kind === 'afterMarket' && !ticket.allowsAfterMarket) {
    throw new CallError(
      'conflict',
      'The market has closed, so nothing was sent. You can place an after-market order instead.',
    );
  }
}

/** For a promise that is awaited later or never: its rejection must not end the process. */
function markHandled<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(noop);
  return promise;
}

/**
 * Checks, records and sends `ticket`. Throws without sending if its key already has an order.
 * Independent Firestore requests overlap, which leaves three sequential round trips.
 */
export function placeLiveOrder(
  context: ServerContext,
  userId: string,
  ticket: Ticket,
): Promise<Order> {
  const { db, clock } = context;
  const reads = markHandled(Promise.all([readPlan(context, userId), loadCalendars(db)]));
  const rateLimitCheck = markHandled(
    enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.placeLive),
  );

  return runWithOrderSession(context, userId, async (session) => {
    const instrument = session.master.getInstrument(ticket.instrumentId);
    assertValidTerms(session, instrument, ticket);

    const [plan, calendars] = await reads;
    if (isReduceOnly(plan, ticket)) {
      await rateLimitCheck;
      await requireBrokerPosition(context, userId, ticket);
    }

    const now = clock.now();
    const timing = getOrderTiming(session.broker.id, calendars, instrument, now);
    assertValidTiming(session, timing, ticket);
    const opensAt = timing.kind === 'afterMarket' ? timing.opensAt : null;
    const order = createLiveOrder(userId, ticket, { account: session.account, opensAt }, now);

    const permit = markHandled(session.access.acquirePermit('order'));
    await rateLimitCheck;
    await recordOrder(db, order, ticket);
    return sendOrder(context, session, { order, ticket, permit });
  });
}
