import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { RemoteData } from '../../hooks/useSubscription';
import { ActionButton } from '../controls/ActionButton';

import { MessageView } from './MessageView';
import { Spinner } from './Spinner';
import { useErrorRecovery } from './useErrorRecovery';

function LoadFailure({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { message, action } = useErrorRecovery(error, onRetry);
  return (
    <MessageView icon="alert-circle-outline" title={t('errors.loadTitle')} message={message}>
      {action && <ActionButton {...action} />}
    </MessageView>
  );
}

interface RemoteViewProps<Data> {
  source: RemoteData<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once there is data, and the offline, error or loading state until then. */
export function RemoteView<Data>({ source, children }: RemoteViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (source.data !== undefined) return children(source.data);
  if (!isOnline)
    return (
      <MessageView
        icon="cloud-off-outline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  if (source.error) return <LoadFailure error={source.error} onRetry={() => source.refetch()} />;
  return (
    <View className="grow items-center justify-center py-16">
      <Spinner />
    </View>
  );
}
