import { useRecyclingState } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionValues } from '@/features/conditions';
import { DayChange } from '@/features/instruments';
import { ActionButton, AppText, Panel } from '@/shared/components';
import { formatInstrumentId, formatPrice } from '@candlewright/core/format';
import { sideSchema } from '@candlewright/core/market';
import { type ScanMatch, type ScannerRules, unpackSnapshots } from '@candlewright/core/scanners';

/** With more conditions than this, the values start collapsed. */
const MAX_INLINE_CONDITIONS = 2;

interface MatchCardProps {
  match: ScanMatch;
  companyName: string | undefined;
  rules: ScannerRules;
}

export function MatchCard({
  match,
  companyName,
  rules: { conditions, timeframe },
}: MatchCardProps): ReactNode {
  const { t } = useTranslation(['scanners', 'common']);
  const router = useRouter();
  const { instrumentId } = match;
  const symbol = formatInstrumentId(instrumentId);
  const isCollapsible = match.outcomes.length > MAX_INLINE_CONDITIONS;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [instrumentId]);

  return (
    <Panel className="mb-3" testID="scan-match">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {symbol}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {companyName}
          </AppText>
        </View>
        <View className="items-end">
          <AppText variant="heading" isNumeric>
            {formatPrice(match.lastPrice, match.tickSize)}
          </AppText>
          <DayChange quote={match} />
        </View>
      </View>
      {isCollapsible && (
        <ActionButton
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'match.hideValues' : 'match.showValues')}
          className="-my-2 -ml-3 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !isCollapsible) && (
        <ConditionValues group={conditions} snapshots={unpackSnapshots(match)} />
      )}
      <View className="flex-row gap-2">
        {sideSchema.options.map((side) => (
          <ActionButton
            key={side}
            variant="secondary"
            isCompact
            requiresNetwork
            className="grow"
            label={t(`common:side.${side}`)}
            accessibilityLabel={t(`match.${side}`, { symbol })}
            onPress={() =>
              router.push({ pathname: '/order-ticket', params: { instrument: instrumentId, side } })
            }
          />
        ))}
        <ActionButton
          variant="secondary"
          isCompact
          className="grow"
          label={t('common:tabs.technicals')}
          accessibilityLabel={t('match.technicals', { symbol })}
          onPress={() =>
            router.push({
              pathname: '/instrument',
              params: { instrument: instrumentId, timeframe },
            })
          }
        />
      </View>
    </Panel>
  );
}
