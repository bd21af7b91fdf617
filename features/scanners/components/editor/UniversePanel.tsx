import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentPickerSheet, useBaskets } from '@/features/instruments';
import { AppText, ChoiceBar, ListRow, Panel } from '@/shared/components';
import { formatSymbolList, MAX_SCANNER_INSTRUMENTS } from '@candlewright/core/scanners';

import { UNIVERSE_KINDS, type UniverseChoice } from '../../services/scanner-form';

import { BasketSheet } from './BasketSheet';

interface UniversePanelProps {
  value: UniverseChoice;
  onChange: (value: UniverseChoice) => void;
  error: string | undefined;
}

export function UniversePanel({ value, onChange, error }: UniversePanelProps): ReactNode {
  const { t } = useTranslation('scanners');
  const basketsSource = useBaskets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { kind, custom: customIds } = value;

  function describeChoice(): { title: string; subtitle?: string } {
    const prompt = t(`editor.choose.${kind}`);
    if (kind === 'custom') {
      return customIds.length > 0
        ? {
            title: t('stockCount', { count: customIds.length }),
            subtitle: formatSymbolList(customIds),
          }
        : {
            title: prompt,
            subtitle: t('editor.customLimit', { maxCount: MAX_SCANNER_INSTRUMENTS }),
          };
    }
    const basket = basketsSource.data?.find(({ id }) => id === value[kind]);
    return basket
      ? { title: basket.name, subtitle: t('stockCount', { count: basket.instruments.length }) }
      : { title: prompt };
  }

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  return (
    <Panel title={t('editor.universe')} className="pb-2">
      <ChoiceBar
        label={t('editor.universe')}
        choices={UNIVERSE_KINDS.map((choice) => ({
          value: choice,
          label: t(`universe.${choice}`),
        }))}
        value={kind}
        onChange={(nextKind) => onChange({ ...value, kind: nextKind })}
      />
      <View>
        <ListRow {...describeChoice()} onPress={openSheet} />
        {error ? (
          <AppText role="alert" aria-live="polite" variant="caption" tone="loss" className="pb-2">
            {error}
          </AppText>
        ) : null}
        {kind === 'custom' ? (
          <InstrumentPickerSheet
            isOpen={isSheetOpen}
            isStocksOnly
            maxCount={MAX_SCANNER_INSTRUMENTS}
            selectedIds={customIds}
            onChange={(selectedIds) => onChange({ ...value, custom: selectedIds })}
            onClose={closeSheet}
          />
        ) : (
          <BasketSheet
            isOpen={isSheetOpen}
            kind={kind}
            source={basketsSource}
            onSelect={(basketId) => {
              onChange({ ...value, [kind]: basketId });
              closeSheet();
            }}
            onClose={closeSheet}
          />
        )}
      </View>
    </Panel>
  );
}
