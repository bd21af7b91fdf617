import type { Href } from 'expo-router';
import { z } from 'zod';

import { type Instrument, productSchema, sideSchema } from '@candlewright/core/market';
import { listProducts, type Ticket, type TicketFormValues } from '@candlewright/core/orders';

const optionalTextSchema = z.string().min(1).optional().catch(undefined);

/** A link can hold anything, so a malformed value counts as absent. */
export const ticketParamsSchema = z.object({
  instrument: optionalTextSchema,
  side: sideSchema.catch('buy'),
  quantity: optionalTextSchema,
  price: optionalTextSchema,
  product: productSchema.optional().catch(undefined),
  signalId: optionalTextSchema,
  /** Fixes the side and the product, and makes the order reduce-only. */
  isExit: z.stringbool().catch(false),
  /** Fixes the ticket as paper or live. Without it, the user chooses. */
  paper: z.stringbool().optional().catch(undefined),
});
export type TicketParams = z.infer<typeof ticketParamsSchema>;

type TicketPrefill = Pick<Ticket, 'instrumentId' | 'side' | 'qty' | 'product' | 'paper'> &
  Partial<Pick<Ticket, 'price' | 'signalId' | 'isExit'>>;

export function buildTicketHref(prefill: TicketPrefill): Href {
  const { instrumentId, side, qty, price, product, paper, signalId, isExit } = prefill;
  return {
    pathname: '/order-ticket',
    params: {
      instrument: instrumentId,
      side,
      quantity: qty,
      product,
      paper: String(paper),
      ...(price && { price }),
      ...(signalId && { signalId }),
      ...(isExit && { isExit: 'true' }),
    },
  };
}

export function getInitialFormValues(
  params: TicketParams,
  instrument: Instrument,
): TicketFormValues {
  const products = listProducts(instrument);
  return {
    side: params.side,
    qty: params.quantity ?? '1',
    type: params.price ? 'limit' : 'market',
    price: params.price ?? '',
    product: products.find((product) => product === params.product) ?? products[0],
  };
}
