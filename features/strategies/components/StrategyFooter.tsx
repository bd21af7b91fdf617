import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BacktestSetupSheet } from '@/features/backtests';
import { ActionButton } from '@/shared/components';
import type { Strategy } from '@candlewright/core/strategies';

export function StrategyFooter({ strategy }: { strategy: Strategy }): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  return (
    <View>
      <View className="flex-row gap-3">
        <ActionButton
          label={t('detail.deploy')}
          variant="secondary"
          requiresNetwork
          className="flex-[2]"
          onPress={() => router.push(`/deploy/${strategy.id}`)}
        />
        <ActionButton
          label={t('detail.backtest')}
          requiresNetwork
          className="flex-[3]"
          onPress={() => setIsSetupOpen(true)}
        />
      </View>
      <BacktestSetupSheet
        strategy={strategy}
        isOpen={isSetupOpen}
        onClose={() => setIsSetupOpen(false)}
      />
    </View>
  );
}
