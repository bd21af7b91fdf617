import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import appIcon from '@/assets/icon.png';
import { ActionButton, AppText, Notice, ScreenFrame } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { GoogleButton } from '../components/GoogleButton';
import { describeAuthError } from '../services/auth-errors';
import { type Credentials, signInFormSchema } from '../services/auth-forms';

const APP_ICON_STYLE = { width: 72, height: 72, borderRadius: 16 };

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const router = useRouter();
  const { auth } = useServices().firebase;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signInWithEmailAndPassword(auth, email, password),
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <ScreenFrame>
      <View className="grow items-center justify-center gap-2 py-6">
        <Image aria-hidden source={appIcon} style={APP_ICON_STYLE} />
        <AppText role="heading" variant="display">
          {t('common:appName')}
        </AppText>
        <AppText tone="muted" className="max-w-72 text-center">
          {t('tagline')}
        </AppText>
      </View>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={() => submitForm()}
        />
        <ActionButton
          variant="text"
          isCompact
          className="-mb-2 -mr-3 self-end"
          label={t('signIn.forgotPassword')}
          onPress={() => router.push('/reset-password')}
        />
      </View>
      {signIn.error && <Notice kind="error" message={describeAuthError(signIn.error)} />}
      <View className="gap-3">
        <ActionButton
          label={t('signIn.submit')}
          requiresNetwork
          isBusy={signIn.isPending}
          onPress={submitForm}
        />
        <GoogleButton />
        <ActionButton
          variant="text"
          isCompact
          label={t('signIn.register')}
          onPress={() => router.push('/register')}
        />
      </View>
    </ScreenFrame>
  );
}
