import { type Deployment, type Signal, signalSchema } from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getDeploymentReference(db: Firestore, deploymentId: string): DocumentReference {
  return db.collection(COLLECTIONS.deployments).doc(deploymentId);
}

export function getSignalReference(db: Firestore, signalId: string): DocumentReference {
  return db.collection(COLLECTIONS.signals).doc(signalId);
}

/** Leaves out the signals that do not exist. */
export async function readSignals(db: Firestore, signalIds: readonly string[]): Promise<Signal[]> {
  if (signalIds.length === 0) return [];
  const snapshots = await db.getAll(...signalIds.map((id) => getSignalReference(db, id)));
  return snapshots.flatMap((snapshot) => signalSchema.optional().parse(snapshot.data()) ?? []);
}

/** Returns `endedAt` of those of the deployments that have ended. */
export async function readEndTimes(
  db: Firestore,
  deploymentIds: readonly string[],
): Promise<Map<string, number>> {
  if (deploymentIds.length === 0) return new Map();
  const references = deploymentIds.map((id) => getDeploymentReference(db, id));
  const snapshots = await db.getAll(...references, { fieldMask: ['endedAt'] });
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.get('endedAt'))
      .map((snapshot) => [snapshot.id, Number(snapshot.get('endedAt'))]),
  );
}

/** The inverse of parsing with `deploymentSchema`. */
export function serializeDeployment({ simulation, ...fields }: Partial<Deployment>): DocumentData {
  return simulation ? { ...fields, simulation: JSON.stringify(simulation) } : fields;
}

export function createEndFields(
  state: 'stopped' | 'expired',
  endedAt: number,
): Partial<Deployment> {
  return { state, endedAt, nextCheckAt: null, issue: null };
}
