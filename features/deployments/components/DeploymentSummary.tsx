import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/auth';
import { getSignTone, HeadlineFigure, Panel, ValueRow } from '@/shared/components';
import { type Deployment, hasEnded } from '@candlewright/core/deployments';
import { formatDate, formatDateTime, formatRupees } from '@candlewright/core/format';

import { useSignalHoldings } from '../hooks/useSignalHoldings';

import { CheckStatus } from './CheckStatus';
import { DeploymentPills } from './DeploymentPills';
import { EndWarning } from './EndWarning';
import { UnexitedHoldings } from './UnexitedHoldings';

export function DeploymentSummary({
  deployment,
  now,
}: {
  deployment: Deployment;
  now: number;
}): ReactNode {
  const { t } = useTranslation('deployments');
  const { data: holdings = [] } = useSignalHoldings();
  const { accessEndsAt } = useUser();
  const { netPnl, closedTradeCount } = deployment;
  return (
    <>
      <UnexitedHoldings deploymentId={deployment.id} holdings={holdings} />
      <Panel>
        <DeploymentPills deployment={deployment} />
        <HeadlineFigure
          label={t('detail.netPnl', { count: closedTradeCount })}
          value={formatRupees(netPnl, { signed: true })}
          tone={getSignTone(netPnl)}
          explanation={t('detail.netPnlNote')}
        />
        <ValueRow
          label={t('detail.capital')}
          value={formatRupees(deployment.capital, { decimals: 0 })}
        />
        {!hasEnded(deployment.state) && (
          <ValueRow label={t('detail.validUntil')} value={formatDateTime(deployment.validUntil)} />
        )}
        {!hasEnded(deployment.state) && accessEndsAt < deployment.validUntil && (
          <ValueRow label={t('detail.planEnds')} value={formatDate(accessEndsAt)} />
        )}
        <CheckStatus deployment={deployment} holdings={holdings} now={now} />
        <EndWarning deployment={deployment} now={now} />
      </Panel>
    </>
  );
}
