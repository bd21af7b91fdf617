import type { ReactNode } from 'react';
import { G, Line, Rect, Text, type TextProps } from 'react-native-svg';

import tokens from '../theme/tokens.json';
import { usePalette } from '../theme/usePalette';

import { type AxesGeometry, TAG_HEIGHT, TIME_AXIS_HEIGHT } from './chart-layout';
import { getAxisWidth } from './value-axis';

const FONT_SIZE = 11;

/** Text centred vertically on `y`. */
export function ChartLabel({ y, ...props }: TextProps & { y: number }): ReactNode {
  return (
    <Text
      y={y + 4}
      fill={usePalette().muted}
      fontSize={FONT_SIZE}
      fontFamily={tokens.fonts.medium}
      {...props}
    />
  );
}

interface ChartTagProps {
  label: string;
  /** The left edge. */
  x: number;
  /** The vertical centre. */
  y: number;
  fill: string;
  textColor: string;
}

export function ChartTag({ label, x, y, fill, textColor }: ChartTagProps): ReactNode {
  const width = getAxisWidth([label]);
  return (
    <G>
      <Rect x={x} y={y - TAG_HEIGHT / 2} width={width} height={TAG_HEIGHT} rx={5} fill={fill} />
      <ChartLabel x={x + width / 2} y={y} textAnchor="middle" fill={textColor}>
        {label}
      </ChartLabel>
    </G>
  );
}

export function ChartAxes({
  plotWidth,
  plotHeight,
  valueTicks,
  timeTicks,
}: AxesGeometry): ReactNode {
  const palette = usePalette();
  return (
    <G>
      {valueTicks.map(({ position, label }) => (
        <G key={position}>
          <Line
            x1={0}
            x2={plotWidth}
            y1={position}
            y2={position}
            stroke={palette.divider}
            strokeOpacity={0.5}
          />
          <ChartLabel x={plotWidth + 8} y={position}>
            {label}
          </ChartLabel>
        </G>
      ))}
      {timeTicks.map(({ position, label }) => (
        <ChartLabel
          key={position}
          x={position}
          y={plotHeight + TIME_AXIS_HEIGHT / 2 + 2}
          textAnchor="middle"
        >
          {label}
        </ChartLabel>
      ))}
    </G>
  );
}
