import { getOrderBlackoutEnd } from '../brokers';
import {
  type Calendars,
  getMarketSchedule,
  getNextOpenTime,
  isMarketOpen,
  type ScheduledInstrument,
} from '../calendar';
import type { BrokerId } from '../market';

export type OrderTiming =
  | { kind: 'regular' }
  | { kind: 'afterMarket'; opensAt: number }
  /** The market is closed, and the broker takes no after-market order before `endsAt`. */
  | { kind: 'blackout'; endsAt: number };

/** `brokerId` is null for a paper order, which has no blackout. */
export function getOrderTiming(
  brokerId: BrokerId | null,
  calendars: Calendars,
  instrument: ScheduledInstrument,
  now: number,
): OrderTiming {
  const schedule = getMarketSchedule(calendars, instrument);
  if (isMarketOpen(schedule, now)) return { kind: 'regular' };
  const { isTradingDay } = schedule.getDay(now);
  const endsAt =
    brokerId && getOrderBlackoutEnd(brokerId, { exchange: instrument.exchange, now, isTradingDay });
  return endsAt === null
    ? { kind: 'afterMarket', opensAt: getNextOpenTime(schedule, now) }
    : { kind: 'blackout', endsAt };
}
