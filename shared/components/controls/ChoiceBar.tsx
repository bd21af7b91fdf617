import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { AppText } from '../display/AppText';

import { playSelectionHaptic } from './haptics';

interface ChoiceBarProps<Value> {
  /** The spoken name of the group. */
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of two to six short choices. Paper's SegmentedButtons is under 44 points high. */
export function ChoiceBar<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceBarProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-field px-0.5">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(choice.value);
            }}
            className="min-h-11 flex-1 px-0.5 py-1 active:opacity-60"
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-lg px-1',
                isSelected ? 'bg-selected' : 'bg-field',
              )}
            >
              <AppText
                variant="label"
                tone="muted"
                maxFontSizeMultiplier={1.3}
                className={mergeClasses(
                  'text-center text-[14px] leading-[18px]',
                  isSelected && 'font-semibold text-content',
                )}
              >
                {choice.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
