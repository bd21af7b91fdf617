import { isEqual, pick } from 'es-toolkit';

import {
  createGroupDraft,
  flattenGroupDraft,
  type GroupDraft,
  listRowEntries,
} from '@candlewright/core/conditions';
import type { TimeOfDay } from '@candlewright/core/market';
import {
  getBasicModeDefaults,
  listSettingsDroppedByBasicMode,
  MAX_STRATEGY_NAME_LENGTH,
  type Sizing,
  type StrategyDraft,
} from '@candlewright/core/strategies';

/** Numbers and conditions are held as text, so that unfinished input can be stored. */
export interface FormValues extends Pick<
  StrategyDraft,
  'name' | 'mode' | 'side' | 'timeframe' | 'instruments' | 'holdOvernight' | 'dynamicContracts'
> {
  entry: GroupDraft;
  exit: GroupDraft;
  stopLossPct: string;
  targetPct: string;
  trailingSlPct: string;
  sizingType: Sizing['type'];
  /** Blank for an equal share. */
  capitalPct: string;
  fixedQty: string;
  /** Blank for one trade in each instrument. */
  maxOpenTrades: string;
  /** Null for the default of the instruments' exchanges. */
  windowStart: TimeOfDay | null;
  windowEnd: TimeOfDay | null;
  maxEntriesPerDay: string;
  dailyLossLimit: string;
}

export type FieldName = keyof FormValues;

export const NEW_STRATEGY_VALUES: FormValues = {
  name: '',
  mode: 'basic',
  side: 'buy',
  timeframe: '1D',
  entry: createGroupDraft(),
  exit: createGroupDraft(),
  stopLossPct: '2',
  targetPct: '4',
  trailingSlPct: '',
  instruments: [],
  dynamicContracts: false,
  sizingType: 'capitalPct',
  capitalPct: '',
  fixedQty: '1',
  maxOpenTrades: '',
  maxEntriesPerDay: '',
  dailyLossLimit: '',
  windowStart: null,
  windowEnd: null,
  holdOvernight: false,
};

/** A setting that equals its default is left blank, so that it keeps following the instruments. */
export function createFormValues(strategy: StrategyDraft): FormValues {
  const { sizing, maxOpenTrades, windowStart, windowEnd } = strategy;
  const defaults = getBasicModeDefaults(strategy.instruments);
  return {
    ...NEW_STRATEGY_VALUES,
    ...pick(strategy, [
      'name',
      'side',
      'timeframe',
      'instruments',
      'holdOvernight',
      'dynamicContracts',
    ]),
    // The operator can store a ready-made strategy as basic although it has advanced settings.
    mode: listSettingsDroppedByBasicMode(strategy).length > 0 ? 'advanced' : strategy.mode,
    entry: createGroupDraft(strategy.entry),
    exit: createGroupDraft(strategy.exit),
    stopLossPct: String(strategy.stopLossPct),
    targetPct: String(strategy.targetPct),
    trailingSlPct: String(strategy.trailingSlPct ?? ''),
    sizingType: sizing.type,
    [sizing.type]: isEqual(sizing, defaults.sizing) ? '' : String(sizing.value),
    maxOpenTrades: maxOpenTrades === defaults.maxOpenTrades ? '' : String(maxOpenTrades),
    maxEntriesPerDay: String(strategy.maxEntriesPerDay ?? ''),
    dailyLossLimit: String(strategy.dailyLossLimit ?? ''),
    windowStart: windowStart === defaults.windowStart ? null : windowStart,
    windowEnd: windowEnd === defaults.windowEnd ? null : windowEnd,
  };
}

/** Keeps every entry row, those that do not parse included. */
export function resetAdvancedFields(values: FormValues): FormValues {
  return {
    ...NEW_STRATEGY_VALUES,
    ...pick(values, ['name', 'side', 'stopLossPct', 'targetPct', 'trailingSlPct', 'instruments']),
    entry: flattenGroupDraft(values.entry),
  };
}

/** Names a strategy after its first condition. */
export function suggestName(entry: GroupDraft): string {
  return listRowEntries(entry).at(0)?.row.text.slice(0, MAX_STRATEGY_NAME_LENGTH) ?? '';
}
