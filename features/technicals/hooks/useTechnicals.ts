import { keepPreviousData } from '@tanstack/react-query';

import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { getTechnicalsCall, type Technicals } from '@candlewright/core/technicals';

import type { TechnicalsSelection } from '../stores/last-selection.store';

const POLL_INTERVAL_MS = 5000;

interface TechnicalsSource extends RemoteData<Technicals> {
  /** True while `data` is still that of the previous selection. */
  isSwitching: boolean;
}

export function useTechnicals(selection: TechnicalsSelection): TechnicalsSource {
  const { data, error, refetch, isPlaceholderData, isPaused } = useCallQuery(
    getTechnicalsCall,
    selection,
    {
      staleTime: POLL_INTERVAL_MS,
      pollIntervalMs: POLL_INTERVAL_MS,
      placeholderData: keepPreviousData,
    },
  );
  // Offline, the previous selection's verdict would otherwise stay on screen indefinitely.
  return {
    data: isPlaceholderData && isPaused ? undefined : data,
    error,
    refetch,
    isSwitching: isPlaceholderData,
  };
}
