import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import { collection, doc, type Firestore, runTransaction } from 'firebase/firestore';

import { COLLECTIONS } from '@candlewright/core/storage';
import {
  type Strategy,
  type StrategyDraft,
  strategyDraftSchema,
  strategySchema,
} from '@candlewright/core/strategies';

export interface SaveTarget {
  strategyId: string;
  /** The revision that the user started from, or 0 for a strategy that is not stored yet. */
  baseRevision: number;
}

export interface SaveRequest {
  strategy: StrategyDraft;
  target: SaveTarget;
}

export type SaveOutcome =
  { status: 'saved' } | { status: 'deleted' } | { status: 'edited'; newerStrategy: Strategy };

/** The id is chosen before saving, so that a repeated save cannot create a second strategy. */
export function createNewTarget(db: Firestore): SaveTarget {
  return { strategyId: doc(collection(db, COLLECTIONS.strategies)).id, baseRevision: 0 };
}

export function createEditTarget({ id, revision }: Strategy): SaveTarget {
  return { strategyId: id, baseRevision: revision };
}

/** Writes nothing if the stored strategy was edited or deleted after `target.baseRevision`. */
export function saveStrategy(
  db: Firestore,
  { strategy, target: { strategyId, baseRevision } }: SaveRequest,
  metadata: Pick<Strategy, 'ownerId' | 'updatedAt'>,
): Promise<SaveOutcome> {
  const reference = doc(db, COLLECTIONS.strategies, strategyId);
  const fields = omitBy(strategy, isUndefined);
  return runTransaction(db, async (transaction): Promise<SaveOutcome> => {
    const stored = strategySchema.optional().parse((await transaction.get(reference)).data());
    if (!stored && baseRevision > 0) return { status: 'deleted' };
    // This also covers a retry after the response to a successful save was lost.
    if (stored && isEqual(strategyDraftSchema.parse(stored), fields)) return { status: 'saved' };
    if (stored && stored.revision !== baseRevision)
      return { status: 'edited', newerStrategy: stored };

    transaction.set(reference, {
      ...fields,
      ...metadata,
      id: strategyId,
      formatVersion: 1,
      isCatalogue: false,
      revision: baseRevision + 1,
    });
    return { status: 'saved' };
  });
}
