import {
  type BrokerId,
  type Exchange,
  getDayStart,
  getMinuteOfDay,
  MINUTE_MS,
  parseTimeOfDay,
  type TimeOfDay,
} from '../market';

/** From `start` up to but excluding `end`, within one day. */
type TimeRange = readonly [start: TimeOfDay, end: TimeOfDay];

interface Blackout {
  range: TimeRange;
  appliesOnHolidays: boolean;
}

const UPSTOX_NIGHTLY_BLACKOUT: Blackout = { range: ['00:00', '05:30'], appliesOnHolidays: true };

function defineTradingDayBlackouts(...ranges: TimeRange[]): Blackout[] {
  return ranges.map((range) => ({ range, appliesOnHolidays: false }));
}

// Kite takes after-market orders 16:00–08:58 on NSE, 17:00–08:59 on CDS and until 08:58 on MCX.
const NSE_BLACKOUTS = defineTradingDayBlackouts(['08:58', '09:15'], ['15:15', '16:00']);

/** When the market is closed and the broker takes no after-market order either. */
const BLACKOUTS: Record<BrokerId, Record<Exchange, Blackout[]>> = {
  kite: {
    NSE: NSE_BLACKOUTS,
    CDS: defineTradingDayBlackouts(['08:59', '09:00']),
    MCX: defineTradingDayBlackouts(['08:58', '09:00']),
  },
  // Upstox's API reference gives no window, so the exchange's auctions are avoided as at Kite.
  upstox: {
    NSE: [UPSTOX_NIGHTLY_BLACKOUT, ...NSE_BLACKOUTS],
    CDS: [UPSTOX_NIGHTLY_BLACKOUT],
    MCX: [UPSTOX_NIGHTLY_BLACKOUT],
  },
};

interface ClosedMarket {
  exchange: Exchange;
  now: number;
  /** Whether `exchange` has a session on the date of `now`. */
  isTradingDay: boolean;
}

/**
 * For a market that is closed at `now`: returns null if the broker takes an after-market order,
 * or else the time from which it takes orders again.
 */
export function getOrderBlackoutEnd(
  brokerId: BrokerId,
  { exchange, now, isTradingDay }: ClosedMarket,
): number | null {
  const minuteOfDay = getMinuteOfDay(now);
  for (const { range, appliesOnHolidays } of BLACKOUTS[brokerId][exchange]) {
    const [startMinute, endMinute] = range.map(parseTimeOfDay);
    const isInRange = minuteOfDay >= startMinute && minuteOfDay < endMinute;
    if (isInRange && (isTradingDay || appliesOnHolidays)) {
      return getDayStart(now) + endMinute * MINUTE_MS;
    }
  }
  return null;
}
