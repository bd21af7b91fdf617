import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { ChartLabel } from '@/shared/charts/ChartAxes';
import { getAxisWidth } from '@/shared/charts/value-axis';

import { getCellCentre, type HeatMapLayout, LABEL_HEIGHT } from '../../services/heat-map-geometry';

const LABEL_GAP = 6;

export function HeatMapAxes({ layout }: { layout: HeatMapLayout }): ReactNode {
  const { t } = useTranslation('luck');
  const { width, height, left, ticks } = layout;
  return (
    <G>
      <ChartLabel x={0} y={LABEL_HEIGHT / 3}>
        {t('sensitivity.stop')}
      </ChartLabel>
      <ChartLabel x={width} y={height - LABEL_HEIGHT / 2} textAnchor="end">
        {t('sensitivity.target')}
      </ChartLabel>
      {ticks.map(({ cell, stopLabel, targetLabel }) => {
        const { x, y } = getCellCentre(layout, cell);
        const maxLabelX = width - getAxisWidth([targetLabel]) / 2;
        return (
          <G key={cell.stopIndex}>
            <ChartLabel x={left - LABEL_GAP} y={y} textAnchor="end">
              {stopLabel}
            </ChartLabel>
            <ChartLabel
              x={Math.min(x, maxLabelX)}
              y={height - 1.5 * LABEL_HEIGHT}
              textAnchor="middle"
            >
              {targetLabel}
            </ChartLabel>
          </G>
        );
      })}
    </G>
  );
}
