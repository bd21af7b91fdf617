import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrokerLink } from '@/features/broker';
import { describeQuantity, buildTicketHref } from '@/features/orders';
import { ActionButton, ErrorNotice, Notice, Spinner } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { recordSignalCall, type Signal } from '@candlewright/core/deployments';
import { formatPrice } from '@candlewright/core/format';

import type { AlertState } from '../hooks/useAlert';

function RecordButton({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation('deployments');
  const record = useCall(recordSignalCall);
  return (
    <>
      {record.error && <ErrorNotice error={record.error} />}
      <ActionButton
        label={t('alert.record')}
        requiresNetwork
        isBusy={record.isPending || record.isSuccess}
        onPress={() => record.mutate({ signalId: signal.id })}
      />
    </>
  );
}

function PlaceOrderButton({ signal, quantity }: { signal: Signal; quantity: number }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const { instrumentId, side, product, id: signalId } = signal;
  const ticketHref = buildTicketHref({
    instrumentId,
    side,
    qty: quantity,
    product,
    paper: false,
    isExit: signal.kind === 'exit',
    signalId,
  });
  return (
    <ActionButton
      label={t('alert.placeOrder')}
      requiresNetwork
      disabled={useBrokerLink().state === 'expired'}
      onPress={() => router.push(ticketHref)}
    />
  );
}

export function AlertFooter({ signal, alert }: { signal: Signal; alert: AlertState }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const isOnline = useIsOnline();
  const { status, latestOrder, failedSource } = alert;

  if (failedSource?.error)
    return <ErrorNotice error={failedSource.error} onRetry={failedSource.refetch} />;
  if (status.kind === 'loading') return isOnline && <Spinner />;
  if (status.kind === 'actionable') {
    return signal.mode === 'paper' ? (
      <RecordButton signal={signal} />
    ) : (
      <PlaceOrderButton signal={signal} quantity={status.quantity} />
    );
  }
  if (!latestOrder?.paper) return null;
  return (
    <Notice
      kind="success"
      message={t('alert.recorded', {
        quantity: describeQuantity(latestOrder.qty, signal.instrumentId),
        price: formatPrice(latestOrder.avgPrice, signal.tickSize),
      })}
      action={{
        label: t('alert.viewPaperPositions'),
        onPress: () => router.dismissTo('/portfolio?tab=paper'),
      }}
    />
  );
}
