import type {
  BrokerHolding,
  BrokerPosition,
  Funds,
  InstrumentReference,
} from '@candlewright/core/brokers';
import { z } from 'zod';

import type { KiteSettings } from '../../platform';
import type { BrokerAccess, BrokerInstrument } from '../broker';
import { buildUrl, type HttpClient } from '../http-client';
import {
  optionalPriceSchema,
  optionalQuantitySchema,
  optionalTextSchema,
  unwrapEnvelope,
} from '../reply-fields';

import { createKiteClient } from './kite-client';
import { createInstrumentResolver } from './kite-instrument-key';
import { parseProductCode } from './kite-products';

const portfolioRowSchema = z.object({
  exchange: optionalTextSchema,
  tradingsymbol: optionalTextSchema,
  quantity: z.number(),
  average_price: optionalPriceSchema,
  last_price: optionalPriceSchema,
});

const positionRowSchema = portfolioRowSchema.extend({
  product: optionalTextSchema,
  multiplier: z.number().nullish(),
  pnl: z.number(),
});

const holdingRowSchema = portfolioRowSchema.extend({
  isin: optionalTextSchema,
  t1_quantity: optionalQuantitySchema,
  collateral_quantity: optionalQuantitySchema,
  close_price: optionalPriceSchema,
  discrepancy: z.boolean().nullish(),
  mtf: z.object({ quantity: optionalQuantitySchema, average_price: optionalPriceSchema }).nullish(),
});
type HoldingRow = z.infer<typeof holdingRowSchema>;

const segmentFundsSchema = z
  .discriminatedUnion('enabled', [
    z.object({
      enabled: z.literal(true),
      net: z.number(),
      utilised: z.object({ debits: z.number() }),
    }),
    z.object({ enabled: z.literal(false) }),
  ])
  .nullish()
  .transform((segment) =>
    segment?.enabled ? { available: segment.net, used: segment.utilised.debits } : null,
  );

// `day` holds only today's trades; `net` is what the account holds.
const positionsReplySchema = unwrapEnvelope(z.object({ net: z.array(positionRowSchema) }));
const holdingsReplySchema = unwrapEnvelope(z.array(holdingRowSchema));
const fundsReplySchema = unwrapEnvelope(
  z.object({ equity: segmentFundsSchema, commodity: segmentFundsSchema }),
);

export async function fetchPositions(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerPosition[]> {
  const { net } = await client.sendRequest({
    path: '/portfolio/positions',
    requestClass: 'other',
    replySchema: positionsReplySchema,
  });
  const resolveInstrument = createInstrumentResolver(master);
  return net.map((row) => ({
    ...resolveInstrument(row),
    product: parseProductCode(row.product),
    quantity: row.quantity,
    multiplier: row.multiplier || null,
    averagePrice: row.average_price,
    lastPrice: row.last_price,
    pnl: row.pnl,
  }));
}

export async function fetchHoldings(
  client: HttpClient,
  master: readonly BrokerInstrument[],
): Promise<BrokerHolding[]> {
  const rows = await client.sendRequest({
    path: '/portfolio/holdings',
    requestClass: 'other',
    replySchema: holdingsReplySchema,
  });
  const resolveInstrument = createInstrumentResolver(master);
  // Shares reported under BSE can be sold on NSE, where the same symbol can be another company's.
  const idsByIsin = new Map(master.map(({ isin, id }) => [isin, id]));
  return rows.map((row) => {
    const reference = resolveInstrument(row);
    const instrumentId = reference.instrumentId ?? idsByIsin.get(row.isin) ?? null;
    return toHolding(row, { ...reference, instrumentId });
  });
}

function toHolding(row: HoldingRow, reference: InstrumentReference): BrokerHolding {
  // `used_quantity`, sold today, is not deducted again: Zerodha's own client treats these as net.
  const sellableQuantity = row.quantity + row.t1_quantity;
  const fullyPaid = {
    quantity: sellableQuantity + row.collateral_quantity,
    average_price: row.average_price,
  };
  const total = row.mtf?.quantity ? mergeLots(fullyPaid, row.mtf) : fullyPaid;
  return {
    ...reference,
    isin: row.isin,
    quantity: total.quantity,
    unsettledQuantity: row.t1_quantity,
    sellableQuantity,
    averagePrice: row.discrepancy ? null : total.average_price,
    lastPrice: row.last_price,
    previousClose: row.close_price,
  };
}

type ShareLot = Pick<HoldingRow, 'quantity' | 'average_price'>;

function mergeLots(fullyPaid: ShareLot, marginFunded: ShareLot): ShareLot {
  if (fullyPaid.quantity === 0) return marginFunded;
  const quantity = fullyPaid.quantity + marginFunded.quantity;
  if (fullyPaid.average_price === null || marginFunded.average_price === null) {
    return { quantity, average_price: null };
  }
  const cost =
    fullyPaid.quantity * fullyPaid.average_price +
    marginFunded.quantity * marginFunded.average_price;
  return { quantity, average_price: cost / quantity };
}

export function fetchFunds(client: HttpClient): Promise<Funds> {
  return client.sendRequest({
    path: '/user/margins',
    requestClass: 'other',
    replySchema: fundsReplySchema,
  });
}

export async function startHoldingsAuthorisation(
  settings: KiteSettings,
  access: BrokerAccess,
  holdings: readonly Pick<BrokerHolding, 'isin' | 'quantity'>[],
): Promise<string> {
  const reply = await createKiteClient(settings, access).sendRequest({
    method: 'POST',
    path: '/portfolio/holdings/authorise',
    form: holdings.flatMap<[string, string]>(({ isin, quantity }) => [
      ['isin', isin],
      ['quantity', String(quantity)],
    ]),
    requestClass: 'other',
    replySchema: unwrapEnvelope(z.object({ request_id: z.string().min(1) })),
  });
  const requestId = encodeURIComponent(reply.request_id);
  return buildUrl(
    settings.loginUrl,
    `/connect/portfolio/authorise/holdings/${settings.apiKey}/${requestId}`,
  );
}
