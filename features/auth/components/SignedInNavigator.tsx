import { Stack } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';

import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { UserIdContext } from '@/shared/hooks/useUserId';

import { AccountGate } from './AccountGate';

/** `children` are listeners that run for as long as the user is signed in. */
export function SignedInNavigator({ children }: PropsWithChildren): ReactNode {
  const userId = useContext(UserIdContext);
  const screenOptions = useStackOptions();
  // After sign-out, this renders once more before the router removes it.
  if (!userId) return null;
  return (
    <AccountGate key={userId}>
      <Stack screenOptions={screenOptions} />
      {children}
    </AccountGate>
  );
}
