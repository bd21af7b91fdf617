import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  ActionButton,
  AppIcon,
  AppText,
  ErrorNotice,
  getSignTone,
  Panel,
  type Tone,
} from '@/shared/components';
import {
  type Deployment,
  hasEnded,
  listOpenTrades,
  type SignalHolding,
} from '@candlewright/core/deployments';
import { formatCount, formatRupees } from '@candlewright/core/format';
import { getDayStart } from '@candlewright/core/market';

import { useSignals } from '../hooks/useSignals';

import { CheckStatus } from './CheckStatus';
import { DeploymentActions } from './DeploymentActions';
import { DeploymentPills } from './DeploymentPills';
import { EndWarning } from './EndWarning';
import { SignalRow } from './SignalRow';
import { UnexitedHoldings } from './UnexitedHoldings';

const MAX_CARD_SIGNALS = 3;

function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
  return (
    <View className="min-w-[28%] grow">
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong" tone={tone} isNumeric>
        {value}
      </AppText>
    </View>
  );
}

function TodaySignals({ deploymentId, now }: { deploymentId: string; now: number }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const {
    data: signals,
    error,
    refetch,
  } = useSignals({ deploymentId, since: getDayStart(now), maxCount: MAX_CARD_SIGNALS + 1 });
  if (!signals) return error && <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <View className="border-t border-divider pt-3">
      <AppText variant="label" tone="muted">
        {t(signals.length > 0 ? 'list.today' : 'list.noSignals')}
      </AppText>
      {signals.slice(0, MAX_CARD_SIGNALS).map((signal) => (
        <SignalRow key={signal.id} signal={signal} now={now} />
      ))}
      {signals.length > MAX_CARD_SIGNALS && (
        <ActionButton
          variant="text"
          isCompact
          label={t('list.allSignals')}
          onPress={() => router.push(`/deployments/${deploymentId}?section=signals`)}
        />
      )}
    </View>
  );
}

interface DeploymentCardProps {
  deployment: Deployment;
  holdings: readonly SignalHolding[];
  now: number;
}

export function DeploymentCard({ deployment, holdings, now }: DeploymentCardProps): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const { id, closedTradeCount, netPnl, endedAt } = deployment;
  return (
    <Panel className="mb-4">
      <Pressable
        role="button"
        onPress={() => router.push(`/deployments/${id}`)}
        className="gap-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {deployment.strategyName}
          </AppText>
          <AppIcon name="chevron-right" />
        </View>
        <DeploymentPills deployment={deployment} />
        <View className="flex-row flex-wrap gap-3">
          <Figure
            label={t('figures.netPnl')}
            value={formatRupees(closedTradeCount > 0 ? netPnl : null, { signed: true })}
            tone={getSignTone(netPnl)}
          />
          <Figure
            label={t('figures.open')}
            value={formatCount(listOpenTrades(deployment.simulation).length)}
          />
          <Figure label={t('figures.closed')} value={formatCount(closedTradeCount)} />
        </View>
      </Pressable>
      <CheckStatus deployment={deployment} holdings={holdings} now={now} />
      <EndWarning deployment={deployment} now={now} />
      <UnexitedHoldings deploymentId={id} holdings={holdings} />
      {(endedAt ?? now) >= getDayStart(now) && <TodaySignals deploymentId={id} now={now} />}
      {/* The list recycles cards, and an open sheet must not pass to another deployment. */}
      {!hasEnded(deployment.state) && (
        <DeploymentActions key={id} deployment={deployment} isCompact />
      )}
    </Panel>
  );
}
