import { Hono } from 'hono';

import { PATH_PREFIXES } from '../broker-settings';
import { type BrokerEnv, createGuard, type Simulation } from '../gateway';
import { OrderRefusal, type RefusalReason } from '../trading';

import { createAuthorisationRoutes } from './authorisation-routes';
import { createMarketRoutes } from './market-routes';
import { createOrderRoutes } from './order-routes';
import { createPortfolioRoutes } from './portfolio-routes';
import { KITE_PROTOCOL, KiteError } from './protocol';
import { createLoginRoutes, createSessionRoutes } from './session-routes';

export { formatKitePostback } from './order-format';

const REFUSAL_ERRORS: Record<RefusalReason, [status: KiteError['status'], errorType: string]> = {
  invalidOrder: [400, 'InputException'],
  marketClosed: [400, 'InputException'],
  authorisationRequired: [428, 'InputException'],
  orderNotFound: [400, 'GeneralException'],
  notCancellable: [400, 'OrderException'],
  notModifiable: [400, 'OrderException'],
};

export function createKiteRoutes(simulation: Simulation): Hono<BrokerEnv> {
  const { kiteApi, kiteLogin } = PATH_PREFIXES;
  const guard = createGuard(simulation, KITE_PROTOCOL);
  return new Hono<BrokerEnv>()
    .route(`${kiteLogin}/connect/login`, createLoginRoutes(simulation))
    .route(kiteApi, createSessionRoutes(simulation, guard))
    .route(kiteApi, createMarketRoutes(simulation, guard))
    .route(kiteApi, createOrderRoutes(simulation, guard))
    .route(kiteApi, createPortfolioRoutes(simulation, guard))
    .route('/', createAuthorisationRoutes(simulation, guard))
    .all(`${kiteApi}/*`, () => {
      throw new KiteError(404, 'GeneralException', 'Route not found');
    })
    .onError((error, context) => {
      const { status, errorType, message } = toKiteError(error);
      return context.json({ status: 'error', message, data: null, error_type: errorType }, status);
    });
}

function toKiteError(error: Error): KiteError {
  if (error instanceof KiteError) return error;
  if (error instanceof OrderRefusal) {
    return new KiteError(...REFUSAL_ERRORS[error.reason], error.message);
  }
  console.error(error);
  return new KiteError(500, 'GeneralException', error.message);
}
