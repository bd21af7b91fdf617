import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, Panel } from '@/shared/components';

import { useBacktestHistory } from '../hooks/useBacktestHistory';

import { BacktestHistoryRow } from './BacktestHistoryRow';

const COMPARED_RUN_COUNT = 2;

/** Selecting a third run deselects the one that was selected first. */
function toggleSelection(selectedIds: readonly string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id].slice(-COMPARED_RUN_COUNT);
}

/** The user's runs of one strategy, any two of which can be compared. Null without runs. */
export function BacktestHistory({ strategyId }: { strategyId: string }): ReactNode {
  const { t } = useTranslation(['backtests', 'common']);
  const router = useRouter();
  const { backtests, hasMore, loadMore } = useBacktestHistory(strategyId);
  // Null unless the user is choosing runs to compare.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  if (backtests.length === 0) return null;

  const finishedBacktests = backtests.filter(({ status }) => status === 'done');
  const newestIds = finishedBacktests
    .slice(0, COMPARED_RUN_COUNT)
    .map(({ id }) => id)
    .reverse();

  function openComparison([first, second]: string[]): void {
    setSelectedIds(null);
    router.push({ pathname: '/backtests/compare', params: { first, second } });
  }

  return (
    <Panel className="gap-0 py-2">
      <View className="min-h-11 flex-row items-center">
        <AppText role="heading" variant="heading" className="flex-1">
          {t('history.title')}
        </AppText>
        {finishedBacktests.length >= COMPARED_RUN_COUNT && (
          <ActionButton
            variant="text"
            isCompact
            className="-mr-3"
            label={t(selectedIds ? 'common:actions.cancel' : 'history.compare')}
            onPress={() => setSelectedIds(selectedIds ? null : newestIds)}
          />
        )}
      </View>
      {(selectedIds ? finishedBacktests : backtests).map((backtest) => (
        <BacktestHistoryRow
          key={backtest.id}
          backtest={backtest}
          isSelected={selectedIds?.includes(backtest.id)}
          onPress={() =>
            selectedIds
              ? setSelectedIds(toggleSelection(selectedIds, backtest.id))
              : router.push(`/backtests/${backtest.id}`)
          }
        />
      ))}
      {hasMore && (
        <ActionButton
          variant="text"
          isCompact
          requiresNetwork
          label={t('history.showMore')}
          onPress={loadMore}
        />
      )}
      {selectedIds && (
        <ActionButton
          variant="secondary"
          isCompact
          className="my-2"
          label={t('history.compareSelected')}
          disabled={selectedIds.length < COMPARED_RUN_COUNT}
          onPress={() => openComparison(selectedIds)}
        />
      )}
    </Panel>
  );
}
