import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';

import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';

/** Results never change, and can come from the device's cache while offline. */
export const RESULT_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'offlineFirst' } as const;

/** `key` must hold every value that `loadData` uses, other than the user's id. */
export function useResultQuery<Data>(
  key: readonly unknown[],
  loadData: (db: Firestore) => Promise<Data>,
  { enabled }: { enabled?: boolean } = {},
): UseQueryResult<Data> {
  const { db } = useServices().firebase;
  return useQuery({
    ...RESULT_QUERY_OPTIONS,
    queryKey: ['backtestResult', useUserId(), ...key],
    queryFn: () => loadData(db),
    enabled,
  });
}
