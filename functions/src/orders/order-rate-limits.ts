import type { UserRateLimit } from '../platform';

/** Each has its own counter, so that polling or a burst of orders never blocks a cancellation. */
export const ORDER_RATE_LIMITS = {
  // Enough to enter and exit all 50 instruments of a strategy within one minute.
  placeLive: { name: 'placeLiveOrder', callsPerMinute: 120 },
  placePaper: { name: 'placePaperOrder', callsPerMinute: 120 },
  cancel: { name: 'cancelOrder', callsPerMinute: 120 },
  modify: { name: 'modifyOrder', callsPerMinute: 60 },
  sync: { name: 'syncOrders', callsPerMinute: 60 },
  postback: { name: 'orderPostback', callsPerMinute: 30 },
} as const satisfies Record<string, UserRateLimit>;
