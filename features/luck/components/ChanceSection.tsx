import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createReturnFigure } from '@/features/backtests';
import { AppText, ValueRow } from '@/shared/components';
import { formatCount, formatNumber } from '@candlewright/core/format';
import { calculateBeatenPct, type Chance, FULL_RUN_COUNT } from '@candlewright/core/luck';

import { ReturnHistogram } from './charts/ReturnHistogram';

/** A smaller scale widens the runs' spread by less than a tenth. */
const MIN_MENTIONED_SCALE = 1.2;

interface ChanceSectionProps {
  chance: Chance;
  returnPct: number;
}

export function ChanceSection({ chance, returnPct }: ChanceSectionProps): ReactNode {
  const { t } = useTranslation('luck');
  const runCount = formatCount(chance.runCount);
  return (
    <>
      <AppText>{t('chance.finding', { beatenPct: calculateBeatenPct(chance), runCount })}</AppText>
      <ReturnHistogram histogram={chance.histogram} returnPct={returnPct} />
      <ValueRow {...createReturnFigure(t('chance.median'), chance.medianReturnPct)} />
      {chance.exposureScale >= MIN_MENTIONED_SCALE && (
        <AppText variant="caption" tone="muted">
          {t('chance.scaled', { scale: formatNumber(chance.exposureScale, { decimals: 1 }) })}
        </AppText>
      )}
      {chance.runCount < FULL_RUN_COUNT && (
        <AppText variant="caption" tone="muted">
          {t('chance.fewerRuns', { runCount, fullRunCount: formatCount(FULL_RUN_COUNT) })}
        </AppText>
      )}
    </>
  );
}
