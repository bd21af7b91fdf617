import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenBuilderWith } from '@/features/builder';
import { useBaskets, useInstruments } from '@/features/instruments';
import { ActionButton, BottomSheet, RemoteView } from '@/shared/components';
import type { InstrumentId } from '@candlewright/core/market';
import { listMatchedIds, type Scanner, type ScanResult } from '@candlewright/core/scanners';
import { MAX_STRATEGY_INSTRUMENTS } from '@candlewright/core/strategies';

import { listUniverseIds } from '../services/universe';

import { StockShortlist } from './StockShortlist';

export function ConvertAction({
  scanner,
  result,
}: {
  scanner: Scanner;
  result: ScanResult | undefined;
}): ReactNode {
  const { t } = useTranslation('scanners');
  const openBuilder = useOpenBuilderWith();
  const { data: baskets } = useBaskets();
  const instrumentsSource = useInstruments();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const universeIds = listUniverseIds(scanner.universe, baskets);

  function convertScanner(instruments: InstrumentId[]): void {
    setIsSheetOpen(false);
    openBuilder({
      name: scanner.name,
      entry: scanner.conditions,
      timeframe: scanner.timeframe,
      instruments,
    });
  }

  return (
    <View>
      <ActionButton
        variant="secondary"
        isCompact
        icon="layers-outline"
        label={t('convert.action')}
        disabled={!baskets}
        onPress={() =>
          universeIds.length > MAX_STRATEGY_INSTRUMENTS
            ? setIsSheetOpen(true)
            : convertScanner(universeIds)
        }
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('convert.title')}
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <RemoteView source={instrumentsSource}>
          {() => (
            <StockShortlist
              candidates={universeIds.flatMap((id) => instrumentsSource.byId.get(id) ?? [])}
              matchedIds={result ? listMatchedIds(result) : []}
              onSubmit={convertScanner}
            />
          )}
        </RemoteView>
      </BottomSheet>
    </View>
  );
}
