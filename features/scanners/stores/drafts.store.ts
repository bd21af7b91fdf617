import { omit } from 'es-toolkit';

import { createUserStore, type UserStore } from '@/shared/stores/user-storage';

import type { ScannerFormValues } from '../services/scanner-form';

export interface EditorDraft {
  /** Chosen before saving, so that a repeated save cannot create a second scanner. */
  scannerId: string;
  values: ScannerFormValues;
}

interface DraftsState {
  /** A new scanner, each edit and each copy has its own key, so none replaces another. */
  draftsByKey: Partial<Record<string, EditorDraft>>;
}

export const useDraftsStore: UserStore<DraftsState> = createUserStore<DraftsState>(
  'scanner-drafts',
  { draftsByKey: {} },
);

export function storeDraft(draftKey: string, draft: EditorDraft): void {
  useDraftsStore.setState(({ draftsByKey }) => ({
    draftsByKey: { ...draftsByKey, [draftKey]: draft },
  }));
}

export function removeDraft(draftKey: string): void {
  useDraftsStore.setState(({ draftsByKey }) => ({ draftsByKey: omit(draftsByKey, [draftKey]) }));
}
