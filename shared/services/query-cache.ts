import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';

/** Every AsyncStorage key with this prefix is removed on sign-out. */
export const USER_STORAGE_PREFIX = 'user.';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 30_000 },
    // The default network mode would queue a mutation while offline and send it later.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Firestore's own cache does not survive a restart on a phone. Each query has its own storage entry,
 * because Android cannot read an entry larger than 2 MB.
 */
export const queryPersister: ReturnType<typeof createQueryPersister> = createQueryPersister({
  storage: AsyncStorage,
  prefix: `${USER_STORAGE_PREFIX}query`,
  maxAge: Infinity,
});
