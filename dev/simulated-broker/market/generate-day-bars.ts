import { DAY_MS, getDayNumber, getDayStart } from '@candlewright/core/market';
import { range, sumBy } from 'es-toolkit';

import { SeededRandom } from '../seeded-random';

import { type Bar, concatBars } from './bar';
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
  if (startTime >= endTime) return [];
  const blocks = range(getBlockIndex(startTime), getBlockIndex(endTime - 1) + 1).map((blockIndex) =>
    generateBlock(listing, model, blockIndex),
  );
  return concatBars(blocks).filter(({ time }) => startTime <= time && time < endTime);
}

function getBlockIndex(time: number): number {
  return Math.floor(getDayNumber(time) / BLOCK_DAYS);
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
  const random = new SeededRandom(`${listing.name}:days:${blockIndex}`);
  const drawWick = (): number => (0.1 + 0.35 * Math.abs(random.drawNormal())) * volatility;
  const anchorTime = getBlockStart(ANCHOR_BLOCK_INDEX);
  const toPrice = (level: number): number =>
    roundToTick(model.approximatePrice * Math.exp(level), listing.tickSize);

  return dayStarts.map((time, dayIndex) => {
    const trend = (model.yearlyGrowth * (time - anchorTime)) / YEAR_MS + getCarry(listing, time);
    const previousClose = trend + levels[dayIndex];
    const close = trend + levels[dayIndex + 1];
    const change = close - previousClose;
    const moveSize = Math.abs(change) / volatility;
    const gapShare = moveSize > NEWS_THRESHOLD ? 0.7 : 0.2;
    const open = previousClose + change * gapShare + random.drawNormal() * volatility * 0.25;
    return {
      time,
      open: toPrice(open),
      high: toPrice(Math.max(open, close) + drawWick()),
      low: toPrice(Math.min(open, close) - drawWick()),
      close: toPrice(close),
      volume: Math.round(
        model.averageVolume * (0.55 + 0.55 * moveSize) * Math.exp(0.35 * random.drawNormal()),
      ),
    };
  });
}

/** Returns a future's log premium over its underlying, which shrinks to 0 at expiry. */
function getCarry(listing: Listing, time: number): number {
  if (listing.kind !== 'future') return 0;
  return (YEARLY_CARRY * (listing.expiryTime - Math.max(time, listing.listingTime))) / YEAR_MS;
}
