import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import { BEST_TRADE_COUNT, type Dependence } from '@candlewright/core/luck';

import { ReturnBars } from './charts/ReturnBars';

interface DependenceSectionProps {
  dependence: Dependence;
  returnPct: number;
}

export function DependenceSection({ dependence, returnPct }: DependenceSectionProps): ReactNode {
  const { t } = useTranslation('luck');
  const { withoutBestInstrument, withoutBestTradesReturnPct, nextOpenReturnPct } = dependence;
  const bars = compact([
    { label: t('dependence.baseline'), returnPct },
    withoutBestInstrument && {
      label: t('dependence.withoutInstrument', {
        symbol: formatInstrumentId(withoutBestInstrument.instrumentId),
      }),
      returnPct: withoutBestInstrument.returnPct,
    },
    {
      label: t('dependence.withoutTrades', { tradeCount: BEST_TRADE_COUNT }),
      returnPct: withoutBestTradesReturnPct,
    },
    { label: t('dependence.nextOpen'), returnPct: nextOpenReturnPct },
  ]);
  return (
    <>
      <AppText>{t('dependence.finding')}</AppText>
      <ReturnBars bars={bars} />
    </>
  );
}
