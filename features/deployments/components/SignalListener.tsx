import { useQueryClient } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useUserId } from '@/shared/hooks/useUserId';
import {
  getAlertPath,
  listSignalHoldingsCall,
  type Signal,
  signalSchema,
} from '@candlewright/core/deployments';
import { formatPrice } from '@candlewright/core/format';
import { COLLECTIONS } from '@candlewright/core/storage';

import { describeSignalTitle } from '../services/signal-text';

/** More at once would cover the screen. */
const MAX_SIGNAL_TOASTS = 3;

/** Shows a toast for each signal that is stored while the app is open. */
export function SignalListener(): null {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { data: latestSignals } = useLiveQuery(
    [COLLECTIONS.signals, 'latest'],
    (db) =>
      query(
        collection(db, COLLECTIONS.signals),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(MAX_SIGNAL_TOASTS + 1),
      ),
    signalSchema,
  );

  const announceSignals = useEffectEvent((signals: readonly Signal[]) => {
    void queryClient.invalidateQueries({ queryKey: [listSignalHoldingsCall.name] });
    const label = t('signal.open');
    for (const signal of signals.slice(0, MAX_SIGNAL_TOASTS)) {
      const message = t('signal.toast', {
        mode: t(`modes.${signal.mode}`),
        title: describeSignalTitle(signal),
        price: formatPrice(signal.price, signal.tickSize),
      });
      showToast(message, { label, onPress: () => router.push(getAlertPath(signal.id)) });
    }
    if (signals.length > MAX_SIGNAL_TOASTS) {
      showToast(t('signal.moreToast'), {
        label,
        onPress: () =>
          router.canDismiss() ? router.dismissTo('/deployments') : router.navigate('/deployments'),
      });
    }
  });

  const previousSignals = useRef<readonly Signal[]>(undefined);
  useEffect(() => {
    if (!latestSignals) return;
    const newSignals = differenceBy(
      latestSignals,
      previousSignals.current ?? latestSignals,
      ({ id }) => id,
    );
    previousSignals.current = latestSignals;
    if (newSignals.length > 0) announceSignals(newSignals);
  }, [latestSignals]);
  return null;
}
