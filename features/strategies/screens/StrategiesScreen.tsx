import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestReturns } from '@/features/backtests';
import { ChoiceBar, IconAction, RemoteView, ScreenFrame } from '@/shared/components';

import { CatalogueList } from '../components/CatalogueList';
import { OwnStrategyList } from '../components/OwnStrategyList';
import { useCatalogueStrategies, useOwnStrategies } from '../hooks/useStrategies';
import { SEGMENTS, selectSegment, useSegmentStore } from '../stores/segment.store';

export function StrategiesScreen(): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const segment = useSegmentStore((state) => state.segment);
  // Both lists load whichever segment is shown, so that both are persisted for offline use.
  const catalogueSource = useCatalogueStrategies();
  const ownSource = useOwnStrategies();
  const latestBacktests = useLatestReturns();
  function createStrategy(): void {
    // Going back from the saved strategy then shows it in the list.
    selectSegment('mine');
    router.push('/builder');
  }

  return (
    <ScreenFrame
      title={t('title')}
      headerKind="tab"
      headerActions={
        <IconAction icon="plus" tone="brand" label={t('create')} onPress={createStrategy} />
      }
      isScrollable={false}
    >
      <ChoiceBar
        label={t('segments.label')}
        choices={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
      {segment === 'discover' ? (
        <RemoteView source={catalogueSource}>
          {(strategies) => (
            <CatalogueList strategies={strategies} latestBacktests={latestBacktests} />
          )}
        </RemoteView>
      ) : (
        <RemoteView source={ownSource}>
          {(strategies) => (
            <OwnStrategyList
              strategies={strategies}
              latestBacktests={latestBacktests}
              onBrowse={() => selectSegment('discover')}
            />
          )}
        </RemoteView>
      )}
    </ScreenFrame>
  );
}
