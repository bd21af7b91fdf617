import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';

import { formatReturn } from '@/features/backtests';
import { findExtent } from '@/shared/charts/value-axis';
import { usePalette } from '@/shared/theme/usePalette';
import {
  BASELINE_CELL,
  type ExitLevels,
  type GridCell,
  type PeriodOutcomes,
} from '@candlewright/core/luck';

import {
  createHeatMapLayout,
  findNearestCell,
  getCellCentre,
  type HeatMapLayout,
  type Point,
} from '../../services/heat-map-geometry';

import { HeatMapAxes } from './HeatMapAxes';
import { HeatMapCells } from './HeatMapCells';
import { HeatMapLegend } from './HeatMapLegend';

const LONG_PRESS_MS = 200;

interface HeatMapProps {
  outcomes: PeriodOutcomes['outcomes'];
  baselineLevels: ExitLevels;
  selectedCell: GridCell;
  onSelect: (cell: GridCell) => void;
}

/** A drag needs a long press first, which leaves a plain swipe to the enclosing scroll view. */
function createSelectionGesture(
  layout: HeatMapLayout,
  onSelect: HeatMapProps['onSelect'],
): ComposedGesture {
  const selectAt = (point: Point): void => onSelect(findNearestCell(layout, point));
  return Gesture.Race(
    Gesture.Tap().runOnJS(true).maxDistance(layout.cellHeight).onStart(selectAt),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(selectAt)
      .onUpdate(selectAt),
  );
}

interface CellOutlineProps {
  layout: HeatMapLayout;
  cell: GridCell;
  color: string;
  padding: number;
}

function CellOutline({ layout, cell, color, padding }: CellOutlineProps): ReactNode {
  const palette = usePalette();
  const { x, y } = getCellCentre(layout, cell);
  const width = layout.cellWidth + 2 * padding;
  const height = layout.cellHeight + 2 * padding;
  const bounds = { x: x - width / 2, y: y - height / 2, width, height, rx: 2 + padding };
  // The wider stroke sets the outline apart from cells of any colour.
  return (
    <>
      <Rect {...bounds} fill="none" stroke={palette.card} strokeWidth={5} />
      <Rect {...bounds} fill="none" stroke={color} strokeWidth={2} />
    </>
  );
}

export function HeatMap({
  outcomes,
  baselineLevels,
  selectedCell,
  onSelect,
}: HeatMapProps): ReactNode {
  const { t } = useTranslation('luck');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => createHeatMapLayout(baselineLevels, width), [baselineLevels, width]);
  const gesture = useMemo(() => createSelectionGesture(layout, onSelect), [layout, onSelect]);

  const returnsPct = outcomes.map((outcome) => outcome?.returnPct ?? 0);
  const [minReturnPct, maxReturnPct] = findExtent(returnsPct);
  const maxMagnitudePct = Math.max(-minReturnPct, maxReturnPct);
  const summary = t('sensitivity.chart', {
    gainCount: returnsPct.filter((returnPct) => returnPct > 0).length,
    cellCount: outcomes.length,
    min: formatReturn(minReturnPct),
    max: formatReturn(maxReturnPct),
  });

  return (
    <>
      <HeatMapLegend maxMagnitudePct={maxMagnitudePct} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={{ height: layout.height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={layout.height}>
              <HeatMapCells layout={layout} outcomes={outcomes} maxMagnitudePct={maxMagnitudePct} />
              <HeatMapAxes layout={layout} />
              <CellOutline
                layout={layout}
                cell={BASELINE_CELL}
                color={palette.content}
                padding={0}
              />
              <CellOutline
                layout={layout}
                cell={selectedCell}
                color={palette.brand}
                padding={2.5}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
    </>
  );
}
