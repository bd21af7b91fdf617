import { memo, type NamedExoticComponent } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { usePalette } from '@/shared/theme/usePalette';
import { GRID_CELLS, type PeriodOutcomes } from '@candlewright/core/luck';

import { getCellCentre, type HeatMapLayout } from '../../services/heat-map-geometry';

const CELL_GAP = 1;
const MIN_OPACITY = 0.25;
const LOSS_RADIUS_RATIO = 0.4;

interface HeatMapCellsProps {
  layout: HeatMapLayout;
  outcomes: PeriodOutcomes['outcomes'];
  /** The gain or loss that is drawn fully opaque. */
  maxMagnitudePct: number;
}

/** Gains are squares and losses circles, with size as opacity, so that nothing depends on hue. */
export const HeatMapCells: NamedExoticComponent<HeatMapCellsProps> = memo(function HeatMapCells({
  layout,
  outcomes,
  maxMagnitudePct,
}: HeatMapCellsProps) {
  const palette = usePalette();
  const width = layout.cellWidth - CELL_GAP;
  const height = layout.cellHeight - CELL_GAP;
  const lossRadius = Math.min(width, height) * LOSS_RADIUS_RATIO;

  return GRID_CELLS.map((cell, index) => {
    const { x, y } = getCellCentre(layout, cell);
    const returnPct = outcomes[index]?.returnPct ?? 0;
    if (returnPct === 0) return <Circle key={index} cx={x} cy={y} r={1} fill={palette.muted} />;

    const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * Math.abs(returnPct)) / maxMagnitudePct;
    return returnPct > 0 ? (
      <Rect
        key={index}
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={1.5}
        fill={palette.gain}
        fillOpacity={opacity}
      />
    ) : (
      <Circle key={index} cx={x} cy={y} r={lossRadius} fill={palette.loss} fillOpacity={opacity} />
    );
  });
});
