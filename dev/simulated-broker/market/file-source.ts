import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import {
  allocateCandles,
  type Candles,
  getDayStart,
  sliceCandlesByTime,
} from '@candlewright/core/market';
import { memoize, union } from 'es-toolkit';

import { readCandleFile } from '../../reference/read-candle-file';

import { type Bar, groupBars } from './bar';
import { createStockListing } from './cash-listings';
import { listFutures } from './futures-listings';
import { FUTURES_ROOTS } from './futures-roots';
import type { Listing } from './listing';
import type { PriceSource } from './price-source';
import { createFictionalIsin, SIMULATED_STOCKS } from './stock-list';

const FILE_EXTENSION = '.csv.gz';
const FUTURE_SUFFIX = '-FUT';
/** The tick of NSE stocks before price bands set it. */
const HISTORICAL_TICK_SIZE = 0.05;

/** Serves `1D/SYMBOL.csv.gz` and `1m/SYMBOL.csv.gz`. `ROOT-FUT` stands for every contract of a root. */
export function createFileSource(candlesDirectory: string): PriceSource {
  const dayFileNames = listFileNames(join(candlesDirectory, '1D'));
  const fileNames = union(dayFileNames, listFileNames(join(candlesDirectory, '1m'))).sort();
  if (fileNames.length === 0) {
    throw new Error(
      `candlesDirectory ${candlesDirectory} has no ${FILE_EXTENSION} file in 1D or 1m`,
    );
  }
  const roots = FUTURES_ROOTS.filter((root) => fileNames.includes(root.symbol + FUTURE_SUFFIX));
  const stocks = fileNames.filter((name) => !name.endsWith(FUTURE_SUFFIX)).map(createFileListing);
  const loadCandles = memoize((path: string) =>
    existsSync(path) ? readCandleFile(path) : allocateCandles(0),
  );

  function readBars(
    timeframe: string,
    listing: Listing,
    startTime: number,
    endTime: number,
  ): Bar[] {
    const path = join(candlesDirectory, timeframe, getFileName(listing) + FILE_EXTENSION);
    return toBars(sliceCandlesByTime(loadCandles(path), startTime, endTime));
  }

  function getDayBars(listing: Listing, startTime: number, endTime: number): Bar[] {
    return dayFileNames.includes(getFileName(listing))
      ? readBars('1D', listing, startTime, endTime)
      : groupBars(readBars('1m', listing, startTime, endTime), getDayStart);
  }

  return {
    listInstruments: (date) => [
      ...stocks,
      ...roots
        .flatMap((root) => listFutures(root, date))
        .map((contract) => ({ ...contract, listingTime: 0 })),
    ],
    getDayBars,
    getMinuteBars: (listing, startTime, endTime) => readBars('1m', listing, startTime, endTime),
    findDayBarBefore: (listing, endTime) => getDayBars(listing, 0, endTime).at(-1),
  };
}

function listFileNames(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((file) => file.endsWith(FILE_EXTENSION))
    .map((file) => basename(file, FILE_EXTENSION));
}

function getFileName(listing: Listing): string {
  return listing.kind === 'future' ? listing.symbol + FUTURE_SUFFIX : listing.symbol;
}

function createFileListing(symbol: string, stockIndex: number): Listing {
  const name = SIMULATED_STOCKS.find((stock) => stock.symbol === symbol)?.name ?? symbol;
  const stock = { symbol, name, isin: createFictionalIsin(stockIndex), hasClosingAuction: false };
  return createStockListing(stock, stockIndex, HISTORICAL_TICK_SIZE);
}

function toBars(candles: Candles): Bar[] {
  return Array.from(candles.time, (time, index) => ({
    time,
    open: candles.open[index],
    high: candles.high[index],
    low: candles.low[index],
    close: candles.close[index],
    volume: candles.volume[index],
  }));
}
