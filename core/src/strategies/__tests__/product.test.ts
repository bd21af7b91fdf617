import { getProduct, holdsStockShortOvernight, type StrategyRules } from '..';

import { createRules } from './fixtures';

test.each([
  ['5m', false, 'NSE', 'intraday'],
  ['5m', false, 'MCX', 'intraday'],
  ['5m', true, 'NSE', 'delivery'],
  ['1D', false, 'NSE', 'delivery'],
  ['1D', false, 'CDS', 'carryForward'],
] as const)(
  '%s with holdOvernight %s on %s is %s',
  (timeframe, holdOvernight, exchange, expected) => {
    expect(getProduct({ timeframe, holdOvernight }, exchange)).toBe(expected);
  },
);

test.each<[Partial<StrategyRules>, boolean]>([
  [{ side: 'sell' }, true],
  [{ side: 'buy' }, false],
  [{ side: 'sell', timeframe: '5m' }, false],
  [{ side: 'sell', instruments: ['MCX:GOLD:2027-02-05'] }, false],
])(
  'a daily stock strategy changed by %j holds a stock short overnight: %s',
  (overrides, expected) => {
    expect(holdsStockShortOvernight(createRules(overrides))).toBe(expected);
  },
);
