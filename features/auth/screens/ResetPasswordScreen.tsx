import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Notice, ScreenFrame } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';

import { EmailField } from '../components/CredentialFields';
import { describeAuthError } from '../services/auth-errors';
import { resetFormSchema } from '../services/auth-forms';
import { requestPasswordReset } from '../services/session.service';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetFormSchema),
    defaultValues: { email: '' },
  });
  const reset = useMutation({ mutationFn: (email: string) => requestPasswordReset(auth, email) });
  const submitForm = handleSubmit(({ email }) => reset.mutate(email));

  return (
    <ScreenFrame
      title={t('reset.title')}
      footer={
        <ActionButton
          label={t('reset.submit')}
          requiresNetwork
          isBusy={reset.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText tone="muted">{t('reset.intro')}</AppText>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {reset.error && <Notice kind="error" message={describeAuthError(reset.error)} />}
      {reset.isSuccess && (
        <Notice kind="success" message={t('reset.sent', { email: reset.variables })} />
      )}
    </ScreenFrame>
  );
}
