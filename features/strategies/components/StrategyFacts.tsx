import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/shared/components';
import type { StrategyRules } from '@candlewright/core/strategies';

export function StrategyFacts({ rules }: { rules: StrategyRules }): ReactNode {
  const { t } = useTranslation('strategies');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <StatusPill label={t(`facts.side.${rules.side}`)} />
      <StatusPill label={rules.timeframe} />
      <StatusPill label={t('facts.instrumentCount', { count: rules.instruments.length })} />
    </View>
  );
}
