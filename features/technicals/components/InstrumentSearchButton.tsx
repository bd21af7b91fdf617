import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { InstrumentSearchSheet } from '@/features/instruments';
import { AppIcon, AppText } from '@/shared/components';
import type { InstrumentId } from '@candlewright/core/market';

export function InstrumentSearchButton({
  onSelect,
}: {
  onSelect: (instrumentId: InstrumentId) => void;
}): ReactNode {
  const { t } = useTranslation('technicals');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-control bg-field px-3 active:opacity-60"
      >
        <AppIcon name="magnify" />
        <AppText tone="muted" numberOfLines={1} className="flex-1">
          {t('search')}
        </AppText>
      </Pressable>
      <InstrumentSearchSheet
        isOpen={isOpen}
        onSelect={({ id }) => onSelect(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
