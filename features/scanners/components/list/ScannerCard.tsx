import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Panel } from '@/shared/components';
import { describeConditionGroup } from '@candlewright/core/conditions';
import type { Basket } from '@candlewright/core/market-data';
import { getScannerPath, type LiveScan, type Scanner } from '@candlewright/core/scanners';

import { LastChange } from '../live/LastChange';
import { ScannerFacts } from '../ScannerFacts';

interface ScannerCardProps {
  scanner: Scanner;
  baskets: readonly Basket[] | undefined;
  liveScan: LiveScan | undefined;
}

export function ScannerCard({ scanner, baskets, liveScan }: ScannerCardProps): ReactNode {
  const router = useRouter();
  return (
    <Panel className="mb-3" onPress={() => router.push(getScannerPath(scanner.id))}>
      <View className="gap-1">
        <AppText variant="heading">{scanner.name}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {scanner.description ?? describeConditionGroup(scanner.conditions)}
        </AppText>
      </View>
      <ScannerFacts rules={scanner} baskets={baskets} liveScan={liveScan} />
      {liveScan?.state === 'live' && <LastChange change={liveScan.lastChange} />}
    </Panel>
  );
}
