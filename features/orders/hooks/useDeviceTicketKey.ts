import { useEffect } from 'react';

import { rotateTicketKey, useTicketKeyStore } from '../services/ticket-key.store';

/** Returns null until the stored key has loaded. It is stored before the user can submit. */
export function useDeviceTicketKey(): string | null {
  const { key, isHydrated } = useTicketKeyStore();
  useEffect(() => {
    if (isHydrated && key === null) rotateTicketKey(null);
  }, [isHydrated, key]);
  return key;
}
