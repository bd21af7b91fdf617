import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BottomSheet, Notice } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import {
  formatSymbolList,
  UNCHECKED_REASONS,
  type UncheckedInstrument,
} from '@candlewright/core/scanners';

export function UncheckedNotice({
  unchecked,
}: {
  unchecked: readonly UncheckedInstrument[];
}): ReactNode {
  const { t } = useTranslation('scanners');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('unchecked.title', { count: unchecked.length });
  const groups = UNCHECKED_REASONS.map((reason) => ({
    reason,
    symbols: unchecked
      .filter((entry) => entry.reason === reason)
      .map(({ instrumentId }) => formatInstrumentId(instrumentId)),
  })).filter(({ symbols }) => symbols.length > 0);

  return (
    <View>
      <Notice
        kind="warning"
        title={title}
        message={formatSymbolList(unchecked.map(({ instrumentId }) => instrumentId))}
        action={{ label: t('unchecked.open'), onPress: () => setIsSheetOpen(true) }}
      />
      <BottomSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        {groups.map(({ reason, symbols }) => (
          <View key={reason} className="gap-1">
            <AppText tone="muted">{t(`unchecked.${reason}`)}</AppText>
            <AppText variant="strong">{symbols.join(', ')}</AppText>
          </View>
        ))}
      </BottomSheet>
    </View>
  );
}
