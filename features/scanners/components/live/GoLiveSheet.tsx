import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  AppText,
  BottomSheet,
  ChoiceBar,
  ErrorNotice,
  FieldFrame,
} from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import {
  LIVE_INTERVALS_MIN,
  type LiveInterval,
  startLiveScanCall,
  stopLiveScanCall,
} from '@candlewright/core/scanners';

const DEFAULT_INTERVAL_MIN = 15;

interface GoLiveSheetProps {
  scannerId: string;
  /** Absent if the scanner is not live. */
  currentIntervalMin: LiveInterval | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function GoLiveSheet({
  scannerId,
  currentIntervalMin,
  isOpen,
  onClose,
}: GoLiveSheetProps): ReactNode {
  const { t } = useTranslation('scanners');
  const start = useCall(startLiveScanCall);
  const stop = useCall(stopLiveScanCall);
  const [chosenIntervalMin, setChosenIntervalMin] = useState<LiveInterval>();
  const intervalMin = chosenIntervalMin ?? currentIntervalMin ?? DEFAULT_INTERVAL_MIN;
  const isLive = currentIntervalMin !== undefined;
  const error = stop.error ?? start.error;

  function closeSheet(): void {
    start.reset();
    stop.reset();
    setChosenIntervalMin(undefined);
    onClose();
  }

  const footer = (
    <>
      <ActionButton
        label={t(isLive ? 'live.update' : 'live.start')}
        requiresNetwork
        disabled={intervalMin === currentIntervalMin || stop.isPending}
        isBusy={start.isPending}
        onPress={() => start.mutate({ scannerId, intervalMin }, { onSuccess: closeSheet })}
      />
      {isLive && (
        <ActionButton
          label={t('live.stop')}
          variant="destructive"
          requiresNetwork
          disabled={start.isPending}
          isBusy={stop.isPending}
          onPress={() => stop.mutate({ scannerId }, { onSuccess: closeSheet })}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(isLive ? 'live.settings' : 'live.goLive')}
      footer={footer}
      onClose={closeSheet}
    >
      <AppText tone="muted">{t('live.explanation')}</AppText>
      <FieldFrame label={t('live.interval')}>
        <ChoiceBar
          label={t('live.interval')}
          choices={LIVE_INTERVALS_MIN.map((value) => ({
            value,
            label: t('live.minutes', { minutes: value }),
          }))}
          value={intervalMin}
          onChange={setChosenIntervalMin}
        />
      </FieldFrame>
      {error && <ErrorNotice error={error} />}
    </BottomSheet>
  );
}
