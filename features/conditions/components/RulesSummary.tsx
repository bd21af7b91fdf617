import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { TIMEFRAME_ADJECTIVES } from '@candlewright/core/conditions';
import { describeStrategySettings, type StrategyRules } from '@candlewright/core/strategies';

import { ConditionSummary } from './ConditionSummary';

const EXIT_LEVELS = ['stopLossPct', 'targetPct', 'trailingSlPct'] as const;

/** Shows every rule of a strategy except its instruments. */
export function RulesSummary({ rules }: { rules: StrategyRules }): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View className="gap-4">
      <View className="gap-1.5">
        <AppText variant="label" tone="muted">
          {t(`rules.entry.${rules.side}`, { chart: TIMEFRAME_ADJECTIVES[rules.timeframe] })}
        </AppText>
        <ConditionSummary group={rules.entry} />
      </View>
      <View className="flex-row gap-2">
        {EXIT_LEVELS.filter((level) => rules[level] !== undefined).map((level) => (
          <View
            key={level}
            accessible
            className="flex-1 justify-between rounded-control bg-field px-2.5 py-2"
          >
            <AppText variant="caption" tone="muted">
              {t(`rules.${level}`)}
            </AppText>
            <AppText variant="heading" isNumeric>{`${rules[level]}%`}</AppText>
          </View>
        ))}
      </View>
      {rules.exit && (
        <View className="gap-1.5">
          <AppText variant="label" tone="muted">
            {t('rules.exit')}
          </AppText>
          <ConditionSummary group={rules.exit} />
        </View>
      )}
      <AppText variant="caption" tone="muted">
        {describeStrategySettings(rules).join(' ')}
      </AppText>
    </View>
  );
}
