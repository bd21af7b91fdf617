import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { describeMatchChange, getScannerPath, type LiveScan } from '@candlewright/core/scanners';

import { useStoredLiveScans } from '../../hooks/useLiveScans';

/** More at once would cover the screen. The Scanners tab shows every scanner's last change. */
const MAX_CHANGE_TOASTS = 3;

/** Shows a toast for each change of matches that is stored while the app is open. */
export function LiveScanListener(): null {
  const { t } = useTranslation('scanners');
  const router = useRouter();
  const { clock } = useServices();
  const { data: liveScans } = useStoredLiveScans();
  const [mountTime] = useState(() => clock.now());
  const announcedTimes = useRef(new Map<string, number>());

  const announceChanges = useEffectEvent((storedLiveScans: readonly LiveScan[]) => {
    let toastCount = 0;
    for (const { scannerId, scannerName, lastChange } of storedLiveScans) {
      if (!lastChange || lastChange.at <= (announcedTimes.current.get(scannerId) ?? mountTime))
        continue;
      announcedTimes.current.set(scannerId, lastChange.at);
      toastCount += 1;
      if (toastCount > MAX_CHANGE_TOASTS) continue;
      showToast(t('live.toast', { name: scannerName, change: describeMatchChange(lastChange) }), {
        label: t('live.open'),
        onPress: () => router.navigate(getScannerPath(scannerId)),
      });
    }
  });
  useEffect(() => announceChanges(liveScans ?? []), [liveScans]);
  return null;
}
