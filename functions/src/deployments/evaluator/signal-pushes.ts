import { type Deployment, getAlertPath, type Signal } from '@candlewright/core/deployments';
import { formatCount, formatInstrumentId, formatPrice } from '@candlewright/core/format';
import { parseInstrumentId } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import { mayHaveFills } from '@candlewright/core/orders';
import type { ExitReason } from '@candlewright/core/simulation';
import { partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { listSignalOrders } from '../../orders';

import { describeLateSignals } from './deployment-pushes';

/** More late signals than this in one check are sent as one notification. */
const MAX_LATE_PUSHES = 3;

const EXIT_CAUSES: Record<ExitReason, string> = {
  stop: 'stop-loss hit',
  trailing: 'trailing stop hit',
  target: 'target reached',
  exit: 'exit condition met',
  window: 'trading window ended',
  expiry: 'contract is expiring',
  end: 'deployment ended',
};

function describeAction(signal: Signal): string {
  const name = formatInstrumentId(signal.instrumentId);
  const price = formatPrice(signal.price, signal.tickSize);
  if (signal.kind === 'insufficientSize') return `${name}: insufficient size at ${price}`;
  if (signal.kind === 'exit')
    return `Exit ${name}: ${EXIT_CAUSES[signal.trade.exitReason]} at ${price}`;
  const lotUnit = signal.quantity === 1 ? ' lot of' : ' lots of';
  const unit = parseInstrumentId(signal.instrumentId).expiry ? lotUnit : '';
  return `${signal.side === 'buy' ? 'Buy' : 'Sell'} ${formatCount(signal.quantity)}${unit} ${name} at ${price}`;
}

function describeSignal(signal: Signal, remarks: readonly string[]): PushPayload {
  return {
    title: describeAction(signal),
    body: [signal.mode === 'live' ? 'Live' : 'Paper', signal.strategyName, ...remarks].join(' · '),
    path: getAlertPath(signal.id),
  };
}

/**
 * Returns the ids, among `signals` and their entries, that have an order which has filled or still
 * can. A signal's `acted` is not enough, because a rejected order sets it too.
 */
async function findOrderedSignalIds(
  db: Firestore,
  userId: string,
  signals: readonly Signal[],
): Promise<Set<string | null>> {
  const signalIds = signals.flatMap((signal) =>
    signal.kind === 'exit' ? [signal.id, signal.entrySignalId] : [signal.id],
  );
  const orders = await listSignalOrders(db, userId, signalIds);
  return new Set(orders.filter(mayHaveFills).map(({ signalId }) => signalId));
}

function isUnenteredExit(signal: Signal, orderedIds: ReadonlySet<string | null>): boolean {
  return signal.kind === 'exit' && !orderedIds.has(signal.entrySignalId);
}

export async function buildSignalPushes(
  db: Firestore,
  deployment: Deployment,
  signals: readonly Signal[],
): Promise<PushPayload[]> {
  const [lateSignals, timelySignals] = partition(signals, ({ isLate }) => isLate);
  const isSummarised = lateSignals.length > MAX_LATE_PUSHES;
  const pushedSignals = isSummarised ? timelySignals : signals;
  const exits = pushedSignals.filter(({ kind }) => kind === 'exit');
  const orderedIds = await findOrderedSignalIds(db, deployment.userId, exits);
  const pushes = pushedSignals.map((signal) =>
    describeSignal(signal, [
      ...(signal.isLate ? ['Late'] : []),
      ...(isUnenteredExit(signal, orderedIds) ? ['You hold nothing from this entry'] : []),
    ]),
  );
  return isSummarised ? [describeLateSignals(deployment, lateSignals.length), ...pushes] : pushes;
}

/** Repeats those of `signals` that the user can still act on. */
export async function buildRepeatPushes(
  db: Firestore,
  userId: string,
  signals: readonly Signal[],
): Promise<PushPayload[]> {
  const orderedIds = await findOrderedSignalIds(db, userId, signals);
  return signals
    .filter((signal) => !orderedIds.has(signal.id) && !signal.hasTradeEnded)
    .filter((signal) => !isUnenteredExit(signal, orderedIds))
    .map((signal) => describeSignal(signal, ['From the last close. The market is now open']));
}
