import type { ReactNode, Ref } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { ConditionGroupEditor } from '@/features/conditions';
import { AppText, FieldFrame, Notice, Panel } from '@/shared/components';
import { type GroupDraft, hasAlternatives } from '@candlewright/core/conditions';
import { getOppositeSide, sideSchema, TIMEFRAMES } from '@candlewright/core/market';
import { holdsStockShortOvernight } from '@candlewright/core/strategies';

import { type FormValues, suggestName } from '../services/form-values';

import { BuilderChoiceBar } from './FormControls';

const TIMEFRAME_CHOICES = TIMEFRAMES.map((value) => ({ value, label: value }));

interface ConditionPanelProps {
  scrollRef: AnimatedRef<ScrollView>;
  invalidRowRef: Ref<View>;
}

function OvernightShortNotice(): ReactNode {
  const { t } = useTranslation('builder');
  const isOvernightShort = useWatch({
    compute: (values: FormValues) => holdsStockShortOvernight(values),
  });
  return isOvernightShort && <Notice kind="warning" message={t('entry.overnightShort')} />;
}

export function EntryPanel(editorProps: ConditionPanelProps): ReactNode {
  const { t } = useTranslation('builder');
  const { control, getValues, setValue } = useFormContext<FormValues>();
  const { field, fieldState } = useController({ control, name: 'entry' });
  const [mode, side, timeframe] = useWatch({ control, name: ['mode', 'side', 'timeframe'] });

  function changeEntry(entry: GroupDraft): void {
    const hasOwnName = !['', suggestName(field.value)].includes(getValues('name'));
    if (!hasOwnName) setValue('name', suggestName(entry));
    if (hasAlternatives(entry)) setValue('mode', 'advanced');
    field.onChange(entry);
  }

  return (
    <Panel title={t('entry.title')}>
      <BuilderChoiceBar
        name="side"
        label={t('entry.side')}
        choices={sideSchema.options.map((value) => ({ value, label: t(`entry.${value}`) }))}
      />
      <OvernightShortNotice />
      {mode === 'advanced' && (
        <FieldFrame label={t('entry.timeframe')}>
          <BuilderChoiceBar
            name="timeframe"
            label={t('entry.timeframe')}
            choices={TIMEFRAME_CHOICES}
          />
        </FieldFrame>
      )}
      <ConditionGroupEditor
        label={t('entry.conditions')}
        value={field.value}
        onChange={changeEntry}
        error={fieldState.error?.message}
        timeframe={timeframe}
        allowsGroups={mode === 'advanced'}
        starterSide={side}
        {...editorProps}
      />
      {mode === 'basic' && (
        <AppText variant="caption" tone="muted">
          {t('entry.basicHint')}
        </AppText>
      )}
    </Panel>
  );
}

export function ExitConditionsPanel(editorProps: ConditionPanelProps): ReactNode {
  const { t } = useTranslation('builder');
  const { control } = useFormContext<FormValues>();
  const { field, fieldState } = useController({ control, name: 'exit' });
  const [side, timeframe] = useWatch({ control, name: ['side', 'timeframe'] });
  return (
    <Panel title={t('exitConditions.title')}>
      <ConditionGroupEditor
        label={t('exitConditions.conditions')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        timeframe={timeframe}
        starterSide={getOppositeSide(side)}
        {...editorProps}
      />
    </Panel>
  );
}
