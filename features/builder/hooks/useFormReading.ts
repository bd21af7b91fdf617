import { pick } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useInstruments } from '@/features/instruments';

import { type FieldName, type FormValues, NEW_STRATEGY_VALUES } from '../services/form-values';
import { type FormReading, readForm } from '../services/read-form';

/** Reads the form as it changes. `ignoredFields` count as empty, which saves parsing and renders. */
export function useFormReading({ ignoredFields }: { ignoredFields: FieldName[] }): FormReading {
  const { data: listedInstruments } = useInstruments();
  const latestValues = useWatch({
    compute: (allValues: FormValues): FormValues => ({
      ...allValues,
      ...pick(NEW_STRATEGY_VALUES, ignoredFields),
    }),
  });
  const values = useDeferredValue(latestValues);
  return useMemo(() => readForm(values, listedInstruments), [values, listedInstruments]);
}
