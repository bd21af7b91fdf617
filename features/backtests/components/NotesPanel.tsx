import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText, Panel } from '@/shared/components';

export function NotesPanel({ notes }: { notes: readonly string[] }): ReactNode {
  const { t } = useTranslation('backtests');
  if (notes.length === 0) return null;
  return (
    <Panel title={t('notes.title')}>
      {notes.map((note) => (
        <View key={note} className="flex-row gap-2.5">
          <AppIcon name="information-outline" tone="note" />
          <AppText className="flex-1 text-[14px] leading-[20px]">{note}</AppText>
        </View>
      ))}
    </Panel>
  );
}
