import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import {
  formatCount,
  formatNumber,
  formatPrice,
  getPriceDecimals,
} from '@candlewright/core/format';
import { type Candles, isIntraday, type Timeframe } from '@candlewright/core/market';

import { usePalette } from '../theme/usePalette';

import {
  type CandleLevel,
  type CandleMarker,
  computeCandleGeometry,
  getCandleTone,
} from './candle-geometry';
import { CandlePlot } from './CandlePlot';
import { ChartReadout } from './ChartReadout';
import { ChartSurface, EmptyChart } from './ChartSurface';
import { findNearestIndex, formatPointTime } from './time-axis';
import { findExtent } from './value-axis';

const PRICE_COLUMNS = ['open', 'high', 'low', 'close'] as const;

// Memoized, so that scrubbing draws only the cursor again.
const MemoizedCandlePlot = memo(CandlePlot);

interface CandleChartProps {
  /** The spoken name, such as the instrument's symbol. */
  label: string;
  candles: Candles;
  timeframe: Timeframe;
  tickSize: number;
  markers?: readonly CandleMarker[];
  levels?: readonly CandleLevel[];
  showsLastPrice?: boolean;
  height?: number;
}

/** Candles whose readout shows the last bar, or the bar under the finger. */
export function CandleChart({
  label,
  candles,
  timeframe,
  tickSize,
  markers,
  levels,
  showsLastPrice,
  height = 260,
}: CandleChartProps): ReactNode {
  const { t } = useTranslation('charts');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [scrubX, setScrubX] = useState<number | null>(null);
  const lastIndex = candles.time.length - 1;
  const formatTime = (time: number): string => formatPointTime(time, isIntraday(timeframe));
  // Four prices share one row, which has no room for rupee signs or for decimals that are always 0.
  const formatBarePrice = (price: number): string =>
    formatNumber(price, { decimals: Number.isInteger(tickSize) ? 0 : getPriceDecimals(tickSize) });
  const lastPriceLabel = showsLastPrice ? formatBarePrice(candles.close[lastIndex]) : undefined;
  const geometry = useMemo(() => {
    if (width === 0 || candles.time.length === 0) return null;
    return computeCandleGeometry({ candles, markers, levels, lastPriceLabel }, width, height);
  }, [candles, markers, levels, lastPriceLabel, width, height]);
  if (candles.time.length === 0) return <EmptyChart height={height} />;

  const index =
    geometry && scrubX !== null ? findNearestIndex(geometry.positions, scrubX) : lastIndex;
  const summary = [
    t('summary', {
      label,
      startTime: formatTime(candles.time[0]),
      endTime: formatTime(candles.time[lastIndex]),
      first: formatPrice(candles.open[0], tickSize),
      last: formatPrice(candles.close[lastIndex], tickSize),
      lowest: formatPrice(findExtent(candles.low)[0], tickSize),
      highest: formatPrice(findExtent(candles.high)[1], tickSize),
    }),
    ...[...(markers ?? []), ...(levels ?? [])].map((annotation) =>
      t('annotationSummary', {
        label: annotation.label,
        price: formatPrice(annotation.price, tickSize),
      }),
    ),
  ].join(' ');
  const time = formatTime(candles.time[index]);
  const volume = candles.volume[index];
  const x = geometry?.positions[index];
  return (
    <View className="gap-2">
      <ChartReadout
        caption={volume > 0 ? t('timeWithVolume', { time, volume: formatCount(volume) }) : time}
        items={PRICE_COLUMNS.map((column) => ({
          label: t(`prices.${column}`),
          value: formatBarePrice(candles[column][index]),
          tone: column === 'close' ? getCandleTone(candles, index) : 'content',
        }))}
      />
      <ChartSurface
        summary={summary}
        width={width}
        height={height}
        onWidthChange={setWidth}
        onScrub={setScrubX}
      >
        {geometry && scrubX !== null && (
          <Line x1={x} x2={x} y1={0} y2={geometry.plotHeight} stroke={palette.muted} />
        )}
        {geometry && <MemoizedCandlePlot geometry={geometry} tickSize={tickSize} />}
      </ChartSurface>
    </View>
  );
}
