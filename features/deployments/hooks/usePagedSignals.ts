import { useState } from 'react';

import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { Signal } from '@candlewright/core/deployments';

import { useSignals } from './useSignals';

const PAGE_SIZE = 30;

/** Lists a deployment's signals, newest first, with one more page after each `loadMore`. */
export function usePagedSignals(
  deploymentId: string,
  kind?: Signal['kind'],
): RemoteData<Signal[]> & { loadMore: () => void } {
  // Stays on screen while the longer query loads.
  const [loadedSignals, setLoadedSignals] = useState<Signal[]>();
  const maxCount = (loadedSignals?.length ?? 0) + PAGE_SIZE;
  const source = useSignals({ deploymentId, kind, maxCount });
  return {
    ...source,
    data: source.data ?? loadedSignals,
    loadMore() {
      if (source.data?.length === maxCount) setLoadedSignals(source.data);
    },
  };
}
