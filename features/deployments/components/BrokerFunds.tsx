import { sum, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAvailableFunds } from '@/features/orders';
import { Notice, ValueRow } from '@/shared/components';
import { formatRupees } from '@candlewright/core/format';
import {
  BROKER_NAMES,
  type BrokerId,
  type InstrumentId,
  parseInstrumentId,
} from '@candlewright/core/market';

interface BrokerFundsProps {
  brokerId: BrokerId;
  instrumentIds: readonly InstrumentId[];
  /** Undefined until a valid amount has been typed. */
  capital: number | undefined;
}

/** The funds in each segment that trades `instrumentIds`, to compare with the typed capital. */
export function BrokerFunds({ brokerId, instrumentIds, capital = 0 }: BrokerFundsProps): ReactNode {
  const { t } = useTranslation('deployments');
  const fundsBySegment = { equity: useAvailableFunds('NSE'), commodity: useAvailableFunds('MCX') };
  const segments = uniq(
    instrumentIds.map((id) => (parseInstrumentId(id).exchange === 'MCX' ? 'commodity' : 'equity')),
  );
  const amounts = segments.map((segment) => fundsBySegment[segment]);
  const exceedsFunds =
    amounts.every((amount) => typeof amount === 'number') && capital > sum(amounts);
  return (
    <>
      {segments.map((segment, index) => (
        <ValueRow
          key={segment}
          label={t(`deploy.funds.${segment}`, { broker: BROKER_NAMES[brokerId] })}
          value={
            amounts[index] === null
              ? t('deploy.fundsUnknown')
              : formatRupees(amounts[index] ?? null)
          }
        />
      ))}
      {exceedsFunds && <Notice kind="warning" message={t('deploy.overFunds')} />}
    </>
  );
}
