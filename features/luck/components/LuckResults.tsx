import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '@/features/backtests';
import { AppText } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { decideVerdict, type LuckResult, MIN_RESAMPLED_DAYS } from '@candlewright/core/luck';
import { BROKER_NAMES } from '@candlewright/core/market';

import { ChanceSection } from './ChanceSection';
import { CriterionPanel } from './CriterionPanel';
import { DependenceSection } from './DependenceSection';
import { ResamplingSection } from './ResamplingSection';
import { SensitivitySection } from './SensitivitySection';
import { VerdictPanel } from './VerdictPanel';

interface LuckResultsProps {
  backtest: FinishedBacktest;
  result: LuckResult;
}

export function LuckResults({ backtest, result }: LuckResultsProps): ReactNode {
  const { t } = useTranslation('luck');
  const { returnPct, chance, resampling, sensitivity, dependence } = result;
  const verdict = decideVerdict(result);
  return (
    <>
      <VerdictPanel verdict={verdict} result={result} />
      <CriterionPanel criterion="chance" verdict={verdict}>
        <ChanceSection chance={chance} returnPct={returnPct} />
      </CriterionPanel>
      <CriterionPanel criterion="resampling" verdict={verdict}>
        {resampling ? (
          <ResamplingSection resampling={resampling} returnPct={returnPct} />
        ) : (
          <AppText>{t('resampling.tooFewDays', { minDayCount: MIN_RESAMPLED_DAYS })}</AppText>
        )}
      </CriterionPanel>
      <CriterionPanel criterion="sensitivity" verdict={verdict}>
        {sensitivity ? (
          <SensitivitySection sensitivity={sensitivity} backtest={backtest} />
        ) : (
          <AppText>{t('sensitivity.singleDay')}</AppText>
        )}
      </CriterionPanel>
      <CriterionPanel criterion="dependence" verdict={verdict}>
        <DependenceSection dependence={dependence} returnPct={returnPct} />
      </CriterionPanel>
      <AppText variant="caption" tone="muted" className="px-4 text-center">
        {t('source', {
          broker: BROKER_NAMES[backtest.source.broker],
          dates: formatDateRange(backtest.summary.coverage ?? backtest),
        })}
      </AppText>
    </>
  );
}
