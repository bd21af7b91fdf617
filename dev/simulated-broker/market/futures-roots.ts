/** What the contracts of one underlying have in common. */
interface Underlying {
  name: string;
  exchange: 'CDS' | 'MCX';
  approximatePrice: number;
  dailyVolatility: number;
  yearlyGrowth: number;
  tickSize: number;
  /** Day of the month; 31 is the month's end. */
  expiryDay: number;
}

export interface FuturesRoot {
  symbol: string;
  underlying: Underlying;
  multiplier: number;
  physicalSize: number;
  freezeQuantity: number;
  /** 1 is January. Absent if a contract expires every month. */
  expiryMonths?: readonly number[];
}

const CURRENCY = {
  exchange: 'CDS',
  dailyVolatility: 0.0035,
  yearlyGrowth: 0.025,
  tickSize: 0.0025,
  expiryDay: 31,
} as const;
const BULLION = {
  exchange: 'MCX',
  dailyVolatility: 0.011,
  yearlyGrowth: 0.11,
  tickSize: 1,
  expiryDay: 5,
} as const;
const ENERGY = { exchange: 'MCX', dailyVolatility: 0.021, yearlyGrowth: 0.03 } as const;
const BASE_METAL = {
  exchange: 'MCX',
  dailyVolatility: 0.012,
  yearlyGrowth: 0.05,
  tickSize: 0.05,
  expiryDay: 31,
} as const;

const GOLD = { ...BULLION, name: 'GOLD', approximatePrice: 135_000 };
const SILVER = { ...BULLION, name: 'SILVER', approximatePrice: 190_000, dailyVolatility: 0.016 };
const CRUDE = { ...ENERGY, name: 'CRUDE OIL', approximatePrice: 5800, tickSize: 1, expiryDay: 19 };
const GAS = { ...ENERGY, name: 'NATURALGAS', approximatePrice: 320, tickSize: 0.1, expiryDay: 26 };
const COPPER = { ...BASE_METAL, name: 'COPPER', approximatePrice: 1100 };
const ALUMINIUM = { ...BASE_METAL, name: 'ALUMINIUM', approximatePrice: 280 };
const ZINC = { ...BASE_METAL, name: 'ZINC', approximatePrice: 305 };
const LEAD = { ...BASE_METAL, name: 'LEAD', approximatePrice: 183 };
const MENTHA_OIL = { ...BASE_METAL, name: 'MENTHAOIL', approximatePrice: 930, tickSize: 0.1 };

type RootRow = readonly [
  symbol: string,
  underlying: Underlying,
  multiplier: number,
  physicalSize: number,
  freezeQuantity: number,
  expiryMonths?: number[],
];

const ROOT_ROWS: readonly RootRow[] = [
  ['USDINR', { ...CURRENCY, name: 'USDINR', approximatePrice: 90 }, 1000, 1, 10_000],
  ['EURINR', { ...CURRENCY, name: 'EURINR', approximatePrice: 105 }, 1000, 1, 10_000],
  ['GBPINR', { ...CURRENCY, name: 'GBPINR', approximatePrice: 120 }, 1000, 1, 10_000],
  ['JPYINR', { ...CURRENCY, name: 'JPYINR', approximatePrice: 58 }, 1000, 1, 10_000],
  ['GOLD', GOLD, 100, 1, 10, [2, 4, 6, 8, 10, 12]],
  ['GOLDM', GOLD, 10, 100, 100],
  ['GOLDTEN', { ...GOLD, expiryDay: 31 }, 1, 10, 1000],
  ['GOLDPETAL', { ...GOLD, expiryDay: 31, approximatePrice: 13_500 }, 1, 1, 10_000],
  ['SILVER', SILVER, 30, 30, 20, [3, 5, 7, 9, 12]],
  ['SILVERM', { ...SILVER, expiryDay: 31 }, 5, 5, 120, [2, 4, 6, 8, 11]],
  ['SILVERMIC', { ...SILVER, expiryDay: 31 }, 1, 1, 600, [2, 4, 6, 8, 11]],
  ['CRUDEOIL', CRUDE, 100, 100, 100],
  ['CRUDEOILM', CRUDE, 10, 10, 1000],
  ['NATURALGAS', GAS, 1250, 1250, 48],
  ['NATGASMINI', GAS, 250, 250, 240],
  ['COPPER', COPPER, 2500, 2500, 28],
  ['ALUMINIUM', ALUMINIUM, 5000, 5, 30],
  ['ALUMINI', ALUMINIUM, 1000, 1, 150],
  ['ZINC', ZINC, 5000, 5, 20],
  ['ZINCMINI', ZINC, 1000, 1, 100],
  ['LEAD', LEAD, 5000, 5, 20],
  ['MENTHAOIL', MENTHA_OIL, 360, 360, 50],
];

export const FUTURES_ROOTS: readonly FuturesRoot[] = ROOT_ROWS.map(
  ([symbol, underlying, multiplier, physicalSize, freezeQuantity, expiryMonths]) => ({
    symbol,
    underlying,
    multiplier,
    physicalSize,
    freezeQuantity,
    expiryMonths,
  }),
);
