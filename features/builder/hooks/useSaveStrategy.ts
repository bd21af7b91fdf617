import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { useRouter } from 'expo-router';

import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { CALL_TIMEOUT_MS } from '@/shared/services/call.service';

import { removeDraft } from '../services/drafts.store';
import { type SaveOutcome, type SaveRequest, saveStrategy } from '../services/strategy.service';

export interface StrategySaver {
  mutation: UseMutationResult<SaveOutcome, Error, SaveRequest>;
  /** Opens the strategy once it is saved. A conflict is left in `mutation.data`. */
  save: (request: SaveRequest) => void;
}

export function useSaveStrategy(draftId: string): StrategySaver {
  const router = useRouter();
  const ownerId = useUserId();
  const { firebase, clock } = useServices();
  const mutation = useMutation({
    mutationFn: (request: SaveRequest) =>
      withTimeout(
        () => saveStrategy(firebase.db, request, { ownerId, updatedAt: clock.now() }),
        CALL_TIMEOUT_MS,
      ),
    onSuccess: ({ status }) => {
      if (status === 'saved') removeDraft(draftId);
    },
  });

  function openStrategy({ status }: SaveOutcome, { target }: SaveRequest): void {
    if (status !== 'saved') return;
    const href = { pathname: '/strategies/[id]', params: { id: target.strategyId } };
    // An edit starts from the strategy's screen, which must not be in the stack twice.
    if (target.baseRevision > 0) router.dismissTo(href);
    else router.replace(href);
  }

  // Unlike the mutation's own callback, this one does not run if the user has left the screen.
  return { mutation, save: (request) => mutation.mutate(request, { onSuccess: openStrategy }) };
}
