import { signOut } from 'firebase/auth';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, RemoteView, ScreenFrame } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { createAccountCall, userSchema } from '@candlewright/core/accounts';
import { COLLECTIONS } from '@candlewright/core/storage';

import { UserContext } from '../hooks/useUser';

/** Renders `children` once the account document exists, and has the server create a missing one. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const user = useLiveDocument(COLLECTIONS.users, useUserId(), userSchema, { persist: true });
  const { mutate: createAccount, error: creationError } = useCall(createAccountCall);
  const isMissing = user.data === null;
  useEffect(() => {
    if (isMissing) createAccount({});
  }, [isMissing, createAccount]);

  if (user.data) return <UserContext value={user.data}>{children}</UserContext>;

  const error = user.error ?? creationError;
  const refetch = isMissing ? () => createAccount({}) : user.refetch;
  return (
    <ScreenFrame
      footer={
        error && <ActionButton variant="text" label={t('signOut')} onPress={() => signOut(auth)} />
      }
    >
      <RemoteView source={{ data: undefined, error, refetch }}>{() => null}</RemoteView>
    </ScreenFrame>
  );
}
