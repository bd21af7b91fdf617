import { SeededRandom } from '../seeded-random';

import { KNOWN_STOCKS, SECTOR_NOUNS } from './known-stocks';

export interface SimulatedStock {
  symbol: string;
  name: string;
  sector: string;
  /** Fictional, also for a stock with a real symbol. */
  isin: string;
  approximatePrice: number;
  hasClosingAuction: boolean;
}

// prettier-ignore
const FICTIONAL_BRANDS = [
  'Alfa', 'Bravo', 'Charlie', 'Echo', 'Foxtrot', 'Golf', 'Juliett', 'Kilo', 'Lima', 'Mike',
  'Oscar', 'Papa', 'Quebec', 'Romeo', 'Sierra', 'Tango', 'Victor', 'Xray', 'Yankee', 'Zulu',
];

const knownStocks = KNOWN_STOCKS.map(([symbol, name, approximatePrice, sector]) => ({
  symbol,
  name,
  sector,
  approximatePrice,
  hasClosingAuction: true,
}));

const fictionalStocks = FICTIONAL_BRANDS.flatMap((brand) =>
  Object.entries(SECTOR_NOUNS).map(([sector, noun]) => ({
    symbol: (brand + noun.slice(0, 4)).toUpperCase(),
    name: `${brand} ${noun} (Fictional)`,
    sector,
    approximatePrice: Math.round(40 * 100 ** new SeededRandom(brand + noun).drawUniform()),
    hasClosingAuction: false,
  })),
);

export function createFictionalIsin(stockIndex: number): string {
  return `INE${String(stockIndex).padStart(3, '0')}Z01999`;
}

/** 500 stocks, the largest first. */
export const SIMULATED_STOCKS: readonly SimulatedStock[] = [...knownStocks, ...fictionalStocks].map(
  (stock, index) => ({ ...stock, isin: createFictionalIsin(index) }),
);

/** Each basket holds the largest stocks of the simulated market, not the real index's members. */
export const SIMULATED_INDEX_BASKETS: readonly { name: string; symbols: string[] }[] = [
  50, 100, 200, 500,
].map((stockCount) => ({
  name: `Nifty ${stockCount}`,
  symbols: SIMULATED_STOCKS.slice(0, stockCount).map((stock) => stock.symbol),
}));
