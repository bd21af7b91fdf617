import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from './tone';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
  /** One line on what the figure means. */
  explanation?: string;
}

export function ValueRow({ label, value, tone, explanation }: ValueRowProps): ReactNode {
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row items-start justify-between gap-4">
        <AppText tone={explanation ? 'content' : 'muted'} className="flex-1">
          {label}
        </AppText>
        <AppText variant="strong" tone={tone} isNumeric className="max-w-[60%] text-right">
          {value}
        </AppText>
      </View>
      {explanation ? (
        <AppText variant="caption" tone="muted">
          {explanation}
        </AppText>
      ) : null}
    </View>
  );
}
