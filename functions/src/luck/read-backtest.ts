import { backtestSchema, type FinishedBacktest } from '@candlewright/core/backtests';
import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { Firestore } from 'firebase-admin/firestore';

import { readOwnedDocument } from '../platform';

/** Throws a `CallError` unless the backtest is the user's, has finished and has trades. */
export async function readCheckableBacktest(
  db: Firestore,
  userId: string,
  backtestId: string,
): Promise<FinishedBacktest> {
  const reference = db.collection(COLLECTIONS.backtests).doc(backtestId);
  const backtest = await readOwnedDocument(reference, backtestSchema, userId);
  if (backtest.status !== 'done') throw new CallError('invalid', 'This backtest has not finished.');
  if (backtest.summary.metrics.trades === 0) {
    throw new CallError('invalid', 'This backtest made no trades, so there is nothing to check.');
  }
  return backtest;
}
