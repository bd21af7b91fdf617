import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText } from '@/shared/components';
import { formatDateTime } from '@candlewright/core/format';
import { describeMatchChange, type LiveScan } from '@candlewright/core/scanners';

export function LastChange({ change }: { change: LiveScan['lastChange'] }): ReactNode {
  const { t } = useTranslation('scanners');
  if (!change) return null;
  return (
    <View className="flex-row gap-2">
      <AppIcon name="bell-ring-outline" tone="brand" size={18} />
      <View className="flex-1">
        <AppText variant="label">{describeMatchChange(change)}</AppText>
        <AppText variant="caption" tone="muted" isNumeric>
          {t('live.changedAt', { time: formatDateTime(change.at) })}
        </AppText>
      </View>
    </View>
  );
}
