import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ErrorNotice, showToast } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { useStrategyMutation } from '@/shared/hooks/useStrategyMutation';
import { createNewTarget } from '@/shared/services/strategy.service';
import type { StrategyDraft } from '@candlewright/core/strategies';

/** Saves at most one strategy however often it is retried, so give each `strategy` its own key. */
export function SaveCopyButton({ strategy }: { strategy: StrategyDraft }): ReactNode {
  const { t } = useTranslation('luck');
  const router = useRouter();
  const { db } = useServices().firebase;
  const [target] = useState(() => createNewTarget(db));
  const { mutate, isPending, isSuccess, error } = useStrategyMutation(() =>
    showToast(t('sensitivity.saved')),
  );

  if (isSuccess) {
    return (
      <ActionButton
        label={t('sensitivity.openCopy')}
        onPress={() => router.push(`/strategies/${target.strategyId}`)}
      />
    );
  }
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <ActionButton
        variant="secondary"
        icon="content-copy"
        label={t('sensitivity.save')}
        requiresNetwork
        isBusy={isPending}
        onPress={() => mutate({ strategy, target })}
      />
    </>
  );
}
