import { compact, union } from 'es-toolkit';

import { hasAlternatives, parseGroupDraft } from '@candlewright/core/conditions';
import { type NumberUnit, parseNumberText } from '@candlewright/core/input';
import { type Instrument, isIntraday } from '@candlewright/core/market';
import {
  type AdvancedSetting,
  applyBasicMode,
  getBasicModeDefaults,
  listSettingsDroppedByBasicMode,
  type StrategyDraft,
  strategyDraftSchema,
  type StrategyRules,
} from '@candlewright/core/strategies';

import type { FieldName, FormValues } from './form-values';

const UNIT_BY_NUMBER_FIELD = {
  stopLossPct: 'percent',
  targetPct: 'percent',
  trailingSlPct: 'percent',
  capitalPct: 'percent',
  fixedQty: 'count',
  maxOpenTrades: 'count',
  maxEntriesPerDay: 'count',
  dailyLossLimit: 'rupees',
} satisfies Partial<Record<FieldName, NumberUnit>>;

type FormErrors = Partial<Record<FieldName, string>>;

export interface FormReading {
  /** Valid only if `errors` is empty. Otherwise it can hold NaN, and lacks the rows that do not parse. */
  strategy: StrategyDraft;
  errors: FormErrors;
}

/** Converts text to values. `errors` has the fields whose text does not parse. */
function parseRules(
  values: FormValues,
  listedInstruments?: readonly Instrument[],
): { rules: StrategyRules; errors: FormErrors } {
  const { timeframe, side, instruments, sizingType, dynamicContracts } = values;
  const parseOptions = { timeframe, instruments: listedInstruments };
  const entry = parseGroupDraft(values.entry, parseOptions);
  const exit =
    values.exit.items.length > 0 ? parseGroupDraft(values.exit, parseOptions) : undefined;
  const errors: FormErrors = {
    ...(entry.error && { entry: entry.error }),
    ...(exit?.error && { exit: exit.error }),
  };

  function readNumber(field: keyof typeof UNIT_BY_NUMBER_FIELD): number | undefined {
    if (values[field].trim() === '') return undefined;
    const result = parseNumberText(values[field], UNIT_BY_NUMBER_FIELD[field]);
    if ('value' in result) return result.value;
    errors[field] = result.error;
    return NaN;
  }

  const defaults = getBasicModeDefaults(instruments);
  const rules: StrategyRules = {
    ...defaults,
    timeframe,
    side,
    instruments,
    dynamicContracts,
    entry: entry.group,
    exit: exit?.group,
    stopLossPct: readNumber('stopLossPct') ?? NaN,
    targetPct: readNumber('targetPct') ?? NaN,
    trailingSlPct: readNumber('trailingSlPct'),
    sizing: {
      type: sizingType,
      value: readNumber(sizingType) ?? (sizingType === 'capitalPct' ? defaults.sizing.value : NaN),
    },
    maxOpenTrades: readNumber('maxOpenTrades') ?? defaults.maxOpenTrades,
    maxEntriesPerDay: readNumber('maxEntriesPerDay'),
    dailyLossLimit: readNumber('dailyLossLimit'),
    // These fields are hidden on 1D, so they must not fail validation there.
    ...(isIntraday(timeframe) && {
      windowStart: values.windowStart ?? defaults.windowStart,
      windowEnd: values.windowEnd ?? defaults.windowEnd,
      holdOvernight: values.holdOvernight,
    }),
  };
  return { rules, errors };
}

/** Returns the strategy that the form describes, and the first error of each field. */
export function readForm(
  values: FormValues,
  listedInstruments?: readonly Instrument[],
): FormReading {
  const { rules, errors } = parseRules(values, listedInstruments);
  // Basic mode would turn a typed OR into an AND.
  const mode = hasAlternatives(rules.entry) ? 'advanced' : values.mode;
  const strategy = {
    ...(mode === 'basic' ? applyBasicMode(rules) : rules),
    name: values.name,
    mode,
  };

  const { data, error } = strategyDraftSchema.safeParse(strategy);
  for (const { path, message } of error?.issues ?? []) {
    const property = path[0] as keyof StrategyDraft;
    errors[property === 'sizing' ? values.sizingType : property] ??= message;
  }
  return { strategy: data ?? strategy, errors };
}

/** Like `listSettingsDroppedByBasicMode`, but rows that do not parse yet count too. */
export function listDroppedSettings(values: FormValues): AdvancedSetting[] {
  return union(
    compact<AdvancedSetting | false>([
      hasAlternatives(values.entry) && 'orGroups',
      values.exit.items.length > 0 && 'exit',
    ]),
    listSettingsDroppedByBasicMode(parseRules(values).rules),
  );
}
