import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import { CALL_TIMEOUT_MS } from '../services/call.service';
import { type SaveOutcome, type SaveRequest, saveStrategy } from '../services/strategy.service';

import { useServices } from './useServices';
import { useUserId } from './useUserId';

/** Saves one of the user's strategies. `onSaved` runs even if the component has unmounted. */
export function useStrategyMutation(
  onSaved?: () => void,
): UseMutationResult<SaveOutcome, Error, SaveRequest> {
  const ownerId = useUserId();
  const { firebase, clock } = useServices();
  return useMutation({
    mutationFn: (request: SaveRequest) =>
      withTimeout(
        () => saveStrategy(firebase.db, request, { ownerId, updatedAt: clock.now() }),
        CALL_TIMEOUT_MS,
      ),
    onSuccess: ({ status }) => {
      if (status === 'saved') onSaved?.();
    },
  });
}
