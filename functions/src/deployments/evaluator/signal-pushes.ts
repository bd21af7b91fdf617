import { type Deployment, getAlertPath, type Signal } from '@candlewright/core/deployments';
import { formatCount, formatInstrumentId, formatPrice } from '@candlewright/core/format';
import { parseInstrumentId } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import type { ExitReason } from '@candlewright/core/simulation';
import { partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { readSignals } from '../deployment-store';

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

/** Returns the exits among `signals` whose entry the user never acted on. */
async function findUnenteredExits(db: Firestore, signals: readonly Signal[]): Promise<Set<Signal>> {
  const exits = signals.filter((signal) => signal.kind === 'exit');
  const entries = await readSignals(
    db,
    exits.map(({ entrySignalId }) => entrySignalId),
  );
  const actedEntryIds = new Set(entries.filter(({ acted }) => acted).map(({ id }) => id));
  return new Set(exits.filter(({ entrySignalId }) => !actedEntryIds.has(entrySignalId)));
}

export async function buildSignalPushes(
  db: Firestore,
  deployment: Deployment,
  signals: readonly Signal[],
): Promise<PushPayload[]> {
  const [lateSignals, timelySignals] = partition(signals, ({ isLate }) => isLate);
  const isSummarised = lateSignals.length > MAX_LATE_PUSHES;
  const pushedSignals = isSummarised ? timelySignals : signals;
  const unenteredExits = await findUnenteredExits(db, pushedSignals);
  const pushes = pushedSignals.map((signal) =>
    describeSignal(signal, [
      ...(signal.isLate ? ['Late'] : []),
      ...(unenteredExits.has(signal) ? ['You hold nothing from this entry'] : []),
    ]),
  );
  return isSummarised ? [describeLateSignals(deployment, lateSignals.length), ...pushes] : pushes;
}

/** Repeats those of `signals` that the user can still act on. */
export async function buildRepeatPushes(
  db: Firestore,
  signals: readonly Signal[],
): Promise<PushPayload[]> {
  const unenteredExits = await findUnenteredExits(db, signals);
  return signals
    .filter((signal) => !signal.acted && !signal.hasTradeEnded && !unenteredExits.has(signal))
    .map((signal) => describeSignal(signal, ['From the last close. The market is now open']));
}
