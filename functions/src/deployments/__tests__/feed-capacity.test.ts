import type { Timeframe } from '@candlewright/core/market';
import type { StrategyRules } from '@candlewright/core/strategies';
import { range } from 'es-toolkit';

import { estimateRequestsPerMinute } from '../feed-capacity';

function createConsumer(timeframe: Timeframe, maxOpenTrades: number) {
  const instruments = range(50).map((index) => `NSE:STOCK${index}`);
  return {
    rules: { timeframe, instruments, maxOpenTrades } as StrategyRules,
    history: [
      {
        timeframe: timeframe === '1D' ? timeframe : ('1m' as const),
        from: '2026-12-07',
        instrumentIds: instruments,
      },
    ],
  };
}

it.each([
  ['1m', 5, 50],
  // Five open trades each minute, and the other 45 instruments every fifth.
  ['5m', 5, 14],
  ['1D', 5, 5],
  ['1D', 50, 50],
] as const)(
  '50 instruments on %s with %i open trades need %i requests a minute',
  (timeframe, maxOpenTrades, expectedRate) => {
    expect(estimateRequestsPerMinute([createConsumer(timeframe, maxOpenTrades)])).toBe(
      expectedRate,
    );
  },
);

it('counts an instrument once across deployments and time frames', () => {
  expect(
    estimateRequestsPerMinute([
      createConsumer('1m', 5),
      createConsumer('5m', 50),
      createConsumer('1D', 50),
    ]),
  ).toBe(50);
});
