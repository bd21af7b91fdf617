import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessageView } from '@/shared/components';

export function MissingScannerView(): ReactNode {
  const { t } = useTranslation('scanners');
  const router = useRouter();
  return (
    <MessageView icon="radar" title={t('missing.title')} message={t('missing.message')}>
      <ActionButton label={t('missing.action')} onPress={() => router.dismissTo('/scanners')} />
    </MessageView>
  );
}
