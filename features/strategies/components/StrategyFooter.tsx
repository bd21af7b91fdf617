import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BacktestSetupSheet } from '@/features/backtests';
import { ActionButton } from '@/shared/components';
import type { Strategy } from '@candlewright/core/strategies';

import { DeployModeSheet } from './DeployModeSheet';

export function StrategyFooter({ strategy }: { strategy: Strategy }): ReactNode {
  const { t } = useTranslation('strategies');
  const [openSheet, setOpenSheet] = useState<'backtest' | 'deploy'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <View>
      <View className="flex-row gap-3">
        <ActionButton
          label={t('detail.deploy')}
          variant="secondary"
          requiresNetwork
          className="flex-[2]"
          onPress={() => setOpenSheet('deploy')}
        />
        <ActionButton
          label={t('detail.backtest')}
          requiresNetwork
          className="flex-[3]"
          onPress={() => setOpenSheet('backtest')}
        />
      </View>
      <BacktestSetupSheet
        strategy={strategy}
        isOpen={openSheet === 'backtest'}
        onClose={closeSheet}
      />
      <DeployModeSheet strategy={strategy} isOpen={openSheet === 'deploy'} onClose={closeSheet} />
    </View>
  );
}
