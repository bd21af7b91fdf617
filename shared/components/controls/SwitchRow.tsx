import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { AppText } from '../display/AppText';

import { playSelectionHaptic } from './haptics';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it one spoken name and a full-width target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="min-h-11 flex-row items-center gap-4 active:opacity-60"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        className={mergeClasses(
          'w-12 rounded-full p-1',
          value ? 'items-end bg-brand-fill' : 'items-start bg-divider',
          disabled && 'opacity-40',
        )}
      >
        <View
          className={mergeClasses('h-5 w-5 rounded-full', value ? 'bg-on-brand' : 'bg-muted')}
        />
      </View>
    </Pressable>
  );
}
