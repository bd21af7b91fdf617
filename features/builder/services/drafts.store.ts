import { findKey, isEqual, omit } from 'es-toolkit';

import type { SaveTarget } from '@/shared/services/strategy.service';
import { createUserStore, type UserStore } from '@/shared/stores/user-storage';

import type { FormValues } from './form-values';

export interface BuilderDraft {
  values: FormValues;
  target: SaveTarget;
}

interface DraftsState {
  /** A new strategy, each edit, each copy and each prefill has its own id, so none replaces another. */
  draftsById: Partial<Record<string, BuilderDraft>>;
}

export const useDraftsStore: UserStore<DraftsState> = createUserStore<DraftsState>(
  'strategyDrafts',
  { draftsById: {} },
);

export function storeDraft(draftId: string, draft: BuilderDraft): void {
  useDraftsStore.setState(({ draftsById }) => ({
    draftsById: { ...draftsById, [draftId]: draft },
  }));
}

export function removeDraft(draftId: string): void {
  useDraftsStore.setState(({ draftsById }) => ({ draftsById: omit(draftsById, [draftId]) }));
}

/** Finds the draft of a new strategy that has exactly `values`. */
export function findDraftId(values: FormValues): string | undefined {
  return findKey(
    useDraftsStore.getState().draftsById,
    (draft) => draft?.target.baseRevision === 0 && isEqual(draft.values, values),
  );
}

/** `draftId` can come from a link, so inherited properties such as `constructor` must not match. */
export function findDraft(draftId: string): BuilderDraft | undefined {
  const { draftsById } = useDraftsStore.getState();
  return Object.hasOwn(draftsById, draftId) ? draftsById[draftId] : undefined;
}
