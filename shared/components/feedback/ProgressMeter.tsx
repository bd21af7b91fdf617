import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressMeterProps {
  /** Spoken by screen readers. */
  label: string;
  value: number;
  max: number;
}

export function ProgressMeter({ label, value, max }: ProgressMeterProps): ReactNode {
  const percent = max > 0 ? clamp(Math.round((value / max) * 100), 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-full rounded-full bg-brand-fill" style={{ width: `${percent}%` }} />
    </View>
  );
}
