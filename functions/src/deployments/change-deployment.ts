import { CallError } from '@candlewright/core/calls';
import {
  applyMarketHours,
  type Deployment,
  type DeploymentAction,
  deploymentSchema,
  type DeploymentState,
  getEffectiveState,
  getNextState,
  hasEnded,
  isRunning,
  MAX_VALIDITY_DAYS,
} from '@candlewright/core/deployments';
import { DAY_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';

import { loadCalendars, openFeed } from '../market-data';
import { commitWithinLimit, requireCurrentPlan, requireFreeSlot } from '../plans';
import { readOwnedDocument, type ServerContext, updateAtomically } from '../platform';

import { createSlotRequest } from './deployment-limit';
import { createEndFields, getDeploymentReference } from './deployment-store';
import { requireFeedCapacity } from './feed-capacity';
import { createMarketDirectory, isAnyMarketOpen } from './market-directory';

// Each change is idempotent, and makes the deployment due so that its next check is planned anew.

/** Callers check the plan themselves, because its expiry is refused as `subscribe`. */
function requireNextState(
  deployment: Deployment,
  action: DeploymentAction,
  now: number,
): DeploymentState {
  const state = getEffectiveState(deployment, { accessEndsAt: Infinity }, now);
  const nextState = getNextState(state, action);
  if (!nextState)
    throw new CallError('conflict', 'This deployment has ended. Deploy the strategy again.');
  return nextState;
}

/** `computeFields` returns undefined to write nothing. */
function updateOwnDeployment(
  { db, clock }: ServerContext,
  userId: string,
  deploymentId: string,
  computeFields: (deployment: Deployment, now: number) => Partial<Deployment> | undefined,
): Promise<void> {
  return updateAtomically(getDeploymentReference(db, deploymentId), (data) => {
    if (data?.userId !== userId) throw new CallError('notFound', 'This no longer exists.');
    return { fields: computeFields(deploymentSchema.parse(data), clock.now()), result: undefined };
  });
}

export function pauseDeployment(
  context: ServerContext,
  userId: string,
  deploymentId: string,
): Promise<void> {
  return updateOwnDeployment(context, userId, deploymentId, (deployment, now) =>
    deployment.state === 'paused'
      ? undefined
      : { state: requireNextState(deployment, 'pause', now), nextCheckAt: now, issue: null },
  );
}

export async function resumeDeployment(
  context: ServerContext,
  userId: string,
  deploymentId: string,
): Promise<void> {
  const { db, clock } = context;
  const reference = getDeploymentReference(db, deploymentId);
  const { rules, history } = await readOwnedDocument(reference, deploymentSchema, userId);
  const slotRequest = createSlotRequest(context, userId, deploymentId);
  await requireFreeSlot(context, slotRequest);
  const [feed, calendars] = await Promise.all([openFeed(context, userId), loadCalendars(db)]);
  await requireFeedCapacity(db, feed, { rules, history });
  const directory = createMarketDirectory(
    await feed.loadInstruments(),
    calendars,
    rules.dynamicContracts,
  );

  await commitWithinLimit(context, slotRequest, async (batch) => {
    const snapshot = await reference.get();
    const deployment = deploymentSchema.parse(snapshot.data());
    if (isRunning(deployment.state)) return;
    const now = clock.now();
    const fields: Partial<Deployment> = {
      state: applyMarketHours(
        requireNextState(deployment, 'resume', now),
        isAnyMarketOpen(rules, directory, now),
      ),
      feedPoolId: feed.capacity.poolId,
      runningSince: now,
      nextCheckAt: now,
    };
    batch.update(reference, fields, { lastUpdateTime: snapshot.updateTime });
  });
}

export async function extendDeployment(
  context: ServerContext,
  userId: string,
  deploymentId: string,
  validUntil: number,
): Promise<void> {
  await requireCurrentPlan(context, userId);
  await updateOwnDeployment(context, userId, deploymentId, (deployment, now) => {
    const state = requireNextState(deployment, 'extend', now);
    if (validUntil > now + MAX_VALIDITY_DAYS * DAY_MS) {
      throw new CallError(
        'invalid',
        `A deployment can be valid for up to ${MAX_VALIDITY_DAYS} days ahead.`,
      );
    }
    return validUntil > deployment.validUntil ? { state, validUntil, nextCheckAt: now } : undefined;
  });
}

export function stopDeployment(
  context: ServerContext,
  userId: string,
  deploymentId: string,
): Promise<void> {
  return updateOwnDeployment(context, userId, deploymentId, ({ state }, now) =>
    hasEnded(state) ? undefined : createEndFields('stopped', now),
  );
}

/** Stops the user's deployments of `strategyId`, or all of them if it is omitted. */
export async function stopDeployments(
  context: ServerContext,
  userId: string,
  strategyId?: string,
): Promise<void> {
  const { docs } = await context.db
    .collection(COLLECTIONS.deployments)
    .where('userId', '==', userId)
    .where('endedAt', '==', null)
    .select('strategyId')
    .get();
  const matches = docs.filter(
    (snapshot) => !strategyId || snapshot.get('strategyId') === strategyId,
  );
  await Promise.all(matches.map(({ id }) => stopDeployment(context, userId, id)));
}
