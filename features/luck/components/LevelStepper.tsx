import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconAction } from '@/shared/components';
import { GRID_SIZE } from '@candlewright/core/luck';

import { formatLevel } from '../services/format-level';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelStepperProps {
  label: string;
  detail?: string;
  decreaseLabel: string;
  increaseLabel: string;
  levelPct: number;
  /** The position of `levelPct` on its axis of the heat map. */
  index: number;
  onChange: (index: number) => void;
}

/** Moves the heat map's selection by one cell, which is too small to hit exactly with a thumb. */
export function LevelStepper({
  label,
  detail,
  decreaseLabel,
  increaseLabel,
  levelPct,
  index,
  onChange,
}: LevelStepperProps): ReactNode {
  const lastIndex = GRID_SIZE - 1;
  const decrease = (): void => onChange(Math.max(index - 1, 0));
  const increase = (): void => onChange(Math.min(index + 1, lastIndex));
  return (
    <View className="-mr-2.5 flex-row items-center">
      <View className="flex-1">
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <IconAction
        icon="minus-circle-outline"
        tone="brand"
        label={decreaseLabel}
        disabled={index === 0}
        onPress={decrease}
      />
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={formatLevel(levelPct)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? increase() : decrease()
        }
        className="min-w-16 items-center"
      >
        <AppText variant="strong" isNumeric>
          {formatLevel(levelPct)}
        </AppText>
      </View>
      <IconAction
        icon="plus-circle-outline"
        tone="brand"
        label={increaseLabel}
        disabled={index === lastIndex}
        onPress={increase}
      />
    </View>
  );
}
