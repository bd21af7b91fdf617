import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentPickerSheet, useInstruments } from '@/features/instruments';
import { ActionButton, AppText, Panel, ToggleChip } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import { MAX_STRATEGY_INSTRUMENTS } from '@candlewright/core/strategies';

import type { FormValues } from '../services/form-values';

import { FuturesSettings } from './FuturesSettings';

const STARTER_STOCK_IDS = ['NSE:RELIANCE', 'NSE:HDFCBANK', 'NSE:INFY', 'NSE:ITC', 'NSE:LT'];
const MAX_VISIBLE_CHIPS = 10;

export function InstrumentsPanel(): ReactNode {
  const { t } = useTranslation('builder');
  const { byId } = useInstruments();
  const {
    field: { value: selectedIds, onChange },
    fieldState: { error },
  } = useController<FormValues, 'instruments'>({ name: 'instruments' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const starterIds = STARTER_STOCK_IDS.filter((id) => byId.has(id));
  const hiddenCount = selectedIds.length - MAX_VISIBLE_CHIPS;

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  return (
    <>
      <Panel>
        <View className="flex-row items-baseline justify-between gap-3">
          <AppText role="heading" variant="heading">
            {t('instruments.title')}
          </AppText>
          <AppText variant="caption" tone="muted" isNumeric>
            {t('instruments.count', {
              count: selectedIds.length,
              maxCount: MAX_STRATEGY_INSTRUMENTS,
            })}
          </AppText>
        </View>
        {error && (
          <AppText role="alert" aria-live="polite" variant="caption" tone="loss">
            {error.message}
          </AppText>
        )}
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {selectedIds.length === 0 && starterIds.length > 1 && (
            <ToggleChip
              label={t('instruments.starter', { count: starterIds.length })}
              onPress={() => onChange(starterIds)}
            />
          )}
          {selectedIds.slice(0, MAX_VISIBLE_CHIPS).map((id) => (
            <ToggleChip
              key={id}
              label={formatInstrumentId(id)}
              trailingIcon="close"
              accessibilityLabel={t('instruments.remove', { name: formatInstrumentId(id) })}
              onPress={() => onChange(without(selectedIds, id))}
            />
          ))}
          {hiddenCount > 0 && (
            <ToggleChip
              label={t('instruments.more', { count: hiddenCount })}
              onPress={openPicker}
            />
          )}
        </View>
        <ActionButton
          isCompact
          variant="secondary"
          icon="plus"
          label={t('instruments.add')}
          onPress={openPicker}
        />
        <FuturesSettings />
      </Panel>
      <InstrumentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={selectedIds}
        onChange={onChange}
        maxCount={MAX_STRATEGY_INSTRUMENTS}
      />
    </>
  );
}
