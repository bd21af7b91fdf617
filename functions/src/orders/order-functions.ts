import {
  cancelOrderCall,
  modifyOrderCall,
  placeOrderCall,
  syncOrdersCall,
} from '@candlewright/core/orders';
import { type CallableOptions, type HttpsFunction, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { listConfiguredBrokers } from '../brokers';
import {
  createCallable,
  enforceUserRateLimit,
  LIGHT_FUNCTION_OPTIONS,
  type ServerContext,
} from '../platform';

import { cancelOrder, modifyOrder } from './change-order';
import { handlePostback } from './handle-postback';
import { ORDER_RATE_LIMITS } from './order-rate-limits';
import { runWithOrderSession } from './order-session';
import { placeOrder } from './place-order';
import { sweepOrders } from './sweep-orders';
import { syncOrders } from './sync-orders';

/** Brokers accept orders only from a registered address. The default routes private ranges only. */
function getStaticAddressOptions({ orderVpcConnector }: ServerContext): CallableOptions {
  return orderVpcConnector
    ? { vpcConnector: orderVpcConnector, vpcConnectorEgressSettings: 'ALL_TRAFFIC' }
    : {};
}

function createBrokerPostback(context: ServerContext): HttpsFunction {
  return onRequest(LIGHT_FUNCTION_OPTIONS, async (request, response) => {
    const brokerId = listConfiguredBrokers(context.getSettings()).find((id) =>
      request.path.endsWith(`/${id}`),
    );
    if (!brokerId || request.method !== 'POST') {
      response.sendStatus(404);
      return;
    }
    // `rawBody` is undefined for a request without a body, although its type says otherwise.
    await handlePostback(context, brokerId, String(request.rawBody ?? ''));
    response.sendStatus(200);
  });
}

export function createOrderFunctions(context: ServerContext): Record<string, HttpsFunction> {
  const staticAddressOptions = getStaticAddressOptions(context);
  return {
    placeOrder: createCallable(
      placeOrderCall,
      ({ userId }, ticket) => placeOrder(context, userId, ticket),
      staticAddressOptions,
    ),

    modifyOrder: createCallable(
      modifyOrderCall,
      async ({ userId }, modification) => {
        await enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.modify);
        return { order: await modifyOrder(context, userId, modification) };
      },
      staticAddressOptions,
    ),

    cancelOrder: createCallable(
      cancelOrderCall,
      async ({ userId }, { orderId }) => {
        await enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.cancel);
        return { order: await cancelOrder(context, userId, orderId) };
      },
      staticAddressOptions,
    ),

    syncOrders: createCallable(syncOrdersCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.sync);
      const asOf = await runWithOrderSession(context, userId, (session) =>
        syncOrders(context, session),
      );
      return { asOf };
    }),

    brokerPostback: createBrokerPostback(context),

    sweepOrders: onSchedule({ ...LIGHT_FUNCTION_OPTIONS, schedule: 'every 1 minutes' }, () =>
      sweepOrders(context),
    ),
  };
}
