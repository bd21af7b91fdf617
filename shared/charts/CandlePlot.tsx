import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';

import { formatPrice } from '@candlewright/core/format';

import { usePalette } from '../theme/usePalette';

import type { CandleGeometry, PlacedLevel, PlacedMarker } from './candle-geometry';
import { TAG_HEIGHT } from './chart-layout';
import { ChartAxes, ChartTag } from './ChartAxes';
import { getAxisWidth } from './value-axis';

const ARROW_GAP = 6;
const ARROW_SIZE = 5;
const CANDLE_TONES = ['gain', 'loss'] as const;

function TradeMarker({
  marker,
  plotWidth,
}: {
  marker: PlacedMarker;
  plotWidth: number;
}): ReactNode {
  const palette = usePalette();
  const { x, priceY, anchorY, side, label } = marker;
  const direction = side === 'buy' ? 1 : -1;
  const tipY = anchorY + direction * ARROW_GAP;
  const tagWidth = getAxisWidth([label]);
  return (
    <G>
      <Path
        d={`M${x},${tipY}l${ARROW_SIZE},${direction * (ARROW_SIZE + 1)}h${-2 * ARROW_SIZE}z`}
        fill={palette['brand-fill']}
      />
      <ChartTag
        label={label}
        x={clamp(x - tagWidth / 2, 0, plotWidth + ARROW_SIZE - tagWidth)}
        y={tipY + direction * (ARROW_SIZE + TAG_HEIGHT / 2)}
        fill={palette['brand-fill']}
        textColor={palette['on-brand']}
      />
      <Circle
        cx={x}
        cy={priceY}
        r={4}
        fill={palette.brand}
        stroke={palette.card}
        strokeWidth={1.5}
      />
    </G>
  );
}

function LevelTag({ level, tickSize }: { level: PlacedLevel; tickSize: number }): ReactNode {
  const { t } = useTranslation('charts');
  const palette = usePalette();
  const label = t(`levels.${level.placement}`, {
    label: level.label,
    price: formatPrice(level.price, tickSize),
  });
  return (
    <ChartTag
      label={label}
      x={0}
      y={level.tagY}
      fill={palette.field}
      textColor={palette[level.tone]}
    />
  );
}

export function CandlePlot({
  geometry,
  tickSize,
}: {
  geometry: CandleGeometry;
  tickSize: number;
}): ReactNode {
  const palette = usePalette();
  const { plotWidth, pathsByTone, markers, levels, lastPrice } = geometry;
  return (
    <G>
      <ChartAxes {...geometry} />
      {CANDLE_TONES.map((tone) => (
        <G key={tone} fill={palette[tone]}>
          <Path d={pathsByTone[tone].volumes} fillOpacity={0.16} />
          <Path d={pathsByTone[tone].wicks} stroke={palette[tone]} />
          <Path d={pathsByTone[tone].bodies} />
        </G>
      ))}
      {levels.map((level) => (
        <G key={level.label}>
          {level.placement === 'inside' && (
            <Line
              x1={0}
              x2={plotWidth}
              y1={level.lineY}
              y2={level.lineY}
              stroke={palette[level.tone]}
              strokeDasharray="4 4"
            />
          )}
          <LevelTag level={level} tickSize={tickSize} />
        </G>
      ))}
      {lastPrice && (
        <G>
          <Line
            x1={0}
            x2={plotWidth}
            y1={lastPrice.y}
            y2={lastPrice.y}
            stroke={palette.brand}
            strokeDasharray="2 4"
          />
          <ChartTag
            {...lastPrice}
            x={plotWidth}
            fill={palette['brand-fill']}
            textColor={palette['on-brand']}
          />
        </G>
      )}
      {markers.map((marker) => (
        <TradeMarker key={`${marker.label}:${marker.time}`} marker={marker} plotWidth={plotWidth} />
      ))}
    </G>
  );
}
