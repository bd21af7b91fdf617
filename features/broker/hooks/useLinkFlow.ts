import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useCall } from '@/shared/hooks/useCall';
import { useServices } from '@/shared/hooks/useServices';
import { brokerCallbackCall } from '@candlewright/core/broker-links';
import type { BrokerId } from '@candlewright/core/market';

import { parseConsentReply, requestConsent } from '../services/consent.service';

interface LinkFlow {
  startLinking: (broker: BrokerId) => void;
  /** Repeats the step that failed with `error`. */
  retryStep: () => void;
  /** The broker whose consent page is opening or open. */
  pendingBroker: BrokerId | null;
  isCompleting: boolean;
  isDeclined: boolean;
  error: Error | null;
}

/**
 * The broker's reply always arrives as this screen's route params, whether the browser session
 * returned it or a deep link did, so there is one way to complete a link.
 */
export function useLinkFlow(onLinked: (broker: BrokerId) => void): LinkFlow {
  const router = useRouter();
  const queryClient = useQueryClient();
  const { functions } = useServices().firebase;
  const { state, code } = parseConsentReply(useLocalSearchParams());
  const consent = useMutation({
    mutationFn: (broker: BrokerId) => requestConsent(functions, broker),
  });
  const completion = useCall(brokerCallbackCall);

  function startLinking(broker: BrokerId): void {
    completion.reset();
    router.setParams({ state: undefined, code: undefined });
    consent.mutate(broker, { onSuccess: (reply) => reply && router.setParams(reply) });
  }

  function completeLink(): void {
    completion.mutate(
      { state, code },
      {
        onSuccess: ({ broker }) => {
          // Instruments, prices and funds now come from this broker.
          void queryClient.invalidateQueries();
          onLinked(broker);
        },
      },
    );
  }

  const handleReply = useEffectEvent(completeLink);
  useEffect(() => {
    if (state && code) handleReply();
  }, [state, code]);

  return {
    startLinking,
    retryStep: consent.isError ? () => startLinking(consent.variables) : completeLink,
    pendingBroker: consent.isPending ? consent.variables : null,
    isCompleting: completion.isPending || completion.isSuccess,
    isDeclined: state !== '' && code === '',
    error: consent.error ?? completion.error,
  };
}
