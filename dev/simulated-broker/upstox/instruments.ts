import { DAY_MS, type ExchangeDate, parseExchangeDate } from '@candlewright/core/market';
import { round } from 'es-toolkit';

import {
  type FutureListing,
  getExpiryCodes,
  getStockFutureExpiry,
  getTradingSymbol,
  type IndexListing,
  type Listing,
  type StockListing,
} from '../market';

const SEGMENTS = { NSE: 'NSE_EQ', CDS: 'NCD_FO', MCX: 'MCX_FO' };
/** Keeps the tokens of rows without prices apart from those of listings. */
const UNPRICED_TOKEN_OFFSET = 50_000;

type MasterRow = { exchange: 'NSE' | 'MCX' } & Record<string, unknown>;

function getSegment(listing: Listing): string {
  return listing.kind === 'index' ? 'NSE_INDEX' : SEGMENTS[listing.exchange];
}

export function getInstrumentKey(listing: Listing): string {
  const segment = getSegment(listing);
  if (listing.kind === 'stock') return `${segment}|${listing.isin}`;
  return `${segment}|${listing.kind === 'index' ? listing.name : listing.exchangeToken}`;
}

/** A quote reply is keyed by symbol, not by the instrument key that was requested. */
export function getQuoteKey(listing: Listing): string {
  const symbol = listing.kind === 'index' ? listing.name : getTradingSymbol(listing);
  return `${getSegment(listing)}:${symbol}`;
}

/** Returns every exchange's rows, with some that an importer must skip. */
export function formatMaster(listings: readonly Listing[], today: ExchangeDate): MasterRow[] {
  return listings
    .flatMap((listing) => {
      if (listing.kind === 'index') return [formatIndex(listing)];
      if (listing.kind === 'future') return [formatFuture(listing), ...createSimilarRows(listing)];
      const stockFutures = listing.hasClosingAuction ? [formatStockFuture(listing, today)] : [];
      return [formatStock(listing), ...stockFutures];
    })
    .concat(createOtherSeriesRows());
}

function formatIdentity(listing: Listing): MasterRow {
  return {
    segment: getSegment(listing),
    exchange: listing.exchange === 'MCX' ? 'MCX' : 'NSE',
    instrument_key: getInstrumentKey(listing),
    exchange_token: String(listing.exchangeToken),
  };
}

function formatUnpricedIdentity(segment: string, listing: Listing): object {
  const token = String(listing.exchangeToken + UNPRICED_TOKEN_OFFSET);
  return { segment, instrument_key: `${segment}|${token}`, exchange_token: token };
}

function formatTradingRules({ tickSize, freezeQuantity, multiplier }: Listing): object {
  return {
    tick_size: round(tickSize * 100, 2),
    freeze_quantity: freezeQuantity,
    qty_multiplier: multiplier,
  };
}

function formatContract(symbol: string, expiry: ExchangeDate, description = 'FUT'): object {
  const { year, month, day } = getExpiryCodes(expiry);
  return {
    instrument_type: 'FUT',
    asset_symbol: symbol,
    underlying_symbol: symbol,
    trading_symbol: `${symbol} ${description} ${day} ${month} ${year}`,
    expiry: parseExchangeDate(expiry) + DAY_MS - 1000,
    strike_price: 0,
  };
}

function formatIndex(listing: IndexListing): MasterRow {
  return {
    ...formatIdentity(listing),
    name: listing.name,
    instrument_type: 'INDEX',
    trading_symbol: listing.derivativeSymbol,
  };
}

function formatStock(listing: StockListing): MasterRow {
  return {
    ...formatIdentity(listing),
    ...formatTradingRules(listing),
    name: listing.name.toUpperCase(),
    short_name: listing.name,
    isin: listing.isin,
    instrument_type: 'EQ',
    trading_symbol: listing.symbol,
    lot_size: 1,
    security_type: 'NORMAL',
    cas_eligible: listing.hasClosingAuction,
  };
}

function formatFuture(listing: FutureListing): MasterRow {
  const isCurrency = listing.exchange === 'CDS';
  const assetType = isCurrency ? 'CUR' : 'COM';
  return {
    ...formatIdentity(listing),
    ...formatTradingRules(listing),
    ...formatContract(listing.symbol, listing.expiry),
    name: listing.name,
    lot_size: listing.physicalSize,
    asset_type: assetType,
    underlying_type: assetType,
    ...(isCurrency && { weekly: listing.isWeekly, minimum_lot: 1 }),
  };
}

function formatStockFuture(listing: StockListing, today: ExchangeDate): MasterRow {
  return {
    ...formatUnpricedIdentity('NSE_FO', listing),
    ...formatTradingRules(listing),
    ...formatContract(listing.symbol, getStockFutureExpiry(today)),
    exchange: 'NSE',
    name: listing.name.toUpperCase(),
    lot_size: 500,
    weekly: false,
    asset_type: 'EQUITY',
    underlying_type: 'EQUITY',
    underlying_key: getInstrumentKey(listing),
  };
}

/** Returns an option on the future and, for an MCX contract, NSE's contract of the same name. */
function createSimilarRows(listing: FutureListing): MasterRow[] {
  const future = formatFuture(listing);
  const option = {
    ...future,
    ...formatUnpricedIdentity(getSegment(listing), listing),
    ...formatContract(listing.symbol, listing.expiry, '100 CE'),
    instrument_type: 'CE',
    strike_price: 100,
  };
  if (listing.exchange !== 'MCX') return [option];
  return [option, { ...future, ...formatUnpricedIdentity('NSE_COM', listing), exchange: 'NSE' }];
}

function createOtherSeriesRows(): MasterRow[] {
  return [
    { trading_symbol: 'UNIFORMSUGAR', instrument_type: 'BE', lot_size: 1 },
    { trading_symbol: 'NOVEMBERTOYS', instrument_type: 'SM', lot_size: 400 },
    { trading_symbol: '725ZZ36', instrument_type: 'SG', lot_size: 100 },
  ].map((fields, index) => ({
    ...fields,
    segment: 'NSE_EQ',
    exchange: 'NSE',
    name: `${fields.trading_symbol} (FICTIONAL)`,
    isin: `INE00${index}Y01999`,
    instrument_key: `NSE_EQ|INE00${index}Y01999`,
    exchange_token: String(UNPRICED_TOKEN_OFFSET + index),
    tick_size: 5,
    freeze_quantity: 100_000,
    qty_multiplier: 1,
  }));
}
