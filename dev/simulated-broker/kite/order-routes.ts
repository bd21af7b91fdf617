import { Hono } from 'hono';
import { z } from 'zod';

import {
  type BrokerEnv,
  createCodeSchema,
  createSuccessReply,
  type Guard,
  orderTypeCodeSchema,
  sideCodeSchema,
  type Simulation,
} from '../gateway';
import { type Account, hasLimitPrice, type Order, type OrderTerms } from '../trading';

import { getSymbolKey } from './instruments';
import { formatOrder, formatTrade, getVariety, PRODUCT_CODES } from './order-format';
import { createInputError, parseFields, parseForm } from './protocol';

const AUTOMATIC_PROTECTION = -1;

const varietySchema = z.object({ variety: z.enum(['regular', 'amo']) });

const termsSchema = z.object({
  order_type: orderTypeCodeSchema,
  quantity: z.coerce.number().int().positive(),
  price: z.coerce.number().nonnegative().optional(),
  trigger_price: z.coerce.number().nonnegative().optional(),
  validity: z.enum(['DAY', 'IOC']).optional(),
  market_protection: z.coerce
    .number()
    .refine((percent) => percent === AUTOMATIC_PROTECTION || (percent >= 0 && percent <= 100))
    .optional(),
});

const modificationSchema = termsSchema.partial();

const placementSchema = termsSchema.extend({
  exchange: z.string().min(1),
  tradingsymbol: z.string().min(1),
  transaction_type: sideCodeSchema,
  product: createCodeSchema(PRODUCT_CODES),
  tag: z
    .string()
    .regex(/^[A-Za-z0-9]{1,20}$/)
    .optional(),
});

export function createOrderRoutes({ orders, market }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();

  function getOrderOfVariety(account: Account, path: { variety: string; orderId: string }): Order {
    const order = orders.getOrder(account, path.orderId);
    if (path.variety === getVariety(order)) return order;
    throw createInputError(`The variety of this order is \`${getVariety(order)}\`.`);
  }

  routes.post('/orders/:variety', guard('placeOrder'), async (context) => {
    const { variety } = parseFields(varietySchema, context.req.param());
    const form = await parseForm(placementSchema, context.req);
    const listing = market.findListing(getSymbolKey, `${form.exchange}:${form.tradingsymbol}`);
    if (!listing) throw createInputError('The instrument has expired or does not exist.');
    const terms = readTerms(form);
    if (!hasLimitPrice(terms) && !form.market_protection) {
      throw createInputError('Market orders without market protection are not allowed via API.');
    }
    const order = orders.placeOrder(context.var.account, {
      ...terms,
      listing,
      side: form.transaction_type,
      product: form.product,
      isAfterMarket: variety === 'amo',
      isExternal: false,
      tag: form.tag ?? null,
    });
    context.var.placement.orderId = order.id;
    return createSuccessReply({ order_id: order.id });
  });

  routes.put('/orders/:variety/:orderId', guard('modifyOrder'), async (context) => {
    const form = await parseForm(modificationSchema, context.req);
    const order = getOrderOfVariety(context.var.account, context.req.param());
    if (Object.keys(form).length === 0) throw createInputError('No field to modify was sent.');
    const { type, quantity, price, triggerPrice, validity } = order.state;
    const currentForm = {
      order_type: type,
      quantity,
      price,
      trigger_price: triggerPrice,
      validity,
    };
    orders.modifyOrder(context.var.account, order, readTerms({ ...currentForm, ...form }));
    return createSuccessReply({ order_id: order.id });
  });

  routes.delete('/orders/:variety/:orderId', guard('cancelOrder'), (context) => {
    const order = getOrderOfVariety(context.var.account, context.req.param());
    orders.cancelOrder(context.var.account, order);
    return createSuccessReply({ order_id: order.id });
  });

  routes.get('/orders', guard('readOrders'), ({ var: { account } }) =>
    createSuccessReply(
      orders.getOrderBook(account).map((order) => formatOrder(account, order, order.state)),
    ),
  );

  routes.get('/orders/:orderId', guard('readOrders'), ({ req: request, var: { account } }) => {
    const order = orders.getOrder(account, request.param('orderId'));
    return createSuccessReply(order.history.map((state) => formatOrder(account, order, state)));
  });

  routes.get('/orders/:orderId/trades', guard('readOrders'), (context) => {
    const order = orders.getOrder(context.var.account, context.req.param('orderId'));
    return createSuccessReply(formatTrades(order));
  });

  routes.get('/trades', guard('readOrders'), (context) =>
    createSuccessReply(orders.getOrderBook(context.var.account).flatMap(formatTrades)),
  );

  return routes;
}

function readTerms(form: z.infer<typeof termsSchema>): OrderTerms {
  const terms = {
    type: form.order_type,
    quantity: form.quantity,
    price: form.price ?? 0,
    triggerPrice: form.trigger_price ?? 0,
    validity: form.validity ?? 'DAY',
  };
  return hasLimitPrice(terms) ? terms : { ...terms, price: 0 };
}

function formatTrades(order: Order): object[] {
  return order.fills.map((fill) => formatTrade(order, fill));
}
