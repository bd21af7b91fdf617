import type { ReactNode } from 'react';

import type { NumberUnit } from '@candlewright/core/input';

import { AppText } from '../display/AppText';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { FilledInput, type FilledInputProps } from './FilledInput';

const INPUT_PROPS_BY_UNIT: Record<NumberUnit, FilledInputProps> = {
  percent: {
    inputMode: 'decimal',
    trailing: (
      <AppText aria-hidden tone="muted">
        %
      </AppText>
    ),
  },
  rupees: {
    inputMode: 'decimal',
    leading: (
      <AppText aria-hidden tone="muted">
        ₹
      </AppText>
    ),
  },
  count: { inputMode: 'numeric' },
};

export interface TextFieldProps extends FieldFrameProps, Omit<FilledInputProps, 'hasError'> {
  /** Shows the unit and a number keypad. The value stays text until a schema parses it. */
  unit?: NumberUnit;
}

export function TextField({
  label,
  hint,
  error,
  className,
  unit,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <FilledInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...(unit && INPUT_PROPS_BY_UNIT[unit])}
        {...inputProps}
      />
    </FieldFrame>
  );
}
