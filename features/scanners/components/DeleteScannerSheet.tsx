import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { deleteScannerCall } from '@candlewright/core/scanners';

interface DeleteScannerSheetProps {
  scannerId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteScannerSheet({
  scannerId,
  isOpen,
  onClose,
}: DeleteScannerSheetProps): ReactNode {
  const { t } = useTranslation('scanners');
  const router = useRouter();
  const deletion = useCall(deleteScannerCall);

  function finishDeletion(): void {
    onClose();
    showToast(t('delete.done'));
    router.dismissTo('/scanners');
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      requiresNetwork
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ scannerId }, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}
