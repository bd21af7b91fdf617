import { gzipSync } from 'node:zlib';

import { toExchangeDate } from '@candlewright/core/market';
import { Hono } from 'hono';

import type { BrokerEnv, Guard, Simulation } from '../gateway';

import { formatMaster } from './instruments';

/** The masters are gzip files, not gzip-encoded replies, so `fetch` does not unpack them. */
export function createAssetRoutes({ market, clock }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>().basePath('/market-quote/instruments/exchange');
  for (const fileName of ['complete', 'NSE', 'MCX']) {
    routes.get(`/${fileName}.json.gz`, guard('instruments'), (context) => {
      const rows = formatMaster(market.getListings(), toExchangeDate(clock.now())).filter(
        (row) => fileName === 'complete' || row.exchange === fileName,
      );
      return context.body(gzipSync(JSON.stringify(rows)), 200, {
        'Content-Type': 'application/gzip',
      });
    });
  }
  return routes;
}
