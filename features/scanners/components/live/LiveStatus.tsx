import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt, usePlan } from '@/features/account';
import { useCalendars } from '@/features/instruments';
import { AppText, ErrorNotice, Notice } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { getNextOpenTime, isMarketOpen } from '@candlewright/core/calendar';
import { CallError } from '@candlewright/core/calls';
import { formatDateTime, formatTime } from '@candlewright/core/format';
import { getLiveScanSchedule, type LiveScan } from '@candlewright/core/scanners';

import { LastChange } from './LastChange';

const REFRESH_INTERVAL_MS = 10_000;

function NextCheck({ nextRunAt }: { nextRunAt: number }): ReactNode {
  const { t } = useTranslation('scanners');
  const now = useNow(REFRESH_INTERVAL_MS);
  const schedule = getLiveScanSchedule(useCalendars());

  function describeNextCheck(): string {
    const runTime = Math.max(now, nextRunAt);
    if (!isMarketOpen(schedule, runTime))
      return t('live.nextAtOpen', { time: formatDateTime(getNextOpenTime(schedule, runTime)) });
    return nextRunAt > now ? t('live.nextAt', { time: formatTime(nextRunAt) }) : t('live.due');
  }
  return (
    <AppText variant="caption" tone="muted" isNumeric>
      {describeNextCheck()}
    </AppText>
  );
}

function ExpiredNotice(): ReactNode {
  const { t } = useTranslation(['scanners', 'common']);
  const router = useRouter();
  const { plan } = usePlan();
  const subscribeAction = {
    label: t('common:actions.subscribe'),
    onPress: () => router.push('/subscribe'),
  };
  return (
    <Notice message={t('live.expired')} action={plan === 'expired' ? subscribeAction : undefined} />
  );
}

export function LiveStatus({ liveScan }: { liveScan: LiveScan }): ReactNode {
  const { t } = useTranslation('scanners');
  const { state, nextRunAt, lastChange, error } = liveScan;
  if (state === 'expired') return <ExpiredNotice />;
  return (
    <>
      <NextCheck nextRunAt={nextRunAt} />
      <LastChange change={lastChange} />
      {error && (
        <ErrorNotice
          error={new CallError(error.code, t('live.failed', { reason: error.message }))}
        />
      )}
      <NotificationPrompt />
    </>
  );
}
