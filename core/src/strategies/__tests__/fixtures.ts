import { getBasicModeDefaults, type StrategyRules } from '..';
import { readGroup } from '../../conditions/__tests__/fixtures';

const INSTRUMENT_IDS = ['NSE:INFY', 'NSE:TCS', 'NSE:SBIN'];

export function createRules(overrides: Partial<StrategyRules> = {}): StrategyRules {
  return {
    ...getBasicModeDefaults(INSTRUMENT_IDS),
    side: 'buy',
    entry: readGroup('RSI(14) < 30'),
    stopLossPct: 2,
    targetPct: 4,
    instruments: INSTRUMENT_IDS,
    ...overrides,
  };
}
