import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { queryPersister } from '../services/query-cache';

import { useUserId } from './useUserId';

/** `data` is undefined until it has loaded. A `useQuery` result fits this too. */
export interface RemoteData<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface SubscriptionOptions {
  enabled?: boolean;
  /** Keeps the last value on the device for offline use. */
  persist?: boolean;
}

type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: Error) => void,
) => () => void;

/** Feeds a listener into the query cache. It subscribes again only when `key` changes. */
export function useSubscription<Data>(
  key: readonly unknown[],
  subscribe: Subscribe<Data>,
  { enabled = true, persist = false }: SubscriptionOptions,
): RemoteData<Data> {
  const queryClient = useQueryClient();
  const queryKey = ['subscription', useUserId(), ...key];
  const queryHash = hashKey(queryKey);
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{ queryHash: string; error: Error }>();

  const startListening = useEffectEvent(() => {
    if (persist && queryClient.getQueryData(queryKey) === undefined) {
      void queryPersister.retrieveQuery<Data>(queryHash).then((storedData) => {
        if (queryClient.getQueryData(queryKey) === undefined)
          queryClient.setQueryData(queryKey, storedData);
      });
    }
    return subscribe(
      (nextData) => {
        setFailure(undefined);
        queryClient.setQueryData(queryKey, nextData);
        if (persist) void queryPersister.persistQueryByKey(queryKey, queryClient);
      },
      (error) => setFailure({ queryHash, error }),
    );
  });
  useEffect(() => (enabled ? startListening() : undefined), [enabled, queryHash, attemptCount]);

  return {
    data,
    error: failure?.queryHash === queryHash ? failure.error : null,
    refetch: () => {
      setFailure(undefined);
      setAttemptCount((count) => count + 1);
    },
  };
}
