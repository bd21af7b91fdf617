import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentSearchSheet } from '@/features/instruments';
import type { IndicatorRef } from '@candlewright/core/conditions';
import { formatInstrumentId } from '@candlewright/core/format';
import {
  compareTimeframes,
  OPERAND_TIMEFRAMES,
  type OperandTimeframe,
} from '@candlewright/core/market';

import { ChipSelect } from './ChipSelect';
import { NumberField } from './NumberField';
import { SelectField } from './SelectField';

interface SeriesSettingsProps {
  indicator: IndicatorRef;
  onChange: (indicator: IndicatorRef) => void;
  /** The time frame that applies when `indicator` names none. */
  inheritedTimeframe: OperandTimeframe;
}

/** Which bars an indicator reads: their time frame, offset and instrument. */
export function SeriesSettings({
  indicator,
  onChange,
  inheritedTimeframe,
}: SeriesSettingsProps): ReactNode {
  const { t } = useTranslation('conditions');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { timeframe = inheritedTimeframe, offset = 0, instrument } = indicator;
  return (
    <>
      <ChipSelect
        label={t('composer.timeframe')}
        choices={OPERAND_TIMEFRAMES.filter(
          (value) => compareTimeframes(value, inheritedTimeframe) >= 0,
        ).map((value) => ({ value, label: value }))}
        value={timeframe}
        onChange={(value) =>
          onChange({ ...indicator, timeframe: value === inheritedTimeframe ? undefined : value })
        }
      />
      <View>
        <View className="flex-row gap-2">
          <NumberField
            className="w-20"
            label={t('composer.offset')}
            value={offset}
            onChange={(value) => onChange({ ...indicator, offset: value })}
          />
          <SelectField
            className="flex-1"
            label={t('composer.instrument')}
            value={instrument ? formatInstrumentId(instrument) : t('composer.sameInstrument')}
            onPress={() => setIsSearchOpen(true)}
            onClear={
              instrument ? () => onChange({ ...indicator, instrument: undefined }) : undefined
            }
          />
        </View>
        <InstrumentSearchSheet
          isOpen={isSearchOpen}
          onClose={() => setIsSearchOpen(false)}
          onSelect={({ id }) => onChange({ ...indicator, instrument: id })}
        />
      </View>
    </>
  );
}
