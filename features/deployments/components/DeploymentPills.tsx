import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, StatusPill, type Tone } from '@/shared/components';
import type { Deployment, DeploymentMode, DeploymentState } from '@candlewright/core/deployments';

const TONE_BY_STATE: Record<DeploymentState, Tone> = {
  active: 'gain',
  waiting: 'content',
  paused: 'brand',
  stopped: 'muted',
  expired: 'muted',
};

export function ModePill({ mode }: { mode: DeploymentMode }): ReactNode {
  const { t } = useTranslation('deployments');
  return <StatusPill label={t(`modes.${mode}`)} tone={mode === 'live' ? 'brand' : 'note'} />;
}

export function DeploymentStatePill({ state }: { state: DeploymentState }): ReactNode {
  const { t } = useTranslation('deployments');
  return <StatusPill label={t(`states.${state}`)} tone={TONE_BY_STATE[state]} />;
}

export function DeploymentPills({
  deployment: { mode, state, rules },
}: {
  deployment: Deployment;
}): ReactNode {
  const { t } = useTranslation('deployments');
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <ModePill mode={mode} />
      <DeploymentStatePill state={state} />
      <AppText variant="caption" tone="muted">
        {t('scope', { timeframe: rules.timeframe, count: rules.instruments.length })}
      </AppText>
    </View>
  );
}
