import { round } from 'es-toolkit';
import { z } from 'zod';

import type { OrderModification, OrderRequest } from '../broker';
import { BrokerError } from '../broker-error';
import type { HttpClient } from '../http-client';
import { assertOrderAllowed, PRICE_DECIMALS, resolveModifiedPrice } from '../order-validation';
import { unwrapEnvelope } from '../reply-fields';

import { isEquityRow } from './upstox-instrument-key';
import { fetchCurrentOrderRow } from './upstox-order-book';

const AUTOMATIC_MARKET_PROTECTION = -1;

const placementReplySchema = unwrapEnvelope(
  z.object({ order_ids: z.array(z.string().min(1)).min(1) }),
);
const acknowledgementSchema = unwrapEnvelope(z.object({ order_id: z.string() }));

export async function placeOrder(client: HttpClient, request: OrderRequest): Promise<string> {
  assertOrderAllowed('upstox', request);
  const reply = await client.sendRequest({
    method: 'POST',
    path: '/v3/order/place',
    json: {
      instrument_token: request.instrument.brokerKey,
      transaction_type: request.side.toUpperCase(),
      quantity: request.quantity,
      product: request.product === 'intraday' ? 'I' : 'D',
      validity: 'DAY',
      disclosed_quantity: 0,
      is_amo: request.isAfterMarket,
      tag: request.tag,
      // Slicing would turn one ticket into several orders.
      slice: false,
      ...buildPriceFields(request.limitPrice),
    },
    requestClass: 'order',
    replySchema: placementReplySchema,
  });
  return reply.order_ids[0];
}

export async function modifyOrder(
  client: HttpClient,
  modification: OrderModification,
): Promise<void> {
  // Upstox requires the unchanged fields too.
  const order = await fetchCurrentOrderRow(client, modification.brokerOrderId);
  if (!isEquityRow(order)) {
    throw new BrokerError(
      'refused',
      'Only stock orders can be changed here, as Upstox hasn’t confirmed whether others count lots or units. Use the Upstox app.',
    );
  }
  const limitPrice = resolveModifiedPrice(order, modification);
  await client.sendRequest({
    method: 'PUT',
    path: '/v3/order/modify',
    json: {
      order_id: modification.brokerOrderId,
      quantity: modification.quantity,
      validity: order.validity || 'DAY',
      ...buildPriceFields(limitPrice),
    },
    requestClass: 'order',
    replySchema: acknowledgementSchema,
  });
}

export async function cancelOrder(client: HttpClient, brokerOrderId: string): Promise<void> {
  await client.sendRequest({
    method: 'DELETE',
    path: '/v3/order/cancel',
    query: { order_id: brokerOrderId },
    requestClass: 'order',
    replySchema: acknowledgementSchema,
  });
}

function buildPriceFields(limitPrice: number | null): Record<string, string | number> {
  return limitPrice === null
    ? {
        order_type: 'MARKET',
        price: 0,
        trigger_price: 0,
        market_protection: AUTOMATIC_MARKET_PROTECTION,
      }
    : { order_type: 'LIMIT', price: round(limitPrice, PRICE_DECIMALS), trigger_price: 0 };
}
