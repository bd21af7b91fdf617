import type { TFunction } from 'i18next';
import type { FieldErrors, ResolverResult } from 'react-hook-form';

import { createGroupDraft, type GroupDraft, parseGroupDraft } from '@candlewright/core/conditions';
import type { Instrument, InstrumentId, Timeframe } from '@candlewright/core/market';
import { type ScannerDraft, scannerDraftSchema, type Universe } from '@candlewright/core/scanners';

export const UNIVERSE_KINDS = ['sector', 'index', 'custom'] as const;

/** Holds a choice for each kind, so that switching kinds loses nothing. */
export interface UniverseChoice {
  kind: (typeof UNIVERSE_KINDS)[number];
  sector: string;
  index: string;
  custom: InstrumentId[];
}

export interface ScannerFormValues {
  name: string;
  universe: UniverseChoice;
  timeframe: Timeframe;
  conditions: GroupDraft;
}

export const NEW_SCANNER_VALUES: ScannerFormValues = {
  name: '',
  universe: { kind: 'sector', sector: '', index: '', custom: [] },
  timeframe: '1D',
  conditions: createGroupDraft(),
};

function toUniverseChoice({ kind, value }: Universe): UniverseChoice {
  const emptyChoice = NEW_SCANNER_VALUES.universe;
  if (Array.isArray(value)) return { ...emptyChoice, kind: 'custom', custom: value };
  return kind === 'sector'
    ? { ...emptyChoice, kind, sector: value }
    : { ...emptyChoice, kind: 'index', index: value };
}

function toUniverse(choice: UniverseChoice): Universe {
  return choice.kind === 'sector'
    ? { kind: 'sector', value: choice.sector }
    : { kind: 'basket', value: choice[choice.kind] };
}

export function toFormValues({
  name,
  universe,
  timeframe,
  conditions,
}: ScannerDraft): ScannerFormValues {
  return {
    name,
    timeframe,
    universe: toUniverseChoice(universe),
    conditions: createGroupDraft(conditions),
  };
}

export function resolveScannerForm(
  t: TFunction<'scanners'>,
  values: ScannerFormValues,
  instruments?: readonly Instrument[],
): ResolverResult<ScannerFormValues, ScannerDraft> {
  const { name, timeframe } = values;
  const universe = toUniverse(values.universe);
  const { group, error: conditionsError } = parseGroupDraft(values.conditions, {
    timeframe,
    instruments,
  });
  const { data, error } = scannerDraftSchema.safeParse({
    name,
    timeframe,
    universe,
    conditions: group,
  });
  if (data && !conditionsError) return { values: data, errors: {} };

  const errors: FieldErrors<ScannerFormValues> = {};
  function setFieldError(field: keyof ScannerFormValues, preferredMessage?: string): void {
    const message =
      preferredMessage ?? error?.issues.find(({ path }) => path[0] === field)?.message;
    if (message) errors[field] = { type: 'validate', message };
  }
  setFieldError('name');
  setFieldError('universe', universe.value.length === 0 ? t('editor.universeRequired') : undefined);
  setFieldError('conditions', conditionsError);
  return { values: {}, errors };
}
