import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DateTimeField, Panel } from '@/shared/components';
import { isIntraday } from '@candlewright/core/market';
import {
  getBasicModeDefaults,
  getDefaultWindow,
  type TradingWindow,
} from '@candlewright/core/strategies';

import type { FormValues } from '../services/form-values';

import { BuilderChoiceBar, BuilderSwitch, BuilderTextField } from './FormControls';

const SIZING_TYPES = ['capitalPct', 'fixedQty'] as const;

export function SizingPanel(): ReactNode {
  const { t } = useTranslation('builder');
  const [sizingType, instruments] = useWatch<FormValues, ['sizingType', 'instruments']>({
    name: ['sizingType', 'instruments'],
  });
  const equalSharePct = round(getBasicModeDefaults(instruments).sizing.value, 2);
  return (
    <Panel title={t('sizing.title')}>
      <BuilderChoiceBar
        name="sizingType"
        label={t('sizing.title')}
        choices={SIZING_TYPES.map((value) => ({ value, label: t(`sizing.types.${value}`) }))}
      />
      {sizingType === 'capitalPct' ? (
        <BuilderTextField
          key={sizingType}
          name="capitalPct"
          unit="percent"
          label={t('sizing.capitalPct')}
          placeholder={t('sizing.equalShare', { percent: equalSharePct })}
        />
      ) : (
        <BuilderTextField
          key={sizingType}
          name="fixedQty"
          unit="count"
          label={t('sizing.fixedQty')}
          hint={t('sizing.fixedQtyHint')}
        />
      )}
    </Panel>
  );
}

export function LimitsPanel(): ReactNode {
  const { t } = useTranslation('builder');
  return (
    <Panel title={t('limits.title')}>
      <BuilderTextField
        name="maxOpenTrades"
        unit="count"
        label={t('limits.maxOpenTrades')}
        placeholder={t('limits.oneEach')}
      />
      <BuilderTextField
        name="maxEntriesPerDay"
        unit="count"
        label={t('limits.maxEntriesPerDay')}
        placeholder={t('limits.none')}
      />
      <BuilderTextField
        name="dailyLossLimit"
        unit="rupees"
        label={t('limits.dailyLossLimit')}
        placeholder={t('limits.none')}
        hint={t('limits.dailyLossHint')}
      />
    </Panel>
  );
}

function WindowTimeField({ name }: { name: keyof TradingWindow }): ReactNode {
  const { t } = useTranslation('builder');
  const instruments = useWatch<FormValues, 'instruments'>({ name: 'instruments' });
  const { field, fieldState } = useController<FormValues, typeof name>({ name });
  return (
    <DateTimeField
      mode="time"
      className="flex-1"
      label={t(`window.${name}`)}
      value={field.value ?? getDefaultWindow(instruments)[name]}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function WindowPanel(): ReactNode {
  const { t } = useTranslation('builder');
  const timeframe = useWatch<FormValues, 'timeframe'>({ name: 'timeframe' });
  return (
    <Panel title={t('window.title')}>
      {isIntraday(timeframe) ? (
        <>
          <View className="flex-row gap-3">
            <WindowTimeField name="windowStart" />
            <WindowTimeField name="windowEnd" />
          </View>
          <BuilderSwitch
            name="holdOvernight"
            label={t('window.holdOvernight')}
            hint={t('window.holdOvernightHint')}
          />
        </>
      ) : (
        <AppText variant="caption" tone="muted">
          {t('window.dailyHint')}
        </AppText>
      )}
    </Panel>
  );
}
