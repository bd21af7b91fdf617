import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { DEFAULT_VALIDITY_DAYS, extendDeploymentCall } from '@candlewright/core/deployments';
import { formatDateTime } from '@candlewright/core/format';
import { DAY_MS } from '@candlewright/core/market';

import { DayCountBar } from './DayCountBar';

interface ExtendSheetProps {
  deploymentId: string;
  /** As it was when the sheet opened, so that a retry asks for the same time. */
  currentValidUntil: number;
  isOpen: boolean;
  onClose: () => void;
}

export function ExtendSheet({
  deploymentId,
  currentValidUntil,
  isOpen,
  onClose,
}: ExtendSheetProps): ReactNode {
  const { t } = useTranslation('deployments');
  const [dayCount, setDayCount] = useState(DEFAULT_VALIDITY_DAYS);
  const extend = useCall(extendDeploymentCall);
  const validUntil = currentValidUntil + dayCount * DAY_MS;
  const time = formatDateTime(validUntil);

  function handleExtended(): void {
    onClose();
    showToast(t('actions.extended', { time }));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('actions.extendTitle')}
      message={t('actions.extendMessage', { time })}
      confirmLabel={t('actions.extendConfirm')}
      requiresNetwork
      isBusy={extend.isPending}
      error={extend.error}
      onConfirm={() => extend.mutate({ deploymentId, validUntil }, { onSuccess: handleExtended })}
      onClose={onClose}
    >
      <DayCountBar label={t('actions.extendBy')} value={dayCount} onChange={setDayCount} />
    </ConfirmSheet>
  );
}
