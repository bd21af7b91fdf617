import { z } from 'zod';

import type { OrderType } from '../brokers';
import { createNumberTextSchema } from '../input';
import { type Instrument, type Product, productSchema, type Side, sideSchema } from '../market';

import {
  findFilledQuantityIssue,
  findLotIssue,
  findTickIssue,
  limitPriceSchema,
  type OrderTerms,
  quantitySchema,
} from './ticket';

export interface TicketFormValues {
  side: Side;
  qty: string;
  type: OrderType;
  /** Ignored for a market order. */
  price: string;
  product: Product;
}

function reportIssue(context: z.RefinementCtx, message: string | null): void {
  if (message) context.addIssue({ code: 'custom', message });
}

/** Reads typed text with the checks that the server repeats. `filledQuantity` is for a modification. */
export function createTicketFormSchema(
  instrument: Instrument,
  filledQuantity = 0,
): z.ZodType<OrderTerms, TicketFormValues> {
  const commonFields = {
    side: sideSchema,
    product: productSchema,
    qty: createNumberTextSchema('count').pipe(
      quantitySchema.superRefine((quantity, context) => {
        reportIssue(context, findLotIssue(instrument, quantity));
        reportIssue(context, findFilledQuantityIssue(quantity, filledQuantity));
      }),
    ),
  };
  const limitPrice = createNumberTextSchema('rupees').pipe(
    limitPriceSchema.superRefine((price, context) =>
      reportIssue(context, findTickIssue(instrument, price)),
    ),
  );
  const noPrice = z.string().transform(() => null);
  return z
    .discriminatedUnion('type', [
      z.object({ ...commonFields, type: z.literal('market'), price: noPrice }),
      z.object({ ...commonFields, type: z.literal('limit'), price: limitPrice }),
    ])
    .transform(({ type, ...terms }) => terms);
}
