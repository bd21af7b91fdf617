import { compact } from 'es-toolkit';
import { memo, type ReactNode, useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { formatPercent } from '@candlewright/core/format';

import { usePalette } from '../theme/usePalette';

import { ChartAxes } from './ChartAxes';
import { ChartReadout } from './ChartReadout';
import { ChartSurface, EmptyChart } from './ChartSurface';
import { computeLineGeometry, type LineGeometry } from './line-geometry';
import { findNearestIndex, formatPointTime } from './time-axis';
import { findExtent } from './value-axis';

interface LineChartProps {
  /** The name of the series, such as "Equity". */
  label: string;
  /** Ascending. Every other column has the same length. */
  times: readonly number[];
  values: readonly number[];
  formatValue: (value: number) => string;
  /** Follows each label of the value axis, such as `%`. */
  axisSuffix?: string;
  isIntraday?: boolean;
  /** Drawn as a dashed line, such as the starting capital. */
  baseline?: number;
  comparison?: { label: string; values: readonly number[] };
  /** Percentages of either sign, drawn downwards in a pane of their own. */
  drawdowns?: readonly number[];
  height?: number;
}

// Memoized, so that scrubbing draws only the cursor again.
const LinePlot = memo(function LinePlot({ geometry }: { geometry: LineGeometry }): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const { plotWidth, baselineY, valuePaths, comparisonPaths, drawdownPaths } = geometry;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette['brand-fill']} stopOpacity={0.32} />
          <Stop offset="1" stopColor={palette['brand-fill']} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <ChartAxes {...geometry} />
      <Path d={valuePaths.area} fill={`url(#${gradientId})`} />
      {baselineY !== undefined && (
        <Line
          x1={0}
          x2={plotWidth}
          y1={baselineY}
          y2={baselineY}
          stroke={palette.muted}
          strokeDasharray="2 5"
        />
      )}
      {comparisonPaths && (
        <Path d={comparisonPaths.line} stroke={palette.note} strokeWidth={1.25} />
      )}
      <Path d={valuePaths.line} stroke={palette.brand} strokeWidth={2} />
      {drawdownPaths && <Path d={drawdownPaths.area} fill={palette.loss} fillOpacity={0.2} />}
      {drawdownPaths && <Path d={drawdownPaths.line} stroke={palette.loss} />}
    </G>
  );
});

/** A time series whose readout shows the last point, or the point under the finger. */
export function LineChart({
  label,
  times,
  values,
  formatValue,
  axisSuffix,
  isIntraday = false,
  baseline,
  comparison,
  drawdowns,
  height = drawdowns ? 260 : 200,
}: LineChartProps): ReactNode {
  const { t } = useTranslation('charts');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [scrubX, setScrubX] = useState<number | null>(null);
  const comparisonValues = comparison?.values;
  const geometry = useMemo(() => {
    if (width === 0 || times.length === 0) return null;
    return computeLineGeometry(
      { times, values, comparisonValues, drawdowns, baseline, isIntraday, axisSuffix },
      width,
      height,
    );
  }, [times, values, comparisonValues, drawdowns, baseline, isIntraday, axisSuffix, width, height]);
  if (times.length === 0) return <EmptyChart height={height} />;

  const lastIndex = times.length - 1;
  const index =
    geometry && scrubX !== null ? findNearestIndex(geometry.positions, scrubX) : lastIndex;
  const [lowest, highest] = findExtent(values);
  const summary = t('summary', {
    label,
    startTime: formatPointTime(times[0], isIntraday),
    endTime: formatPointTime(times[lastIndex], isIntraday),
    first: formatValue(values[0]),
    last: formatValue(values[lastIndex]),
    lowest: formatValue(lowest),
    highest: formatValue(highest),
  });
  const readoutItems = compact([
    { label, value: formatValue(values[index]), swatchColor: palette.brand },
    comparison && {
      label: comparison.label,
      value: formatValue(comparison.values[index]),
      swatchColor: palette.note,
    },
    drawdowns && {
      label: t('drawdown'),
      value: formatPercent(-Math.abs(drawdowns[index])),
      swatchColor: palette.loss,
    },
  ]);
  const x = geometry?.positions[index];
  return (
    <View className="gap-2">
      <ChartReadout caption={formatPointTime(times[index], isIntraday)} items={readoutItems} />
      <ChartSurface
        summary={summary}
        width={width}
        height={height}
        onWidthChange={setWidth}
        onScrub={setScrubX}
      >
        {geometry && (
          <G>
            <LinePlot geometry={geometry} />
            {scrubX !== null && (
              <Line x1={x} x2={x} y1={0} y2={geometry.plotHeight} stroke={palette.muted} />
            )}
            <Circle
              cx={x}
              cy={geometry.valueScale(values[index])}
              r={4.5}
              fill={palette.brand}
              stroke={palette.card}
              strokeWidth={2}
            />
          </G>
        )}
      </ChartSurface>
    </View>
  );
}
