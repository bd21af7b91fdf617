import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAuthError, hasPasswordLogin, reauthenticateUser } from '@/features/auth';
import { AppText, ConfirmSheet, ListRow, Notice, showToast, TextField } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { callFunction } from '@/shared/services/call.service';
import { deleteAccountCall } from '@candlewright/core/accounts';
import { CallError } from '@candlewright/core/calls';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const { firebase, googleSignIn } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [password, setPassword] = useState('');
  // One function, because this component unmounts as soon as the user's document is deleted.
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      if (!(await reauthenticateUser(firebase.auth, password, googleSignIn))) return;
      await callFunction(firebase.functions, deleteAccountCall, {});
      await signOut(firebase.auth);
      showToast(t('deletion.done'));
    },
  });
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        requiresNetwork
        isBusy={isPending}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      >
        <Notice kind="warning" message={t('deletion.positionsStay')} />
        {hasPasswordLogin(firebase.auth) ? (
          <TextField
            label={t('auth:password')}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            value={password}
            onChangeText={setPassword}
          />
        ) : (
          <AppText tone="muted">{t('deletion.googleHint')}</AppText>
        )}
        {error && (
          <Notice
            kind="error"
            message={error instanceof CallError ? error.message : describeAuthError(error)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
