import { cloneDeep, isEqual, mapValues } from 'es-toolkit';
import { useEffect } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { useInstruments } from '@/features/instruments';
import type { Instrument } from '@candlewright/core/market';
import type { StrategyDraft } from '@candlewright/core/strategies';

import { type BuilderDraft, removeDraft, storeDraft } from '../services/drafts.store';
import { type FieldName, type FormValues, NEW_STRATEGY_VALUES } from '../services/form-values';
import { readForm } from '../services/read-form';

const FIELD_NAMES = Object.keys(NEW_STRATEGY_VALUES) as FieldName[];

interface FormContext {
  listedInstruments?: readonly Instrument[];
}

export interface FormSession extends BuilderDraft {
  draftId: string;
  /** True if `values` came from a stored draft. */
  isRestored: boolean;
}

const resolveForm: Resolver<FormValues, FormContext, StrategyDraft> = (values, context) => {
  const { strategy, errors } = readForm(values, context?.listedInstruments);
  if (Object.keys(errors).length === 0) return { values: strategy, errors: {} };
  return { values: {}, errors: mapValues(errors, (message) => ({ type: 'validate', message })) };
};

/** Creates the Builder's form, which stores a draft on every change. `session` must be stable. */
export function useStrategyForm(
  session: FormSession,
): UseFormReturn<FormValues, FormContext, StrategyDraft> {
  const form = useForm<FormValues, FormContext, StrategyDraft>({
    resolver: resolveForm,
    context: { listedInstruments: useInstruments().data },
    defaultValues: session.values,
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const { subscribe, getFieldState, trigger } = form;

  useEffect(() => {
    function handleChange({ values }: { values: FormValues }): void {
      const { draftId, target, isRestored } = session;
      if (!isRestored && isEqual(values, session.values)) removeDraft(draftId);
      // The form mutates `values` in place.
      else storeDraft(draftId, { values: cloneDeep(values), target });

      // A change to one field can resolve the error of another.
      const invalidFields = FIELD_NAMES.filter((name) => getFieldState(name).invalid);
      if (invalidFields.length > 0) void trigger(invalidFields);
    }
    return subscribe({ formState: { values: true }, callback: handleChange });
  }, [session, subscribe, getFieldState, trigger]);

  return form;
}
