import type { BrokerHolding, BrokerPosition } from '../../brokers';
import { DAY_MS } from '../../market';
import { createOrder, GOLD, PLACED_AT, STOCK } from '../../orders/__tests__/fixtures';
import { buildPortfolio, getExitableQuantity } from '../exits';
import type { PaperPosition } from '../paper-position';
import { buildHoldingRows, buildPaperRows, buildPositionRows, sumRows } from '../portfolio-rows';

const REFERENCE = { instrumentId: STOCK.id, brokerSymbol: 'SBIN', brokerExchange: 'NSE' };
const PRICES = { averagePrice: 790, lastPrice: 800 };
const POSITION: BrokerPosition = {
  ...REFERENCE,
  ...PRICES,
  product: 'delivery',
  quantity: 10,
  multiplier: 1,
  pnl: 100,
};
const HOLDING: BrokerHolding = {
  ...REFERENCE,
  ...PRICES,
  isin: 'INE062A01020',
  quantity: 25,
  unsettledQuantity: 5,
  sellableQuantity: 25,
  previousClose: 795,
};
const PAPER_GOLD: PaperPosition = {
  id: 'position',
  userId: 'user',
  paper: true,
  instrumentId: GOLD.id,
  symbol: 'GOLD Feb 2027',
  product: 'carryForward',
  lotSize: 100,
  qty: -2,
  avgPrice: 120_000,
  realisedPnl: 500,
  settlement: 'pending',
  updatedAt: PLACED_AT,
};
const QUOTES = new Map([
  [STOCK.id, { lastPrice: 810 }],
  [GOLD.id, { lastPrice: 120_010 }],
]);

describe('exits', () => {
  test('an open delivery sale is deducted once across today’s position and the holding', () => {
    const portfolio = buildPortfolio(
      [POSITION],
      [HOLDING],
      [createOrder({ side: 'sell', qty: 14 })],
    );

    expect(portfolio).toMatchObject({
      positions: [{ exit: { qty: 0 } }],
      holdings: [{ exit: { qty: 21 } }],
    });
  });

  test('orders on the same side or in another product are not deducted', () => {
    const orders = [
      createOrder({ side: 'buy' }),
      createOrder({ side: 'sell', product: 'intraday' }),
    ];

    expect(buildPortfolio([POSITION], [], orders).positions[0].exit?.qty).toBe(10);
  });

  test('only the unfilled part of an order is deducted', () => {
    const order = { ...createOrder({ side: 'sell', qty: 7 }), filledQty: 4 };

    expect(buildPortfolio([POSITION], [], [order]).positions[0].exit?.qty).toBe(7);
  });

  test.each([
    { quantity: 0 },
    { quantity: -5 },
    { instrumentId: null },
    { product: 'other' as const },
  ])('a delivery position with %j has no exit', (fields) => {
    expect(buildPortfolio([{ ...POSITION, ...fields }], [], []).positions[0].exit).toBeNull();
  });

  test('one sale can exit both today’s shares and the holding, and no more', () => {
    const portfolio = buildPortfolio([POSITION], [HOLDING], []);
    const sale = { instrumentId: STOCK.id, side: 'sell', product: 'delivery' } as const;

    expect(getExitableQuantity(portfolio, sale)).toBe(35);
  });
});

describe('rows', () => {
  test('a holding’s P&L counts its unsettled shares, at the quoted price', () => {
    expect(buildHoldingRows(buildPortfolio([], [HOLDING], []), QUOTES)).toMatchObject([
      { lastPrice: 810, pnl: 500 },
    ]);
  });

  test('a position of unconfirmed unit keeps the broker’s price and P&L', () => {
    const portfolio = buildPortfolio([{ ...POSITION, multiplier: null }], [], []);

    expect(buildPositionRows(portfolio, QUOTES)).toMatchObject([{ lastPrice: 800, pnl: 100 }]);
  });

  test('holdings sold today add nothing to the total', () => {
    const portfolio = buildPortfolio([POSITION, { ...POSITION, quantity: -5 }], [], []);

    expect(sumRows(buildPositionRows(portfolio, QUOTES))).toEqual({ pnl: 200, unvaluedCount: 0 });
  });

  test('a holding without a cost is counted as unvalued, not as zero', () => {
    const portfolio = buildPortfolio([], [{ ...HOLDING, averagePrice: null }], []);

    expect(sumRows(buildHoldingRows(portfolio, QUOTES))).toEqual({ pnl: null, unvaluedCount: 1 });
  });

  test('a short paper future loses by its multiplier as the price rises', () => {
    expect(buildPaperRows([PAPER_GOLD], QUOTES, PLACED_AT)).toMatchObject([
      { pnl: -1500, exit: { side: 'buy', qty: 2 } },
    ]);
  });

  test('a closed paper position is listed only on the day that it closed', () => {
    const positions = [{ ...PAPER_GOLD, qty: 0 }];

    expect(buildPaperRows(positions, QUOTES, PLACED_AT)).toMatchObject([
      { state: 'closed', pnl: 500 },
    ]);
    expect(buildPaperRows(positions, QUOTES, PLACED_AT + DAY_MS)).toEqual([]);
  });

  test('a paper position that its expiry closed keeps its P&L on later days', () => {
    const positions: PaperPosition[] = [{ ...PAPER_GOLD, qty: 0, settlement: 'done' }];

    const rows = buildPaperRows(positions, new Map(), Date.parse('2027-02-08T10:00+05:30'));

    expect(rows).toMatchObject([{ state: 'expired', pnl: 500 }]);
  });

  test('a paper position in an expired contract has no exit', () => {
    const rows = buildPaperRows([PAPER_GOLD], new Map(), Date.parse('2027-02-06T10:00+05:30'));

    expect(rows).toMatchObject([{ state: 'expired', exit: null }]);
  });
});
