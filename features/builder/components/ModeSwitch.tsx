import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText, ChoiceBar, ConfirmSheet } from '@/shared/components';
import type { AdvancedSetting, StrategyMode } from '@candlewright/core/strategies';

import { type FormValues, resetAdvancedFields } from '../services/form-values';
import { listDroppedSettings } from '../services/read-form';

const MODES = ['basic', 'advanced'] as const;

export function ModeSwitch(): ReactNode {
  const { t } = useTranslation('builder');
  const { control, getValues, reset } = useFormContext<FormValues>();
  const { field } = useController({ control, name: 'mode' });
  const [droppedSettings, setDroppedSettings] = useState<AdvancedSetting[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  function switchToBasic(): void {
    setIsConfirming(false);
    reset(resetAdvancedFields(getValues()));
  }

  function selectMode(mode: StrategyMode): void {
    if (mode === field.value) return;
    if (mode === 'advanced') return field.onChange(mode);
    const settings = listDroppedSettings(getValues());
    if (settings.length === 0) return switchToBasic();
    setDroppedSettings(settings);
    setIsConfirming(true);
  }

  return (
    <View>
      <ChoiceBar
        label={t('mode.label')}
        choices={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={field.value}
        onChange={selectMode}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('mode.confirmTitle')}
        message={t('mode.confirmMessage')}
        confirmLabel={t('mode.confirm')}
        cancelLabel={t('mode.cancel')}
        onConfirm={switchToBasic}
        onClose={() => setIsConfirming(false)}
      >
        <View className="gap-2">
          {droppedSettings.map((setting) => (
            <View key={setting} className="flex-row gap-2.5">
              <AppIcon name="minus-circle-outline" tone="loss" />
              <AppText className="flex-1">{t(`mode.dropped.${setting}`)}</AppText>
            </View>
          ))}
        </View>
      </ConfirmSheet>
    </View>
  );
}
