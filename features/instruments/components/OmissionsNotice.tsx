import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import type {
  PastedList,
  SelectionChange,
  SelectionLimits,
} from '@candlewright/core/instrument-search';

const MAX_NAME_COUNT = 6;
const MAX_NAME_LENGTH = 40;

export type Omissions = Omit<SelectionChange, 'selectedIds'> &
  Pick<PastedList, 'unrecognizedEntries'>;

/** Names what the last addition left out, and why. */
export function OmissionsNotice({
  omissions,
  maxCount,
  isStocksOnly,
}: SelectionLimits & { omissions: Omissions }): ReactNode {
  const { t } = useTranslation('instruments');
  const { overflowIds, restrictedIds, unrecognizedEntries } = omissions;

  function describeGroup(
    reason: 'overflow' | 'notStocks' | 'restricted' | 'unrecognized',
    names: string[],
  ): string | null {
    if (names.length === 0) return null;
    const shownNames = names
      .slice(0, MAX_NAME_COUNT)
      .map((name) => name.slice(0, MAX_NAME_LENGTH))
      .join(', ');
    const hiddenCount = names.length - MAX_NAME_COUNT;
    return t(`omissions.${reason}`, {
      names:
        hiddenCount > 0
          ? t('omissions.andMore', { names: shownNames, count: hiddenCount })
          : shownNames,
    });
  }

  const lines = compact([
    describeGroup('overflow', overflowIds.map(formatInstrumentId)),
    describeGroup(isStocksOnly ? 'notStocks' : 'restricted', restrictedIds.map(formatInstrumentId)),
    describeGroup('unrecognized', unrecognizedEntries),
  ]);
  if (lines.length === 0) return null;
  const title = overflowIds.length > 0 ? t('omissions.maximum', { count: maxCount }) : undefined;
  return <Notice kind="warning" title={title} message={lines.join('\n')} />;
}
