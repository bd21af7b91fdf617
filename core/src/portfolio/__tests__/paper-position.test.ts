import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { applyFill, FLAT_BALANCE, rescaleShares } from '../paper-position';

const LONG = { qty: 10, avgPrice: 100, realisedPnl: 0 };

test.each([
  ['adding averages the cost', 'buy', 30, { qty: 40, avgPrice: 115, realisedPnl: 0 }],
  ['reducing keeps the cost', 'sell', 4, { qty: 6, avgPrice: 100, realisedPnl: 80 }],
  ['closing realises all of the gain', 'sell', 10, { qty: 0, avgPrice: 0, realisedPnl: 200 }],
  [
    'reversing opens the rest at the fill price',
    'sell',
    15,
    { qty: -5, avgPrice: 120, realisedPnl: 200 },
  ],
] as const)('%s', (_title, side, qty, expectedBalance) => {
  expect(applyFill(LONG, { side, qty, avgPrice: 120 }, 1)).toEqual(expectedBalance);
});

test('covering a short future at a lower price gains by the multiplier', () => {
  const short = { qty: -2, avgPrice: 6050, realisedPnl: 0 };

  expect(applyFill(short, { side: 'buy', qty: 2, avgPrice: 6000 }, 100).realisedPnl).toBe(10_000);
});

test('realised P&L less the open cost always equals the net cash flow since the position opened', () => {
  const fillArbitrary = fc.record({
    side: fc.constantFrom('buy' as const, 'sell' as const),
    qty: fc.integer({ min: 1, max: 20 }),
    avgPrice: fc.integer({ min: 50, max: 150 }),
  });
  fc.assert(
    fc.property(fc.array(fillArbitrary, { minLength: 1 }), (fills) => {
      let balance = FLAT_BALANCE;
      let openingIndex = 0;
      for (const [index, fill] of fills.entries()) {
        if (balance.qty === 0) openingIndex = index;
        balance = applyFill(balance, fill, 1);
      }

      const cashFlow = sumBy(
        fills.slice(openingIndex),
        (fill) => (fill.side === 'sell' ? 1 : -1) * fill.qty * fill.avgPrice,
      );
      expect(balance.realisedPnl - balance.qty * balance.avgPrice).toBeCloseTo(cashFlow);
    }),
    { seed: 1 },
  );
});

test('a 1:2 bonus with a rounded price ratio gives whole shares at the same cost', () => {
  expect(rescaleShares({ qty: 10, avgPrice: 300 }, 0.66671)).toEqual({ qty: 15, avgPrice: 200 });
});
