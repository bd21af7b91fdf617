import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { listSignalHoldingsCall, type SignalHolding } from '@candlewright/core/deployments';

const POLL_INTERVAL_MS = 30_000;

/** What the user holds from entry signals. An exit order relies on it, so no cached reply is used. */
export function useSignalHoldings(): RemoteData<SignalHolding[]> {
  const { data, error, refetch, isFetchedAfterMount } = useCallQuery(
    listSignalHoldingsCall,
    {},
    { staleTime: 0, pollIntervalMs: POLL_INTERVAL_MS },
  );
  return { data: isFetchedAfterMount && !error ? data?.holdings : undefined, error, refetch };
}
