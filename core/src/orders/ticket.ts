import { z } from 'zod';

import { findFuturesContract } from '../brokers';
import { formatCount, formatPrice } from '../format';
import {
  type Exchange,
  type Instrument,
  instrumentIdSchema,
  type Product,
  productSchema,
  sideSchema,
} from '../market';
import { documentIdSchema } from '../storage';

export const TICKET_KEY_BYTE_COUNT = 9;

const MAX_QUANTITY = 10_000_000;
const MAX_PRICE = 10_000_000;
/** In ticks. Absorbs the binary error of a division such as 100.15 / 0.05. */
const TICK_TOLERANCE = 1e-6;
const CONFIRMATION_PRICE_DEVIATION_PCT = 5;
const CONFIRMATION_ORDER_VALUE = 1_000_000;

/** The idempotency key of an order: `TICKET_KEY_BYTE_COUNT` random bytes in hexadecimal. */
export const ticketKeySchema = z.string().regex(/^[0-9a-f]{18}$/);

export const quantitySchema = z
  .int('The quantity must be a whole number.')
  .min(1, 'The quantity must be 1 or more.')
  .max(MAX_QUANTITY, `The quantity can be at most ${formatCount(MAX_QUANTITY)}.`);

export const limitPriceSchema = z
  .number()
  .positive('The limit price must be above zero.')
  .max(MAX_PRICE, `The limit price can be at most ₹${formatCount(MAX_PRICE)}.`);

export const ticketSchema = z.object({
  key: ticketKeySchema,
  /** Has no default: the server never chooses between a paper and a live order. */
  paper: z.boolean(),
  instrumentId: instrumentIdSchema,
  side: sideSchema,
  /** Shares, or lots of a future. */
  qty: quantitySchema,
  /** The limit price; null for a market order. */
  price: limitPriceSchema.nullable(),
  product: productSchema,
  /** Whether the user was told that the order waits for the next open. */
  allowsAfterMarket: z.boolean().default(false),
  /** A reduce-only order: refused if it would open, add to or reverse a position. */
  isExit: z.boolean().default(false),
  signalId: documentIdSchema.optional(),
});
export type Ticket = z.infer<typeof ticketSchema>;
export type OrderAmounts = Pick<Ticket, 'qty' | 'price'>;
export type OrderTerms = OrderAmounts & Pick<Ticket, 'side' | 'product'>;

/** The first is the default, since the broker does not square it off. */
export function listProducts({ type }: Pick<Instrument, 'type'>): Product[] {
  return [type === 'equity' ? 'delivery' : 'carryForward', 'intraday'];
}

export function findProductIssue(instrument: Instrument, product: Product): string | null {
  if (listProducts(instrument).includes(product)) return null;
  return instrument.type === 'equity'
    ? 'A stock is held overnight as delivery.'
    : 'A future is held overnight as carry-forward.';
}

/** `enabledExchanges` are those on which the user's broker account may trade. */
export function findExchangeIssue(
  { exchange }: Instrument,
  enabledExchanges: readonly Exchange[],
): string | null {
  return enabledExchanges.includes(exchange)
    ? null
    : `Your broker account isn’t enabled for ${exchange}. Enable it with your broker, then link again.`;
}

export function findLotIssue({ type, symbol }: Instrument, quantity: number): string | null {
  const contract = type === 'equity' ? undefined : findFuturesContract(symbol);
  return contract && quantity > contract.maxLotsPerOrder
    ? `The exchange takes at most ${contract.maxLotsPerOrder} lots of ${symbol} in one order.`
    : null;
}

export function findTickIssue({ tickSize }: Instrument, price: number | null): string | null {
  if (price === null) return null;
  const tickCount = price / tickSize;
  const nearestTickCount = Math.max(1, Math.round(tickCount));
  if (Math.abs(tickCount - nearestTickCount) < TICK_TOLERANCE) return null;
  const nearestPrice = formatPrice(nearestTickCount * tickSize, tickSize);
  return `Prices move in steps of ${formatPrice(tickSize, tickSize)}. The nearest is ${nearestPrice}.`;
}

/** Returns the first reason why the exchange would not take `terms`, or null. */
export function findTermsIssue(instrument: Instrument, terms: OrderTerms): string | null {
  return (
    findProductIssue(instrument, terms.product) ??
    findLotIssue(instrument, terms.qty) ??
    findTickIssue(instrument, terms.price)
  );
}

/** For a modification, whose `quantity` includes what has filled. */
export function findFilledQuantityIssue(quantity: number, filledQuantity: number): string | null {
  return quantity > filledQuantity
    ? null
    : `The quantity must be more than the ${formatCount(filledQuantity)} already filled.`;
}

/** Returns null if the price or the contract size is unknown. */
export function calculateOrderValue(
  { lotSize }: Pick<Instrument, 'lotSize'>,
  { qty, price }: OrderAmounts,
  lastPrice: number | null,
): number | null {
  const unitPrice = price ?? lastPrice;
  return unitPrice === null || lotSize === null ? null : unitPrice * lotSize * qty;
}

export type OrderWarning =
  | { kind: 'priceAboveMarket' | 'priceBelowMarket'; deviationPct: number }
  | { kind: 'largeValue'; value: number }
  /** Without a market price, neither the deviation nor the value can be checked. */
  | { kind: 'noMarketPrice' };

/** Returns the reasons to ask the user once more before sending. */
export function listOrderWarnings(
  instrument: Pick<Instrument, 'lotSize'>,
  amounts: OrderAmounts,
  lastPrice: number | null,
): OrderWarning[] {
  const warnings: OrderWarning[] = [];
  if (lastPrice === null) {
    warnings.push({ kind: 'noMarketPrice' });
  } else if (amounts.price !== null) {
    const deviationPct = (Math.abs(amounts.price - lastPrice) * 100) / lastPrice;
    const kind = amounts.price > lastPrice ? 'priceAboveMarket' : 'priceBelowMarket';
    if (deviationPct > CONFIRMATION_PRICE_DEVIATION_PCT) warnings.push({ kind, deviationPct });
  }
  const value = calculateOrderValue(instrument, amounts, lastPrice);
  if (value !== null && value > CONFIRMATION_ORDER_VALUE) {
    warnings.push({ kind: 'largeValue', value });
  }
  return warnings;
}
