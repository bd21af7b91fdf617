import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';

import type { Figure } from '../services/result-figures';

export function HeadlineFigure({ label, value, tone, explanation }: Figure): ReactNode {
  return (
    <View accessible testID="headline-figure">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="display" tone={tone} isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {explanation}
      </AppText>
    </View>
  );
}
