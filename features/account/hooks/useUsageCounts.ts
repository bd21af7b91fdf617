import { collection, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useNow } from '@/shared/hooks/useNow';
import { useUserId } from '@/shared/hooks/useUserId';
import { RUNNING_STATES } from '@candlewright/core/deployments';
import { toExchangeDate } from '@candlewright/core/market';
import { buildUsageId, usageSchema } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';

const NO_USAGE = { backtests: 0, scans: 0 };

/** A count is undefined until it has loaded. */
export function useUsageCounts(): Record<
  'backtests' | 'scans' | 'deployments',
  number | undefined
> {
  const userId = useUserId();
  const usageId = buildUsageId(userId, toExchangeDate(useNow(10_000)));
  const { data: storedUsage } = useLiveDocument(COLLECTIONS.usage, usageId, usageSchema);
  const { data: runningDeployments } = useLiveQuery(
    ['runningDeploymentCount'],
    (db) =>
      query(
        collection(db, COLLECTIONS.deployments),
        where('userId', '==', userId),
        where('state', 'in', RUNNING_STATES),
      ),
    z.object({}),
  );
  const usage = storedUsage === null ? NO_USAGE : storedUsage;
  return {
    backtests: usage?.backtests,
    scans: usage?.scans,
    deployments: runningDeployments?.length,
  };
}
