import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/features/auth';
import {
  ActionButton,
  AppText,
  Panel,
  ProgressMeter,
  StatusPill,
  ValueRow,
} from '@/shared/components';
import { formatCount, formatDateTime } from '@candlewright/core/format';
import { PLAN_LIMITS, type PlanLimits } from '@candlewright/core/plans';

import { usePlan } from '../hooks/usePlan';
import { useUsageCounts } from '../hooks/useUsageCounts';

function UsageMeters({ limits }: { limits: PlanLimits }): ReactNode {
  const { t } = useTranslation('account');
  const counts = useUsageCounts();
  return (['backtests', 'scans', 'deployments'] as const).map((name) => (
    <View key={name} className="gap-1.5">
      <ValueRow
        label={t(`usage.${name}`)}
        value={t('usage.count', {
          used: formatCount(counts[name] ?? null),
          limit: formatCount(limits[name]),
        })}
      />
      <ProgressMeter label={t(`usage.${name}`)} value={counts[name] ?? 0} max={limits[name]} />
    </View>
  ));
}

export function PlanPanel(): ReactNode {
  const { t } = useTranslation('account');
  const router = useRouter();
  const { accessEndsAt } = useUser();
  const { plan, daysLeft } = usePlan();
  return (
    <Panel className="gap-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText role="heading" variant="title">
            {t(`plan.${plan}`)}
          </AppText>
          {plan === 'trial' && (
            <StatusPill tone="brand" label={t('plan.daysLeft', { count: daysLeft })} />
          )}
        </View>
        <AppText variant="caption" tone="muted">
          {plan === 'expired'
            ? t('plan.expiredDetail')
            : t('plan.until', { date: formatDateTime(accessEndsAt) })}
        </AppText>
      </View>
      {plan !== 'expired' && <UsageMeters limits={PLAN_LIMITS[plan]} />}
      {plan !== 'active' && (
        <ActionButton label={t('subscribe.title')} onPress={() => router.push('/subscribe')} />
      )}
    </Panel>
  );
}
