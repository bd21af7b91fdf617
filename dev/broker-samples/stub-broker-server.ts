import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { BrokerId } from '@candlewright/core/market';
import { type Broker, getBroker } from '@candlewright/functions/brokers';

export type StubReply =
  /** A body that is neither a string nor a Buffer is sent as JSON. */
  | { status?: number; headers?: Record<string, string>; body: unknown }
  | 'dropConnection'
  | 'neverReply';

interface RecordedRequest {
  /** The method and the path, as in `GET /orders`. */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A loopback server that answers the real adapters with fixed replies. */
export interface StubBrokerServer {
  brokers: Record<BrokerId, Broker>;
  requests: RecordedRequest[];
  /** `replies` are sent in turn, and the last is repeated. */
  setReplies: (route: string, ...replies: StubReply[]) => void;
  stop: () => Promise<void>;
}

export async function startStubBrokerServer(): Promise<StubBrokerServer> {
  const repliesByRoute = new Map<string, StubReply[]>();
  const requests: RecordedRequest[] = [];

  const server = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const route = `${request.method} ${pathname}`;
    requests.push({ route, query, headers: request.headers, body: await text(request) });

    const [reply, ...laterReplies] = repliesByRoute.get(route) ?? [{ status: 404, body: '' }];
    if (laterReplies.length > 0) repliesByRoute.set(route, laterReplies);
    sendReply(response, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    brokers: createBrokers(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    requests,
    setReplies: (route, ...replies) => repliesByRoute.set(route, replies),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createBrokers(url: string): Record<BrokerId, Broker> {
  const app = { apiKey: 'key', apiSecret: 'secret', apiUrl: url };
  const settings = {
    functionsUrl: `${url}/functions`,
    kite: { ...app, loginUrl: `${url}/login` },
    upstox: { ...app, orderApiUrl: `${url}/hft`, assetsUrl: `${url}/assets` },
  };
  return { kite: getBroker(settings, 'kite'), upstox: getBroker(settings, 'upstox') };
}

function sendReply(response: ServerResponse, reply: StubReply): void {
  if (reply === 'dropConnection') response.destroy();
  if (typeof reply === 'string') return;
  const { status = 200, headers, body } = reply;
  const isEncoded = typeof body === 'string' || Buffer.isBuffer(body);
  response.writeHead(status, headers).end(isEncoded ? body : JSON.stringify(body));
}
