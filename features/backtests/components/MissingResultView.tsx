import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessageView } from '@/shared/components';

export function MissingResultView(): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  return (
    <MessageView
      icon="file-search-outline"
      title={t('missing.title')}
      message={t('missing.message')}
    >
      <ActionButton label={t('missing.action')} onPress={() => router.dismissTo('/strategies')} />
    </MessageView>
  );
}
