import { brokerIdSchema } from '@candlewright/core/market';
import { CONFIRMATION_TIMEOUT_MS, getOrderState } from '@candlewright/core/orders';
import { chunk, countBy, range, sumBy } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { startTestServer, type TestServer } from '../../tests/server/support/test-server';

import { type CrashInjector, installCrashInjector } from './crash-injector';
import { DrillTrader } from './drill-trader';
import { judgeOrders, type Verdict } from './judge-orders';
import { planTickets } from './plan-tickets';
import { type PostbackReceiver, startPostbackReceiver } from './postback-receiver';

const TRADER_COUNT = 20;
/** Of the simulated clock. In each round, every trader submits one ticket at the same time. */
const ROUND_DURATION_MS = 20_000;
const ROUNDS_PER_SWEEP = 3;
const ORDER_LATENCY_MS = 50;

interface DrillOptions {
  orderCount: number;
  seed: number;
}

interface DrillReport {
  result: Verdict & { orders: number };
  brokerOrderCount: number;
  countsByState: Record<string, number>;
}

function createTraders(
  server: TestServer,
  crashInjector: CrashInjector,
  seed: number,
): Promise<DrillTrader[]> {
  const brokers = brokerIdSchema.options;
  return Promise.all(
    range(TRADER_COUNT).map(async (index) => {
      const userId = await server.createTrialUser();
      const trader = new DrillTrader(
        server,
        crashInjector,
        userId,
        brokers[index % brokers.length],
      );
      await trader.linkAccount();
      await trader.addBrokerFaults(seed * TRADER_COUNT + index);
      return trader;
    }),
  );
}

async function runSweep(
  { functions, clock }: TestServer,
  receiver: PostbackReceiver,
): Promise<void> {
  await receiver.waitUntilIdle();
  await (functions.sweepOrders as ScheduleFunction).run({
    scheduleTime: new Date(clock.now()).toISOString(),
  });
}

async function buildReport(traders: readonly DrillTrader[]): Promise<DrillReport> {
  const records = await Promise.all(traders.map((trader) => trader.readRecords()));
  const verdicts = records.map(({ book, appOrders }) => judgeOrders(book, appOrders));
  const appOrders = records.flatMap((record) => record.appOrders);
  return {
    result: {
      orders: appOrders.filter((order) => !order.isExternal).length,
      duplicated: sumBy(verdicts, (verdict) => verdict.duplicated),
      lost: sumBy(verdicts, (verdict) => verdict.lost),
      mismatched: sumBy(verdicts, (verdict) => verdict.mismatched),
    },
    brokerOrderCount: sumBy(records, ({ book }) => book.orders.length),
    countsByState: countBy(appOrders, getOrderState),
  };
}

/** Runs the deployed handlers in this process, on the emulators and a simulated broker of its own. */
export async function runOrderDrill({ orderCount, seed }: DrillOptions): Promise<DrillReport> {
  const receiver = await startPostbackReceiver();
  const server = await startTestServer({
    brokerOptions: { functionsUrl: receiver.url, orderLatencyMs: ORDER_LATENCY_MS },
  });
  receiver.attachHandler(server.functions.brokerPostback as HttpsFunction);
  const crashInjector = installCrashInjector();
  try {
    const traders = await createTraders(server, crashInjector, seed);
    const rounds = chunk(planTickets(orderCount, seed), TRADER_COUNT);
    for (const [roundIndex, plans] of rounds.entries()) {
      await Promise.all(plans.map((plan, index) => traders[index].runTicket(plan)));
      server.clock.advanceBy(ROUND_DURATION_MS);
      if ((roundIndex + 1) % ROUNDS_PER_SWEEP === 0) await runSweep(server, receiver);
    }

    await Promise.all(traders.map((trader) => trader.endFaults()));
    server.clock.advanceBy(CONFIRMATION_TIMEOUT_MS);
    await runSweep(server, receiver);
    return await buildReport(traders);
  } finally {
    crashInjector.restoreFetch();
    receiver.close();
    await server.close();
  }
}
