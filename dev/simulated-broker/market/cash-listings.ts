import { buildInstrumentId } from '@candlewright/core/market';

import type { IndexListing, StockListing } from './listing';
import type { SimulatedStock } from './stock-list';

const FIRST_STOCK_TOKEN = 2000;

const TICK_BANDS = [
  { maximumPrice: 250, tickSize: 0.01 },
  { maximumPrice: 1000, tickSize: 0.05 },
  { maximumPrice: 5000, tickSize: 0.1 },
  { maximumPrice: 10_000, tickSize: 0.5 },
  { maximumPrice: 20_000, tickSize: 1 },
];
const LARGEST_TICK_SIZE = 5;

export function getStockTickSize(price: number): number {
  return TICK_BANDS.find((band) => price < band.maximumPrice)?.tickSize ?? LARGEST_TICK_SIZE;
}

export function createStockListing(
  stock: Omit<SimulatedStock, 'sector' | 'approximatePrice'>,
  stockIndex: number,
  tickSize: number,
): StockListing {
  return {
    kind: 'stock',
    id: buildInstrumentId({ exchange: 'NSE', symbol: stock.symbol }),
    exchange: 'NSE',
    symbol: stock.symbol,
    name: stock.name,
    isin: stock.isin,
    hasClosingAuction: stock.hasClosingAuction,
    exchangeToken: FIRST_STOCK_TOKEN + stockIndex,
    tickSize,
    multiplier: 1,
    freezeQuantity: 100_000,
  };
}

export const INDEX_LISTINGS: readonly IndexListing[] = [
  { symbol: 'NIFTY 50', name: 'Nifty 50', derivativeSymbol: 'NIFTY', exchangeToken: 1001 },
  { symbol: 'NIFTY BANK', name: 'Nifty Bank', derivativeSymbol: 'BANKNIFTY', exchangeToken: 1016 },
].map((index) => ({
  ...index,
  kind: 'index',
  id: buildInstrumentId({ exchange: 'NSE', symbol: index.symbol }),
  exchange: 'NSE',
  tickSize: 0.05,
  multiplier: 1,
  freezeQuantity: 0,
}));
