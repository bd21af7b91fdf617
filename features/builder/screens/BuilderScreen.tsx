import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessageView, RemoteView, ScreenFrame } from '@/shared/components';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { createEditTarget, createNewTarget } from '@/shared/services/strategy.service';
import { COLLECTIONS } from '@candlewright/core/storage';
import {
  MAX_STRATEGY_NAME_LENGTH,
  type Strategy,
  strategySchema,
} from '@candlewright/core/strategies';

import { StrategyForm } from '../components/StrategyForm';
import type { FormSession } from '../hooks/useStrategyForm';
import {
  type BuilderDraft,
  findDraft,
  removeDraft,
  useDraftsStore,
} from '../services/drafts.store';
import { createFormValues, NEW_STRATEGY_VALUES } from '../services/form-values';

type BuilderParams = Partial<Record<'strategyId' | 'copyOf' | 'draftId', string>>;

function getDraftId({ draftId, strategyId, copyOf }: BuilderParams): string {
  if (strategyId) return `edit-${strategyId}`;
  if (copyOf) return `copy-${copyOf}`;
  return draftId ?? 'new';
}

/** Opens the stored draft, or else starts one. Later changes to the source do not reach the form. */
function DraftLoader({
  params,
  onDiscard,
}: {
  params: BuilderParams;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation('builder');
  const router = useRouter();
  const userId = useUserId();
  const { db } = useServices().firebase;
  const draftId = getDraftId(params);
  const sourceId = params.strategyId || params.copyOf;
  const source = useLiveDocument(COLLECTIONS.strategies, sourceId, strategySchema, {
    enabled: Boolean(sourceId),
    persist: true,
  });

  function createDraftFrom(strategy: Strategy): BuilderDraft {
    const values = createFormValues(strategy);
    // A ready-made strategy is always copied.
    if (params.strategyId && strategy.ownerId === userId)
      return { values, target: createEditTarget(strategy) };
    const suffix = t('name.copySuffix');
    const name = values.name.slice(0, MAX_STRATEGY_NAME_LENGTH - suffix.length) + suffix;
    return { values: { ...values, name }, target: createNewTarget(db) };
  }

  const [session, setSession] = useState((): FormSession | undefined => {
    const storedDraft = findDraft(draftId);
    if (storedDraft) return { ...storedDraft, draftId, isRestored: true };
    if (sourceId) return undefined;
    return { values: NEW_STRATEGY_VALUES, target: createNewTarget(db), draftId, isRestored: false };
  });
  if (!session && source.data)
    setSession({ ...createDraftFrom(source.data), draftId, isRestored: false });

  if (session) return <StrategyForm session={session} onDiscard={onDiscard} />;
  return (
    <ScreenFrame title={t(params.strategyId ? 'title.edit' : 'title.new')}>
      <RemoteView source={source}>
        {() => (
          <MessageView
            icon="file-question-outline"
            title={t('missing.title')}
            message={t('missing.message')}
          >
            <ActionButton label={t('missing.action')} onPress={() => router.replace('/builder')} />
          </MessageView>
        )}
      </RemoteView>
    </ScreenFrame>
  );
}

export function BuilderScreen(): ReactNode {
  const params = useLocalSearchParams<BuilderParams>();
  const goBack = useGoBack();
  const isHydrated = useDraftsStore((state) => state.isHydrated);
  const [discardCount, setDiscardCount] = useState(0);
  const draftId = getDraftId(params);

  function discardDraft(): void {
    removeDraft(draftId);
    // A draft that was opened by its id has no starting point to return to.
    if (params.draftId) goBack();
    else setDiscardCount(discardCount + 1);
  }

  return (
    isHydrated && (
      <DraftLoader key={`${draftId}:${discardCount}`} params={params} onDiscard={discardDraft} />
    )
  );
}
