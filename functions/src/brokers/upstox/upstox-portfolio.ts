import {
  type BrokerHolding,
  type BrokerPosition,
  type Funds,
  isFinalOrderStatus,
} from '@candlewright/core/brokers';
import { z } from 'zod';

import type { BrokerInstrument } from '../broker';
import type { HttpClient } from '../http-client';
import { readOrderRow } from '../order-row';
import {
  optionalPriceSchema,
  optionalQuantitySchema,
  optionalTextSchema,
  unwrapEnvelope,
} from '../reply-fields';

import {
  createInstrumentResolver,
  instrumentFieldsSchema,
  isEquityRow,
  parseInstrumentKey,
  parseProduct,
} from './upstox-instrument-key';
import { fetchOrderRows } from './upstox-order-book';

const portfolioRowSchema = instrumentFieldsSchema.extend({
  quantity: z.number(),
  average_price: optionalPriceSchema,
  last_price: optionalPriceSchema,
});

const positionRowSchema = portfolioRowSchema.extend({
  product: optionalTextSchema,
  buy_price: optionalPriceSchema,
  sell_price: optionalPriceSchema,
  pnl: z.number(),
});
type PositionRow = z.infer<typeof positionRowSchema>;

const holdingRowSchema = portfolioRowSchema.extend({
  isin: optionalTextSchema,
  t1_quantity: optionalQuantitySchema,
  cnc_used_quantity: optionalQuantitySchema,
  collateral_quantity: optionalQuantitySchema,
  close_price: optionalPriceSchema,
});
type HoldingRow = z.infer<typeof holdingRowSchema>;

const segmentFundsSchema = z
  .object({ available_margin: z.number(), used_margin: z.number() })
  .nullish()
  .transform((segment) =>
    segment ? { available: segment.available_margin, used: segment.used_margin } : null,
  );

const positionsReplySchema = unwrapEnvelope(z.array(positionRowSchema));
const holdingsReplySchema = unwrapEnvelope(z.array(holdingRowSchema));
const fundsReplySchema = unwrapEnvelope(
  z.object({ equity: segmentFundsSchema, commodity: segmentFundsSchema }),
);

export async function fetchPositions(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerPosition[]> {
  const rows = await client.sendRequest({
    path: '/v2/portfolio/short-term-positions',
    requestClass: 'other',
    replySchema: positionsReplySchema,
  });
  const resolveInstrument = createInstrumentResolver(master);
  return rows.map((row) => ({
    ...resolveInstrument(row),
    product: parseProduct(row),
    quantity: row.quantity,
    // Whether a futures position counts lots or units is unconfirmed, so it is never repriced.
    multiplier: isEquityRow(row) ? 1 : null,
    averagePrice: row.average_price ?? getEntrySidePrice(row),
    lastPrice: row.last_price,
    pnl: row.pnl,
  }));
}

/** For a position opened today, whose `average_price` can be 0 or null. */
function getEntrySidePrice(row: PositionRow): number | null {
  if (row.quantity === 0) return null;
  return row.quantity > 0 ? row.buy_price : row.sell_price;
}

export async function fetchHoldings(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerHolding[]> {
  const rows = await client.sendRequest({
    path: '/v2/portfolio/long-term-holdings',
    requestClass: 'other',
    replySchema: holdingsReplySchema,
  });
  const hasSellOrders = rows.some((row) => row.cnc_used_quantity > 0);
  const openSellsByIsin = hasSellOrders ? await fetchOpenSellQuantities(client) : null;
  const resolveInstrument = createInstrumentResolver(master);
  return rows.map((row) => ({
    // Shares reported under BSE can be sold on NSE.
    ...resolveInstrument({ ...row, instrument_token: `NSE_EQ|${row.isin}` }),
    ...countShares(row, openSellsByIsin?.get(row.isin) ?? 0),
    isin: row.isin,
    averagePrice: row.average_price,
    lastPrice: row.last_price,
    previousClose: row.close_price,
  }));
}

/** Returns the unfilled quantity of open delivery sell orders, by ISIN. */
async function fetchOpenSellQuantities(client: HttpClient): Promise<Map<string, number>> {
  const quantitiesByIsin = new Map<string, number>();
  for (const row of await fetchOrderRows(client)) {
    const { side, status, quantity, filledQuantity } = readOrderRow(row);
    if (side !== 'sell' || parseProduct(row) !== 'delivery' || isFinalOrderStatus(status)) continue;
    const isin = parseInstrumentKey(row.instrument_token).identifier;
    quantitiesByIsin.set(isin, (quantitiesByIsin.get(isin) ?? 0) + quantity - filledQuantity);
  }
  return quantitiesByIsin;
}

function countShares(
  row: HoldingRow,
  openSellQuantity: number,
): Pick<BrokerHolding, 'quantity' | 'unsettledQuantity' | 'sellableQuantity'> {
  // Upstox calls `quantity` the total. Unsettled shares are added only if it cannot include them.
  const openingQuantity =
    row.quantity < row.t1_quantity ? row.quantity + row.t1_quantity : row.quantity;
  // `cnc_used_quantity` also counts open orders, whose shares are still owned.
  const soldQuantity = Math.max(0, row.cnc_used_quantity - openSellQuantity);
  const quantity = Math.max(0, openingQuantity - soldQuantity);
  return {
    quantity,
    unsettledQuantity: Math.min(row.t1_quantity, quantity),
    sellableQuantity: Math.max(0, quantity - row.collateral_quantity),
  };
}

/** Version 2 reports free margin including collateral, as Kite does. Version 3's cash does not. */
export function fetchFunds(client: HttpClient): Promise<Funds> {
  return client.sendRequest({
    path: '/v2/user/get-funds-and-margin',
    requestClass: 'other',
    replySchema: fundsReplySchema,
  });
}
