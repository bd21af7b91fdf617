import type { Clock } from '@candlewright/core/market';

import type { Market } from '../market';
import type { OrderSystem } from '../trading';

import type { FaultInjector } from './fault-injector';
import type { RateLimiter } from './rate-limiter';
import type { RequestCounter } from './request-counter';
import type { SessionStore } from './session-store';

/** The state of one server, shared by both brokers' routes and the control routes. */
export interface Simulation {
  clock: Clock;
  market: Market;
  orders: OrderSystem;
  sessions: SessionStore;
  faults: FaultInjector;
  rateLimiter: RateLimiter;
  requestCounter: RequestCounter;
  /** The redirect registered for the app at both brokers. */
  redirectUrl: string | undefined;
}
