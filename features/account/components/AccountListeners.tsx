import { useQuery } from '@tanstack/react-query';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingReferralStore } from '@/features/auth';
import { showToast } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { callFunction } from '@/shared/services/call.service';
import { applyReferralCodeCall, recordPurchaseCall } from '@candlewright/core/accounts';
import { pushPayloadSchema } from '@candlewright/core/notifications';

import { usePushTokenRegistration } from '../hooks/usePushToken';

const PURCHASE_SYNC_INTERVAL_MS = 3_600_000;

function useNotificationRouting(): void {
  const { push } = useServices();
  const router = useRouter();
  // The start route redirects by replacing the top screen, which would be the notification's.
  const isOnStartRoute = usePathname() === '/';
  const [hasLeftStartRoute, setHasLeftStartRoute] = useState(false);
  if (!isOnStartRoute && !hasLeftStartRoute) setHasLeftStartRoute(true);

  useEffect(() => {
    if (!hasLeftStartRoute) return undefined;
    return push?.onOpen((payload) => {
      const result = pushPayloadSchema.safeParse(payload);
      if (result.success) router.push(result.data.path);
    });
  }, [hasLeftStartRoute, push, router]);
}

function usePendingReferral(): void {
  const { t } = useTranslation('account');
  const { functions } = useServices().firebase;
  useEffect(() => {
    const { code } = usePendingReferralStore.getState();
    if (!code.trim()) return;
    usePendingReferralStore.setState({ code: '' });
    callFunction(functions, applyReferralCodeCall, { code }).then(
      () => showToast(t('referral.applied')),
      (error: Error) => showToast(t('referral.notApplied', { reason: error.message })),
    );
  }, [functions, t]);
}

/** Records renewals, and a purchase that was paid for just before the app was closed. */
function usePurchaseSync(): void {
  const { billing, firebase } = useServices();
  useQuery({
    queryKey: [recordPurchaseCall.name, useUserId()],
    queryFn: async () => {
      const purchase = await billing?.status();
      return purchase ? callFunction(firebase.functions, recordPurchaseCall, purchase) : null;
    },
    staleTime: PURCHASE_SYNC_INTERVAL_MS,
  });
}

export function AccountListeners(): null {
  usePushTokenRegistration();
  useNotificationRouting();
  usePendingReferral();
  usePurchaseSync();
  return null;
}
