import { type BacktestReport, computeBacktestReport, DEFAULT_SLIPPAGE_PCT } from '..';
import { buildInput, type Scenario } from '../../simulation/__tests__/scenario';

/** Levels that never end a trade, which leaves exits to the exit condition. */
export const DISTANT_LEVELS = { stopLossPct: 100, targetPct: 1000 };

export function computeReport(
  scenario: Scenario,
  slippagePct = DEFAULT_SLIPPAGE_PCT,
): BacktestReport {
  return computeBacktestReport({ ...buildInput(scenario), brokerId: 'kite', slippagePct });
}
