import {
  DAY_MS,
  exchangeDateSchema,
  getDayStart,
  getWeekday,
  parseExchangeDate,
  toExchangeDate,
} from '@candlewright/core/market';
import { addMonths, format, parseISO } from 'date-fns';
import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';

import { type BrokerEnv, createCandlesReply, type Guard, type Simulation } from '../gateway';
import { type Bar, type BarQuery, groupBars, type Listing } from '../market';

import { getInstrumentKey } from './instruments';
import { parseFields, UpstoxError } from './protocol';

const MAX_INTERVALS = { minutes: 300, hours: 5, days: 1, weeks: 1, months: 1 };
const INTRADAY_HISTORY_START = '2022-01-01';
const DAILY_HISTORY_START = '2000-01-01';
const UNLIMITED_MONTH_COUNT = 1200;

const ERROR_CODES = {
  unit: 'UDAPI1146',
  interval: 'UDAPI1147',
  toDate: 'UDAPI1148',
  fromDate: 'UDAPI1148',
};

const barSizeSchema = z
  .object({
    unit: z.enum(['minutes', 'hours', 'days', 'weeks', 'months']),
    interval: z.coerce.number().int().positive(),
  })
  .refine(({ unit, interval }) => interval <= MAX_INTERVALS[unit], { path: ['interval'] });
type BarSize = z.infer<typeof barSizeSchema>;

const todayBarSizeSchema = barSizeSchema.refine(
  ({ unit }) => unit !== 'weeks' && unit !== 'months',
  { path: ['unit'] },
);

const datesSchema = z.object({
  toDate: exchangeDateSchema,
  fromDate: exchangeDateSchema.optional(),
});

export function createHistoryRoutes({ market, clock }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>().basePath('/v3/historical-candle');
  const findListing = (request: HonoRequest): Listing | undefined =>
    market.findListing(getInstrumentKey, request.param('key') ?? '');
  const guardHistory = guard('history', findListing);

  function serveHistory(
    request: HonoRequest,
    barSize: BarSize,
    startTime: number,
    endTime: number,
  ): Response {
    const listing = findListing(request);
    if (!listing) throw new UpstoxError(400, 'UDAPI100011', 'Invalid instrument key');
    const bars = market.getBars({
      listing,
      interval: toMarketInterval(barSize),
      startTime,
      endTime,
    });
    const newestFirst = groupDayBars(bars, barSize).toReversed();
    return createCandlesReply(newestFirst, { utcOffset: '+05:30', hasOpenInterest: true });
  }

  routes.get('/intraday/:key/:unit/:interval', guardHistory, ({ req: request }) => {
    const barSize = parseFields(todayBarSizeSchema, request.param(), ERROR_CODES);
    const todayStart = getDayStart(clock.now());
    return serveHistory(request, barSize, todayStart, todayStart + DAY_MS);
  });

  routes.get('/:key/:unit/:interval/:toDate/:fromDate?', guardHistory, ({ req: request }) => {
    const barSize = parseFields(barSizeSchema, request.param(), ERROR_CODES);
    const dates = parseFields(datesSchema, request.param(), ERROR_CODES);
    const { maxMonthCount, historyStart } = getRangeLimits(barSize);
    const earliestDate = format(addMonths(parseISO(dates.toDate), -maxMonthCount), 'yyyy-MM-dd');
    const { toDate, fromDate = earliestDate } = dates;
    if (fromDate > toDate || fromDate < earliestDate) {
      throw new UpstoxError(400, ERROR_CODES.fromDate, 'Invalid date range');
    }
    return serveHistory(
      request,
      barSize,
      Math.max(parseExchangeDate(fromDate), parseExchangeDate(historyStart)),
      Math.min(parseExchangeDate(toDate) + DAY_MS, getDayStart(clock.now())),
    );
  });

  return routes;
}

function toMarketInterval({ unit, interval }: BarSize): BarQuery['interval'] {
  if (unit === 'minutes') return interval;
  return unit === 'hours' ? interval * 60 : 'day';
}

function getRangeLimits(barSize: BarSize): { maxMonthCount: number; historyStart: string } {
  const interval = toMarketInterval(barSize);
  if (interval !== 'day') {
    return { maxMonthCount: interval <= 15 ? 1 : 3, historyStart: INTRADAY_HISTORY_START };
  }
  const maxMonthCount = barSize.unit === 'days' ? 120 : UNLIMITED_MONTH_COUNT;
  return { maxMonthCount, historyStart: DAILY_HISTORY_START };
}

function groupDayBars(bars: Bar[], { unit }: BarSize): Bar[] {
  if (unit === 'weeks') return groupBars(bars, (time) => time - (getWeekday(time) - 1) * DAY_MS);
  if (unit !== 'months') return bars;
  return groupBars(bars, (time) => parseExchangeDate(`${toExchangeDate(time).slice(0, 7)}-01`));
}
