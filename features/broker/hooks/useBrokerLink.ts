import { useSyncExternalStore } from 'react';

import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import {
  type BrokerStatus,
  brokerStatusSchema,
  getLinkState,
  type LinkState,
} from '@candlewright/core/broker-links';
import { COLLECTIONS } from '@candlewright/core/storage';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

interface BrokerLink {
  /** Also `none` while `isLoading`. */
  state: LinkState;
  status: BrokerStatus | null;
  isLoading: boolean;
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The user's broker session. It expires by the clock, or when the server marks it expired. */
export function useBrokerLink(): BrokerLink {
  const { clock } = useServices();
  const { data, error } = useLiveDocument(
    COLLECTIONS.brokerStatuses,
    useUserId(),
    brokerStatusSchema,
    { persist: true },
  );
  // Unlike `useNow`, this renders the caller again only when the state changes.
  const state = useSyncExternalStore(subscribeToClock, () => getLinkState(data, clock.now()));
  return { state, status: data ?? null, isLoading: data === undefined && !error };
}
