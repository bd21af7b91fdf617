import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceBar, DateTimeField, FieldFrame } from '@/shared/components';
import { type DateRange, getPresetRange, getRangeOptions } from '@candlewright/core/backtests';
import type { ExchangeDate, Timeframe } from '@candlewright/core/market';

interface DateRangeFieldProps {
  timeframe: Timeframe;
  today: ExchangeDate;
  value: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
}

export function DateRangeField({
  timeframe,
  today,
  value,
  onChange,
  error,
}: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation('backtests');
  const { presets } = getRangeOptions(timeframe);
  const presetRanges = presets.map((preset) => getPresetRange(preset, today));
  return (
    <FieldFrame label={t('setup.range')} error={error}>
      <ChoiceBar
        label={t('setup.range')}
        choices={presets.map((preset, index) => ({
          value: index,
          label: t(`setup.presets.${preset}`),
        }))}
        value={presetRanges.findIndex((range) => isEqual(range, value))}
        onChange={(index) => onChange(presetRanges[index])}
      />
      <View className="mt-2 flex-row gap-3">
        {(['from', 'to'] as const).map((field) => (
          <DateTimeField
            key={field}
            mode="date"
            className="flex-1"
            label={t(`setup.${field}`)}
            value={value[field]}
            maximumDate={today}
            onChange={(date) => onChange({ ...value, [field]: date })}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
