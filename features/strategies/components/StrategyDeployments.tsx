import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeploymentStatePill, useStrategyDeployments } from '@/features/deployments';
import { ListRow, Panel } from '@/shared/components';
import { formatDate } from '@candlewright/core/format';
import type { Strategy } from '@candlewright/core/strategies';

import { haveSameRules } from '../services/have-same-rules';

/** Links to the strategy's deployments that have not ended. Renders nothing if there are none. */
export function StrategyDeployments({ strategy }: { strategy: Strategy }): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const deployments = useStrategyDeployments(strategy.id).data ?? [];
  if (deployments.length === 0) return null;
  return (
    <Panel className="gap-0 py-2">
      {deployments.map(({ id, mode, state, rules, startedAt }) => (
        <ListRow
          key={id}
          title={t(`deployments.mode.${mode}`)}
          subtitle={
            haveSameRules(strategy, rules)
              ? t('deployments.since', { date: formatDate(startedAt) })
              : t('deployments.earlierRules')
          }
          trailing={<DeploymentStatePill state={state} />}
          onPress={() => router.push(`/deployments/${id}`)}
        />
      ))}
    </Panel>
  );
}
