import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createReturnFigure } from '@/features/backtests';
import { findExtent } from '@/shared/charts/value-axis';
import { ValueRow } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';

interface ReturnBarsProps {
  bars: readonly { label: string; returnPct: number }[];
}

/** Labelled bars on one scale. Gains extend right from zero, and losses left. */
export function ReturnBars({ bars }: ReturnBarsProps): ReactNode {
  const toWidthPct = scaleLinear(
    findExtent([0, ...bars.map(({ returnPct }) => returnPct)]),
    [0, 100],
  );
  return bars.map(({ label, returnPct }) => (
    <View key={label} className="gap-1.5">
      <ValueRow {...createReturnFigure(label, returnPct)} />
      <View className="h-2 rounded-sm bg-field">
        <View
          className={mergeClasses('absolute h-2 rounded-sm', returnPct > 0 ? 'bg-gain' : 'bg-loss')}
          style={{
            left: `${toWidthPct(Math.min(returnPct, 0))}%`,
            right: `${100 - toWidthPct(Math.max(returnPct, 0))}%`,
          }}
        />
        <View
          className="absolute -top-0.5 -ml-px h-3 w-0.5 bg-muted"
          style={{ left: `${toWidthPct(0)}%` }}
        />
      </View>
    </View>
  ));
}
