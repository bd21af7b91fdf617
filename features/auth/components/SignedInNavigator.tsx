import { Stack } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';

import { UserIdContext } from '@/shared/hooks/useUserId';
import { STACK_OPTIONS } from '@/shared/theme/navigation-theme';

import { AccountGate } from './AccountGate';

/** `children` are listeners that run for as long as the user is signed in. */
export function SignedInNavigator({ children }: PropsWithChildren): ReactNode {
  const userId = useContext(UserIdContext);
  // After sign-out, this renders once more before the router removes it.
  if (!userId) return null;
  return (
    <AccountGate key={userId}>
      <Stack screenOptions={STACK_OPTIONS} />
      {children}
    </AccountGate>
  );
}
