import { getRandomBytes } from 'expo-crypto';

import { createUserStore, type UserStore } from '@/shared/stores/user-storage';
import { TICKET_KEY_BYTE_COUNT } from '@candlewright/core/orders';

/**
 * The key of this device's next order. It changes only once the user has been shown the order
 * that it gave, so no retry, edit or restart after an unknown outcome can give a second order.
 */
export const useTicketKeyStore: UserStore<{ key: string | null }> = createUserStore<{
  key: string | null;
}>('ticketKey', { key: null });

function createTicketKey(): string {
  const bytes = getRandomBytes(TICKET_KEY_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Does nothing if `currentKey` has already been replaced. */
export function rotateTicketKey(currentKey: string | null): void {
  if (useTicketKeyStore.getState().key !== currentKey) return;
  useTicketKeyStore.setState({ key: createTicketKey() });
}
