import { type BrokerOrder } from '@candlewright/core/brokers';
import { z } from 'zod';

import type { BrokerInstrument } from '../broker';
import type { HttpClient } from '../http-client';
import { orderRowSchema, readOrderRow } from '../order-row';
import { optionalTextSchema, unwrapEnvelope } from '../reply-fields';

import {
  createInstrumentResolver,
  instrumentFieldsSchema,
  parseProduct,
} from './upstox-instrument-key';

const upstoxOrderRowSchema = orderRowSchema.extend({
  ...instrumentFieldsSchema.shape,
  is_amo: z.boolean().nullish(),
  validity: optionalTextSchema,
});
type UpstoxOrderRow = z.infer<typeof upstoxOrderRowSchema>;

const orderBookReplySchema = unwrapEnvelope(z.array(upstoxOrderRowSchema));
const detailsReplySchema = unwrapEnvelope(upstoxOrderRowSchema);

export async function fetchOrders(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerOrder[]> {
  return toBrokerOrders(await fetchOrderRows(client), master);
}

export function fetchOrderRows(client: HttpClient): Promise<UpstoxOrderRow[]> {
  return client.sendRequest({
    path: '/v2/order/retrieve-all',
    requestClass: 'other',
    replySchema: orderBookReplySchema,
  });
}

export function fetchCurrentOrderRow(
  client: HttpClient,
  brokerOrderId: string,
): Promise<UpstoxOrderRow> {
  return client.sendRequest({
    path: '/v2/order/details',
    query: { order_id: brokerOrderId },
    requestClass: 'other',
    replySchema: detailsReplySchema,
  });
}

function toBrokerOrders(
  rows: UpstoxOrderRow[],
  master: readonly BrokerInstrument[],
): BrokerOrder[] {
  const resolveInstrument = createInstrumentResolver(master);
  return rows.map((row) => ({
    ...readOrderRow(row),
    ...resolveInstrument(row),
    product: parseProduct(row),
    isAfterMarket: row.is_amo ?? false,
  }));
}
