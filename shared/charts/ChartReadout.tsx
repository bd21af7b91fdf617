import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/display/AppText';
import type { Tone } from '../components/display/tone';

interface ReadoutItem {
  label: string;
  value: string;
  tone?: Tone;
  /** The colour of the item's line, which makes the readout a legend too. */
  swatchColor?: string;
}

/** The values at one point. It sits above the chart, where a scrubbing finger cannot cover it. */
export function ChartReadout({
  caption,
  items,
}: {
  caption: string;
  items: readonly ReadoutItem[];
}): ReactNode {
  return (
    <View className="gap-1">
      <AppText variant="caption" tone="muted" isNumeric numberOfLines={1}>
        {caption}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {items.map(({ label, value, tone, swatchColor }) => (
          <View key={label} accessible className="max-w-full grow">
            <View className="flex-row items-center gap-1">
              {swatchColor ? (
                <View className="h-2 w-2 rounded-full" style={{ backgroundColor: swatchColor }} />
              ) : null}
              <AppText
                variant="caption"
                tone="muted"
                numberOfLines={1}
                className="shrink text-[11px] leading-[16px]"
              >
                {label}
              </AppText>
            </View>
            <AppText variant="label" tone={tone} isNumeric>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
