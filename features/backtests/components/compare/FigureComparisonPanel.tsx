import { zip } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Panel } from '@/shared/components';

import type { Figure } from '../../services/result-figures';

type Cell = Pick<Figure, 'value' | 'tone'>;

function ComparisonRow({ label, cells }: { label?: string; cells: readonly Cell[] }): ReactNode {
  return (
    <View accessible className="flex-row items-center">
      <AppText variant="caption" tone="muted" className="flex-1">
        {label}
      </AppText>
      {cells.map(({ value, tone }, index) => (
        <AppText key={index} variant="label" tone={tone} isNumeric className="w-[32%] text-right">
          {value}
        </AppText>
      ))}
    </View>
  );
}

interface FigureComparisonPanelProps {
  title: string;
  earlierFigures: readonly Figure[];
  /** The same figures in the same order. */
  laterFigures: readonly Figure[];
}

export function FigureComparisonPanel({
  title,
  earlierFigures,
  laterFigures,
}: FigureComparisonPanelProps): ReactNode {
  const { t } = useTranslation('backtests');
  return (
    <Panel title={title}>
      <ComparisonRow
        cells={[
          { value: t('compare.earlier'), tone: 'note' },
          { value: t('compare.later'), tone: 'brand' },
        ]}
      />
      {zip(earlierFigures, laterFigures).map((figures) => (
        <ComparisonRow key={figures[0].label} label={figures[0].label} cells={figures} />
      ))}
    </Panel>
  );
}
