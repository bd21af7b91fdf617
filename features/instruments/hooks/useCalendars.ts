import { useMemo } from 'react';

import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import {
  type Calendars,
  type ExchangeCalendar,
  exchangeCalendarSchema,
  REGULAR_CALENDARS,
} from '@candlewright/core/calendar';
import type { Exchange } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';

function useCalendar(exchange: Exchange): ExchangeCalendar {
  const { data } = useLiveDocument(COLLECTIONS.calendars, exchange, exchangeCalendarSchema, {
    persist: true,
  });
  return data ?? REGULAR_CALENDARS[exchange];
}

/** An exchange has its regular hours, without holidays, until its calendar has loaded. */
export function useCalendars(): Calendars {
  const nse = useCalendar('NSE');
  const cds = useCalendar('CDS');
  const mcx = useCalendar('MCX');
  return useMemo(() => ({ NSE: nse, CDS: cds, MCX: mcx }), [nse, cds, mcx]);
}
