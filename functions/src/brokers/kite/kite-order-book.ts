import type { BrokerOrder } from '@candlewright/core/brokers';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import type { BrokerInstrument } from '../broker';
import type { HttpClient } from '../http-client';
import { orderRowSchema, readOrderRow } from '../order-row';
import { optionalTextSchema, unwrapEnvelope } from '../reply-fields';

import { createInstrumentResolver } from './kite-instrument-key';
import { parseProductCode } from './kite-products';

const kiteOrderRowSchema = orderRowSchema.extend({
  tradingsymbol: optionalTextSchema,
  variety: optionalTextSchema,
});
type KiteOrderRow = z.infer<typeof kiteOrderRowSchema>;

const tradeRowSchema = z.object({
  order_id: z.string(),
  quantity: z.number(),
  average_price: z.number(),
});
type TradeRow = z.infer<typeof tradeRowSchema>;

const orderBookReplySchema = unwrapEnvelope(z.array(kiteOrderRowSchema));
const historyReplySchema = unwrapEnvelope(z.array(kiteOrderRowSchema).min(1));
const tradesReplySchema = unwrapEnvelope(z.array(tradeRowSchema));

export async function fetchOrders(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerOrder[]> {
  const rows = await client.sendRequest({
    path: '/orders',
    requestClass: 'other',
    replySchema: orderBookReplySchema,
  });
  return pricePartialFills(client, toBrokerOrders(rows, master));
}

export async function fetchCurrentOrderRow(
  client: HttpClient,
  brokerOrderId: string,
): Promise<KiteOrderRow> {
  const rows = await client.sendRequest({
    path: `/orders/${encodeURIComponent(brokerOrderId)}`,
    requestClass: 'other',
    replySchema: historyReplySchema,
  });
  return rows[rows.length - 1];
}

function toBrokerOrders(rows: KiteOrderRow[], master: readonly BrokerInstrument[]): BrokerOrder[] {
  const resolveInstrument = createInstrumentResolver(master);
  return rows.map((row) => ({
    ...readOrderRow(row),
    ...resolveInstrument(row),
    product: parseProductCode(row.product),
    isAfterMarket: row.variety === 'amo',
  }));
}

function isPartlyFilled(order: BrokerOrder): boolean {
  return order.status !== 'complete' && order.filledQuantity > 0;
}

/** Kite promises `average_price` only for a complete order, so the others' comes from the trades. */
async function pricePartialFills(
  client: HttpClient,
  orders: BrokerOrder[],
): Promise<BrokerOrder[]> {
  if (!orders.some(isPartlyFilled)) return orders;
  const trades = await client.sendRequest({
    path: '/trades',
    requestClass: 'other',
    replySchema: tradesReplySchema,
  });
  const tradesByOrderId = groupBy(trades, (trade) => trade.order_id);
  return orders.map((order) => {
    if (!isPartlyFilled(order)) return order;
    const orderTrades = tradesByOrderId[order.brokerOrderId] ?? [];
    return { ...order, averagePrice: calculateAveragePrice(orderTrades, order.filledQuantity) };
  });
}

/** Averages only the first `filledQuantity` units, as `trades` is read later than the order. */
function calculateAveragePrice(trades: TradeRow[], filledQuantity: number): number | null {
  let remainingQuantity = filledQuantity;
  let totalValue = 0;
  for (const trade of trades) {
    const quantity = Math.min(trade.quantity, remainingQuantity);
    totalValue += quantity * trade.average_price;
    remainingQuantity -= quantity;
  }
  return remainingQuantity === 0 ? totalValue / filledQuantity : null;
}
