import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Panel } from '@/shared/components';

import type { SettingChange } from '../../services/list-changes';

export function ChangesPanel({ changes }: { changes: readonly SettingChange[] }): ReactNode {
  const { t } = useTranslation('backtests');
  return (
    <Panel title={t('compare.changesTitle')} testID="changes-panel">
      {changes.length === 0 && <AppText tone="muted">{t('compare.noChanges')}</AppText>}
      {changes.map(({ label, first, second }) => (
        <View key={label} accessible className="gap-1">
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          <View className="flex-row gap-2">
            <View className="flex-1 rounded-control bg-note-tint px-3 py-2">
              <AppText variant="label">{first}</AppText>
            </View>
            <View className="flex-1 rounded-control bg-brand-tint px-3 py-2">
              <AppText variant="label">{second}</AppText>
            </View>
          </View>
        </View>
      ))}
    </Panel>
  );
}
