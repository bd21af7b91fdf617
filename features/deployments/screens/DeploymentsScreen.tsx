import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPrompt } from '@/features/account';
import { RelinkBanner } from '@/features/broker';
import { ActionButton, MessageView, RemoteView, ScreenFrame } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { type Deployment, isRunning } from '@candlewright/core/deployments';

import { DeploymentCard } from '../components/DeploymentCard';
import { useDeployments } from '../hooks/useDeployments';
import { useSignalHoldings } from '../hooks/useSignalHoldings';

function NoDeployments(): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  return (
    <MessageView
      icon="rocket-launch-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <ActionButton label={t('list.browse')} onPress={() => router.navigate('/strategies')} />
    </MessageView>
  );
}

function DeploymentList({ deployments }: { deployments: readonly Deployment[] }): ReactNode {
  const now = useNow(30_000);
  const { data: holdings = [] } = useSignalHoldings();
  return (
    <>
      <NotificationPrompt />
      {deployments.some(({ mode, state }) => mode === 'live' && isRunning(state)) && (
        <RelinkBanner />
      )}
      <View className="flex-1">
        <FlashList
          data={deployments}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <DeploymentCard deployment={item} holdings={holdings} now={now} />
          )}
        />
      </View>
    </>
  );
}

export function DeploymentsScreen(): ReactNode {
  const { t } = useTranslation('deployments');
  const source = useDeployments();
  return (
    <ScreenFrame title={t('list.title')} headerKind="tab" isScrollable={!source.data?.length}>
      <RemoteView source={source}>
        {(deployments) =>
          deployments.length > 0 ? <DeploymentList deployments={deployments} /> : <NoDeployments />
        }
      </RemoteView>
    </ScreenFrame>
  );
}
