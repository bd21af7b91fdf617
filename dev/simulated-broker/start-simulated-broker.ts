import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Clock } from '@candlewright/core/market';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

import { PATH_PREFIXES } from './broker-settings';
import { createControlRoutes } from './control/control-routes';
import {
  FaultInjector,
  PostbackSender,
  RateLimiter,
  RequestCounter,
  SessionStore,
  type Simulation,
} from './gateway';
import { createKiteRoutes, formatKitePostback } from './kite';
import { createFileSource, Market, SEEDED_SOURCE } from './market';
import { OrderSystem } from './trading';
import { createUpstoxRoutes, formatUpstoxPostback } from './upstox';

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_ORDER_LATENCY_MS = 700;
const MATCHING_INTERVAL_MS = 100;
/** A quote request for 1,000 instruments exceeds Node's default of 16 KB. */
const MAX_HEADER_BYTES = 64 * 1024;
/** Long, so that a busy client does not reuse a connection just as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

export interface SimulatedBrokerOptions {
  /** Drives prices, trading hours and token expiry. Rate limits use the system clock. */
  clock: Clock;
  /** The address to listen on; loopback by default. */
  host?: string;
  /** 0, the default, takes a free port. */
  port?: number;
  /** Serves the files in its `1D` and `1m` subdirectories in place of the seeded market. */
  candlesDirectory?: string;
  /** Base URL of the redirect and the postbacks. Without it there are neither. */
  functionsUrl?: string;
  /** True by default. */
  hasRateLimits?: boolean;
  /** How long an order stays pending before it reaches the exchange. */
  orderLatencyMs?: number;
}

export interface SimulatedBroker {
  url: string;
  close: () => Promise<void>;
}

export async function startSimulatedBroker(
  options: SimulatedBrokerOptions,
): Promise<SimulatedBroker> {
  const { host = LOOPBACK_HOST, port = 0 } = options;
  const shutdown = new AbortController();
  const simulation = createSimulation(options, shutdown.signal);
  const app = new Hono()
    .route('/', createKiteRoutes(simulation))
    .route('/', createUpstoxRoutes(simulation))
    .route(PATH_PREFIXES.control, createControlRoutes(simulation));

  const server = createServer(
    { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    // Code under test in this process must keep Node's own Request and Response.
    getRequestListener(app.fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(port, host), 'listening');
  const matchingTimer = setInterval(
    () => simulation.orders.advanceAllAccounts(),
    MATCHING_INTERVAL_MS,
  );

  const address = server.address() as AddressInfo;
  return {
    url: `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${address.port}`,
    async close() {
      clearInterval(matchingTimer);
      shutdown.abort();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createSimulation(options: SimulatedBrokerOptions, signal: AbortSignal): Simulation {
  const { clock, candlesDirectory, functionsUrl } = options;
  const source = candlesDirectory ? createFileSource(candlesDirectory) : SEEDED_SOURCE;
  const market = new Market(source, clock);
  const faults = new FaultInjector();
  const formatters = { kite: formatKitePostback, upstox: formatUpstoxPostback };
  const postbacks = functionsUrl
    ? new PostbackSender({ functionsUrl, formatters, faults, signal })
    : undefined;
  return {
    clock,
    market,
    faults,
    orders: new OrderSystem({
      market,
      clock,
      orderLatencyMs: options.orderLatencyMs ?? DEFAULT_ORDER_LATENCY_MS,
      onOrderUpdate: (account, order) => postbacks?.sendUpdate(account, order),
    }),
    sessions: new SessionStore(clock),
    rateLimiter: new RateLimiter(options.hasRateLimits ?? true),
    requestCounter: new RequestCounter(),
    redirectUrl: functionsUrl && `${functionsUrl}/brokerRedirect`,
  };
}
