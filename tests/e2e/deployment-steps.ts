import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { type DeploymentMode, deployStrategyCall } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import type { StrategyDraft } from '@candlewright/core/strategies';

import { getServiceUrl } from '../../dev/dev-environment';
import type { StackUser } from '../../dev/seed/stack-user';
import { storeStrategy } from '../../dev/seed/store-strategy';
import { createBrokerControl } from '../../dev/simulated-broker/control/create-broker-control';
import { advanceStackClock, listSentPushes, runSchedule } from '../../dev/stack/control-client';
import { getStackContext } from '../../dev/stack/stack-context';
import { createBreakoutDraft } from '../support/breakout-draft';

const instrumentId = 'NSE:YANKEELOGI';
const SETTLED_OFFSET_MS = 6000;

export const brokerControl = createBrokerControl(getServiceUrl('broker'));

/** Sets the stock's price from the current minute on. */
export function setStockPrice(price: number) {
  return brokerControl.setPrice({ instrumentId, price });
}

export function storeBreakout({ userId }: StackUser, draft: Partial<StrategyDraft> = {}) {
  return storeStrategy(getStackContext(), userId, {
    ...createBreakoutDraft(instrumentId),
    ...draft,
  });
}

export async function deployBreakout(
  user: StackUser,
  mode: DeploymentMode,
  draft?: Partial<StrategyDraft>,
) {
  const { id: strategyId } = await storeBreakout(user, draft);
  const request = { deploymentId: randomUUID(), strategyId, mode, capital: 100_000 };
  return (await user.call(deployStrategyCall, request)).deploymentId;
}

/** Moves the clock into the next minute, past the time that a closed bar takes to settle. */
function advanceToNextMinute() {
  return advanceStackClock(
    MINUTE_MS - (getStackContext().clock.now() % MINUTE_MS) + SETTLED_OFFSET_MS,
  );
}

/** Makes the current minute open at `open` and close at `close`, then runs the evaluator on it. */
export async function evaluateMinute(open: number, close = open) {
  const startTime = Math.floor(getStackContext().clock.now() / MINUTE_MS) * MINUTE_MS;
  await setStockPrice(close);
  const bar = { open, high: Math.max(open, close), low: Math.min(open, close), close };
  await brokerControl.scriptPrices({ instrumentId, startTime, bars: [bar] });
  await advanceToNextMinute();
  await runSchedule('evaluateDeployments');
  await expect
    .poll(
      async () =>
        (
          await getStackContext()
            .db.collection('evaluationJobs')
            .where('asOf', '>', startTime)
            .get()
        ).size,
    )
    .toBe(0);
}

/** Resolves once the signed-in page has registered for notifications. */
export async function waitForPushToken({ userId }: StackUser) {
  const query = getStackContext().db.collection('pushTokens').where('userId', '==', userId);
  await expect.poll(async () => (await query.get()).size).toBe(1);
}

export async function listAlertPushes(deploymentId: string) {
  const payloads = (await listSentPushes()).map(({ payload }) => payload);
  return payloads.filter(({ path }) => path.startsWith(`/alerts/${deploymentId}`));
}
