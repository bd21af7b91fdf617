import { cloneDeep, isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInstruments } from '@/features/instruments';
import type { ScannerDraft } from '@candlewright/core/scanners';

import { resolveScannerForm, type ScannerFormValues } from '../services/scanner-form';
import { type EditorDraft, removeDraft, storeDraft, useDraftsStore } from '../stores/drafts.store';

export interface EditorTarget {
  draftKey: string;
  /** The values without any unsaved change. */
  initialValues: ScannerFormValues;
  /** Absent for a new scanner or a copy. */
  existingScannerId?: string;
}

interface ScannerForm {
  form: UseFormReturn<ScannerFormValues, unknown, ScannerDraft>;
  scannerId: string;
}

/** Restores the stored draft, and stores one on every change. The drafts store must be hydrated. */
export function useScannerForm({
  draftKey,
  initialValues,
  existingScannerId,
}: EditorTarget): ScannerForm {
  const { t } = useTranslation('scanners');
  const { data: instruments } = useInstruments();
  const [{ scannerId, values: defaultValues }] = useState(
    (): EditorDraft =>
      useDraftsStore.getState().draftsByKey[draftKey] ?? {
        scannerId: existingScannerId ?? randomUUID(),
        values: initialValues,
      },
  );
  const form = useForm<ScannerFormValues, unknown, ScannerDraft>({
    defaultValues,
    resolver: (values) => resolveScannerForm(t, values, instruments),
  });

  const updateDraft = useEffectEvent((values: ScannerFormValues) => {
    if (isEqual(values, initialValues)) removeDraft(draftKey);
    // The form mutates `values` in place.
    else storeDraft(draftKey, { scannerId, values: cloneDeep(values) });
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(values) }),
    [subscribe],
  );
  return { form, scannerId };
}
