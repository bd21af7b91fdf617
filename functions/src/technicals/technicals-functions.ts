import { getBarCloseTime } from '@candlewright/core/bars';
import { getMarketSchedule } from '@candlewright/core/calendar';
import type { CallRequest } from '@candlewright/core/calls';
import { getHistoryStart } from '@candlewright/core/evaluation';
import { parseInstrumentId, sliceCandles, toExchangeDate } from '@candlewright/core/market';
import {
  computeTechnicalSummary,
  getTechnicalsCall,
  getTechnicalsWarmUpBars,
  type Technicals,
} from '@candlewright/core/technicals';

import { loadCalendars, openFeed, toCandleRows } from '../market-data';
import {
  type Callable,
  createCallable,
  enforceUserRateLimit,
  type ServerContext,
} from '../platform';

const CHART_BAR_COUNT = 60;
/** Everyone who views an instrument shares one broker request in this time. */
const CANDLE_MAX_AGE_MS = 10_000;

async function loadTechnicals(
  context: ServerContext,
  userId: string,
  { instrumentId, timeframe }: CallRequest<typeof getTechnicalsCall>,
): Promise<Technicals> {
  const now = context.clock.now();
  // Opening a feed sends no broker request, so a rate-limited call uses none of the broker's quota.
  const [feed, calendars] = await Promise.all([
    openFeed(context, userId),
    loadCalendars(context.db),
    enforceUserRateLimit(context, userId, { name: 'technicals', callsPerMinute: 90 }),
  ]);
  const historyStart = getHistoryStart(
    { timeframe, warmUpBars: getTechnicalsWarmUpBars() },
    getMarketSchedule(calendars, parseInstrumentId(instrumentId)),
    now,
  );
  const { instrument, candles, source, asOf } = await feed.loadCandles(
    { instrumentId, timeframe, from: toExchangeDate(historyStart), to: toExchangeDate(now) },
    { maxAgeMs: CANDLE_MAX_AGE_MS },
  );

  const lastBarTime = candles.time.at(-1);
  const closeTime =
    lastBarTime &&
    getBarCloseTime(lastBarTime, timeframe, getMarketSchedule(calendars, instrument));
  return {
    timeframe,
    summary: computeTechnicalSummary(candles, timeframe),
    rows: toCandleRows(sliceCandles(candles, -CHART_BAR_COUNT)),
    formingBarCloseTime: closeTime && closeTime > asOf ? closeTime : null,
    source,
    asOf,
  };
}

export function createTechnicalsFunctions(context: ServerContext): { getTechnicals: Callable } {
  return {
    getTechnicals: createCallable(getTechnicalsCall, ({ userId }, request) =>
      loadTechnicals(context, userId, request),
    ),
  };
}
