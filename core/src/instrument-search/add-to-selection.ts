import { partition } from 'es-toolkit';

import { getTradingRestriction } from '../brokers';
import type { Instrument, InstrumentId } from '../market';

export interface SelectionLimits {
  maxCount: number;
  isStocksOnly?: boolean;
}

export interface SelectionChange {
  selectedIds: InstrumentId[];
  /** Left out because `isSelectable` is false for them. */
  restrictedIds: InstrumentId[];
  /** Left out because `maxCount` was reached. */
  overflowIds: InstrumentId[];
}

export function isSelectable(instrument: Instrument, isStocksOnly = false): boolean {
  if (isStocksOnly) return instrument.type === 'equity';
  return getTradingRestriction(null, instrument) === null;
}

/** Appends the `candidates` that are not yet selected, in order, for as long as there is room. */
export function addToSelection(
  selectedIds: readonly InstrumentId[],
  candidates: readonly Instrument[],
  { maxCount, isStocksOnly }: SelectionLimits,
): SelectionChange {
  const selectedIdSet = new Set(selectedIds);
  const [allowed, restricted] = partition(
    candidates.filter(({ id }) => !selectedIdSet.has(id)),
    (candidate) => isSelectable(candidate, isStocksOnly),
  );
  const allowedIds = allowed.map(({ id }) => id);
  const freeCount = Math.max(0, maxCount - selectedIds.length);
  return {
    selectedIds: [...selectedIds, ...allowedIds.slice(0, freeCount)],
    restrictedIds: restricted.map(({ id }) => id),
    overflowIds: allowedIds.slice(freeCount),
  };
}
