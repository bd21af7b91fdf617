import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../controls/ActionButton';
import { MessageView } from '../feedback/MessageView';

import { ScreenFrame } from './ScreenFrame';

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenFrame>
      <MessageView
        icon="compass-off-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <ActionButton label={t('notFound.action')} onPress={() => router.replace('/')} />
      </MessageView>
    </ScreenFrame>
  );
}
