import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '@/shared/components';
import {
  CHECKPOINT_INTERVAL_MS,
  type CheckIssue,
  type Deployment,
  isRunning,
  listOpenTrades,
  type SignalHolding,
} from '@candlewright/core/deployments';
import { formatInstrumentId } from '@candlewright/core/format';
import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';

import { formatRecentTime } from '../services/signal-text';

const MAX_CHECK_DELAY_MS = CHECKPOINT_INTERVAL_MS + 2 * MINUTE_MS;

interface CheckStatusProps {
  deployment: Deployment;
  now: number;
}

function describeChecks(
  t: TFunction<'deployments'>,
  { state, checkedAt, nextCheckAt, endedAt }: Deployment,
  now: number,
): string {
  if (endedAt !== null) return t('check.ended', { time: formatRecentTime(endedAt, now) });
  if (state === 'paused') return t('check.paused');
  if (checkedAt === null || nextCheckAt === null) return t('check.first');
  const time = formatRecentTime(checkedAt, now);
  if (state === 'waiting') return t('check.marketClosed', { time });
  if (nextCheckAt - checkedAt <= MINUTE_MS) return t('check.everyMinute', { time });
  return t('check.scheduled', { time, nextTime: formatRecentTime(nextCheckAt, now) });
}

function IssueNotice({
  deployment,
  issue,
  now,
}: CheckStatusProps & { issue: CheckIssue }): ReactNode {
  const { t } = useTranslation(['deployments', 'common']);
  const router = useRouter();
  const count = issue.instrumentIds.length;
  const partialKey = count === 1 ? 'check.issueOne' : 'check.issueSome';
  const title = t(count === deployment.rules.instruments.length ? 'check.issueAll' : partialKey, {
    count,
    name: formatInstrumentId(issue.instrumentIds[0]),
    time: formatRecentTime(issue.since, now),
  });
  const linkAction = {
    label: t('common:actions.linkBroker'),
    onPress: () => router.push('/link-broker'),
  };
  return (
    <Notice
      kind="warning"
      title={title}
      message={issue.message}
      action={issue.code === 'linkBroker' ? linkAction : undefined}
    />
  );
}

/** A day after a deployment has ended, only trades that the user holds are worth a warning. */
function hasUnwatchedStops(
  { id, state, simulation, endedAt }: Deployment,
  holdings: readonly SignalHolding[],
  now: number,
): boolean {
  if (isRunning(state) || listOpenTrades(simulation).length === 0) return false;
  if (endedAt === null || now - endedAt < DAY_MS) return true;
  return holdings.some(({ deploymentId, exitSignalId }) => deploymentId === id && !exitSignalId);
}

/** When the deployment last checked, or why it could not. */
export function CheckStatus({
  deployment,
  holdings,
  now,
}: CheckStatusProps & { holdings: readonly SignalHolding[] }): ReactNode {
  const { t } = useTranslation('deployments');
  const { state, issue, nextCheckAt } = deployment;
  if (isRunning(state) && issue)
    return <IssueNotice deployment={deployment} issue={issue} now={now} />;
  if (isRunning(state) && nextCheckAt !== null && now - nextCheckAt > MAX_CHECK_DELAY_MS) {
    return (
      <Notice
        kind="warning"
        message={t('check.overdue', { time: formatRecentTime(nextCheckAt, now) })}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" tone="muted">
        {describeChecks(t, deployment, now)}
      </AppText>
      {hasUnwatchedStops(deployment, holdings, now) && (
        <Notice kind="warning" message={t('detail.unwatched')} />
      )}
    </>
  );
}
