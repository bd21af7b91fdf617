import { orderBy as sortRecords, uniqBy } from 'es-toolkit';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { useUser } from '@/features/auth';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useNow } from '@/shared/hooks/useNow';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import {
  type Deployment,
  deploymentSchema,
  getEffectiveState,
  getEndTime,
  hasEnded,
  RUNNING_STATES,
} from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';

const EXPIRY_POLL_INTERVAL_MS = 10_000;
const MAX_LISTED_ENDED_DEPLOYMENTS = 25;

/** Returns a function that brings a deployment's `state` up to the current time. */
function useApplyExpiry(): (deployment: Deployment) => Deployment {
  const user = useUser();
  const now = useNow(EXPIRY_POLL_INTERVAL_MS);
  return (deployment) => {
    const state = getEffectiveState(deployment, user, now);
    return state === deployment.state
      ? deployment
      : { ...deployment, state, endedAt: getEndTime(deployment, user) };
  };
}

function useCurrentDeployments(): RemoteData<Deployment[]> {
  const userId = useUserId();
  const applyExpiry = useApplyExpiry();
  const source = useLiveQuery(
    [COLLECTIONS.deployments, 'current'],
    (db) =>
      query(
        collection(db, COLLECTIONS.deployments),
        where('userId', '==', userId),
        where('state', 'in', [...RUNNING_STATES, 'paused']),
      ),
    deploymentSchema,
    { persist: true },
  );
  return {
    ...source,
    data: source.data && sortRecords(source.data.map(applyExpiry), ['startedAt'], ['desc']),
  };
}

/** Lists the deployments that have not ended, newest first, and then those that ended last. */
export function useDeployments(): RemoteData<Deployment[]> {
  const userId = useUserId();
  const current = useCurrentDeployments();
  const ended = useLiveQuery(
    [COLLECTIONS.deployments, 'ended'],
    (db) =>
      query(
        collection(db, COLLECTIONS.deployments),
        where('userId', '==', userId),
        where('endedAt', '>', 0),
        orderBy('endedAt', 'desc'),
        limit(MAX_LISTED_ENDED_DEPLOYMENTS),
      ),
    deploymentSchema,
    { persist: true },
  );
  return {
    data: current.data && ended.data && uniqBy([...current.data, ...ended.data], ({ id }) => id),
    error: current.error ?? ended.error,
    refetch: () => [current.refetch(), ended.refetch()],
  };
}

/** Lists the strategy's waiting, active and paused deployments, newest first. */
export function useStrategyDeployments(strategyId: string): RemoteData<Deployment[]> {
  const source = useCurrentDeployments();
  const data = source.data?.filter(
    (deployment) => deployment.strategyId === strategyId && !hasEnded(deployment.state),
  );
  return { ...source, data };
}

export function useDeployment(deploymentId: string | undefined): RemoteData<Deployment | null> {
  const applyExpiry = useApplyExpiry();
  const source = useLiveDocument(COLLECTIONS.deployments, deploymentId, deploymentSchema);
  return { ...source, data: source.data && applyExpiry(source.data) };
}
