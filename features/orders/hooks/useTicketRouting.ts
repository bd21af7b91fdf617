import { useState } from 'react';

import { useBrokerLink } from '@/features/broker';
import { useCalendars } from '@/features/instruments';
import { useNow } from '@/shared/hooks/useNow';
import type { LinkState } from '@candlewright/core/broker-links';
import { getTradingRestriction } from '@candlewright/core/brokers';
import { getMarketSchedule } from '@candlewright/core/calendar';
import type { BrokerId, Instrument } from '@candlewright/core/market';
import { findExchangeIssue, getOrderTiming, type OrderTiming } from '@candlewright/core/orders';

import type { TicketParams } from '../services/ticket-route';

const TIMING_CHECK_INTERVAL_MS = 2000;

/** Where and when a ticket's order would go. */
export interface TicketRouting {
  isPaper: boolean;
  /** Null if the user cannot choose between paper and live. */
  setIsPaper: ((isPaper: boolean) => void) | null;
  linkState: LinkState;
  /** The linked broker, for a paper ticket too. */
  brokerId: BrokerId | null;
  timing: OrderTiming;
  /** When the broker closes intraday positions. Null for a paper ticket. */
  squareOffTime: number | null;
  /** Why this instrument cannot be ordered. */
  restriction: string | null;
  canSubmit: boolean;
}

export function useTicketRouting(instrument: Instrument, params: TicketParams): TicketRouting {
  const { state: linkState, status } = useBrokerLink();
  const calendars = useCalendars();
  const now = useNow(TIMING_CHECK_INTERVAL_MS);
  const fixedIsPaper = params.paper ?? (params.signalId ? false : undefined);
  // State, so that linking or unlinking never turns an open ticket from paper to live or back.
  const [isPaper, setIsPaper] = useState(fixedIsPaper ?? linkState === 'none');

  const liveAccount = isPaper ? null : status;
  const liveBrokerId = liveAccount?.broker ?? null;
  const timing = getOrderTiming(liveBrokerId, calendars, instrument, now);
  const restriction =
    getTradingRestriction(liveBrokerId, instrument) ??
    (liveAccount && findExchangeIssue(instrument, liveAccount.exchanges));
  const { squareOffTimes } = getMarketSchedule(calendars, instrument).getDay(now);

  return {
    isPaper,
    setIsPaper: fixedIsPaper === undefined && linkState !== 'none' ? setIsPaper : null,
    linkState,
    brokerId: status?.broker ?? null,
    timing,
    squareOffTime: liveBrokerId && squareOffTimes[liveBrokerId],
    restriction,
    canSubmit: (isPaper || linkState === 'linked') && timing.kind !== 'blackout' && !restriction,
  };
}
