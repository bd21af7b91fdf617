import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';

import { AppText } from './AppText';
import { FILL_CLASS_BY_TONE, type Tone } from './tone';

export function StatusPill({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={mergeClasses('rounded-full px-2.5 py-1', FILL_CLASS_BY_TONE[tone])}>
      <AppText variant="label" tone={tone} className="text-[12px] leading-[16px]">
        {label}
      </AppText>
    </View>
  );
}
