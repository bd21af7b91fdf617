import { compact, difference, intersection } from 'es-toolkit';
import { z } from 'zod';

import { formatInstrumentId } from '../format';
import { type InstrumentId, instrumentIdSchema } from '../market';

import type { ScanResult } from './scan';

/** Keeps a notification readable on a lock screen. */
const MAX_NAMED_SYMBOLS = 5;

export const matchChangeSchema = z.object({
  addedIds: z.array(instrumentIdSchema),
  removedIds: z.array(instrumentIdSchema),
});
export type MatchChange = z.infer<typeof matchChangeSchema>;

/** An unchecked instrument keeps its state in `previousIds`, so that a failed fetch is no change. */
export function listMatchedIds(
  { matches, unchecked }: Pick<ScanResult, 'matches' | 'unchecked'>,
  previousIds: readonly InstrumentId[] = [],
): InstrumentId[] {
  const uncheckedIds = unchecked.map(({ instrumentId }) => instrumentId);
  return [
    ...matches.map(({ instrumentId }) => instrumentId),
    ...intersection(previousIds, uncheckedIds),
  ];
}

/** Returns null if both lists hold the same instruments. */
export function findMatchChange(
  previousIds: readonly InstrumentId[],
  currentIds: readonly InstrumentId[],
): MatchChange | null {
  const addedIds = difference(currentIds, previousIds);
  const removedIds = difference(previousIds, currentIds);
  return addedIds.length + removedIds.length > 0 ? { addedIds, removedIds } : null;
}

export function formatSymbolList(instrumentIds: readonly InstrumentId[]): string {
  const symbols = instrumentIds.slice(0, MAX_NAMED_SYMBOLS).map(formatInstrumentId).join(', ');
  const omittedCount = instrumentIds.length - MAX_NAMED_SYMBOLS;
  return omittedCount > 0 ? `${symbols} and ${omittedCount} more` : symbols;
}

export function describeMatchChange({ addedIds, removedIds }: MatchChange): string {
  return compact([
    addedIds.length > 0 && `Now matching: ${formatSymbolList(addedIds)}.`,
    removedIds.length > 0 && `No longer matching: ${formatSymbolList(removedIds)}.`,
  ]).join(' ');
}
