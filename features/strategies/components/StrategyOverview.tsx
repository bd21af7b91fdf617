import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BacktestHistory, useLatestReturns } from '@/features/backtests';
import { RulesSummary } from '@/features/conditions';
import { ActionButton, AppText, Notice, Panel } from '@/shared/components';
import { holdsStockShortOvernight, type Strategy } from '@candlewright/core/strategies';

import { LatestReturnPanel } from './LatestReturn';
import { StrategyDeployments } from './StrategyDeployments';
import { StrategyFacts } from './StrategyFacts';
import { StrategyInstruments } from './StrategyInstruments';

interface StrategyOverviewProps {
  strategy: Strategy;
  onCopy: () => void;
}

export function StrategyOverview({ strategy, onCopy }: StrategyOverviewProps): ReactNode {
  const { t } = useTranslation('strategies');
  const latestBacktest = useLatestReturns().get(strategy.id);
  return (
    <>
      <View className="gap-3">
        <AppText role="heading" variant="title">
          {strategy.name}
        </AppText>
        <StrategyFacts rules={strategy} />
        {strategy.idea ? <AppText tone="muted">{strategy.idea}</AppText> : null}
      </View>
      {latestBacktest && <LatestReturnPanel rules={strategy} backtest={latestBacktest} />}
      <StrategyDeployments strategy={strategy} />
      <Panel title={t('detail.rules')}>
        <RulesSummary rules={strategy} />
        {holdsStockShortOvernight(strategy) && <Notice message={t('detail.overnightShort')} />}
        {strategy.isCatalogue && (
          <ActionButton
            label={t('detail.copyAndEdit')}
            variant="secondary"
            isCompact
            onPress={onCopy}
          />
        )}
      </Panel>
      {strategy.failsWhen ? (
        <Panel title={t('detail.failsWhen')} className="gap-1.5">
          <AppText tone="muted">{strategy.failsWhen}</AppText>
        </Panel>
      ) : null}
      <StrategyInstruments rules={strategy} />
      <BacktestHistory strategyId={strategy.id} />
    </>
  );
}
