import {
  type DeploymentState,
  isRunning,
  type Signal,
  type SignalHolding,
} from '@candlewright/core/deployments';
import type { SignalOrderSummary } from '@candlewright/core/orders';

type BlockReason = 'insufficientSize' | 'tradeEnded' | 'notRunning' | 'nothingHeld';

export type AlertStatus =
  | { kind: 'loading' }
  | { kind: 'acted' }
  | { kind: 'blocked'; reason: BlockReason }
  | { kind: 'actionable'; quantity: number; isConfirmed: boolean };

/** A field is undefined until it has loaded. */
export interface AlertFacts {
  orders: SignalOrderSummary | undefined;
  deploymentState: DeploymentState | undefined;
  holdings: readonly SignalHolding[] | undefined;
}

/** Decides whether an alert has a button, and for what quantity. */
export function getAlertStatus(
  signal: Pick<Signal, 'id' | 'kind' | 'quantity' | 'hasTradeEnded'>,
  { orders, deploymentState, holdings }: AlertFacts,
): AlertStatus {
  if (signal.kind === 'insufficientSize') return { kind: 'blocked', reason: signal.kind };
  if (signal.hasTradeEnded) return { kind: 'blocked', reason: 'tradeEnded' };
  if (!orders) return { kind: 'loading' };
  if (orders.standingOrder) return { kind: 'acted' };

  if (signal.kind === 'entry') {
    if (!deploymentState) return { kind: 'loading' };
    if (!isRunning(deploymentState)) return { kind: 'blocked', reason: 'notRunning' };
    // A cancelled order can have filled in part.
    const quantity = signal.quantity - orders.filledQty;
    return quantity > 0 ? { kind: 'actionable', quantity, isConfirmed: true } : { kind: 'acted' };
  }

  if (!holdings) return { kind: 'loading' };
  const holding = holdings.find(({ exitSignalId }) => exitSignalId === signal.id);
  if (!holding) return { kind: 'blocked', reason: 'nothingHeld' };
  return { kind: 'actionable', quantity: holding.quantity, isConfirmed: holding.isConfirmed };
}
