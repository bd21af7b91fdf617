import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStrategyDeployments } from '@/features/deployments';
import { ListRow, Panel, StatusPill } from '@/shared/components';
import { formatDate } from '@candlewright/core/format';

/** Links to the strategy's deployments that have not ended. Renders nothing if there are none. */
export function StrategyDeployments({ strategyId }: { strategyId: string }): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const deployments = useStrategyDeployments(strategyId).data ?? [];
  if (deployments.length === 0) return null;
  return (
    <Panel className="gap-0 py-2">
      {deployments.map(({ id, mode, state, startedAt }) => (
        <ListRow
          key={id}
          title={t(`deployments.mode.${mode}`)}
          subtitle={t('deployments.since', { date: formatDate(startedAt) })}
          trailing={
            <StatusPill
              label={t(`deployments.state.${state}`)}
              tone={state === 'active' ? 'gain' : 'muted'}
            />
          }
          onPress={() => router.push(`/deployments/${id}`)}
        />
      ))}
    </Panel>
  );
}
