import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import type { GoogleSignIn } from '@/shared/services/app-services';

import { describeAuthError } from '../services/auth-errors';
import { startGoogleSession } from '../services/session.service';

export function GoogleButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { firebase, googleSignIn } = useServices();
  const signIn = useMutation({
    mutationFn: (provider: GoogleSignIn) => startGoogleSession(firebase.auth, provider),
  });
  if (!googleSignIn) return null;
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="google"
        label={t('google')}
        requiresNetwork
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate(googleSignIn)}
      />
      {signIn.error && <Notice kind="error" message={describeAuthError(signIn.error)} />}
    </>
  );
}
