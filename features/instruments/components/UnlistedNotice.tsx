import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import type { InstrumentId } from '@candlewright/core/market';

interface UnlistedNoticeProps {
  instrumentIds: readonly InstrumentId[];
  onRemove: (instrumentIds: readonly InstrumentId[]) => void;
}

/** An expired or delisted instrument has no row in the list, so it is removed from here. */
export function UnlistedNotice({ instrumentIds, onRemove }: UnlistedNoticeProps): ReactNode {
  const { t } = useTranslation('instruments');
  if (instrumentIds.length === 0) return null;
  return (
    <Notice
      kind="warning"
      message={t('picker.unlisted', { names: instrumentIds.map(formatInstrumentId).join(', ') })}
      action={{
        label: t('picker.removeUnlisted', { count: instrumentIds.length }),
        onPress: () => onRemove(instrumentIds),
      }}
    />
  );
}
