import { range } from 'es-toolkit';

import { findRangeProblem, getDefaultSetup, getPresetRange, getRangeOptions } from '..';
import { getBasicModeDefaults, type StrategyRules } from '../../strategies';

const TODAY = '2026-12-09';
const FIFTY_STOCKS = range(50).map((index) => `NSE:STOCK${index}`);
const THIRTY_COMMODITIES = range(30).map((index) => `MCX:METAL${index}:2027-01-29`);

function createRules(overrides: Partial<StrategyRules> = {}): StrategyRules {
  return {
    side: 'buy',
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
    },
    stopLossPct: 2,
    targetPct: 4,
    instruments: FIFTY_STOCKS,
    ...getBasicModeDefaults(FIFTY_STOCKS),
    ...overrides,
  };
}

test.each([
  ['1D', '2025-12-09'],
  ['5m', '2026-11-09'],
] as const)('the default %s range runs from %s to yesterday', (timeframe, from) => {
  expect(getDefaultSetup(timeframe, TODAY)).toMatchObject({ from, to: '2026-12-08' });
});

test('a preset that starts in a shorter month starts on its last day', () => {
  expect(getPresetRange('3M', '2026-05-31').from).toBe('2026-02-28');
});

test.each(['1m', '1D'] as const)(
  'every %s preset is allowed for 50 stocks with a trailing stop',
  (timeframe) => {
    const rules = createRules({ timeframe, trailingSlPct: 1 });
    const problems = getRangeOptions(timeframe).presets.map((preset) =>
      findRangeProblem(rules, getPresetRange(preset, TODAY), TODAY),
    );
    expect(problems).toEqual([null, null, null, null, null]);
  },
);

test.each([
  ['1D', '2026-01-01', '2026-12-10', 'to', 'after today'],
  ['1D', '2026-06-02', '2026-06-01', 'from', 'after the end date'],
  ['1h', '2025-12-08', TODAY, 'from', 'up to 1 year'],
  ['1D', '2006-12-08', TODAY, 'from', 'up to 20 years'],
  ['1D', '1960-01-01', '1961-01-01', 'from', 'before 1990'],
] as const)(
  'a %s range from %s to %s is refused at its "%s" date as %s',
  (timeframe, from, to, field, message) => {
    expect(findRangeProblem(createRules({ timeframe }), { from, to }, TODAY)).toEqual({
      field,
      message: expect.stringContaining(message),
    });
  },
);

test('the minutes that follow open trades count towards the limit of 6 million bars', () => {
  // 30 instruments × 250 days × 895 minutes = 6.7 million.
  const rules = createRules({ timeframe: '1h', instruments: THIRTY_COMMODITIES });
  expect(findRangeProblem(rules, getPresetRange('1Y', TODAY), TODAY)?.message).toContain(
    '60 lakh bars',
  );
});
