import { DAY_MS, getDayNumber, getDayStart } from '@candlewright/core/market';
import { range, sumBy } from 'es-toolkit';

import { createRandom } from '../seeded-random';

import type { Bar } from './bar';
import { getSchedule, type Listing, roundToTick } from './listing';
import {
  ANCHOR_BLOCK_INDEX,
  BLOCK_DAYS,
  generateFactorLevels,
  type PriceFactor,
} from './price-factor';

const YEARLY_CARRY = 0.03;
const YEAR_MS = 365 * DAY_MS;
/** A move of more daily volatilities than this counts as news, and most of it comes as a gap. */
const NEWS_THRESHOLD = 2;

export interface PriceModel {
  approximatePrice: number;
  yearlyGrowth: number;
  averageVolume: number;
  factors: readonly PriceFactor[];
}

/** Returns the day bars stamped in [`startTime`, `endTime`). */
export function generateDayBars(
  listing: Listing,
  model: PriceModel,
  startTime: number,
  endTime: number,
): Bar[] {
  const getBlockIndex = (time: number): number => Math.floor(getDayNumber(time) / BLOCK_DAYS);
  return range(getBlockIndex(startTime), getBlockIndex(endTime - 1) + 1)
    .flatMap((blockIndex) => generateBlock(listing, model, blockIndex))
    .filter(({ time }) => startTime <= time && time < endTime);
}

function getBlockStart(blockIndex: number): number {
  return getDayStart(blockIndex * BLOCK_DAYS * DAY_MS);
}

function generateBlock(listing: Listing, model: PriceModel, blockIndex: number): Bar[] {
  const schedule = getSchedule(listing);
  const dayStarts = range(getBlockStart(blockIndex), getBlockStart(blockIndex + 1), DAY_MS).filter(
    (time) => schedule.getDay(time).isTradingDay,
  );
  const factorLevels = model.factors.map((factor) =>
    generateFactorLevels(factor, blockIndex, dayStarts.length),
  );
  const levels = range(dayStarts.length + 1).map((index) =>
    sumBy(factorLevels, (factor) => factor[index]),
  );
  const volatility = Math.hypot(...model.factors.map((factor) => factor.dailyVolatility));
  const random = createRandom(`${listing.name}:days:${blockIndex}`);

  return dayStarts.map((time, dayIndex) => {
    const close = levels[dayIndex + 1];
    const change = close - levels[dayIndex];
    const moveSize = Math.abs(change) / volatility;
    const gapShare = moveSize > NEWS_THRESHOLD ? 0.7 : 0.2;
    const open = levels[dayIndex] + change * gapShare + random.nextNormal() * volatility * 0.25;
    const drawWick = (): number => (0.1 + 0.35 * Math.abs(random.nextNormal())) * volatility;
    const trendPrice = getTrendPrice(listing, model, time);
    const toPrice = (level: number): number =>
      roundToTick(trendPrice * Math.exp(level), listing.tickSize);
    return {
      time,
      open: toPrice(open),
      high: toPrice(Math.max(open, close) + drawWick()),
      low: toPrice(Math.min(open, close) - drawWick()),
      close: toPrice(close),
      volume: Math.round(
        model.averageVolume * (0.55 + 0.55 * moveSize) * Math.exp(0.35 * random.nextNormal()),
      ),
    };
  });
}

/** Returns the price with every factor at 0. A future adds the cost of carry to its expiry. */
function getTrendPrice(listing: Listing, model: PriceModel, time: number): number {
  const growth = (model.yearlyGrowth * (time - getBlockStart(ANCHOR_BLOCK_INDEX))) / YEAR_MS;
  const carryMs =
    listing.kind === 'future' ? listing.expiryTime - Math.max(time, listing.listingTime) : 0;
  return model.approximatePrice * Math.exp(growth + (YEARLY_CARRY * carryMs) / YEAR_MS);
}
