import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RelinkBanner } from '@/features/broker';
import { OrderStatePill } from '@/features/orders';
import { ListRow, Notice, Panel } from '@/shared/components';
import { getAlertPath, type Signal } from '@candlewright/core/deployments';
import type { Order } from '@candlewright/core/orders';

import type { AlertState } from '../hooks/useAlert';

import { UnexitedHoldings } from './UnexitedHoldings';

function OrderLink({
  order,
  title,
  subtitle,
}: {
  order: Order;
  title: string;
  subtitle?: string;
}): ReactNode {
  const router = useRouter();
  return (
    <Panel className="py-1">
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<OrderStatePill order={order} />}
        onPress={() => router.push({ pathname: '/orders', params: { orderId: order.id } })}
      />
    </Panel>
  );
}

/** What the user has to know before acting on `signal`. */
export function AlertNotices({ signal, alert }: { signal: Signal; alert: AlertState }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const { status, latestOrder, workingEntryOrder } = alert;
  const exit = signal.kind === 'entry' ? signal.exit : null;
  const exitAction = exit
    ? { label: t('holding.openExit'), onPress: () => router.push(getAlertPath(exit.signalId)) }
    : undefined;
  const isActionable = status.kind === 'actionable';
  return (
    <>
      {status.kind === 'blocked' && (
        <Notice message={t(`alert.blocks.${status.reason}`)} action={exitAction} />
      )}
      {isActionable && signal.mode === 'live' && <RelinkBanner />}
      {isActionable && !status.isConfirmed && (
        <Notice kind="warning" message={t('alert.unconfirmed')} />
      )}
      {signal.kind === 'entry' && !exit && (
        <UnexitedHoldings deploymentId={signal.deploymentId} holdings={alert.holdings} />
      )}
      {workingEntryOrder && (
        <OrderLink
          order={workingEntryOrder}
          title={t('alert.workingEntry')}
          subtitle={t('alert.workingEntryAdvice')}
        />
      )}
      {latestOrder?.paper === false && (
        <OrderLink
          order={latestOrder}
          title={t('alert.order')}
          subtitle={latestOrder.reason ?? undefined}
        />
      )}
    </>
  );
}
