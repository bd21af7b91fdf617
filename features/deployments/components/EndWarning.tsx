import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/auth';
import { Notice } from '@/shared/components';
import { type Deployment, getEndTime, hasEnded } from '@candlewright/core/deployments';
import { formatDateTime } from '@candlewright/core/format';
import { DAY_MS } from '@candlewright/core/market';

/** Renders only in the last day before the deployment's validity or the user's plan ends. */
export function EndWarning({
  deployment,
  now,
}: {
  deployment: Deployment;
  now: number;
}): ReactNode {
  const { t } = useTranslation(['deployments', 'common']);
  const router = useRouter();
  const endTime = getEndTime(deployment, useUser());
  if (hasEnded(deployment.state) || endTime - now > DAY_MS) return null;
  const time = formatDateTime(endTime);
  if (endTime === deployment.validUntil)
    return <Notice kind="warning" message={t('detail.endsSoon', { time })} />;
  return (
    <Notice
      kind="warning"
      message={t('detail.planEndsSoon', { time })}
      action={{ label: t('common:actions.subscribe'), onPress: () => router.push('/subscribe') }}
    />
  );
}
