import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';

import type { Figure } from '../services/result-figures';

const COLUMN_COUNT = 2;

export function FigureGrid({
  figures,
  isFilled,
}: {
  figures: readonly Figure[];
  isFilled?: boolean;
}): ReactNode {
  return chunk(figures, COLUMN_COUNT).map((rowFigures) => (
    <View key={rowFigures[0].label} className="flex-row gap-2">
      {rowFigures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          className={mergeClasses(
            'flex-1 justify-between',
            isFilled && 'rounded-control bg-field px-3 py-2',
          )}
        >
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="heading" tone={tone} isNumeric>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  ));
}
