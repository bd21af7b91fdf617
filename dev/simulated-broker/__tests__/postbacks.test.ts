import { createHash } from 'node:crypto';
import { on, once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { KITE_ACCOUNT, startTestBroker } from './test-broker';

let receiver: Server;
let requests: ReturnType<typeof on>;
let broker: Awaited<ReturnType<typeof startTestBroker>>;

beforeEach(async () => {
  receiver = createServer().listen(0, '127.0.0.1');
  requests = on(receiver, 'request');
  await once(receiver, 'listening');
  const { port } = receiver.address() as AddressInfo;
  broker = await startTestBroker({ functionsUrl: `http://127.0.0.1:${port}`, orderLatencyMs: 1 });
});

afterEach(() => {
  receiver.close().closeAllConnections();
});

async function receivePostbacks(count: number) {
  const postbacks = [];
  while (postbacks.length < count) {
    const [request, response] = (await requests.next()).value;
    postbacks.push({ path: request.url, ...JSON.parse(await text(request)) });
    response.end();
  }
  return postbacks;
}

it("signs Kite's postback with the order's id and timestamp", async () => {
  await broker.placeKiteOrder();
  const [postback] = await receivePostbacks(1);
  const signedText = postback.order_id + postback.order_timestamp + broker.settings.kite.apiSecret;
  expect(postback).toMatchObject({
    path: '/brokerPostback/kite',
    checksum: createHash('sha256').update(signedText).digest('hex'),
  });
});

it("posts Upstox's updates in order", async () => {
  await broker.placeUpstoxOrder();
  expect(await receivePostbacks(3)).toMatchObject([
    { path: '/brokerPostback/upstox', update_type: 'order', status: 'put order req received' },
    { status: 'open' },
    { status: 'complete' },
  ]);
});

it("posts nothing for an order from the broker's own app", async () => {
  const order = { instrumentId: 'NSE:ITC', side: 'buy', product: 'delivery', quantity: 1 } as const;
  await broker.control.placeExternalOrder({ ...KITE_ACCOUNT, ...order });
  await broker.placeKiteOrder();
  expect(await receivePostbacks(2)).toMatchObject([
    { tradingsymbol: 'TCS' },
    { tradingsymbol: 'TCS' },
  ]);
});

it.each([
  ['postbackLost', ['COMPLETE']],
  ['postbackRepeated', ['UPDATE', 'UPDATE', 'COMPLETE']],
  ['postbackReordered', ['COMPLETE', 'UPDATE']],
  ['postbackForged', ['COMPLETE', 'UPDATE', 'COMPLETE']],
] as const)('with the fault %s delivers %j', async (kind, expectedStatuses) => {
  await broker.control.addFault({ kind });
  await broker.placeKiteOrder();
  const postbacks = await receivePostbacks(expectedStatuses.length);
  expect(postbacks.map(({ status }) => status)).toEqual(expectedStatuses);
});
