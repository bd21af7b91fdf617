import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '@/shared/components';
import { getAlertPath, type Signal } from '@candlewright/core/deployments';
import { formatPrice } from '@candlewright/core/format';

import {
  describeSignalReason,
  describeSignalTitle,
  formatRecentTime,
} from '../services/signal-text';

export function SignalRow({ signal, now }: { signal: Signal; now: number }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const details = compact([
    formatRecentTime(signal.at, now),
    describeSignalReason(signal),
    signal.isLate && t('signal.late'),
    signal.acted && t(signal.mode === 'paper' ? 'signal.actedPaper' : 'signal.actedLive'),
  ]);
  return (
    <ListRow
      title={describeSignalTitle(signal)}
      subtitle={details.join(' · ')}
      trailing={<AppText isNumeric>{formatPrice(signal.price, signal.tickSize)}</AppText>}
      onPress={() => router.push(getAlertPath(signal.id))}
    />
  );
}
