import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { parseConsentReply } from '../services/consent.service';

/** The deep link's target. It passes the reply to Broker Link, or on a cold start opens it. */
export function BrokerCallbackScreen(): ReactNode {
  const router = useRouter();
  const { state, code } = parseConsentReply(useLocalSearchParams());
  useFocusEffect(
    useCallback(() => {
      router.dismissTo({ pathname: '/link-broker', params: { state, code } });
    }, [router, state, code]),
  );
  return null;
}
