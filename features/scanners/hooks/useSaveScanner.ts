import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { CALL_TIMEOUT_MS } from '@/shared/services/call.service';
import type { Scanner, ScannerDraft } from '@candlewright/core/scanners';

import { saveScanner } from '../services/scanner.service';
import { removeDraft } from '../stores/drafts.store';
import { selectSegment } from '../stores/segment.store';

export function useSaveScanner(
  scannerId: string,
  draftKey: string,
): UseMutationResult<void, Error, ScannerDraft> {
  const ownerId = useUserId();
  const { firebase, clock } = useServices();
  return useMutation({
    mutationFn(draft: ScannerDraft) {
      const scanner: Scanner = {
        ...draft,
        id: scannerId,
        formatVersion: 1,
        ownerId,
        isCatalogue: false,
        updatedAt: clock.now(),
      };
      return withTimeout(() => saveScanner(firebase.db, scanner), CALL_TIMEOUT_MS);
    },
    onSuccess() {
      removeDraft(draftKey);
      selectSegment('mine');
    },
  });
}
