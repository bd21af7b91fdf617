import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { formatPercent } from '@candlewright/core/format';

const SWATCHES = [
  { name: 'gain', className: 'h-3 w-3 rounded-sm bg-gain' },
  { name: 'loss', className: 'h-2.5 w-2.5 rounded-full bg-loss' },
  { name: 'own', className: 'h-3 w-3 rounded-sm border-2 border-content' },
] as const;

export function HeatMapLegend({ maxMagnitudePct }: { maxMagnitudePct: number }): ReactNode {
  const { t } = useTranslation('luck');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-4">
        {SWATCHES.map(({ name, className }) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={className} />
            <AppText variant="caption" tone="muted">
              {t(`sensitivity.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="muted">
        {t('sensitivity.hint', { max: formatPercent(maxMagnitudePct) })}
      </AppText>
    </View>
  );
}
