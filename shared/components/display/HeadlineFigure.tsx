import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from './tone';

interface HeadlineFigureProps {
  label: string;
  value: string;
  tone?: Tone;
  explanation?: string;
}

/** The one figure that a screen leads with. */
export function HeadlineFigure({
  label,
  value,
  tone,
  explanation,
}: HeadlineFigureProps): ReactNode {
  return (
    <View accessible testID="headline-figure">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="display" tone={tone} isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {explanation ? (
        <AppText variant="caption" tone="muted">
          {explanation}
        </AppText>
      ) : null}
    </View>
  );
}
