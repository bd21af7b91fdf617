import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/shared/components';
import type { Basket } from '@candlewright/core/market-data';
import type { LiveScan, ScannerRules } from '@candlewright/core/scanners';

import { describeUniverse } from '../services/universe';

interface ScannerFactsProps {
  rules: ScannerRules;
  baskets: readonly Basket[] | undefined;
  liveScan: LiveScan | undefined;
}

export function ScannerFacts({ rules, baskets, liveScan }: ScannerFactsProps): ReactNode {
  const { t } = useTranslation('scanners');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <StatusPill label={describeUniverse(t, rules.universe, baskets)} />
      <StatusPill label={rules.timeframe} />
      {liveScan?.state === 'live' && (
        <StatusPill
          tone={liveScan.error ? 'loss' : 'brand'}
          label={
            liveScan.error
              ? t('live.failedPill')
              : t('live.pill', { minutes: liveScan.intervalMin })
          }
        />
      )}
      {liveScan?.state === 'expired' && <StatusPill tone="note" label={t('live.expiredPill')} />}
    </View>
  );
}
