import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBaskets } from '@/features/instruments';
import type { Scanner } from '@candlewright/core/scanners';

import { useLiveScans } from '../../hooks/useLiveScans';

import { ScannerCard } from './ScannerCard';

interface ScannerListProps {
  scanners: readonly Scanner[];
  emptyView: ReactNode;
}

export function ScannerList({ scanners, emptyView }: ScannerListProps): ReactNode {
  const { data: baskets } = useBaskets();
  const liveScans = useLiveScans();
  if (scanners.length === 0)
    return <ScrollView contentContainerClassName="grow">{emptyView}</ScrollView>;

  const [liveScanners, otherScanners] = partition(
    scanners,
    ({ id }) => liveScans.get(id)?.state === 'live',
  );
  return (
    <FlashList
      data={[...liveScanners, ...otherScanners]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ScannerCard scanner={item} baskets={baskets} liveScan={liveScans.get(item.id)} />
      )}
      // By default, a newly saved scanner would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}
