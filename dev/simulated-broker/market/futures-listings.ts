import { getPreviousTradingDay, type MarketDay } from '@candlewright/core/calendar';
import {
  buildInstrumentId,
  DAY_MS,
  type ExchangeDate,
  getDayNumber,
  getWeekday,
  parseExchangeDate,
} from '@candlewright/core/market';
import { range } from 'es-toolkit';

import { FUTURES_ROOTS, type FuturesRoot } from './futures-roots';
import { type FutureListing, getSchedule } from './listing';

const MONTHLY_CONTRACT_COUNT = 3;
const WEEKLY_CONTRACT_COUNT = 4;
const MONTHLY_LIFETIME_DAYS = 365;
const WEEKLY_LIFETIME_DAYS = 77;
const FIRST_TOKENS = { CDS: 1000, MCX: 440_000 };
const TOKENS_PER_ROOT = 20;
const FRIDAY = 5;

/** Returns the contracts of `root` that are live on `date`. */
export function listFutures(root: FuturesRoot, date: ExchangeDate): FutureListing[] {
  const monthlyContracts = listMonthlyContracts(root, date);
  const weeklyContracts = root.underlying.exchange === 'CDS' ? listWeeklyContracts(root, date) : [];
  return [
    ...weeklyContracts.filter((weekly) => monthlyContracts.every(({ id }) => id !== weekly.id)),
    ...monthlyContracts,
  ];
}

function listMonthlyContracts(root: FuturesRoot, date: ExchangeDate): FutureListing[] {
  const [year, month] = date.split('-').map(Number);
  return range(month - 1, month + 11)
    .filter((monthIndex) => root.expiryMonths?.includes((monthIndex % 12) + 1) ?? true)
    .map((monthIndex) =>
      createListing(root, getMonthlyExpiry(root, year, monthIndex), monthIndex % 12, false),
    )
    .filter(({ expiry }) => expiry >= date)
    .slice(0, MONTHLY_CONTRACT_COUNT);
}

function listWeeklyContracts(root: FuturesRoot, date: ExchangeDate): FutureListing[] {
  const dayStart = parseExchangeDate(date);
  const firstFriday = dayStart + ((FRIDAY - getWeekday(dayStart) + 7) % 7) * DAY_MS;
  return range(WEEKLY_CONTRACT_COUNT)
    .map((weekIndex) => {
      const friday = firstFriday + weekIndex * 7 * DAY_MS;
      const tokenOffset = 12 + (Math.floor(getDayNumber(friday) / 7) % 8);
      return createListing(root, getTradingDayOnOrBefore(root, friday).date, tokenOffset, true);
    })
    .filter(({ expiry }) => expiry >= date);
}

/** `monthIndex` counts from January of `year` and may exceed 11. */
function getMonthlyExpiry(root: FuturesRoot, year: number, monthIndex: number): ExchangeDate {
  const nominalTime = Math.min(
    Date.UTC(year, monthIndex, root.underlying.expiryDay),
    Date.UTC(year, monthIndex + 1, 0),
  );
  const lastDay = getTradingDayOnOrBefore(root, nominalTime);
  if (root.underlying.exchange === 'MCX') return lastDay.date;
  // A currency contract expires two working days before the month's last one.
  const dayBefore = getTradingDayOnOrBefore(root, lastDay.openTime - DAY_MS);
  return getTradingDayOnOrBefore(root, dayBefore.openTime - DAY_MS).date;
}

function getTradingDayOnOrBefore(root: FuturesRoot, time: number): MarketDay {
  return getPreviousTradingDay(getSchedule({ exchange: root.underlying.exchange }), time + DAY_MS);
}

/** `tokenOffset` repeats, because exchanges reuse the token of an expired contract. */
function createListing(
  root: FuturesRoot,
  expiry: ExchangeDate,
  tokenOffset: number,
  isWeekly: boolean,
): FutureListing {
  const { symbol, multiplier, physicalSize, freezeQuantity } = root;
  const { exchange, name, tickSize } = root.underlying;
  const lifetimeDays = isWeekly ? WEEKLY_LIFETIME_DAYS : MONTHLY_LIFETIME_DAYS;
  const expiryTime = parseExchangeDate(expiry);
  return {
    kind: 'future',
    id: buildInstrumentId({ exchange, symbol, expiry }),
    exchange,
    symbol,
    name,
    exchangeToken:
      FIRST_TOKENS[exchange] + FUTURES_ROOTS.indexOf(root) * TOKENS_PER_ROOT + tokenOffset,
    tickSize,
    multiplier,
    physicalSize,
    freezeQuantity,
    expiry,
    expiryTime,
    isWeekly,
    listingTime: expiryTime - lifetimeDays * DAY_MS,
  };
}
