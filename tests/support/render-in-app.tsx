import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/shared/hooks/useServices';
import { UserIdContext } from '@/shared/hooks/useUserId';
import { InterfaceProvider } from '@/shared/providers/InterfaceProvider';
import type { AppServices } from '@/shared/services/app-services';
import type { FirebaseClient } from '@/shared/services/firebase.service';

/**
 * Renders `element` as the only screen of a signed-in app, with fake timers. There is no server, so
 * a test mocks `call.service` for any call that `element` makes.
 */
export async function renderInApp(
  element: ReactElement,
  serviceOverrides: Partial<AppServices> = {},
) {
  const services = { firebase: {} as FirebaseClient, clock: Date, ...serviceOverrides };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  renderRouter({
    index: () => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <UserIdContext value="testUser">
            <InterfaceProvider>{element}</InterfaceProvider>
          </UserIdContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  // Lets the fonts load.
  await act(() => jest.runOnlyPendingTimersAsync());
}
