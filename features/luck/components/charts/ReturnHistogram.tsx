import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { formatReturn } from '@/features/backtests';
import { usePalette } from '@/shared/theme/usePalette';
import type { Histogram } from '@candlewright/core/luck';

import { MarkedChart } from './MarkedChart';

const PLOT_HEIGHT = 88;
const BAR_GAP = 1.5;
/** Keeps a rare or very narrow bin visible. */
const MIN_BAR_SIZE = 2;

interface ReturnHistogramProps {
  histogram: Histogram;
  returnPct: number;
}

export function ReturnHistogram({
  histogram: { min, max, counts },
  returnPct,
}: ReturnHistogramProps): ReactNode {
  const { t } = useTranslation('luck');
  const palette = usePalette();
  const maxCount = Math.max(...counts);
  const value = formatReturn(returnPct);
  return (
    <MarkedChart
      summary={t('chance.chart', { min: formatReturn(min), max: formatReturn(max), value })}
      extent={[min, max]}
      plotHeight={PLOT_HEIGHT}
      markedValue={returnPct}
      markedLabel={value}
    >
      {(scaleX) => {
        const binWidth = (scaleX(max) - scaleX(min)) / counts.length;
        return counts.map((count, index) => {
          if (count === 0) return null;
          const height = Math.max((count / maxCount) * PLOT_HEIGHT, MIN_BAR_SIZE);
          return (
            <Rect
              key={index}
              x={scaleX(min) + index * binWidth}
              y={PLOT_HEIGHT - height}
              width={Math.max(binWidth - BAR_GAP, MIN_BAR_SIZE)}
              height={height}
              rx={1.5}
              fill={palette.note}
              fillOpacity={0.7}
            />
          );
        });
      }}
    </MarkedChart>
  );
}
