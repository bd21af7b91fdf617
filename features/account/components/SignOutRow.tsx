import { signOut } from 'firebase/auth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Notice } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useServices } from '@/shared/hooks/useServices';
import { removePushTokenCall } from '@candlewright/core/accounts';

import { usePushToken } from '../hooks/usePushToken';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const { auth } = useServices().firebase;
  const token = usePushToken();
  const removeToken = useCall(removePushTokenCall);
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = () => signOut(auth);
  return (
    <>
      <ListRow icon="logout" title={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isBusy={removeToken.isPending}
        onConfirm={() =>
          token ? removeToken.mutate({ token }, { onSuccess: endSession }) : endSession()
        }
        onClose={() => setIsConfirming(false)}
      >
        {removeToken.isError && (
          <Notice
            kind="warning"
            message={t('signOut.tokenKept')}
            action={{ label: t('signOut.force'), onPress: endSession }}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
