import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { findExtent } from '@/shared/charts/value-axis';
import { AppText } from '@/shared/components';
import { usePalette } from '@/shared/theme/usePalette';
import type { Percentiles } from '@candlewright/core/luck';

import { MarkedChart } from './MarkedChart';

const PLOT_HEIGHT = 22;
const BAR_SHAPE = { y: 4, height: 14, rx: 4 };

interface RangeChartProps {
  label: string;
  percentiles: Percentiles;
  observedValue: number;
  formatValue: (value: number) => string;
}

export function RangeChart({
  label,
  percentiles: { p5, p25, p50, p75, p95 },
  observedValue,
  formatValue,
}: RangeChartProps): ReactNode {
  const { t } = useTranslation('luck');
  const palette = usePalette();
  const bounds = { from: formatValue(p5), to: formatValue(p95) };
  const value = formatValue(observedValue);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <AppText tone="muted">{label}</AppText>
        <AppText variant="strong" isNumeric>
          {t('resampling.range', bounds)}
        </AppText>
      </View>
      <MarkedChart
        summary={t('resampling.chart', { ...bounds, label, median: formatValue(p50), value })}
        extent={findExtent([0, p5, p95])}
        plotHeight={PLOT_HEIGHT}
        markedValue={observedValue}
        markedLabel={value}
      >
        {(scaleX) => (
          <G fill={palette.note}>
            <Rect
              {...BAR_SHAPE}
              x={scaleX(p5)}
              width={scaleX(p95) - scaleX(p5)}
              fillOpacity={0.35}
            />
            <Rect
              {...BAR_SHAPE}
              x={scaleX(p25)}
              width={scaleX(p75) - scaleX(p25)}
              fillOpacity={0.6}
            />
          </G>
        )}
      </MarkedChart>
    </View>
  );
}
