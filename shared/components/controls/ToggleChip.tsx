import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { FILL_CLASS_BY_TONE } from '../display/tone';

import { playSelectionHaptic } from './haptics';

interface ToggleChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is a plain button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** Drawn 36 points high inside a 44-point target, so wrapped rows need only `gap-x-2`. */
export function ToggleChip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel,
}: ToggleChipProps): ReactNode {
  const tone = isSelected ? 'brand' : 'content';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-w-11 max-w-full py-1 active:opacity-60"
    >
      <View
        className={mergeClasses(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3.5',
          FILL_CLASS_BY_TONE[tone],
        )}
      >
        <AppText
          variant="label"
          tone={tone}
          numberOfLines={1}
          className={mergeClasses('shrink', isSelected && 'font-semibold')}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} />}
      </View>
    </Pressable>
  );
}
