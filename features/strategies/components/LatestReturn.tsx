import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText, getSignTone, Panel, type Tone } from '@/shared/components';
import type { LatestBacktest } from '@candlewright/core/backtests';
import { formatCount, formatDate, formatPercent } from '@candlewright/core/format';
import type { StrategyRules } from '@candlewright/core/strategies';

import { haveSameRules } from '../services/have-same-rules';

interface LatestReturnProps {
  /** The strategy's current rules. */
  rules: StrategyRules;
  backtest: LatestBacktest;
}

interface ReturnDisplay {
  text: string;
  tone: Tone;
  isOutdated: boolean;
}

function useReturnDisplay({ rules, backtest }: LatestReturnProps): ReturnDisplay {
  const { t } = useTranslation('strategies');
  const { netReturnPct, tradeCount } = backtest;
  const isOutdated = !haveSameRules(rules, backtest.rules);
  if (tradeCount === 0) return { text: t('lastBacktest.noTrades'), tone: 'muted', isOutdated };
  return {
    text: formatPercent(netReturnPct, { signed: true }),
    tone: isOutdated ? 'muted' : getSignTone(netReturnPct),
    isOutdated,
  };
}

export function LatestReturnRow(props: LatestReturnProps): ReactNode {
  const { t } = useTranslation('strategies');
  const { text, tone, isOutdated } = useReturnDisplay(props);
  return (
    <View className="flex-row items-center gap-3 border-t border-divider pt-3">
      <AppText variant="caption" tone={isOutdated ? 'brand' : 'muted'} className="flex-1">
        {t(isOutdated ? 'lastBacktest.earlierRules' : 'lastBacktest.label')}
      </AppText>
      <AppText variant="heading" tone={tone} isNumeric>
        {text}
      </AppText>
    </View>
  );
}

export function LatestReturnPanel(props: LatestReturnProps): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const { text, tone, isOutdated } = useReturnDisplay(props);
  const { backtestId, tradeCount, createdAt } = props.backtest;
  return (
    <Panel onPress={() => router.push(`/backtests/${backtestId}`)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="label" tone="muted">
            {t('lastBacktest.netReturn')}
          </AppText>
          <AppText variant="title" tone={tone} isNumeric>
            {text}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('lastBacktest.detail', {
              count: tradeCount,
              formattedCount: formatCount(tradeCount),
              date: formatDate(createdAt),
            })}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </View>
      {isOutdated && (
        <AppText variant="caption" tone="brand">
          {t('lastBacktest.rulesChanged')}
        </AppText>
      )}
    </Panel>
  );
}
