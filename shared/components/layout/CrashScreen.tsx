import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../controls/ActionButton';
import { MessageView } from '../feedback/MessageView';

import { ScreenFrame } from './ScreenFrame';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <MessageView
        icon="alert-circle-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <ActionButton label={t('actions.retry')} onPress={retry} />
      </MessageView>
    </ScreenFrame>
  );
}
