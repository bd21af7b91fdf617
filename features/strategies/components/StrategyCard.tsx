import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Panel } from '@/shared/components';
import type { LatestBacktest } from '@candlewright/core/backtests';
import { describeConditionGroup } from '@candlewright/core/conditions';
import type { Strategy } from '@candlewright/core/strategies';

import { LatestReturnRow } from './LatestReturn';
import { StrategyFacts } from './StrategyFacts';

interface StrategyCardProps {
  strategy: Strategy;
  latestBacktest: LatestBacktest | undefined;
}

export function StrategyCard({ strategy, latestBacktest }: StrategyCardProps): ReactNode {
  const router = useRouter();
  return (
    <Panel className="mb-3" onPress={() => router.push(`/strategies/${strategy.id}`)}>
      <View className="flex-1 gap-1">
        <AppText variant="heading">{strategy.name}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {strategy.idea ?? describeConditionGroup(strategy.entry)}
        </AppText>
      </View>
      <StrategyFacts rules={strategy} />
      {latestBacktest && <LatestReturnRow rules={strategy} backtest={latestBacktest} />}
    </Panel>
  );
}
