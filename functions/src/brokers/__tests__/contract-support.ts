import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { BrokerId } from '@candlewright/core/market';

import { getBroker, type OrderRequest } from '..';
import {
  ACCESS,
  createMarketBuy,
  getInstrument,
  parseExchangeTime,
} from '../../../../dev/broker-samples/adapter-fixtures';
import {
  createBrokerControl,
  createSimulatedBrokerSettings,
  startSimulatedBroker,
} from '../../../../dev/simulated-broker';

export * from '../../../../dev/broker-samples/adapter-fixtures';

/** A Friday, with every market open. */
export const START_TIME = parseExchangeTime('2027-01-08T11:02');

export type ContractFixture = Awaited<ReturnType<typeof startContractFixture>>;
export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** Starts the simulated broker, and a receiver for its postbacks, on free loopback ports. */
export async function startContractFixture(brokerId: BrokerId) {
  const receiver = createServer(async (request, response) => {
    receiver.emit('postback', await text(request));
    response.end();
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  const functionsUrl = `http://127.0.0.1:${(receiver.address() as AddressInfo).port}`;

  const clock = { now: jest.fn(() => START_TIME) };
  const simulator = await startSimulatedBroker({
    clock,
    functionsUrl,
    hasRateLimits: false,
    orderLatencyMs: 0,
  });
  const settings = { functionsUrl, ...createSimulatedBrokerSettings(simulator.url, brokerId) };
  const broker = getBroker(settings, brokerId);

  return {
    broker,
    clock,
    receiver,
    control: createBrokerControl(simulator.url),
    master: await broker.fetchInstruments(ACCESS.acquirePermit),
    operatorAccess: { ...ACCESS, accessToken: settings.operatorFeed.accessToken },
    stop: async () => {
      await simulator.close();
      receiver.close().closeAllConnections();
    },
  };
}

let accountCount = 0;

export async function createTestAccount({ broker, control, master }: ContractFixture) {
  const id = { broker: broker.id, clientId: `CLIENT${++accountCount}` };
  const { accessToken } = await control.issueAccessToken(id);
  const access = { ...ACCESS, accessToken };

  return {
    id,
    access,
    placeOrder: (instrumentId: string, changes: Partial<OrderRequest> = {}) =>
      broker.placeOrder(access, {
        ...createMarketBuy(getInstrument(master, instrumentId)),
        ...changes,
      }),
    fetchOrders: () => broker.fetchOrders(access, master),
    fetchPositions: () => broker.fetchPositions(access, master),
    fetchHoldings: () => broker.fetchHoldings(access, master),
  };
}
