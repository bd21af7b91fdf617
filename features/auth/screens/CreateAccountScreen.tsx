import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Notice, Panel, ScreenFrame } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { PLAN_LIMITS, TRIAL_DAYS } from '@candlewright/core/plans';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { GoogleButton } from '../components/GoogleButton';
import { ReferralCodeField } from '../components/ReferralCodeField';
import { describeAuthError } from '../services/auth-errors';
import { type Credentials, MIN_PASSWORD_LENGTH, registerFormSchema } from '../services/auth-forms';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registerFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const register = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      createUserWithEmailAndPassword(auth, email, password),
  });
  const submitForm = handleSubmit((credentials) => register.mutate(credentials));

  return (
    <ScreenFrame
      title={t('register.title')}
      footer={
        <ActionButton
          label={t('register.submit')}
          requiresNetwork
          isBusy={register.isPending}
          onPress={submitForm}
        />
      }
    >
      <Panel title={t('register.trialTitle', { days: TRIAL_DAYS })} className="gap-1">
        <AppText tone="muted">{t('register.trialDetail', { ...PLAN_LIMITS.trial })}</AppText>
      </Panel>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('register.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => submitForm()}
      />
      <ReferralCodeField />
      {register.error && <Notice kind="error" message={describeAuthError(register.error)} />}
      <GoogleButton />
    </ScreenFrame>
  );
}
