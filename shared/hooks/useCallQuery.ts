import { type keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';

import type { CallContract } from '@candlewright/core/calls';

import { callFunction } from '../services/call.service';
import { queryPersister } from '../services/query-cache';

import { useServices } from './useServices';
import { useUserId } from './useUserId';

interface CallQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  placeholderData?: typeof keepPreviousData;
  /** Repeats the call, only while the screen is visible and the app is in the foreground. */
  pollIntervalMs?: number;
  /** Keeps the last response on the device for offline use. */
  persist?: boolean;
}

/** A call that only reads. Invalidate it with the query key `[contract.name]`. */
export function useCallQuery<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallContract<Request, Response>,
  input: z.input<Request>,
  { pollIntervalMs, persist, ...queryOptions }: CallQueryOptions = {},
): UseQueryResult<z.output<Response>> {
  const { functions } = useServices().firebase;
  return useQuery({
    queryKey: [contract.name, useUserId(), input],
    queryFn: () => callFunction(functions, contract, input),
    refetchInterval: pollIntervalMs,
    subscribed: useIsFocused(),
    persister: persist ? queryPersister.persisterFn : undefined,
    ...queryOptions,
  });
}
