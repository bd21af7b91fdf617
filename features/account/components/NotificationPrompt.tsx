import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/shared/components';

import { usePushToken } from '../hooks/usePushToken';

/** Renders only while notification permission is denied. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation('account');
  if (usePushToken() !== null) return null;
  // A web page cannot open the browser's settings.
  const action =
    Platform.OS === 'web' ? undefined : { label: t('pushDenied.action'), onPress: openSettings };
  return <Notice kind="warning" message={t('pushDenied.message')} action={action} />;
}
