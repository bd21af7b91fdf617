import { COLLECTIONS } from '@candlewright/core/storage';
import type { Firestore } from 'firebase-admin/firestore';

import type { AcquirePermit, Broker, RequestClass } from '../../brokers';

import { getSustainedRequestsPerMinute, type RequestPriority } from './permit-log';
import { type PermitOptions, RateLimiter } from './rate-limiter';

/** A later order would meet a different market from the one that the user saw. */
const MAX_ORDER_WAIT_MS = 5000;
/** Within the app's 30 s call timeout. */
const MAX_INTERACTIVE_WAIT_MS = 20_000;

/** Whose requests a broker counts together under a per-user limit. */
export interface RateLimitAccount {
  /** The client id at the broker, or a fixed name for requests that have none. */
  accountId: string;
  userId?: string;
}

export const ANONYMOUS_ACCOUNT: RateLimitAccount = { accountId: 'anonymous' };

/** `priority` defaults to `interactive`, the only one whose wait is bounded by default. */
export type BrokerRequestOptions = Partial<PermitOptions>;

export interface FeedCapacity {
  /** Equal for all feeds that draw on the same rate limit. */
  poolId: string;
  /** Sustained candle requests. Following one instrument on one time frame takes one a minute. */
  requestsPerMinute: number;
}

const limitersByDatabase = new WeakMap<Firestore, Map<string, RateLimiter>>();

function getPoolId(broker: Broker, account: RateLimitAccount, requestClass: RequestClass): string {
  const isPerUser = broker.limits.rates[requestClass].scope === 'user';
  return `${broker.id}:${requestClass}:${isPerUser ? encodeURIComponent(account.accountId) : 'app'}`;
}

function getLimiter(
  db: Firestore,
  broker: Broker,
  account: RateLimitAccount,
  requestClass: RequestClass,
): RateLimiter {
  const { scope, windows } = broker.limits.rates[requestClass];
  const poolId = getPoolId(broker, account, requestClass);
  const limiters = limitersByDatabase.get(db) ?? new Map<string, RateLimiter>();
  const limiter =
    limiters.get(poolId) ??
    new RateLimiter(
      db.collection(COLLECTIONS.rateLimits).doc(poolId),
      windows,
      scope === 'user' ? account.userId : undefined,
    );
  limitersByDatabase.set(db, limiters.set(poolId, limiter));
  return limiter;
}

function getDefaultMaxWaitMs(requestClass: RequestClass, priority: RequestPriority): number {
  if (requestClass === 'order') return MAX_ORDER_WAIT_MS;
  return priority === 'interactive' ? MAX_INTERACTIVE_WAIT_MS : Infinity;
}

export function createAcquirePermit(
  db: Firestore,
  broker: Broker,
  account: RateLimitAccount,
  { priority = 'interactive', maxWaitMs, signal }: BrokerRequestOptions = {},
): AcquirePermit {
  return (requestClass, completion) =>
    getLimiter(db, broker, account, requestClass).acquirePermit(
      {
        priority,
        maxWaitMs: maxWaitMs ?? getDefaultMaxWaitMs(requestClass, priority),
        signal,
      },
      completion,
    );
}

export function getFeedCapacity(broker: Broker, account: RateLimitAccount): FeedCapacity {
  return {
    poolId: getPoolId(broker, account, 'history'),
    requestsPerMinute: getSustainedRequestsPerMinute(broker.limits.rates.history.windows),
  };
}
