import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { callFunction } from '@/shared/services/call.service';
import { registerPushTokenCall } from '@candlewright/core/accounts';

/** Null when permission is denied. Read again when the app returns, as from the system settings. */
export function usePushToken(): string | null | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushToken'],
    queryFn: push ? () => push.register() : skipToken,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    staleTime: Infinity,
  }).data;
}

/** A query, so that a failed registration is repeated on reconnect and on return to the app. */
export function usePushTokenRegistration(): void {
  const { functions } = useServices().firebase;
  const token = usePushToken();
  useQuery({
    queryKey: [registerPushTokenCall.name, useUserId(), token],
    queryFn: token ? () => callFunction(functions, registerPushTokenCall, { token }) : skipToken,
    retry: 3,
    staleTime: Infinity,
  });
}
