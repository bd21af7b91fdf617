import { type ConditionGroup, parseConditionGroup } from '@candlewright/core/conditions';
import type { Timeframe } from '@candlewright/core/market';
import {
  getBasicModeDefaults,
  listSettingsDroppedByBasicMode,
  type Strategy,
  type StrategyRules,
} from '@candlewright/core/strategies';

type RequiredFields = Required<
  Pick<Strategy, 'id' | 'name' | 'idea' | 'failsWhen' | 'instruments' | 'stopLossPct' | 'targetPct'>
>;
/** Default to a buy with basic mode's settings. */
type OptionalRules = Partial<Omit<StrategyRules, keyof RequiredFields | 'entry' | 'exit'>>;

/** A ready-made strategy with its conditions as text. Publishing matches on `id`: never change it. */
export interface StrategyText extends RequiredFields, OptionalRules {
  entry: string;
  exit?: string;
}

export interface CatalogueEntry extends StrategyText {
  category: string;
}

export function parseConditionText(text: string, timeframe: Timeframe): ConditionGroup {
  const result = parseConditionGroup(text, { timeframe });
  if (!result.success) throw new Error(`Invalid condition "${text}": ${result.error.message}`);
  return result.data;
}

/** Throws if `entry` or `exit` does not parse. */
export function buildCatalogueStrategy(
  { entry, exit, ...fields }: CatalogueEntry,
  updatedAt: number,
): Strategy {
  const settings = { side: 'buy' as const, ...getBasicModeDefaults(fields.instruments), ...fields };
  const definition = {
    ...settings,
    entry: parseConditionText(entry, settings.timeframe),
    exit: exit === undefined ? undefined : parseConditionText(exit, settings.timeframe),
  };
  return {
    ...definition,
    mode: listSettingsDroppedByBasicMode(definition).length === 0 ? 'basic' : 'advanced',
    formatVersion: 1,
    ownerId: null,
    isCatalogue: true,
    updatedAt,
    revision: 1,
  };
}
