import { randomBytes } from 'node:crypto';

import type { ScheduleFunction } from 'firebase-functions/scheduler';

import type { BrokerId } from '@candlewright/core/market';
import {
  orderSchema,
  placeOrderCall,
  syncOrdersCall,
  type Ticket,
} from '@candlewright/core/orders';

import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import type { OrderOutcome } from '../../../dev/simulated-broker/trading';
import { linkBroker } from '../broker-links/link-broker';
import { startTestServer, type TestServer } from '../support/test-server';

const WEDNESDAY_MORNING = '2026-12-09T11:00:00+05:30';
export const TCS_PRICE = 3000;

type Fault = Parameters<BrokerControl['addFault']>[0];

/** A live market order to buy 10 TCS intraday, with a new key, unless `overrides` differ. */
export function createTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    key: randomBytes(9).toString('hex'),
    paper: false,
    instrumentId: 'NSE:TCS',
    side: 'buy',
    qty: 10,
    price: null,
    product: 'intraday',
    allowsAfterMarket: false,
    isExit: false,
    ...overrides,
  };
}

export function expectRefusal(call: Promise<unknown>, code: string, messagePart = '') {
  return expect(call).rejects.toMatchObject({
    details: { code, message: expect.stringContaining(messagePart) },
  });
}

/** Starts one server for the file. Each test begins on a Wednesday at 11:00, with TCS at ₹3,000. */
export function setUpOrderServer() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ brokerOptions: { hasRateLimits: false, orderLatencyMs: 0 } });
  });
  beforeEach(async () => {
    server.clock.setTime(WEDNESDAY_MORNING);
    await createBrokerControl(server.broker.url).setPrice({
      instrumentId: 'NSE:TCS',
      price: TCS_PRICE,
    });
  });
  afterAll(() => server.close());
  return { createTrader: (broker: BrokerId = 'upstox') => createTrader(server, broker) };
}

export type Trader = Awaited<ReturnType<typeof createTrader>>;

async function createTrader(server: TestServer, broker: BrokerId) {
  const { db, clock } = server;
  const control = createBrokerControl(server.broker.url);
  const userId = await server.createTrialUser();
  const account = await linkBroker(server, userId, broker);

  async function listOrders() {
    const { docs } = await db.collection('orders').where('userId', '==', userId).get();
    return docs.map((snapshot) => orderSchema.parse(snapshot.data()));
  }
  const submitTicket = (ticket: Ticket) => server.callAs(userId, placeOrderCall, ticket);

  return {
    server,
    control,
    userId,
    account,
    listOrders,
    submitTicket,
    placeOrder: async (overrides?: Partial<Ticket>) =>
      (await submitTicket(createTicket(overrides))).order,
    async syncOrders() {
      await server.callAs(userId, syncOrdersCall, {});
      return listOrders();
    },
    async sweepOrders() {
      await (server.functions.sweepOrders as ScheduleFunction).run({ scheduleTime: '' });
      return listOrders();
    },
    queueOutcome: (outcome: OrderOutcome) =>
      control.queueOrderOutcomes({ ...account, outcomes: [outcome] }),
    addFault: (operation: Fault['operation'], kind: Fault['kind']) =>
      control.addFault({ ...account, operation, kind }),
    readBook: () => control.readAccount(account),
    expirePlan: () => db.doc(`users/${userId}`).update({ accessEndsAt: clock.now() }),
  };
}
