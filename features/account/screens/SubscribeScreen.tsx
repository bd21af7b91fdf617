import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/auth';
import {
  ActionButton,
  AppText,
  type IconName,
  ListRow,
  Notice,
  Panel,
  ScreenFrame,
} from '@/shared/components';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useServices } from '@/shared/hooks/useServices';
import { formatCount, formatDateTime } from '@candlewright/core/format';
import { PLAN_LIMITS, type PlanLimits } from '@candlewright/core/plans';

import { PurchaseActions } from '../components/PurchaseActions';
import { usePlan } from '../hooks/usePlan';

const BENEFITS: { name: keyof PlanLimits; icon: IconName }[] = [
  { name: 'backtests', icon: 'history' },
  { name: 'scans', icon: 'radar' },
  { name: 'deployments', icon: 'rocket-launch-outline' },
  { name: 'liveScanners', icon: 'bell-ring-outline' },
];

export function SubscribeScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { billing } = useServices();
  const { accessEndsAt } = useUser();
  const isSubscribed = usePlan().plan === 'active';
  const goBack = useGoBack();
  const purchaseActions = billing ? (
    <PurchaseActions billing={billing} />
  ) : (
    <Notice message={t('subscribe.noBilling')} />
  );
  return (
    <ScreenFrame
      title={t('subscribe.title')}
      footer={
        isSubscribed ? (
          <ActionButton label={t('common:actions.done')} onPress={goBack} />
        ) : (
          purchaseActions
        )
      }
    >
      {isSubscribed && (
        <Notice
          kind="success"
          title={t('subscribe.done')}
          message={t('plan.until', { date: formatDateTime(accessEndsAt) })}
        />
      )}
      <AppText role="heading" variant="title">
        {t('subscribe.headline')}
      </AppText>
      <Panel className="gap-1 py-2">
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`subscribe.${name}`, { limit: formatCount(PLAN_LIMITS.active[name]) })}
            subtitle={t('subscribe.trialLimit', { limit: PLAN_LIMITS.trial[name] })}
          />
        ))}
      </Panel>
      <AppText variant="caption" tone="muted">
        {t('subscribe.storeTerms')}
      </AppText>
    </ScreenFrame>
  );
}
