import type { BrokerOrder } from '@candlewright/core/brokers';
import { z } from 'zod';

import {
  optionalPriceSchema,
  optionalQuantitySchema,
  optionalTextSchema,
  optionalTimestampSchema,
  transactionTypeSchema,
} from './reply-fields';

/** The fields that both brokers name alike. Open-ended values are text, so that no row is lost. */
export const orderRowSchema = z.object({
  // A number is refused: JSON.parse has already rounded a 19-digit id.
  order_id: z.string(),
  status: optionalTextSchema,
  status_message: optionalTextSchema,
  status_message_raw: optionalTextSchema,
  exchange: optionalTextSchema,
  transaction_type: transactionTypeSchema,
  order_type: optionalTextSchema,
  product: optionalTextSchema,
  quantity: z.number(),
  filled_quantity: optionalQuantitySchema,
  price: optionalPriceSchema,
  average_price: optionalPriceSchema,
  tag: optionalTextSchema,
  order_timestamp: optionalTimestampSchema,
});

type CommonOrderFields = Omit<
  BrokerOrder,
  'instrumentId' | 'brokerSymbol' | 'product' | 'isAfterMarket'
>;

const ORDER_TYPES = new Map<string, BrokerOrder['type']>([
  ['MARKET', 'market'],
  ['LIMIT', 'limit'],
]);

/** Kite sends these in upper case, Upstox in lower case. Any other status is pending. */
const ORDER_STATUSES = new Map<string, BrokerOrder['status']>([
  ['open', 'open'],
  ['trigger pending', 'open'],
  ['modify validation pending', 'open'],
  ['modify pending', 'open'],
  ['modified', 'open'],
  ['not modified', 'open'],
  ['cancel pending', 'open'],
  ['not cancelled', 'open'],
  ['update', 'open'],
  ['complete', 'complete'],
  ['rejected', 'rejected'],
  ['cancelled', 'cancelled'],
  ['cancelled amo', 'cancelled'],
  ['cancelled after market order', 'cancelled'],
]);

/** Only Kite's HTTP 428 marks a sale that the depository has not authorised; elsewhere, the text. */
export function isAuthorisationReason(reason: string): boolean {
  return /\b(TPIN|e-?DIS|CDSL|DDPI)\b/i.test(reason);
}

export function readOrderRow(row: z.infer<typeof orderRowSchema>): CommonOrderFields {
  const type = ORDER_TYPES.get(row.order_type) ?? 'other';
  const status = ORDER_STATUSES.get(row.status.toLowerCase()) ?? 'pending';
  const reason = row.status_message || row.status_message_raw;
  return {
    brokerOrderId: row.order_id,
    brokerExchange: row.exchange,
    tag: row.tag || null,
    side: row.transaction_type,
    type,
    quantity: row.quantity,
    limitPrice: type === 'market' ? null : row.price,
    status,
    filledQuantity: row.filled_quantity,
    averagePrice: row.filled_quantity > 0 ? row.average_price : null,
    reason: reason || null,
    needsAuthorisation: status === 'rejected' && isAuthorisationReason(reason),
    time: row.order_timestamp,
  };
}
