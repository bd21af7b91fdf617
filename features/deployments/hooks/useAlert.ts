import { collection, query, where } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { Deployment, Signal, SignalHolding } from '@candlewright/core/deployments';
import { type Order, orderSchema, summarizeSignalOrders } from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';

import { type AlertStatus, getAlertStatus } from '../services/alert-status';

import { useDeployment } from './useDeployments';
import { useSignalHoldings } from './useSignalHoldings';

export interface AlertState {
  status: AlertStatus;
  deployment: Deployment | null | undefined;
  holdings: readonly SignalHolding[];
  latestOrder: Order | undefined;
  /** On an exit alert, the entry's order if it can still fill. */
  workingEntryOrder: Order | undefined;
  /** The load whose failure keeps `status` from being known. */
  failedSource: RemoteData<unknown> | undefined;
}

export function useAlert(signal: Signal): AlertState {
  const signalIds = signal.kind === 'exit' ? [signal.id, signal.entrySignalId] : [signal.id];
  const orders = useLiveQuery(
    [COLLECTIONS.orders, 'signals', signalIds],
    (db) =>
      query(
        collection(db, COLLECTIONS.orders),
        where('userId', '==', signal.userId),
        where('signalId', 'in', signalIds),
      ),
    orderSchema,
  );
  const deployment = useDeployment(signal.deploymentId);
  const holdings = useSignalHoldings();
  const status = getAlertStatus(signal, {
    orders: orders.data && summarizeSignalOrders(orders.data, signal.id),
    deploymentState: deployment.data?.state,
    holdings: holdings.data,
  });
  return {
    status,
    deployment: deployment.data,
    holdings: holdings.data ?? [],
    latestOrder: orders.data?.find(({ id }) => id === signal.orderId),
    workingEntryOrder: orders.data?.find(
      ({ signalId, isActive }) => signalId !== signal.id && isActive,
    ),
    failedSource:
      status.kind === 'loading'
        ? [orders, deployment, holdings].find(({ error }) => error)
        : undefined,
  };
}
