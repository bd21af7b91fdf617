import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  AppIcon,
  AppText,
  ChipScroller,
  type IconName,
  MessageView,
  ToggleChip,
} from '@/shared/components';
import type { LatestBacktest } from '@candlewright/core/backtests';
import type { Strategy } from '@candlewright/core/strategies';

import { type CategoryGroup, groupByCategory } from '../services/group-by-category';

import { StrategyCard } from './StrategyCard';

const ICON_BY_CATEGORY_KEY = new Map<string, IconName>([
  ['breakout', 'arrow-expand-up'],
  ['candlesticks', 'chart-waterfall'],
  ['intraday', 'clock-fast'],
  ['momentum', 'speedometer'],
  ['reversal', 'arrow-u-up-right'],
  ['trend', 'trending-up'],
]);

function CategoryHeading({ group }: { group: CategoryGroup }): ReactNode {
  const { t } = useTranslation('strategies');
  return (
    <View className="flex-row items-center gap-2 pb-3 pt-2">
      <AppIcon name={ICON_BY_CATEGORY_KEY.get(group.key) ?? 'shape-outline'} tone="brand" />
      <AppText role="heading" variant="strong" className="flex-1">
        {group.name ?? t('discover.otherCategory')}
      </AppText>
    </View>
  );
}

interface CatalogueListProps {
  strategies: readonly Strategy[];
  latestBacktests: ReadonlyMap<string, LatestBacktest>;
}

export function CatalogueList({ strategies, latestBacktests }: CatalogueListProps): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const [selectedKey, setSelectedKey] = useState<string>();

  if (strategies.length === 0) {
    return (
      <MessageView
        icon="compass-outline"
        title={t('discover.emptyTitle')}
        message={t('discover.emptyMessage')}
      >
        <ActionButton label={t('mine.create')} onPress={() => router.push('/builder')} />
      </MessageView>
    );
  }

  const groups = groupByCategory(strategies);
  const selectedGroup = groups.find(({ key }) => key === selectedKey);
  const visibleGroups = selectedGroup ? [selectedGroup] : groups;
  return (
    <View className="flex-1 gap-1">
      <ChipScroller>
        <ToggleChip
          label={t('discover.allCategories')}
          isSelected={!selectedGroup}
          onPress={() => setSelectedKey(undefined)}
        />
        {groups.map((group) => (
          <ToggleChip
            key={group.key}
            label={group.name ?? t('discover.otherCategory')}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedKey(group === selectedGroup ? undefined : group.key)}
          />
        ))}
      </ChipScroller>
      <FlashList
        // A new key resets the scroll offset when the category changes.
        key={selectedGroup?.key}
        data={visibleGroups.flatMap((group) => [group, ...group.strategies])}
        keyExtractor={(item) => ('id' in item ? item.id : `category/${item.key}`)}
        getItemType={(item) => ('id' in item ? 'strategy' : 'heading')}
        renderItem={({ item }) =>
          'id' in item ? (
            <StrategyCard strategy={item} latestBacktest={latestBacktests.get(item.id)} />
          ) : (
            <CategoryHeading group={item} />
          )
        }
        showsVerticalScrollIndicator={false}
        ListFooterComponent={
          <AppText variant="caption" tone="muted" className="px-4 pb-6 pt-2 text-center">
            {t('discover.disclaimer')}
          </AppText>
        }
      />
    </View>
  );
}
