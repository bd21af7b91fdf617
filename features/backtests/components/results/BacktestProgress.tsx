import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/shared/components';
import type { Backtest } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';

import { useStartBacktest } from '../../hooks/useStartBacktest';
import { JobStatusView } from '../JobStatusView';

export function BacktestProgress({ backtest }: { backtest: Backtest }): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { startBacktest, isPending, error } = useStartBacktest(backtest, (backtestId) =>
    router.replace(`/backtests/${backtestId}`),
  );
  const { completedCount, totalCount } = backtest.progress;
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <JobStatusView
        collection={COLLECTIONS.backtests}
        job={backtest}
        title={t('job.running')}
        progressLabel={t('job.progress', { completedCount, count: totalCount })}
        onRunAgain={() => startBacktest(backtest)}
        isRestarting={isPending}
      />
    </>
  );
}
