import { round } from 'es-toolkit';
import { z } from 'zod';

import type { OrderModification, OrderRequest } from '../broker';
import type { HttpClient } from '../http-client';
import { assertOrderAllowed, PRICE_DECIMALS, resolveModifiedPrice } from '../order-validation';
import { unwrapEnvelope } from '../reply-fields';

import { parseBrokerKey } from './kite-instrument-key';
import { fetchCurrentOrderRow } from './kite-order-book';
import { PRODUCT_CODES } from './kite-products';

// Kite refuses a market order without protection, and its default is none.
const AUTOMATIC_MARKET_PROTECTION = '-1';

const acknowledgementSchema = unwrapEnvelope(z.object({ order_id: z.string().min(1) }));

export async function placeOrder(client: HttpClient, request: OrderRequest): Promise<string> {
  assertOrderAllowed('kite', request);
  const { exchange, tradingsymbol } = parseBrokerKey(request.instrument.brokerKey);
  const acknowledgement = await client.sendRequest({
    method: 'POST',
    path: request.isAfterMarket ? '/orders/amo' : '/orders/regular',
    form: {
      exchange,
      tradingsymbol,
      transaction_type: request.side.toUpperCase(),
      quantity: String(request.quantity),
      product: PRODUCT_CODES[request.product],
      validity: 'DAY',
      tag: request.tag,
      ...buildPriceFields(request.limitPrice),
    },
    requestClass: 'order',
    replySchema: acknowledgementSchema,
  });
  return acknowledgement.order_id;
}

export async function modifyOrder(
  client: HttpClient,
  modification: OrderModification,
): Promise<void> {
  const order = await fetchCurrentOrderRow(client, modification.brokerOrderId);
  const limitPrice = resolveModifiedPrice(order, modification);
  await client.sendRequest({
    method: 'PUT',
    path: buildOrderPath(order),
    form: { quantity: String(modification.quantity), ...buildPriceFields(limitPrice) },
    requestClass: 'order',
    replySchema: acknowledgementSchema,
  });
}

export async function cancelOrder(client: HttpClient, brokerOrderId: string): Promise<void> {
  const order = await fetchCurrentOrderRow(client, brokerOrderId);
  await client.sendRequest({
    method: 'DELETE',
    path: buildOrderPath(order),
    requestClass: 'order',
    replySchema: acknowledgementSchema,
  });
}

/** The path must name the order's own variety, which only a read of the order gives. */
function buildOrderPath(order: { variety: string; order_id: string }): string {
  return `/orders/${encodeURIComponent(order.variety)}/${encodeURIComponent(order.order_id)}`;
}

function buildPriceFields(limitPrice: number | null): Record<string, string> {
  return limitPrice === null
    ? { order_type: 'MARKET', market_protection: AUTOMATIC_MARKET_PROTECTION }
    : { order_type: 'LIMIT', price: String(round(limitPrice, PRICE_DECIMALS)) };
}
