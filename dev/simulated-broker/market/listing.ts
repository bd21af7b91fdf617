import {
  getMarketSchedule,
  type MarketSchedule,
  type ScheduledInstrument,
} from '@candlewright/core/calendar';
import type { Exchange, ExchangeDate, InstrumentId } from '@candlewright/core/market';

import { STARTING_CALENDARS } from '../../../firebase/calendar';

interface BaseListing {
  id: InstrumentId;
  exchange: Exchange;
  /** For a future, the root. */
  symbol: string;
  name: string;
  exchangeToken: number;
  /** In rupees. */
  tickSize: number;
  /** Rupees that one share or lot gains when the price rises ₹1. */
  multiplier: number;
  /** The largest quantity of one order. */
  freezeQuantity: number;
}

export interface StockListing extends BaseListing {
  kind: 'stock';
  isin: string;
  hasClosingAuction: boolean;
}

export interface IndexListing extends BaseListing {
  kind: 'index';
  /** The root of the index's derivatives: `BANKNIFTY`. */
  derivativeSymbol: string;
}

export interface FutureListing extends BaseListing {
  kind: 'future';
  expiry: ExchangeDate;
  /** Midnight at the start of `expiry`. */
  expiryTime: number;
  isWeekly: boolean;
  /** The contract's size in its own unit, which Upstox calls `lot_size`. */
  physicalSize: number;
  /** Midnight of the contract's first day of trading. */
  listingTime: number;
}

/** An instrument as the exchange lists it, before either broker's spelling. */
export type Listing = StockListing | IndexListing | FutureListing;

export function getSchedule(instrument: ScheduledInstrument): MarketSchedule {
  return getMarketSchedule(STARTING_CALENDARS, instrument);
}

export function roundToTick(price: number, tickSize: number): number {
  // The outer rounding removes binary noise; no tick has more than four decimals.
  return Math.round(Math.max(1, Math.round(price / tickSize)) * tickSize * 1e4) / 1e4;
}
