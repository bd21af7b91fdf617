import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { queryClient, USER_STORAGE_PREFIX } from '../services/query-cache';

/** `isHydrated` turns true once the stored state has been read. */
export type UserStore<State> = UseBoundStore<StoreApi<State & { isHydrated: boolean }>>;

const storeResetters: (() => void)[] = [];

/** Creates a store that survives a restart and returns to `initialState` on sign-out. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UserStore<State> {
  const store: UserStore<State> = create<State & { isHydrated: boolean }>()(
    persist((): State & { isHydrated: boolean } => ({ ...initialState, isHydrated: false }), {
      name: USER_STORAGE_PREFIX + name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => store.setState((state) => ({ ...state, isHydrated: true })),
    }),
  );
  storeResetters.push(() => store.setState({ ...initialState, isHydrated: true }, true));
  return store;
}

/** Removes the signed-out user's cached documents and drafts from memory and from the device. */
export async function clearUserStorage(): Promise<void> {
  queryClient.clear();
  for (const resetStore of storeResetters) resetStore();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_STORAGE_PREFIX)));
}
