import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useStrategyMutation } from '@/shared/hooks/useStrategyMutation';
import type { SaveOutcome, SaveRequest } from '@/shared/services/strategy.service';

import { removeDraft } from '../services/drafts.store';

export interface StrategySaver {
  mutation: UseMutationResult<SaveOutcome, Error, SaveRequest>;
  /** Opens the strategy once it is saved. A conflict is left in `mutation.data`. */
  save: (request: SaveRequest) => void;
}

export function useSaveStrategy(draftId: string): StrategySaver {
  const router = useRouter();
  const mutation = useStrategyMutation(() => removeDraft(draftId));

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
