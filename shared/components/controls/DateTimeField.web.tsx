import type { ReactNode } from 'react';

import { useThemeName } from '../../theme/usePalette';

import type { DateTimeFieldProps } from './date-time-field-props';
import { FieldFrame } from './FieldFrame';

export function DateTimeField({
  mode,
  value,
  onChange,
  maximumDate,
  ...frameProps
}: DateTimeFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <input
        type={mode}
        aria-label={frameProps.label}
        value={value}
        max={maximumDate}
        // The browser reports a partly typed value as empty.
        onChange={({ target }) => target.value && onChange(target.value)}
        className="h-12 w-full rounded-control bg-field px-3 font-normal text-[15px] text-content"
        style={{ colorScheme: useThemeName() }}
      />
    </FieldFrame>
  );
}
