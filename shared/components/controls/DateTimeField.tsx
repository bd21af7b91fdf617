import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { formatDate } from '@candlewright/core/format';
import { parseExchangeDate } from '@candlewright/core/market';

import { usePalette, useThemeName } from '../../theme/usePalette';
import { AppText } from '../display/AppText';

import type { DateTimeFieldProps } from './date-time-field-props';
import { FieldFrame } from './FieldFrame';

/** The picker works on wall-clock values in the device's zone, so no conversion is needed. */
export function DateTimeField({
  mode,
  value,
  onChange,
  maximumDate,
  ...frameProps
}: DateTimeFieldProps): ReactNode {
  const palette = usePalette();
  const themeName = useThemeName();
  const displayText = mode === 'date' ? formatDate(parseExchangeDate(value)) : value;
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? value : `2000-01-01T${value}`),
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  return (
    <FieldFrame {...frameProps}>
      {Platform.OS === 'android' ? (
        <Pressable
          role="button"
          aria-label={`${frameProps.label}, ${displayText}`}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
          className="min-h-12 justify-center rounded-control bg-field px-3.5 active:opacity-60"
        >
          <AppText isNumeric>{displayText}</AppText>
        </Pressable>
      ) : (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...pickerProps}
            display="compact"
            accessibilityLabel={frameProps.label}
            accentColor={palette.brand}
            themeVariant={themeName}
          />
        </View>
      )}
    </FieldFrame>
  );
}
