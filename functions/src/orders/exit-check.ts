import type { Plan } from '@candlewright/core/accounts';
import { CallError } from '@candlewright/core/calls';
import type { Ticket } from '@candlewright/core/orders';
import { type ExitOrder, findExitIssue, getExitableQuantity } from '@candlewright/core/portfolio';
import { TimeoutError, withTimeout } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { BrokerRequestOptions } from '../broker-links';
import type { ServerContext } from '../platform';

import { createExpiredPlanError } from './expired-plan-error';
import { readPortfolio } from './read-portfolio';

const EXIT_CHECK_TIMEOUT_MS = 5000;
const REQUEST_OPTIONS: BrokerRequestOptions = {
  priority: 'openTrade',
  maxWaitMs: EXIT_CHECK_TIMEOUT_MS,
};

type CheckedOrder = ExitOrder & Pick<Ticket, 'isExit'>;

export function isReduceOnly(plan: Plan, { isExit }: Pick<Ticket, 'isExit'>): boolean {
  return isExit || plan === 'expired';
}

/** An order that is reduce-only because the plan has expired is refused as `subscribe`. */
export function assertWithinPosition(
  { qty, isExit }: Pick<Ticket, 'qty' | 'isExit'>,
  exitableQuantity: number,
): void {
  const issue = findExitIssue(qty, exitableQuantity);
  if (issue) throw isExit ? new CallError('conflict', issue) : createExpiredPlanError();
}

/** Returns null if the broker does not report the portfolio within `EXIT_CHECK_TIMEOUT_MS`. */
async function readExitableQuantity(
  context: ServerContext,
  userId: string,
  order: ExitOrder,
): Promise<number | null> {
  try {
    const portfolio = await withTimeout(
      () => readPortfolio(context, userId, REQUEST_OPTIONS),
      EXIT_CHECK_TIMEOUT_MS,
    );
    return getExitableQuantity(portfolio, order);
  } catch (error) {
    const isBrokerFailure = error instanceof CallError && error.code !== 'linkBroker';
    if (!isBrokerFailure && !(error instanceof TimeoutError)) throw error;
    logger.warn('Portfolio read for a reduce-only order failed', { userId });
    return null;
  }
}

/** Throws if `order` exceeds what the broker holds. A failed read never blocks an `isExit` order. */
export async function requireBrokerPosition(
  context: ServerContext,
  userId: string,
  order: CheckedOrder,
): Promise<void> {
  const exitableQuantity = await readExitableQuantity(context, userId, order);
  if (exitableQuantity === null && order.isExit) return;
  assertWithinPosition(order, exitableQuantity ?? 0);
}
