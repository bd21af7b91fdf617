import { getTradingRestriction } from '..';

const USDINR = { symbol: 'USDINR', type: 'currencyFuture', lotSize: 1000 } as const;
const GOLD = { symbol: 'GOLD', type: 'commodityFuture', lotSize: 100 } as const;

describe('getTradingRestriction', () => {
  it('a stock is tradable at Upstox', () => {
    expect(
      getTradingRestriction('upstox', { symbol: 'INFY', type: 'equity', lotSize: 1 }),
    ).toBeNull();
  });

  it.each([USDINR, GOLD])('$symbol is tradable at Kite and on paper', (future) => {
    expect(getTradingRestriction('kite', future)).toBeNull();
    expect(getTradingRestriction(null, future)).toBeNull();
  });

  it.each([USDINR, GOLD])('$symbol is refused at Upstox for its unconfirmed unit', (future) => {
    expect(getTradingRestriction('upstox', future)).toContain('lots or units');
  });

  it('an index is not tradable even on paper', () => {
    expect(
      getTradingRestriction(null, { symbol: 'NIFTY 50', type: 'index', lotSize: 1 }),
    ).toContain('is an index');
  });

  it('a contract with an unknown multiplier is refused', () => {
    expect(getTradingRestriction('kite', { ...GOLD, lotSize: null })).toContain('contract size');
  });
});
