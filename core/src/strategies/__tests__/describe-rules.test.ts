import { describeStrategyRules } from '..';
import { readGroup } from '../../conditions/__tests__/fixtures';

import { createRules } from './fixtures';

test('a daily strategy is described without a window', () => {
  expect(describeStrategyRules(createRules())).toEqual([
    'On the daily chart, buy when RSI(14) is below 30.',
    'Exit at a stop-loss of 2% or a target of 4%.',
    'Use 33.33% of capital for each trade, with at most 3 open at a time.',
  ]);
});

test('each advanced setting is described', () => {
  const rules = createRules({
    side: 'sell',
    timeframe: '15m',
    exit: readGroup('close > vwap'),
    trailingSlPct: 1,
    instruments: ['MCX:GOLD:2027-02-05'],
    dynamicContracts: true,
    sizing: { type: 'fixedQty', value: 2 },
    maxOpenTrades: 1,
    maxEntriesPerDay: 1,
    dailyLossLimit: 125_000,
  });
  expect(describeStrategyRules(rules)).toEqual([
    'On the 15-minute chart, sell short when RSI(14) is below 30.',
    'Exit at a stop-loss of 2%, a trailing stop-loss of 1% or a target of 4%, or when the close is above VWAP.',
    'Enter between 09:15 and 15:00, and close open trades at 15:00.',
    'Use 2 lots for each trade, with at most 1 open at a time.',
    'Trade the nearest contract of each future.',
    'Enter each instrument at most once a day.',
    'Stop entering for the day after losing ₹1,25,000.',
  ]);
});
