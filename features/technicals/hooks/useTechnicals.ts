import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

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
  // Without data, each poll would replace the error and its button with a spinner.
  const [isPolling, setIsPolling] = useState(false);
  const { data, error, refetch, isPlaceholderData, isPaused } = useCallQuery(
    getTechnicalsCall,
    selection,
    {
      staleTime: POLL_INTERVAL_MS,
      pollIntervalMs: isPolling ? POLL_INTERVAL_MS : undefined,
      placeholderData: keepPreviousData,
    },
  );
  const hasData = data !== undefined;
  if (isPolling !== hasData) setIsPolling(hasData);

  // Offline, the previous selection's verdict would otherwise stay on screen indefinitely.
  return {
    data: isPlaceholderData && isPaused ? undefined : data,
    error,
    refetch,
    isSwitching: isPlaceholderData,
  };
}
