import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStrategyDeployments } from '@/features/deployments';
import { ConfirmSheet, Notice, showToast } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { deleteStrategyCall, listOpenTrades } from '@candlewright/core/deployments';
import { formatInstrumentId } from '@candlewright/core/format';

function DeploymentsWarning({ strategyId }: { strategyId: string }): ReactNode {
  const { t } = useTranslation('strategies');
  const deployments = useStrategyDeployments(strategyId).data;
  // Until the deployments have loaded, assume that a position may be open.
  if (!deployments) return <Notice kind="warning" message={t('delete.positionsWarning')} />;
  if (deployments.length === 0) return null;

  const openTrades = deployments.flatMap(({ simulation }) => listOpenTrades(simulation));
  const symbols = uniq(openTrades.map(({ instrumentId }) => formatInstrumentId(instrumentId)));
  const sentences = compact([
    openTrades.length > 0 &&
      t('delete.openTrades', { count: openTrades.length, symbols: symbols.join(', ') }),
    t('delete.positionsWarning'),
  ]);
  return (
    <Notice
      kind="warning"
      title={t('delete.deploymentCount', { count: deployments.length })}
      message={sentences.join(' ')}
    />
  );
}

interface DeleteStrategySheetProps {
  strategyId: string;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteStrategySheet({
  strategyId,
  isOpen,
  onClose,
  onDeleted,
}: DeleteStrategySheetProps): ReactNode {
  const { t } = useTranslation('strategies');
  const deletion = useCall(deleteStrategyCall);

  function finishDeletion(): void {
    onClose();
    showToast(t('delete.done'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      requiresNetwork
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ strategyId }, { onSuccess: finishDeletion })}
      onClose={onClose}
    >
      <DeploymentsWarning strategyId={strategyId} />
    </ConfirmSheet>
  );
}
