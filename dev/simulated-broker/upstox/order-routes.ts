import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';

import {
  type BrokerEnv,
  createSuccessReply,
  type Guard,
  orderTypeCodeSchema,
  readJsonBody,
  sideCodeSchema,
  type Simulation,
} from '../gateway';
import { hasLimitPrice, OrderRefusal, type OrderTerms } from '../trading';

import { getInstrumentKey } from './instruments';
import { formatOrder, formatTrades } from './order-format';
import { assertServiceHours, INVALID_INPUT_CODE, parseFields, UpstoxError } from './protocol';

const AUTOMATIC_PROTECTION = -1;
const SERVICE_CLOSED_CODE = 'UDAPI100074';
const FIELD_ERROR_CODES = { quantity: 'UDAPI1052', market_protection: 'UDAPI1159' };
const REPLY_METADATA = { metadata: { latency: 1 } };

const termsSchema = z.object({
  order_type: orderTypeCodeSchema,
  quantity: z.int().positive(),
  price: z.number().nonnegative(),
  trigger_price: z.number().nonnegative(),
  validity: z.enum(['DAY', 'IOC']),
});

const orderIdSchema = z.object({ order_id: z.string().min(1) });

const modificationSchema = termsSchema.partial({ quantity: true }).extend(orderIdSchema.shape);

const placementSchema = termsSchema.extend({
  instrument_token: z.string(),
  transaction_type: sideCodeSchema,
  product: z.enum(['I', 'D']),
  disclosed_quantity: z.int().nonnegative(),
  is_amo: z.boolean(),
  tag: z.string().max(40).nullish(),
  market_protection: z
    .union([z.literal([AUTOMATIC_PROTECTION, 0]), z.number().min(1).max(25)])
    .default(AUTOMATIC_PROTECTION),
});

/** Place, modify and cancel, which Upstox serves from a host of their own. */
export function createOrderEntryRoutes(simulation: Simulation, guard: Guard): Hono<BrokerEnv> {
  const { orders, market, clock } = simulation;
  const routes = new Hono<BrokerEnv>();

  routes.post('/v3/order/place', guard('placeOrder'), async (context) => {
    assertServiceHours(clock.now(), SERVICE_CLOSED_CODE);
    const body = parseFields(placementSchema, await readJsonBody(context.req), FIELD_ERROR_CODES);
    const listing = market.findListing(getInstrumentKey, body.instrument_token);
    if (!listing) throw new UpstoxError(400, 'UDAPI100011', 'Invalid instrument key');
    if (listing.exchange === 'MCX') {
      throw new UpstoxError(
        400,
        'UDAPI1161',
        'MCX orders through the API are temporarily disabled',
      );
    }
    const terms = readTerms(body);
    if (!hasLimitPrice(terms) && body.market_protection === 0) {
      throw new UpstoxError(400, 'UDAPI1158', 'Market orders need market protection');
    }
    const overnightProduct = listing.kind === 'future' ? 'carryForward' : 'delivery';
    const order = orders.placeOrder(context.var.account, {
      ...terms,
      listing,
      side: body.transaction_type,
      product: body.product === 'I' ? 'intraday' : overnightProduct,
      isAfterMarket: body.is_amo,
      isExternal: false,
      tag: body.tag ?? null,
    });
    context.var.placement.orderId = order.id;
    return createSuccessReply({ order_ids: [order.id] }, REPLY_METADATA);
  });

  routes.put(
    '/v3/order/modify',
    guard('modifyOrder'),
    async ({ req: request, var: { account } }) => {
      assertServiceHours(clock.now(), SERVICE_CLOSED_CODE);
      const body = parseFields(modificationSchema, await readJsonBody(request), FIELD_ERROR_CODES);
      const order = orders.getOrder(account, body.order_id);
      orders.modifyOrder(account, order, readTerms({ quantity: order.state.quantity, ...body }));
      return createSuccessReply({ order_id: order.id }, REPLY_METADATA);
    },
  );

  routes.delete('/v3/order/cancel', guard('cancelOrder'), ({ req: request, var: { account } }) => {
    assertServiceHours(clock.now(), SERVICE_CLOSED_CODE);
    const order = orders.getOrder(account, readOrderId(request));
    orders.cancelOrder(account, order);
    return createSuccessReply({ order_id: order.id }, REPLY_METADATA);
  });

  return routes;
}

export function createOrderBookRoutes({ orders }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>().basePath('/v2/order');
  const guardRead = guard('readOrders');

  routes.get('/retrieve-all', guardRead, ({ var: { account } }) =>
    createSuccessReply(
      orders.getOrderBook(account).map((order) => formatOrder(account, order, order.state)),
    ),
  );

  routes.get('/details', guardRead, ({ req: request, var: { account } }) => {
    const order = orders.getOrder(account, readOrderId(request));
    return createSuccessReply(formatOrder(account, order, order.state));
  });

  routes.get('/history', guardRead, ({ req: request, var: { account } }) => {
    const tag = request.query('tag');
    const matches = tag
      ? orders.getOrderBook(account).filter((order) => order.tag === tag)
      : [orders.getOrder(account, readOrderId(request))];
    if (matches.length === 0) throw new OrderRefusal('orderNotFound', 'Order not found.');
    return createSuccessReply(
      matches.flatMap((order) => order.history.map((state) => formatOrder(account, order, state))),
    );
  });

  routes.get('/trades', guardRead, ({ req: request, var: { account } }) =>
    createSuccessReply(formatTrades(orders.getOrder(account, readOrderId(request)))),
  );

  routes.get('/trades/get-trades-for-day', guardRead, ({ var: { account } }) =>
    createSuccessReply(orders.getOrderBook(account).flatMap(formatTrades)),
  );

  return routes;
}

function readOrderId(request: HonoRequest): string {
  return parseFields(orderIdSchema, request.query()).order_id;
}

function readTerms(body: z.infer<typeof termsSchema>): OrderTerms {
  const { order_type: type, quantity, price, trigger_price: triggerPrice, validity } = body;
  const terms = { type, quantity, price, triggerPrice, validity };
  if (!hasLimitPrice(terms) && price !== 0) {
    throw new UpstoxError(400, INVALID_INPUT_CODE, 'The price of a market order must be 0');
  }
  return terms;
}
