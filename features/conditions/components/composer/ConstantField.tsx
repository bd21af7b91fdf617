import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/shared/components';
import {
  formatCalendarConstant,
  getRefOutput,
  isIndicatorRef,
  type Operand,
  WEEKDAY_NAMES,
} from '@candlewright/core/conditions';

import { ChipSelect } from './ChipSelect';
import { NumberField } from './NumberField';

const WEEKDAY_CHOICES = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));

interface ConstantFieldProps {
  value: number;
  onChange: (value: number) => void;
  /** The operand that `value` is compared with, which decides its unit. */
  otherSide?: Operand;
}

export function ConstantField({ value, onChange, otherSide = 0 }: ConstantFieldProps): ReactNode {
  const { t } = useTranslation('conditions');
  const output = isIndicatorRef(otherSide) ? getRefOutput(otherSide) : undefined;
  if (output?.unit === 'weekday') {
    return (
      <ChipSelect
        label={t('composer.weekday')}
        choices={WEEKDAY_CHOICES}
        value={value}
        onChange={onChange}
      />
    );
  }
  const time = formatCalendarConstant(value, otherSide);
  if (time) {
    return (
      <DateTimeField
        mode="time"
        className="w-32 grow"
        label={t('composer.time')}
        value={time}
        onChange={(nextTime) => onChange(Number(nextTime.replace(':', '')))}
      />
    );
  }

  function getHint(): string | undefined {
    if (output?.unit === 'flag' || output?.unit === 'percent')
      return t(`composer.${output.unit}Hint`);
    return output?.range && Number.isFinite(output.range.max)
      ? t('composer.rangeHint', { ...output.range })
      : undefined;
  }
  return (
    <NumberField
      isSigned
      className="w-36 grow"
      label={t('composer.number')}
      hint={getHint()}
      value={value}
      onChange={onChange}
    />
  );
}
