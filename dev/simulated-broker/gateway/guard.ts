import { setTimeout as sleep } from 'node:timers/promises';

import type { BrokerId } from '@candlewright/core/market';
import type { HttpBindings } from '@hono/node-server';
import type { HonoRequest, MiddlewareHandler } from 'hono';

import type { Listing } from '../market';
import type { Account, AccountId, Placement } from '../trading';

import { isMarketDataOperation, type Operation } from './operation';
import type { RateLimit } from './rate-limiter';
import type { Session } from './session-store';
import type { Simulation } from './simulation';

export interface BrokerEnv {
  Bindings: HttpBindings;
  Variables: {
    /** Set for every operation but `login` and `instruments`. */
    session: Session;
    /** Set where `session` is, except for market data. */
    account: Account;
    /** Set for `placeOrder`. */
    placement: Placement;
  };
}

export type GuardFailure = 'invalidToken' | 'readOnlyToken' | 'rateLimited' | 'unavailable';

/** What the guard needs to know of one broker's wire format. */
export interface BrokerProtocol {
  broker: BrokerId;
  /** Throws if a header that the broker requires is missing or malformed. */
  readAccessToken: (request: HonoRequest, operation: Operation) => string;
  readOrderTag: (request: HonoRequest) => Promise<string | null>;
  getRateLimits: (operation: Operation, account: AccountId) => RateLimit[];
  createError: (failure: GuardFailure) => Error;
}

export type Guard = (
  operation: Operation,
  findListing?: (request: HonoRequest) => Listing | undefined,
) => MiddlewareHandler<BrokerEnv>;

/** A guard counts, authenticates and rate-limits a request, and applies injected faults to it. */
export function createGuard(simulation: Simulation, protocol: BrokerProtocol): Guard {
  const { sessions, orders, faults, rateLimiter, requestCounter } = simulation;
  const { broker, createError } = protocol;

  return (operation, findListing) => async (context, next) => {
    const receivedAt = Date.now();
    const needsSession = operation !== 'login' && operation !== 'instruments';
    const session = needsSession
      ? sessions.findSession(broker, protocol.readAccessToken(context.req, operation))
      : undefined;
    const instrumentId = findListing?.(context.req)?.id;
    const scope = { broker, clientId: session?.account.clientId, operation, instrumentId };

    requestCounter.incrementCount(scope, 'requestCount');
    if (session && operation === 'placeOrder') {
      const placement = {
        tag: await protocol.readOrderTag(context.req),
        receivedAt,
        orderId: null,
      };
      orders.getAccount(session.account).placements.push(placement);
      context.set('placement', placement);
    }

    if (needsSession) {
      if (!session || sessions.isExpired(session)) throw createError('invalidToken');
      const { account, isReadOnly } = session;
      if (!rateLimiter.tryAcquire(protocol.getRateLimits(operation, account), account)) {
        requestCounter.incrementCount(scope, 'rateLimitedCount');
        throw createError('rateLimited');
      }
      context.set('session', session);
      if (!isMarketDataOperation(operation)) {
        if (isReadOnly) throw createError('readOnlyToken');
        context.set('account', orders.getAccount(account));
      }
    }

    if (faults.drawFault('rateLimited', scope)) throw createError('rateLimited');
    if (faults.drawFault('serverErrorBefore', scope)) throw createError('unavailable');
    await next();
    const delay = faults.drawFault('replyDelayed', scope);
    if (delay) await sleep(delay.delayMs, undefined, { ref: false });
    if (faults.drawFault('replyDropped', scope)) context.env.outgoing.destroy();
    if (faults.drawFault('serverErrorAfter', scope)) {
      // Without this, Hono copies the discarded reply's headers to the error reply.
      context.res = undefined;
      throw createError('unavailable');
    }
  };
}
