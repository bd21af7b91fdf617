import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { HttpsFunction } from 'firebase-functions/https';

import { LOOPBACK_HOST } from '../dev-environment';

export interface PostbackReceiver {
  url: string;
  attachHandler: (handler: HttpsFunction) => void;
  /** Rejects if the handler has thrown. */
  waitUntilIdle: () => Promise<void>;
  close: () => void;
}

/** Adds the parts of Express that the handler uses, which the Functions runtime would supply. */
async function invokeHandler(
  handler: HttpsFunction,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const requestFields = { path: request.url, rawBody: await buffer(request) };
  const responseFields = { sendStatus: (status: number) => response.writeHead(status).end() };
  const handlerArguments = [
    Object.assign(request, requestFields),
    Object.assign(response, responseFields),
  ];
  await handler(...(handlerArguments as Parameters<HttpsFunction>));
}

/** Serves an HTTP function of this process on loopback, for the simulated broker to post to. */
export async function startPostbackReceiver(): Promise<PostbackReceiver> {
  const server = createServer();
  const invocations: Promise<void>[] = [];
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    attachHandler(handler) {
      server.on('request', (request, response) =>
        invocations.push(invokeHandler(handler, request, response)),
      );
    },
    async waitUntilIdle() {
      while (invocations.length > 0) await Promise.all(invocations.splice(0));
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
