import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, ToggleChip } from '@/shared/components';

interface ChipSelectProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  /** Omit it for chips that are plain buttons. */
  value?: Value;
  onChange: (value: Value) => void;
}

/** Picks one of more choices than fit in a `ChoiceBar`. */
export function ChipSelect<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactNode {
  return (
    <View role="group" aria-label={label} className="w-full gap-0.5">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <ToggleChip
            key={choice.value}
            label={choice.label}
            accessibilityLabel={choice.accessibilityLabel}
            isSelected={value === undefined ? undefined : choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}
