import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusView } from '@/features/backtests';
import { ErrorNotice, RemoteView } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { isJobPending, type Job } from '@candlewright/core/jobs';
import { runLuckCheckCall } from '@candlewright/core/luck';
import { COLLECTIONS } from '@candlewright/core/storage';

interface LuckProgressProps {
  backtestId: string;
  /** Null starts the backtest's first check, so that opening the screen is the only tap needed. */
  job: Job | null;
}

export function LuckProgress({ backtestId, job }: LuckProgressProps): ReactNode {
  const { t } = useTranslation('luck');
  const { mutate, isPending, error } = useCall(runLuckCheckCall);
  const isOnline = useIsOnline();
  // Depending on focus repeats a refused start when the user returns from Subscribe.
  const shouldStart = useIsFocused() && isOnline && job === null;
  const startCheck = (): void => mutate({ backtestId });

  useEffect(() => {
    if (shouldStart) mutate({ backtestId });
  }, [shouldStart, mutate, backtestId]);

  return (
    <RemoteView source={{ data: job ?? undefined, error, refetch: startCheck }}>
      {(startedJob) => (
        <>
          {error && !isJobPending(startedJob) && <ErrorNotice error={error} />}
          <JobStatusView
            collection={COLLECTIONS.luckChecks}
            job={startedJob}
            title={t('job.running')}
            progressLabel={t('job.progress', { percent: startedJob.progress.completedCount })}
            onRunAgain={startCheck}
            isRestarting={isPending}
          />
        </>
      )}
    </RemoteView>
  );
}
