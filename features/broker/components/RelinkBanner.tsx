import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';
import { BROKER_NAMES } from '@candlewright/core/market';

import { useBrokerLink } from '../hooks/useBrokerLink';

/** Renders nothing unless the broker session has expired. */
export function RelinkBanner(): ReactNode {
  const { t } = useTranslation('broker');
  const router = useRouter();
  const { state, status } = useBrokerLink();
  if (state !== 'expired' || !status) return null;
  return (
    <Notice
      kind="warning"
      message={t('relink.message', { broker: BROKER_NAMES[status.broker] })}
      action={{ label: t('relink.action'), onPress: () => router.push('/link-broker') }}
    />
  );
}
