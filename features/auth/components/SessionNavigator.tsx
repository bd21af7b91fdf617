import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { UserIdContext } from '@/shared/hooks/useUserId';
import { STACK_OPTIONS } from '@/shared/theme/navigation-theme';

import { useSessionUserId } from '../hooks/useSessionUserId';

void preventAutoHideAsync();

/** Allows the signed-in routes or the sign-in routes, according to the session. */
export function SessionNavigator(): ReactNode {
  const userId = useSessionUserId();
  const isRestoring = userId === undefined;
  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  if (isRestoring) return null;
  return (
    <UserIdContext value={userId}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={userId !== null}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={userId === null}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/register" />
          <Stack.Screen name="(auth)/reset-password" />
        </Stack.Protected>
      </Stack>
    </UserIdContext>
  );
}
