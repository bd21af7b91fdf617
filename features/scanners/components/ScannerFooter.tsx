import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, ErrorNotice } from '@/shared/components';
import type { LiveScan, Scanner } from '@candlewright/core/scanners';

import { useRunScan } from '../hooks/useRunScan';

import { GoLiveSheet } from './live/GoLiveSheet';

interface ScannerFooterProps {
  scanner: Scanner;
  liveScan: LiveScan | undefined;
  isScanning: boolean;
}

export function ScannerFooter({ scanner, liveScan, isScanning }: ScannerFooterProps): ReactNode {
  const { t } = useTranslation('scanners');
  const { runScan, isPending, error } = useRunScan(scanner);
  const [isLiveSheetOpen, setIsLiveSheetOpen] = useState(false);
  const intervalMin = liveScan?.state === 'live' ? liveScan.intervalMin : undefined;
  return (
    <>
      {error && <ErrorNotice error={error} onRetry={runScan} />}
      <View>
        <View className="flex-row gap-3">
          <ActionButton
            label={t(intervalMin ? 'live.settings' : 'live.goLive')}
            variant="secondary"
            requiresNetwork
            className="flex-1"
            onPress={() => setIsLiveSheetOpen(true)}
          />
          <ActionButton
            label={t('detail.run')}
            requiresNetwork
            isBusy={isPending || isScanning}
            className="flex-1"
            onPress={runScan}
          />
        </View>
        <GoLiveSheet
          scannerId={scanner.id}
          currentIntervalMin={intervalMin}
          isOpen={isLiveSheetOpen}
          onClose={() => setIsLiveSheetOpen(false)}
        />
      </View>
    </>
  );
}
