import { range } from 'es-toolkit';

import { type Strategy, strategyRulesSchema, strategySchema } from '..';
import { readGroup } from '../../conditions/__tests__/fixtures';

import { createRules } from './fixtures';

const strategy: Strategy = {
  ...createRules(),
  id: 'oversold',
  formatVersion: 1,
  ownerId: 'user1',
  isCatalogue: false,
  name: 'Oversold',
  mode: 'basic',
  updatedAt: 0,
  revision: 1,
};

const GOLD_CONTRACTS = ['MCX:GOLD:2027-02-05', 'MCX:GOLD:2027-04-05'];
const createInstrumentIds = (count: number) => range(count).map((index) => `NSE:S${index}`);

function listIssues(overrides: Partial<Strategy>): string[] {
  const issues = strategySchema.safeParse({ ...strategy, ...overrides }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each<Partial<Strategy>>([
  { stopLossPct: 100 },
  { trailingSlPct: 2 },
  { instruments: createInstrumentIds(50) },
  { instruments: GOLD_CONTRACTS },
  { name: 'x'.repeat(60) },
  { ownerId: null, isCatalogue: true, category: 'reversal' },
])('a strategy at a limit is accepted unchanged (%#)', (overrides) => {
  expect(strategySchema.parse({ ...strategy, ...overrides })).toStrictEqual({
    ...strategy,
    ...overrides,
  });
});

test.each<[string, Partial<Strategy>]>([
  ['entry: Add at least one condition', { entry: { op: 'and', items: [] } }],
  ['stopLossPct: Stop-loss must be more than 0%', { stopLossPct: 0 }],
  ['stopLossPct: Stop-loss can be at most 100%', { stopLossPct: 100.1 }],
  ['targetPct: Target must be more than 0%', { targetPct: 0 }],
  ['targetPct: Enter a target', { targetPct: NaN }],
  ['trailingSlPct: Trailing stop-loss must be more than 0%', { trailingSlPct: 0 }],
  ['trailingSlPct: Trailing stop-loss cannot be more than the stop-loss', { trailingSlPct: 2.1 }],
  ['instruments: Add at least one instrument', { instruments: [] }],
  ['instruments: Maximum 50 instruments', { instruments: createInstrumentIds(51) }],
  ['instruments: TCS is in the list twice', { instruments: ['NSE:TCS', 'NSE:INFY', 'NSE:TCS'] }],
  [
    'instruments: GOLD is in the list twice',
    { instruments: GOLD_CONTRACTS, dynamicContracts: true },
  ],
  ['instruments.0: Unknown instrument', { instruments: ['TCS'] }],
  ['windowEnd: The trading window must end after it starts', { windowEnd: '09:15' }],
  ['windowStart: Enter a time like 09:15', { windowStart: '9' }],
  [
    'sizing.value: Enter a whole number of shares or lots',
    { sizing: { type: 'fixedQty', value: 1.5 } },
  ],
  [
    'sizing.value: Share of capital can be at most 100%',
    { sizing: { type: 'capitalPct', value: 101 } },
  ],
  ['name: Give the strategy a name', { name: '  ' }],
  ['name: Maximum 60 characters', { name: 'x'.repeat(61) }],
  ['exit.items.0: VWAP needs an intraday time frame, not 1D', { exit: readGroup('close < vwap') }],
])('refuses with "%s"', (expected, overrides) => {
  expect(listIssues(overrides)).toEqual([expected]);
});

test('an invalid field does not hide the errors of other fields', () => {
  const issues = listIssues({
    entry: { op: 'and', items: [] },
    targetPct: undefined,
    maxOpenTrades: 1.5,
    trailingSlPct: 5,
    windowEnd: '09:00',
  });
  expect(issues.map((issue) => issue.split(':')[0])).toEqual([
    'entry',
    'targetPct',
    'maxOpenTrades',
    'trailingSlPct',
    'windowEnd',
  ]);
});

test.each([null, undefined, 'text', {}])('%j is refused without throwing', (value) => {
  expect(strategySchema.safeParse(value).success).toBe(false);
});

test('parsing a strategy as rules keeps only what affects trading', () => {
  expect(strategyRulesSchema.parse(strategy)).toStrictEqual(createRules());
});
