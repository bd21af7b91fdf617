import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'dark' | 'light';

interface AppearanceState {
  themePreference: ThemePreference;
}

export const useAppearanceStore: UseBoundStore<StoreApi<AppearanceState>> =
  create<AppearanceState>()(
    persist((): AppearanceState => ({ themePreference: 'system' }), {
      name: 'appearance',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
