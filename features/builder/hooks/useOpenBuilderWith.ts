import { useRouter } from 'expo-router';

import { useServices } from '@/shared/hooks/useServices';
import { createNewTarget } from '@/shared/services/strategy.service';
import { createGroupDraft, hasAlternatives } from '@candlewright/core/conditions';
import type { StrategyDraft } from '@candlewright/core/strategies';

import { findDraftId, storeDraft } from '../services/drafts.store';
import { type FormValues, NEW_STRATEGY_VALUES } from '../services/form-values';

type Prefill = Pick<StrategyDraft, 'name' | 'entry' | 'timeframe' | 'instruments'>;

/** Opens the Builder on a draft of its own, filled in from `prefill`. */
export function useOpenBuilderWith(): (prefill: Prefill) => void {
  const router = useRouter();
  const { db } = useServices().firebase;
  return ({ name, entry, timeframe, instruments }) => {
    const mode = timeframe === '1D' && !hasAlternatives(entry) ? 'basic' : 'advanced';
    const values: FormValues = {
      ...NEW_STRATEGY_VALUES,
      name,
      mode,
      timeframe,
      instruments,
      entry: createGroupDraft(entry),
    };
    const target = createNewTarget(db);
    const draftId = findDraftId(values) ?? target.strategyId;
    storeDraft(draftId, { values, target });
    router.push({ pathname: '/builder', params: { draftId } });
  };
}
