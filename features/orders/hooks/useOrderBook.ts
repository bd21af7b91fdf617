import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useBrokerLink } from '@/features/broker';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import type { FeedSource } from '@candlewright/core/market-data';
import { buildOrderId, type Order, syncOrdersCall } from '@candlewright/core/orders';

import { rotateTicketKey, useTicketKeyStore } from '../services/ticket-key.store';

import { useOrders } from './useOrders';

const ACTIVE_POLL_INTERVAL_MS = 3000;
const IDLE_POLL_INTERVAL_MS = 15_000;

interface OrderBook {
  orders: RemoteData<Order[]>;
  /** The last read of the broker's order book. */
  lastSync: { source: FeedSource; asOf: number } | null;
  syncError: Error | null;
  retrySync: () => unknown;
}

/** Listens to the orders, and polls the broker while visible in case a postback was lost. */
export function useOrderBook(): OrderBook {
  const orders = useOrders();
  const { state, status } = useBrokerLink();
  const hasActiveOrder = orders.data?.some((order) => order.isActive);
  const sync = useCallQuery(
    syncOrdersCall,
    {},
    {
      enabled: state === 'linked',
      staleTime: 0,
      pollIntervalMs: hasActiveOrder ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
    },
  );

  const userId = useUserId();
  const ticketKey = useTicketKeyStore((store) => store.key);
  const isTicketOrderShown =
    useIsFocused() &&
    ticketKey !== null &&
    orders.data?.some(({ id }) => id === buildOrderId(userId, ticketKey));
  useEffect(() => {
    if (isTicketOrderShown) rotateTicketKey(ticketKey);
  }, [isTicketOrderShown, ticketKey]);

  // Until the broker has answered once, an empty list could still lack orders placed elsewhere.
  const isAwaitingFirstSync = sync.isLoading && orders.data?.length === 0;
  return {
    orders: isAwaitingFirstSync ? { ...orders, data: undefined } : orders,
    lastSync:
      status && sync.data
        ? { source: { broker: status.broker, owner: 'user' }, asOf: sync.data.asOf }
        : null,
    syncError: state === 'linked' ? sync.error : null,
    retrySync: () => sync.refetch(),
  };
}
