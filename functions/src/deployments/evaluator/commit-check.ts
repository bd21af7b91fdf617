import type { Deployment, EntrySignal, Signal } from '@candlewright/core/deployments';
import type { PushPayload } from '@candlewright/core/notifications';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { isWriteConflict } from '../../platform';
import { getSignalReference, serializeDeployment } from '../deployment-store';

export interface CheckResult {
  fields: Partial<Deployment>;
  signals: Signal[];
  /** Sent only after the commit. */
  pushes: PushPayload[];
}

/**
 * Stores the signals and the deployment's new fields together. Returns false, and stores nothing,
 * if the user or another run has changed the deployment since `snapshot`.
 */
export async function commitCheck(
  db: Firestore,
  snapshot: DocumentSnapshot,
  { fields, signals }: CheckResult,
): Promise<boolean> {
  const batch = db.batch();
  batch.update(snapshot.ref, serializeDeployment(fields), { lastUpdateTime: snapshot.updateTime });
  for (const signal of signals) {
    batch.create(getSignalReference(db, signal.id), signal);
    if (signal.kind !== 'exit') continue;
    const entryFields: Partial<EntrySignal> = {
      hasTradeEnded: true,
      exit: { signalId: signal.id, at: signal.at, quantity: signal.quantity },
    };
    batch.update(getSignalReference(db, signal.entrySignalId), entryFields);
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    return false;
  }
}
