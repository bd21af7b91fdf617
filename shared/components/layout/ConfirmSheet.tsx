import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../display/AppText';
import { ErrorNotice } from '../feedback/ErrorNotice';

import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  requiresNetwork?: boolean;
  /** The failure of the confirmed action. */
  error?: Error | null;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  requiresNetwork,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        requiresNetwork={requiresNetwork}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <AppText tone="muted">{message}</AppText>
      {children}
      {error && <ErrorNotice error={error} />}
    </BottomSheet>
  );
}
