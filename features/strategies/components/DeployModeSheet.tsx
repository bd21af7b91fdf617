import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow } from '@/shared/components';
import type { DeploymentMode } from '@candlewright/core/deployments';
import { holdsStockShortOvernight, type Strategy } from '@candlewright/core/strategies';

interface DeployModeSheetProps {
  strategy: Strategy;
  isOpen: boolean;
  onClose: () => void;
}

export function DeployModeSheet({ strategy, isOpen, onClose }: DeployModeSheetProps): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const canGoLive = !holdsStockShortOvernight(strategy);

  function openDeployScreen(mode: DeploymentMode): void {
    onClose();
    router.push(`/deploy/${strategy.id}?mode=${mode}`);
  }

  return (
    <BottomSheet title={t('deploy.title')} isOpen={isOpen} onClose={onClose}>
      <View className="gap-1">
        <ListRow
          icon="notebook-outline"
          title={t('deploy.paper')}
          subtitle={t('deploy.paperDetail')}
          onPress={() => openDeployScreen('paper')}
        />
        <ListRow
          icon="lightning-bolt-outline"
          title={t('deploy.live')}
          subtitle={t(canGoLive ? 'deploy.liveDetail' : 'deploy.liveUnavailable')}
          onPress={canGoLive ? () => openDeployScreen('live') : undefined}
        />
      </View>
    </BottomSheet>
  );
}
