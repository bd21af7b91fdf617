import { Hono } from 'hono';

import { PATH_PREFIXES } from '../broker-settings';
import { type BrokerEnv, createGuard, type Simulation } from '../gateway';
import { OrderRefusal, type RefusalReason } from '../trading';

import { createAssetRoutes } from './asset-routes';
import { createHistoryRoutes } from './history-routes';
import { createOrderBookRoutes, createOrderEntryRoutes } from './order-routes';
import { createPortfolioRoutes } from './portfolio-routes';
import { INVALID_INPUT_CODE, UPSTOX_PROTOCOL, UpstoxError } from './protocol';
import { createQuoteRoutes } from './quote-routes';
import { createSessionRoutes } from './session-routes';

export { formatUpstoxPostback } from './order-format';

const REFUSAL_CODES: Partial<Record<RefusalReason, string>> = {
  orderNotFound: 'UDAPI100010',
  notCancellable: 'UDAPI100040',
  notModifiable: 'UDAPI100041',
};

export function createUpstoxRoutes(simulation: Simulation): Hono<BrokerEnv> {
  const { upstoxApi, upstoxOrderApi, upstoxAssets } = PATH_PREFIXES;
  const guard = createGuard(simulation, UPSTOX_PROTOCOL);
  return new Hono<BrokerEnv>()
    .route(upstoxApi, createSessionRoutes(simulation, guard))
    .route(upstoxApi, createHistoryRoutes(simulation, guard))
    .route(upstoxApi, createQuoteRoutes(simulation, guard))
    .route(upstoxApi, createOrderBookRoutes(simulation, guard))
    .route(upstoxApi, createPortfolioRoutes(simulation, guard))
    .route(upstoxOrderApi, createOrderEntryRoutes(simulation, guard))
    .route(upstoxAssets, createAssetRoutes(simulation, guard))
    .on('ALL', [`${upstoxApi}/*`, `${upstoxOrderApi}/*`], () => {
      throw new UpstoxError(404, 'UDAPI100060', 'Resource not found');
    })
    .onError((error, context) => {
      const { status, errorCode, message } = toUpstoxError(error);
      const errors = [{ error_code: errorCode, message, property_path: null, invalid_value: null }];
      return context.json({ status: 'error', errors }, status);
    });
}

function toUpstoxError(error: Error): UpstoxError {
  if (error instanceof UpstoxError) return error;
  if (error instanceof OrderRefusal) {
    return new UpstoxError(400, REFUSAL_CODES[error.reason] ?? INVALID_INPUT_CODE, error.message);
  }
  console.error(error);
  return new UpstoxError(500, 'UDAPI100500', error.message);
}
