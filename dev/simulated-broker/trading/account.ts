import { brokerIdSchema, type Product } from '@candlewright/core/market';
import { z } from 'zod';

import { type Listing, type Market, roundToTick, type StockListing } from '../market';

import type { Order, OrderOutcome } from './order';

const STARTING_CASH = 1_000_000;
const STARTING_HOLDINGS = [
  { symbol: 'INFY', quantity: 25, costRatio: 0.88 },
  { symbol: 'ITC', quantity: 150, costRatio: 1.06 },
  { symbol: 'SBIN', quantity: 40, costRatio: 0.79 },
];

export const clientIdSchema = z
  .string()
  .trim()
  .regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores.');

export const accountIdSchema = z.object({ broker: brokerIdSchema, clientId: clientIdSchema });
export type AccountId = z.infer<typeof accountIdSchema>;

/** `equity` pays for NSE and CDS, `commodity` for MCX. */
export type FundsSegment = 'equity' | 'commodity';

/** Values are in rupees and include the multiplier. */
export interface TradeTotals {
  buyQuantity: number;
  buyValue: number;
  sellQuantity: number;
  sellValue: number;
}

export interface Position {
  listing: Listing;
  product: Product;
  /** Negative when short. */
  quantity: number;
  /** The cost of the open quantity; 0 when there is none. */
  averagePrice: number;
  realisedProfit: number;
  overnight: TradeTotals;
  today: TradeTotals;
}

/** As of the start of the day. Today's trades are in the delivery position. */
export interface Holding {
  listing: StockListing;
  settledQuantity: number;
  /** Bought on the previous trading day. */
  t1Quantity: number;
  averagePrice: number;
}

/** One request to place an order, whether or not it was accepted. */
export interface Placement {
  tag: string | null;
  /** By the system clock. */
  receivedAt: number;
  /** Null if the request created no order. */
  orderId: string | null;
}

export interface Account extends AccountId {
  /** The balance at the start of the day. */
  cash: Record<FundsSegment, number>;
  holdings: Holding[];
  positions: Position[];
  /** Of every day, oldest first. */
  orders: Order[];
  placements: Placement[];
  queuedOutcomes: OrderOutcome[];
  /** Whether the broker may debit shares without asking (DDPI or a power of attorney). */
  hasDepositoryAuthority: boolean;
  /** By ISIN: how many shares the user has authorised for sale, and until when. */
  saleAuthorisations: Map<string, { quantity: number; expiresAt: number }>;
  /** Midnight of the day to which `cash`, `holdings` and `positions` refer. */
  dayStart: number;
}

export function getAccountKey({ broker, clientId }: AccountId): string {
  return `${broker}:${clientId}`;
}

export function createAccount(
  { broker, clientId }: AccountId,
  market: Market,
  dayStart: number,
): Account {
  return {
    broker,
    clientId,
    cash: { equity: STARTING_CASH, commodity: STARTING_CASH },
    holdings: createStartingHoldings(market),
    positions: [],
    orders: [],
    placements: [],
    queuedOutcomes: [],
    hasDepositoryAuthority: true,
    saleAuthorisations: new Map(),
    dayStart,
  };
}

function createStartingHoldings(market: Market): Holding[] {
  return STARTING_HOLDINGS.flatMap(({ symbol, quantity, costRatio }) => {
    const listing = market.getListings().find((candidate) => candidate.symbol === symbol);
    if (listing?.kind !== 'stock') return [];
    const averagePrice = roundToTick(market.getLastPrice(listing) * costRatio, listing.tickSize);
    return { listing, settledQuantity: quantity, t1Quantity: 0, averagePrice };
  });
}
