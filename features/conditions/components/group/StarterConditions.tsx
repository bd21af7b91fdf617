import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ToggleChip } from '@/shared/components';
import type { Side } from '@candlewright/core/market';

const STARTERS = [
  { name: 'rsi', buy: 'RSI(14) < 30', sell: 'RSI(14) > 70' },
  { name: 'averages', buy: 'EMA(9) crosses above EMA(21)', sell: 'EMA(9) crosses below EMA(21)' },
  { name: 'range', buy: 'close > Highest(high, 20)[1]', sell: 'close < Lowest(low, 20)[1]' },
  {
    name: 'supertrend',
    buy: 'close crosses above Supertrend(10, 3)',
    sell: 'close crosses below Supertrend(10, 3)',
  },
] as const;

export function StarterConditions({
  side,
  onSelect,
}: {
  side: Side;
  onSelect: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View className="gap-1">
      <AppText variant="caption" tone="muted">
        {t('starters.title')}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {STARTERS.map((starter) => (
          <ToggleChip
            key={starter.name}
            label={t(`starters.${side}.${starter.name}`)}
            onPress={() => onSelect(starter[side])}
          />
        ))}
      </View>
    </View>
  );
}
