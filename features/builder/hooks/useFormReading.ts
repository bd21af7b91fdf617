import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useInstruments } from '@/features/instruments';

import type { FormValues } from '../services/form-values';
import { type FormReading, readForm } from '../services/read-form';

/** Renders again on every change to the form, so use it only in small components. */
export function useFormReading(): FormReading {
  const { data: listedInstruments } = useInstruments();
  // Every field has a default value, so none is missing. Deferring keeps typing responsive.
  const values = useDeferredValue(useWatch<FormValues>() as FormValues);
  return useMemo(() => readForm(values, listedInstruments), [values, listedInstruments]);
}
