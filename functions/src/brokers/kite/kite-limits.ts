import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';

import type { BrokerLimits } from '../broker';

export const KITE_LIMITS: BrokerLimits = {
  // Kite does not say whether a multi-user app's limits count per user, so the API key is assumed.
  rates: {
    history: { scope: 'app', windows: [{ maxRequests: 3, durationMs: 1000 }] },
    quote: { scope: 'app', windows: [{ maxRequests: 1, durationMs: 1000 }] },
    other: { scope: 'app', windows: [{ maxRequests: 10, durationMs: 1000 }] },
    // The exception: these are the regulator's and the risk system's limits on one account.
    order: {
      scope: 'user',
      windows: [
        { maxRequests: 10, durationMs: 1000 },
        { maxRequests: 400, durationMs: MINUTE_MS },
        { maxRequests: 5000, durationMs: DAY_MS },
      ],
    },
  },
  maxDaysPerHistoryCall: { '1m': 60, '5m': 100, '15m': 200, '30m': 200, '1h': 400, '1D': 2000 },
  maxInstrumentsPerQuoteCall: 500,
};
