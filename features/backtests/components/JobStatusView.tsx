import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  AppText,
  ErrorNotice,
  MessageView,
  Notice,
  ProgressMeter,
  Spinner,
} from '@/shared/components';
import { useErrorRecovery } from '@/shared/components/feedback/useErrorRecovery';
import { useCall } from '@/shared/hooks/useCall';
import { CallError } from '@candlewright/core/calls';
import {
  cancelJobCall,
  isJobPending,
  type Job,
  type JobCollection,
  retryJobCall,
} from '@candlewright/core/jobs';

import { useIsJobStalled } from '../hooks/useIsJobStalled';

interface JobStatusViewProps {
  collection: JobCollection;
  job: Job;
  /** The heading while the job is running. */
  title: string;
  /** `job.progress` in words. */
  progressLabel: string;
  /** Starts a new job in place of a failed or cancelled one. */
  onRunAgain?: () => unknown;
  isRestarting?: boolean;
}

function PendingJobView({ collection, job, title, progressLabel }: JobStatusViewProps): ReactNode {
  const { t } = useTranslation(['backtests', 'common']);
  const isStalled = useIsJobStalled(job);
  const cancellation = useCall(cancelJobCall);
  const retry = useCall(retryJobCall);
  const callError = cancellation.error ?? retry.error;
  const address = { collection, jobId: job.id };

  return (
    <View className="w-full max-w-80 grow justify-center gap-4 self-center py-10">
      <Spinner />
      <AppText role="heading" variant="heading" aria-live="polite" className="text-center">
        {job.status === 'queued' ? t('job.queued') : title}
      </AppText>
      <View className="gap-2">
        <ProgressMeter
          label={title}
          value={job.progress.completedCount}
          max={job.progress.totalCount}
        />
        <AppText variant="label" isNumeric className="text-center">
          {progressLabel}
        </AppText>
      </View>
      {isStalled ? (
        <>
          <Notice kind="warning" message={t('job.stalled')} />
          <ActionButton
            label={t('common:actions.retry')}
            requiresNetwork
            isBusy={retry.isPending}
            onPress={() => retry.mutate({ ...address, attempt: job.attempt })}
          />
        </>
      ) : (
        <AppText variant="caption" tone="muted" className="text-center">
          {t('job.canLeave')}
        </AppText>
      )}
      {callError && <ErrorNotice error={callError} />}
      <ActionButton
        variant="text"
        label={t('common:actions.cancel')}
        requiresNetwork
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate(address)}
      />
    </View>
  );
}

function FailedJobView({ error, children }: PropsWithChildren<{ error: CallError }>): ReactNode {
  const { t } = useTranslation('backtests');
  const { message, action } = useErrorRecovery(error);
  return (
    <MessageView icon="alert-circle-outline" title={t('job.failed')} message={message}>
      {action && <ActionButton variant="secondary" {...action} />}
      {error.code !== 'invalid' && children}
      <AppText variant="caption" tone="muted" className="text-center">
        {t('job.refunded')}
      </AppText>
    </MessageView>
  );
}

/** Shows a job that is queued, running, failed or cancelled. */
export function JobStatusView(props: JobStatusViewProps): ReactNode {
  const { t } = useTranslation('backtests');
  const { job, onRunAgain, isRestarting } = props;
  if (isJobPending(job)) return <PendingJobView {...props} />;

  const runAgainButton = onRunAgain && (
    <ActionButton
      label={t('job.runAgain')}
      requiresNetwork
      isBusy={isRestarting}
      onPress={onRunAgain}
    />
  );
  return job.error ? (
    <FailedJobView error={new CallError(job.error.code, job.error.message)}>
      {runAgainButton}
    </FailedJobView>
  ) : (
    <MessageView icon="stop-circle-outline" title={t('job.cancelled')}>
      {runAgainButton}
    </MessageView>
  );
}
