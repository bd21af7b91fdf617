import { randomUUID } from 'node:crypto';

import { sortBy } from 'es-toolkit';

import { registerPushTokenCall } from '@candlewright/core/accounts';
import type { CallInput } from '@candlewright/core/calls';
import { deploymentSchema, deployStrategyCall, signalSchema } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import type { StrategyDraft } from '@candlewright/core/strategies';
import { runEvaluationJob } from '@candlewright/functions/deployments';

import { linkSimulatedBroker } from '../../../dev/seed/link-simulated-broker';
import { storeStrategy } from '../../../dev/seed/store-strategy';
import { createBrokerControl } from '../../../dev/simulated-broker';
import { createBreakoutDraft } from '../../support/breakout-draft';
import { startTestServer } from '../support/test-server';

export const STOCK = 'NSE:ZULUTEXT';
export const OTHER_STOCK = 'NSE:ZULUTELE';

export type DeploymentServer = Awaited<ReturnType<typeof startDeploymentServer>>;
export type Trader = Awaited<ReturnType<DeploymentServer['createTrader']>>;
type DeployOptions = Partial<CallInput<typeof deployStrategyCall>>;

export function buildRefusal(code: string, messagePart = '') {
  return { details: { code, message: expect.stringContaining(messagePart) } };
}

/** The clock starts on a Wednesday, far enough into the minute for the last bar to have settled. */
export async function startDeploymentServer(startTime = '2026-12-09T11:00:10+05:30') {
  const server = await startTestServer({
    startTime,
    brokerOptions: { hasRateLimits: false, orderLatencyMs: 0 },
  });
  const { context, db, clock } = server;
  const control = createBrokerControl(server.broker.url);

  /** Returns the ids of the jobs that are waiting. */
  async function dispatchJobs() {
    await server.runSchedule('evaluateDeployments');
    return (await db.collection('evaluationJobs').get()).docs.map(({ id }) => id);
  }

  async function runJobs(jobIds: string[]) {
    await Promise.all(jobIds.map((jobId) => runEvaluationJob(context, jobId)));
  }

  async function evaluateAfter(minuteCount: number) {
    clock.advanceBy(minuteCount * MINUTE_MS);
    await runJobs(await dispatchJobs());
  }

  /** `localTime` is in exchange time, as `2026-12-09T15:40`. */
  async function evaluateAt(localTime: string) {
    clock.setTime(`${localTime}:10+05:30`);
    await evaluateAfter(0);
  }

  /** Scripts consecutive minutes, starting with the current one. */
  function scriptMinutes(
    bars: Parameters<typeof control.scriptPrices>[0]['bars'],
    instrumentId = STOCK,
  ) {
    const startTime = Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
    return control.scriptPrices({ instrumentId, startTime, bars });
  }

  async function readDeployment(deploymentId: string) {
    return deploymentSchema.parse((await db.doc(`deployments/${deploymentId}`).get()).data());
  }

  /** Oldest first. */
  async function listSignals(deploymentId: string) {
    const { docs } = await db.collection('signals').where('deploymentId', '==', deploymentId).get();
    return sortBy(
      docs.map((snapshot) => signalSchema.parse(snapshot.data())),
      ['at'],
    );
  }

  async function createTrader() {
    const userId = await server.createTrialUser();
    await server.callAs(userId, registerPushTokenCall, { token: userId });

    async function buildRequest(draft: Partial<StrategyDraft> = {}, options: DeployOptions = {}) {
      const strategy = await storeStrategy(context, userId, {
        ...createBreakoutDraft(STOCK),
        ...draft,
      });
      return {
        deploymentId: randomUUID(),
        strategyId: strategy.id,
        mode: 'paper' as const,
        capital: 1_000_000,
        ...options,
      };
    }

    async function deployStrategy(draft?: Partial<StrategyDraft>, options?: DeployOptions) {
      return (await server.callAs(userId, deployStrategyCall, await buildRequest(draft, options)))
        .deploymentId;
    }

    return {
      userId,
      buildRequest,
      deployStrategy,
      linkBroker: (broker: 'kite' | 'upstox' = 'upstox') =>
        linkSimulatedBroker(context, userId, broker, server.broker.url),
      listPushes: () =>
        server.sentPushes.filter(({ token }) => token === userId).map(({ payload }) => payload),
    };
  }

  return {
    ...server,
    control,
    dispatchJobs,
    runJobs,
    evaluateAfter,
    evaluateAt,
    scriptMinutes,
    readDeployment,
    listSignals,
    createTrader,
  };
}
