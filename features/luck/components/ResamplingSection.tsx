import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatReturn } from '@/features/backtests';
import { AppText } from '@/shared/components';
import { formatCount, formatPercent } from '@candlewright/core/format';
import { calculateLosingResamplesPct, type Resampling } from '@candlewright/core/luck';

import { RangeChart } from './charts/RangeChart';

interface ResamplingSectionProps {
  resampling: Resampling;
  returnPct: number;
}

export function ResamplingSection({ resampling, returnPct }: ResamplingSectionProps): ReactNode {
  const { t } = useTranslation('luck');
  return (
    <>
      <AppText>
        {t('resampling.finding', {
          resampleCount: formatCount(resampling.resampleCount),
          blockDays: resampling.blockDays,
          losingPct: calculateLosingResamplesPct(resampling),
        })}
      </AppText>
      <RangeChart
        label={t('resampling.return')}
        percentiles={resampling.returnPct}
        observedValue={returnPct}
        formatValue={formatReturn}
      />
      <RangeChart
        label={t('resampling.drawdown')}
        percentiles={resampling.drawdownPct}
        observedValue={resampling.observedDrawdownPct}
        formatValue={formatPercent}
      />
      <AppText variant="caption" tone="muted">
        {t('resampling.legend')}
      </AppText>
    </>
  );
}
