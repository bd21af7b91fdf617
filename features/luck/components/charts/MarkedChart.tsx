import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { TAG_HEIGHT } from '@/shared/charts/chart-layout';
import { ChartLabel, ChartTag } from '@/shared/charts/ChartAxes';
import {
  createValueScale,
  createValueTicks,
  findExtent,
  getAxisWidth,
  type Extent,
  type ValueScale,
} from '@/shared/charts/value-axis';
import { usePalette } from '@/shared/theme/usePalette';

const PLOT_TOP = TAG_HEIGHT + 4;
const AXIS_HEIGHT = 20;
/** Leaves room for half of a tick's label at either end. */
const SIDE_PADDING = 18;
const TICK_COUNT = 4;

interface MarkedChartProps {
  /** Spoken by screen readers in place of the drawing. */
  summary: string;
  /** In percent. The axis also covers `markedValue`. */
  extent: Extent;
  plotHeight: number;
  markedValue: number;
  markedLabel: string;
  /** Draws between y = 0 and `plotHeight`. */
  children: (scaleX: ValueScale) => ReactNode;
}

/** A horizontal axis of percentages, with the backtest's own value marked. */
export function MarkedChart({
  summary,
  extent,
  plotHeight,
  markedValue,
  markedLabel,
  children,
}: MarkedChartProps): ReactNode {
  const { t } = useTranslation('luck');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const plotBottom = PLOT_TOP + plotHeight;
  const height = plotBottom + AXIS_HEIGHT;
  const scaleX = createValueScale(
    findExtent([...extent, markedValue]),
    width - SIDE_PADDING,
    SIDE_PADDING,
  );
  const markerX = scaleX(markedValue);
  const tagLabel = t('yours', { value: markedLabel });
  const tagWidth = getAxisWidth([tagLabel]);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {createValueTicks(scaleX, TICK_COUNT).map(({ position, label }) => (
            <G key={position}>
              <Line
                x1={position}
                x2={position}
                y1={PLOT_TOP}
                y2={plotBottom}
                stroke={palette.divider}
              />
              <ChartLabel
                x={position}
                y={plotBottom + AXIS_HEIGHT / 2}
                textAnchor="middle"
              >{`${label}%`}</ChartLabel>
            </G>
          ))}
          <G transform={`translate(0 ${PLOT_TOP})`}>{children(scaleX)}</G>
          <Line
            x1={markerX}
            x2={markerX}
            y1={TAG_HEIGHT}
            y2={plotBottom}
            stroke={palette.brand}
            strokeWidth={2}
          />
          <ChartTag
            label={tagLabel}
            x={clamp(markerX - tagWidth / 2, 0, width - tagWidth)}
            y={TAG_HEIGHT / 2}
            fill={palette['brand-fill']}
            textColor={palette['on-brand']}
          />
        </Svg>
      )}
    </View>
  );
}
