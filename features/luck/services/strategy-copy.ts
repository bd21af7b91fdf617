import { i18n } from '@/shared/i18n';
import type { BacktestRequest } from '@candlewright/core/backtests';
import { getCellLevels, type GridCell } from '@candlewright/core/luck';
import {
  listSettingsDroppedByBasicMode,
  MAX_STRATEGY_NAME_LENGTH,
  type StrategyDraft,
} from '@candlewright/core/strategies';

import { formatLevel } from './format-level';

/** Copies the rules that the backtest ran, since the strategy may have been edited after it. */
export function createStrategyCopy(
  { strategyName, rules }: Pick<BacktestRequest, 'strategyName' | 'rules'>,
  cell: GridCell,
): StrategyDraft {
  const levels = getCellLevels(rules, cell);
  const suffix = i18n.t('luck:sensitivity.copySuffix', {
    stop: formatLevel(levels.stopLossPct),
    target: formatLevel(levels.targetPct),
  });
  return {
    ...rules,
    ...levels,
    name: strategyName.slice(0, MAX_STRATEGY_NAME_LENGTH - suffix.length).trimEnd() + suffix,
    mode: listSettingsDroppedByBasicMode(rules).length > 0 ? 'advanced' : 'basic',
  };
}
