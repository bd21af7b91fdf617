import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, BottomSheet } from '@/shared/components';
import type { Operand } from '@candlewright/core/conditions';
import type { OperandTimeframe } from '@candlewright/core/market';

import type { IndicatorListings } from '../../hooks/useIndicatorListings';

import { IndicatorList } from './IndicatorList';
import { SelectField } from './SelectField';

interface OperandSelectProps {
  label: string;
  /** The name of the current choice. */
  value: string;
  onChange: (operand: Operand) => void;
  onClear?: () => void;
  className?: string;
  timeframe: OperandTimeframe;
  listings: IndicatorListings;
}

/** A field that opens the indicator list. */
export function OperandSelect({
  onChange,
  timeframe,
  listings,
  className,
  ...fieldProps
}: OperandSelectProps): ReactNode {
  const { t } = useTranslation('conditions');
  const [isOpen, setIsOpen] = useState(false);

  function openList(): void {
    setIsOpen(true);
  }

  function selectOperand(operand: Operand): void {
    setIsOpen(false);
    onChange(operand);
  }

  return (
    <View className={className}>
      <SelectField {...fieldProps} onPress={openList} />
      <BottomSheet
        isOpen={isOpen}
        isScrollable={false}
        title={t('list.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <ActionButton
            isCompact
            variant="secondary"
            icon="numeric"
            label={t('list.useNumber')}
            onPress={() => selectOperand(0)}
          />
        }
      >
        <IndicatorList timeframe={timeframe} listings={listings} onSelect={selectOperand} />
      </BottomSheet>
    </View>
  );
}
