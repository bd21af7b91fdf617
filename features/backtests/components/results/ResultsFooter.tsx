import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, ErrorNotice } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';

import { useStartBacktest } from '../../hooks/useStartBacktest';
import { formatWholeRupees } from '../../services/result-format';
import { suggestCapital } from '../../services/suggest-capital';

function RerunButton({
  backtest,
  capital,
}: {
  backtest: FinishedBacktest;
  capital: number;
}): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { startBacktest, isPending, error } = useStartBacktest(backtest, (backtestId) =>
    router.replace(`/backtests/${backtestId}`),
  );
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <ActionButton
        requiresNetwork
        label={t('noTrades.rerun', { capital: formatWholeRupees(capital) })}
        isBusy={isPending}
        onPress={() => startBacktest({ ...backtest, capital })}
      />
    </>
  );
}

/** The next step: the luck check or, for a run without trades, the remedy for its cause. */
export function ResultsFooter({ backtest }: { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { id, strategyId, summary } = backtest;

  if (summary.metrics.trades > 0) {
    return (
      <>
        <ActionButton
          icon="dice-multiple-outline"
          label={t('luck')}
          onPress={() => router.push(`/luck/${id}`)}
        />
        <AppText variant="caption" tone="muted" className="-my-1 text-center">
          {t('luckHint')}
        </AppText>
      </>
    );
  }
  if (summary.noTradeCause?.type === 'insufficientCapital') {
    const capital = suggestCapital(summary.noTradeCause.requiredCapital);
    return <RerunButton backtest={backtest} capital={capital} />;
  }
  return (
    <ActionButton
      label={t('noTrades.edit')}
      onPress={() => router.replace({ pathname: '/builder', params: { strategyId } })}
    />
  );
}
