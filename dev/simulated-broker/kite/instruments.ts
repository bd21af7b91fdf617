import type { ExchangeDate } from '@candlewright/core/market';
import Papa from 'papaparse';

import { getExpiryCodes, getStockFutureExpiry, getTradingSymbol, type Listing } from '../market';

/** An instrument token is the exchange token followed by one byte for the segment. */
const SEGMENT_CODES = { NSE: 1, NFO: 2, CDS: 3, MCX: 7, INDICES: 9 };
/** Keeps the tokens of rows without prices apart from those of listings. */
const UNPRICED_TOKEN_OFFSET = 50_000;

const COLUMNS = [
  'instrument_token',
  'exchange_token',
  'tradingsymbol',
  'name',
  'last_price',
  'expiry',
  'strike',
  'tick_size',
  'lot_size',
  'instrument_type',
  'segment',
  'exchange',
] as const;

type MasterRow = Record<(typeof COLUMNS)[number], string | number>;

export function getInstrumentToken(listing: Listing): number {
  const segment = listing.kind === 'index' ? 'INDICES' : listing.exchange;
  return createTokens(listing.exchangeToken, segment).instrument_token;
}

export function getTokenKey(listing: Listing): string {
  return String(getInstrumentToken(listing));
}

export function getSymbolKey(listing: Listing): string {
  return `${listing.exchange}:${getTradingSymbol(listing)}`;
}

/** Returns the CSV of `exchange`, or of all exchanges, with rows that an importer must skip. */
export function formatMaster(
  listings: readonly Listing[],
  today: ExchangeDate,
  exchange?: string,
): string {
  const rows = listings
    .flatMap((listing) => [toMasterRow(listing), ...createDerivativeRows(listing, today)])
    .concat(createOtherSeriesRows())
    .filter((row) => !exchange || row.exchange === exchange);
  const csv = Papa.unparse(rows, {
    columns: [...COLUMNS],
    header: false,
    newline: '\n',
    quotes: COLUMNS.map((column) => column === 'name'),
  });
  return `${COLUMNS.join()}\n${csv}\n`;
}

function createTokens(
  exchangeToken: number,
  segment: keyof typeof SEGMENT_CODES,
): Record<'instrument_token' | 'exchange_token', number> {
  return {
    instrument_token: exchangeToken * 256 + SEGMENT_CODES[segment],
    exchange_token: exchangeToken,
  };
}

const EQUITY_FIELDS = {
  last_price: 0,
  expiry: '',
  strike: 0,
  lot_size: 1,
  instrument_type: 'EQ',
  segment: 'NSE',
  exchange: 'NSE',
};

function toMasterRow(listing: Listing): MasterRow {
  const row = {
    ...EQUITY_FIELDS,
    instrument_token: getInstrumentToken(listing),
    exchange_token: listing.exchangeToken,
    tradingsymbol: getTradingSymbol(listing),
    name: listing.name.toUpperCase(),
    tick_size: listing.tickSize,
  };
  if (listing.kind === 'stock') return row;
  if (listing.kind === 'index') return { ...row, tick_size: 0, lot_size: 0, segment: 'INDICES' };
  return {
    ...row,
    name: listing.symbol,
    expiry: listing.expiry,
    instrument_type: 'FUT',
    segment: `${listing.exchange}-FUT`,
    exchange: listing.exchange,
  };
}

/** Returns a future on a closing-auction stock, or an option on a monthly future. */
function createDerivativeRows(listing: Listing, today: ExchangeDate): MasterRow[] {
  const exchangeToken = listing.exchangeToken + UNPRICED_TOKEN_OFFSET;
  if (listing.kind === 'stock' && listing.hasClosingAuction) {
    const expiry = getStockFutureExpiry(today);
    const { year, month } = getExpiryCodes(expiry);
    const stockFuture = {
      ...toMasterRow(listing),
      ...createTokens(exchangeToken, 'NFO'),
      tradingsymbol: `${listing.symbol}${year}${month}FUT`,
      name: listing.symbol,
      expiry,
      lot_size: 500,
      instrument_type: 'FUT',
      segment: 'NFO-FUT',
      exchange: 'NFO',
    };
    return [stockFuture];
  }
  if (listing.kind !== 'future' || listing.isWeekly) return [];
  const option = {
    ...toMasterRow(listing),
    ...createTokens(exchangeToken, listing.exchange),
    tradingsymbol: getTradingSymbol(listing).replace(/FUT$/, '100CE'),
    strike: 100,
    instrument_type: 'CE',
    segment: `${listing.exchange}-OPT`,
  };
  return [option];
}

function createOtherSeriesRows(): MasterRow[] {
  return [
    { tradingsymbol: 'UNIFORMSUGAR-BE', name: 'UNIFORM SUGAR (FICTIONAL)' },
    { tradingsymbol: 'NOVEMBERTOYS-SM', name: 'NOVEMBER TOYS, GAMES (FICTIONAL)', lot_size: 400 },
    { tradingsymbol: 'INFY-BL', name: 'INFOSYS' },
    { tradingsymbol: '725ZZ36-SG', name: '', lot_size: 100 },
  ].map((fields, index) => ({
    ...EQUITY_FIELDS,
    ...createTokens(UNPRICED_TOKEN_OFFSET + index, 'NSE'),
    tick_size: 0.05,
    ...fields,
  }));
}
