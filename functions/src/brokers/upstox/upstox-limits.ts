import { MINUTE_MS } from '@candlewright/core/market';

import type { BrokerLimits, RateLimit } from '../broker';

function defineRateLimit(maxRequestsPerSecond: number): RateLimit {
  return {
    scope: 'user',
    windows: [
      { maxRequests: maxRequestsPerSecond, durationMs: 1000 },
      { maxRequests: 500, durationMs: MINUTE_MS },
      { maxRequests: 2000, durationMs: 30 * MINUTE_MS },
    ],
  };
}

export const UPSTOX_LIMITS: BrokerLimits = {
  rates: {
    history: defineRateLimit(50),
    quote: defineRateLimit(50),
    other: defineRateLimit(50),
    order: defineRateLimit(10),
  },
  // Upstox allows a month, a quarter or a decade without defining them, so these are the shortest.
  maxDaysPerHistoryCall: { '1m': 28, '5m': 28, '15m': 28, '30m': 88, '1h': 88, '1D': 3650 },
  maxInstrumentsPerQuoteCall: 500,
};
