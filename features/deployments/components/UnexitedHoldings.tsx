import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeQuantity } from '@/features/orders';
import { Notice } from '@/shared/components';
import { getAlertPath, type SignalHolding } from '@candlewright/core/deployments';
import { formatInstrumentId } from '@candlewright/core/format';

interface UnexitedHoldingsProps {
  deploymentId: string;
  holdings: readonly SignalHolding[];
}

/** Warns of what the user still holds although the deployment told them to exit. */
export function UnexitedHoldings({ deploymentId, holdings }: UnexitedHoldingsProps): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  return holdings
    .filter((holding) => holding.deploymentId === deploymentId)
    .map(
      ({ exitSignalId, instrumentId, quantity, isConfirmed }) =>
        exitSignalId !== null && (
          <Notice
            key={exitSignalId}
            kind="warning"
            message={t(isConfirmed ? 'holding.confirmed' : 'holding.unconfirmed', {
              quantity: describeQuantity(quantity, instrumentId),
              name: formatInstrumentId(instrumentId),
            })}
            action={{
              label: t('holding.openExit'),
              onPress: () => router.push(getAlertPath(exitSignalId)),
            }}
          />
        ),
    );
}
