import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteView, ScreenFrame } from '@/shared/components';

import { DeleteScannerSheet } from '../components/DeleteScannerSheet';
import { MissingScannerView } from '../components/MissingScannerView';
import { ScannerDetail } from '../components/ScannerDetail';
import { useScanner } from '../hooks/useScanners';

export function ScannerScreen(): ReactNode {
  const { t } = useTranslation('scanners');
  const { id: scannerId } = useLocalSearchParams<{ id: string }>();
  const source = useScanner(scannerId);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <>
      {source.data ? (
        <ScannerDetail
          key={scannerId}
          scanner={source.data}
          onDelete={() => setIsDeleteSheetOpen(true)}
        />
      ) : (
        <ScreenFrame title={t('detail.title')}>
          <RemoteView source={source}>{() => <MissingScannerView />}</RemoteView>
        </ScreenFrame>
      )}
      {/* Stays mounted, because the listener can report the deletion before the call returns. */}
      <DeleteScannerSheet
        scannerId={scannerId}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </>
  );
}
