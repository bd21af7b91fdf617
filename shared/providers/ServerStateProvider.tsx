import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { watchConnectivity } from '../services/connectivity';
import { queryClient } from '../services/query-cache';

export function ServerStateProvider({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    watchConnectivity();
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
