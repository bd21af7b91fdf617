import { isEqual, minBy, omit } from 'es-toolkit';

import { hasAlternatives, listConditions } from '../conditions';
import {
  type Exchange,
  type InstrumentId,
  isIntraday,
  parseInstrumentId,
  parseTimeOfDay,
  type TimeOfDay,
} from '../market';

import type { StrategyRules } from './strategy';

export type TradingWindow = Pick<StrategyRules, 'windowStart' | 'windowEnd'>;

export type BasicModeDefaults = TradingWindow &
  Pick<
    StrategyRules,
    'timeframe' | 'sizing' | 'maxOpenTrades' | 'dynamicContracts' | 'holdOvernight'
  >;

const ADVANCED_SETTINGS = [
  'orGroups',
  'exit',
  'timeframe',
  'window',
  'holdOvernight',
  'sizing',
  'maxOpenTrades',
  'dynamicContracts',
  'maxEntriesPerDay',
  'dailyLossLimit',
] as const;
export type AdvancedSetting = (typeof ADVANCED_SETTINGS)[number];

const DEFAULT_WINDOWS: Readonly<Record<Exchange, TradingWindow>> = {
  NSE: { windowStart: '09:15', windowEnd: '15:00' },
  CDS: { windowStart: '09:00', windowEnd: '16:30' },
  MCX: { windowStart: '09:00', windowEnd: '23:00' },
};

/** In a mix of exchanges, takes the earliest start and the earliest end. */
export function getDefaultWindow(instrumentIds: readonly InstrumentId[]): TradingWindow {
  const windows = instrumentIds.map((id) => DEFAULT_WINDOWS[parseInstrumentId(id).exchange]);
  const findEarliest = (bound: keyof TradingWindow): TimeOfDay =>
    (minBy(windows, (window) => parseTimeOfDay(window[bound])) ?? DEFAULT_WINDOWS.NSE)[bound];
  return { windowStart: findEarliest('windowStart'), windowEnd: findEarliest('windowEnd') };
}

/** Returns the settings that basic mode fixes and that advanced mode starts from. */
export function getBasicModeDefaults(instrumentIds: readonly InstrumentId[]): BasicModeDefaults {
  const instrumentCount = Math.max(instrumentIds.length, 1);
  return {
    timeframe: '1D',
    sizing: { type: 'capitalPct', value: 100 / instrumentCount },
    maxOpenTrades: instrumentCount,
    ...getDefaultWindow(instrumentIds),
    dynamicContracts: false,
    holdOvernight: false,
  };
}

/** Resets every advanced setting. All entry conditions are kept, in a single AND group. */
export function applyBasicMode(rules: StrategyRules): StrategyRules {
  return {
    ...omit(rules, ['exit', 'maxEntriesPerDay', 'dailyLossLimit']),
    ...getBasicModeDefaults(rules.instruments),
    entry: { op: 'and', items: listConditions(rules.entry) },
  };
}

/** Returns the settings whose effect on trading `applyBasicMode` would remove. */
export function listSettingsDroppedByBasicMode(rules: StrategyRules): AdvancedSetting[] {
  const defaults = getBasicModeDefaults(rules.instruments);
  const hasCustomWindow =
    rules.windowStart !== defaults.windowStart || rules.windowEnd !== defaults.windowEnd;
  const isDropped: Record<AdvancedSetting, boolean> = {
    orGroups: hasAlternatives(rules.entry),
    exit: rules.exit !== undefined && listConditions(rules.exit).length > 0,
    timeframe: rules.timeframe !== defaults.timeframe,
    window: isIntraday(rules.timeframe) && hasCustomWindow,
    holdOvernight: isIntraday(rules.timeframe) && rules.holdOvernight,
    sizing: !isEqual(rules.sizing, defaults.sizing),
    maxOpenTrades: rules.maxOpenTrades < defaults.maxOpenTrades,
    dynamicContracts: rules.dynamicContracts,
    maxEntriesPerDay: rules.maxEntriesPerDay !== undefined,
    dailyLossLimit: rules.dailyLossLimit !== undefined,
  };
  return ADVANCED_SETTINGS.filter((setting) => isDropped[setting]);
}
