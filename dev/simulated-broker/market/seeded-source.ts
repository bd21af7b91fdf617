import { getPreviousTradingDay } from '@candlewright/core/calendar';
import { getDayStart, parseExchangeDate } from '@candlewright/core/market';

import { type Bar, concatBars } from './bar';
import { createStockListing, getStockTickSize, INDEX_LISTINGS } from './cash-listings';
import { listFutures } from './futures-listings';
import { FUTURES_ROOTS, type FuturesRoot } from './futures-roots';
import { generateDayBars, type PriceModel } from './generate-day-bars';
import { generateMinuteBars } from './generate-minute-bars';
import { getSchedule, type Listing } from './listing';
import type { PriceFactor } from './price-factor';
import type { PriceSource } from './price-source';
import { SIMULATED_STOCKS, type SimulatedStock } from './stock-list';

const HISTORY_START_TIME = parseExchangeDate('2000-01-01');
const EQUITY_YEARLY_GROWTH = 0.11;
const LARGEST_DAILY_TURNOVER = 2e10;
const MARKET_FACTOR: PriceFactor = { key: 'market', dailyVolatility: 0.008 };

function getSectorFactor(sector: string): PriceFactor {
  return { key: sector, dailyVolatility: 0.006 };
}

/** The lower a stock's `sizeRank`, the calmer and the more traded it is. */
function createStockModel(stock: SimulatedStock, sizeRank: number): PriceModel {
  const ownVolatility = 0.011 + (0.01 * sizeRank) / SIMULATED_STOCKS.length;
  return {
    approximatePrice: stock.approximatePrice,
    yearlyGrowth: EQUITY_YEARLY_GROWTH,
    averageVolume: LARGEST_DAILY_TURNOVER / (1 + sizeRank / 8) / stock.approximatePrice,
    factors: [
      MARKET_FACTOR,
      getSectorFactor(stock.sector),
      { key: stock.symbol, dailyVolatility: ownVolatility },
    ],
  };
}

function createIndexModel(approximatePrice: number, factors: PriceFactor[]): PriceModel {
  return { approximatePrice, yearlyGrowth: EQUITY_YEARLY_GROWTH, averageVolume: 0, factors };
}

function createFutureModel({ underlying }: FuturesRoot): PriceModel {
  return {
    approximatePrice: underlying.approximatePrice,
    yearlyGrowth: underlying.yearlyGrowth,
    averageVolume: underlying.exchange === 'CDS' ? 200_000 : 25_000,
    factors: [{ key: underlying.name, dailyVolatility: underlying.dailyVolatility }],
  };
}

const MODELS_BY_SYMBOL: Readonly<Record<string, PriceModel>> = Object.fromEntries([
  ...SIMULATED_STOCKS.map((stock, index) => [stock.symbol, createStockModel(stock, index)]),
  ...FUTURES_ROOTS.map((root) => [root.symbol, createFutureModel(root)]),
  ['NIFTY 50', createIndexModel(25_800, [MARKET_FACTOR])],
  ['NIFTY BANK', createIndexModel(58_500, [MARKET_FACTOR, getSectorFactor('Financial Services')])],
]);

const STOCK_LISTINGS = SIMULATED_STOCKS.map((stock, index) =>
  createStockListing(stock, index, getStockTickSize(stock.approximatePrice)),
);

function getDayBars(listing: Listing, startTime: number, endTime: number): Bar[] {
  const model = MODELS_BY_SYMBOL[listing.symbol];
  return generateDayBars(listing, model, Math.max(startTime, HISTORY_START_TIME), endTime);
}

/** Every bar is a pure function of its instrument and time. */
export const SEEDED_SOURCE: PriceSource = {
  listInstruments: (date) => [
    ...INDEX_LISTINGS,
    ...STOCK_LISTINGS,
    ...FUTURES_ROOTS.flatMap((root) => listFutures(root, date)),
  ],
  getDayBars,
  getMinuteBars: (listing, startTime, endTime) =>
    concatBars(
      getDayBars(listing, startTime, endTime).map((dayBar) => generateMinuteBars(listing, dayBar)),
    ),
  findDayBarBefore: (listing, endTime) => {
    const { openTime } = getPreviousTradingDay(getSchedule(listing), endTime);
    return getDayBars(listing, getDayStart(openTime), endTime).at(-1);
  },
};
