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
import { isExitOrder } from '@candlewright/core/portfolio';

import { loadCalendars } from '../market-data';
import { readPlan } from '../plans';
import { enforceUserRateLimit, type ServerContext } from '../platform';

import { createExpiredPlanError } from './expired-plan-error';
import { ORDER_RATE_LIMITS } from './order-rate-limits';
import { type OrderSession, runWithOrderSession } from './order-session';
import { readPortfolio } from './read-portfolio';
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

/** Checks, records and sends `ticket`. Throws without sending if its key already has an order. */
export function placeLiveOrder(
  context: ServerContext,
  userId: string,
  ticket: Ticket,
): Promise<Order> {
  const { db, clock } = context;
  return runWithOrderSession(context, userId, async (session) => {
    const instrument = session.master.getInstrument(ticket.instrumentId);
    assertValidTerms(session, instrument, ticket);

    const [plan, calendars] = await Promise.all([
      readPlan(context, userId),
      loadCalendars(db),
      enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.placeLive),
    ]);
    if (plan === 'expired' && !isExitOrder(await readPortfolio(context, userId), ticket)) {
      throw createExpiredPlanError();
    }

    const now = clock.now();
    const timing = getOrderTiming(session.broker.id, calendars, instrument, now);
    assertValidTiming(session, timing, ticket);
    const opensAt = timing.kind === 'afterMarket' ? timing.opensAt : null;
    const order = createLiveOrder(userId, ticket, { account: session.account, opensAt }, now);

    await recordOrder(db, order, ticket);
    return sendOrder(context, session, order, ticket);
  });
}
