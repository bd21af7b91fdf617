import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton, MessageView } from '@/shared/components';
import type { LatestBacktest } from '@candlewright/core/backtests';
import type { Strategy } from '@candlewright/core/strategies';

import { StrategyCard } from './StrategyCard';

interface OwnStrategyListProps {
  strategies: readonly Strategy[];
  latestBacktests: ReadonlyMap<string, LatestBacktest>;
  onBrowse: () => void;
}

export function OwnStrategyList({
  strategies,
  latestBacktests,
  onBrowse,
}: OwnStrategyListProps): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();

  if (strategies.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <MessageView
          icon="layers-outline"
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
        >
          <ActionButton label={t('mine.create')} onPress={() => router.push('/builder')} />
          <ActionButton label={t('mine.browse')} variant="secondary" onPress={onBrowse} />
        </MessageView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={orderBy(strategies, ['updatedAt'], ['desc'])}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <StrategyCard strategy={item} latestBacktest={latestBacktests.get(item.id)} />
      )}
      // By default, a newly saved strategy would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}
