import { CallError } from '@candlewright/core/calls';
import { type Signal, signalSchema } from '@candlewright/core/deployments';
import { pick } from 'es-toolkit';

import { recordPaperFill } from '../orders';
import { readOwnedDocument, type ServerContext } from '../platform';

import { getSignalReference } from './deployment-store';
import { listModeHoldings } from './signal-holdings';

async function readFillQuantity(context: ServerContext, signal: Signal): Promise<number> {
  if (signal.kind !== 'exit') return signal.quantity;
  const holdings = await listModeHoldings(context, signal.userId, 'paper');
  return holdings.find(({ exitSignalId }) => exitSignalId === signal.id)?.quantity ?? 0;
}

/** Fills a paper signal at its own price. A repeated call changes nothing. */
export async function recordSignal(
  context: ServerContext,
  userId: string,
  signalId: string,
): Promise<void> {
  const readSignal = (): Promise<Signal> =>
    readOwnedDocument(getSignalReference(context.db, signalId), signalSchema, userId);
  const signal = await readSignal();
  if (signal.mode !== 'paper')
    throw new CallError('invalid', 'Only a paper alert can be recorded.');
  if (signal.acted) return;
  if (signal.hasTradeEnded)
    throw new CallError('conflict', 'This alert’s trade has already ended.');

  const qty = await readFillQuantity(context, signal);
  if (qty === 0) {
    // A simultaneous call can have just recorded this exit.
    if ((await readSignal()).acted) return;
    throw new CallError('conflict', 'There is nothing to record for this alert.');
  }
  await recordPaperFill(context, userId, {
    ...pick(signal, ['instrumentId', 'lotSize', 'side', 'product']),
    key: signalId,
    signalId,
    qty,
    isExit: signal.kind === 'exit',
    fillPrice: signal.price,
    // A late signal was priced on the candles as they stood when it was created.
    pricedAt: signal.createdAt,
  });
}
