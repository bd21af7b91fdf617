import { range } from 'es-toolkit';

import { i18n } from '@/shared/i18n';
import type { InstrumentResult } from '@candlewright/core/backtests';
import { createCandlesFromRows, DAY_MS, MINUTE_MS } from '@candlewright/core/market';
import { getBasicModeDefaults, type StrategyRules } from '@candlewright/core/strategies';

import { listChanges } from '../list-changes';
import { describeNoTradeCause, hasShortHistory } from '../result-notes';
import { alignReturns } from '../return-curves';
import { sortResults } from '../sort-results';
import { planTradeChart, sliceAroundTrade } from '../trade-chart';
import { findResultOfTrade, getTradeRange, listPageIndices } from '../trade-ranges';

const t = i18n.getFixedT('en', 'backtests');
const INSTRUMENTS = ['NSE:INFY', 'NSE:TCS'];
const RULES: StrategyRules = {
  side: 'buy',
  entry: {
    op: 'and',
    items: [
      { left: { key: 'close', params: [] }, comparator: 'gt', right: 0 },
      { left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 2 },
    ],
  },
  stopLossPct: 2,
  targetPct: 4,
  instruments: INSTRUMENTS,
  ...getBasicModeDefaults(INSTRUMENTS),
};

function createResult(symbol: string, trades: number, totalPnlPct: number) {
  return { instrumentId: `NSE:${symbol}`, metrics: { trades, totalPnlPct } } as InstrumentResult;
}

describe('instrument rows', () => {
  const results = [
    createResult('INFY', 240, 5),
    createResult('ITC', 0, 0),
    createResult('TCS', 260, -3),
  ];

  test.each([
    ['asc', ['NSE:TCS', 'NSE:INFY', 'NSE:ITC']],
    ['desc', ['NSE:INFY', 'NSE:TCS', 'NSE:ITC']],
  ] as const)('a row without trades sorts last by P&L in %s order', (direction, expectedIds) => {
    expect(
      sortResults(results, { column: 'pnl', direction }).map(({ instrumentId }) => instrumentId),
    ).toEqual(expectedIds);
  });

  test.each([
    ['NSE:INFY', [0]],
    ['NSE:ITC', []],
    ['NSE:TCS', [0, 1]],
  ])('%s loads only the pages that hold its trades', (instrumentId, expectedPages) => {
    expect(listPageIndices(getTradeRange(results, instrumentId))).toEqual(expectedPages);
  });

  test.each([
    [239, 'NSE:INFY'],
    [240, 'NSE:TCS'],
    [500, undefined],
    [0.5, undefined],
  ])('trade index %s belongs to %s', (tradeIndex, expectedId) => {
    expect(findResultOfTrade(results, tradeIndex)?.instrumentId).toBe(expectedId);
  });

  test.each([
    ['2026-01-05', false],
    ['2026-03-02', true],
  ])('history from %s, when 3 January was requested, is short: %s', (from, expected) => {
    const coverage = { from, to: '2026-06-30', barCount: 80 };
    expect(hasShortHistory({ coverage }, { from: '2026-01-03', to: '2026-06-30' })).toBe(expected);
  });
});

describe('the cause of zero trades', () => {
  test('names the condition that was never true', () => {
    expect(
      describeNoTradeCause({ type: 'conditionsNeverTrue', conditionIndices: [1] }, RULES, t),
    ).toContain('“RSI(14) < 2” was never true');
  });

  test('rounds the required capital up', () => {
    const cause = {
      type: 'insufficientCapital',
      instrumentId: 'NSE:TCS',
      requiredCapital: 1_234_567.1,
    } as const;
    expect(describeNoTradeCause(cause, RULES, t)).toContain('₹12,34,568');
  });
});

describe('comparing runs', () => {
  const run = {
    rules: RULES,
    from: '2026-01-01',
    to: '2026-06-30',
    capital: 1e6,
    slippagePct: 0.02,
  };

  test('lists only what differs', () => {
    const rules = { ...RULES, trailingSlPct: 1, instruments: ['NSE:TCS', 'NSE:ITC'] };
    expect(listChanges(run, { ...run, rules }, t)).toEqual([
      { label: 'Trailing stop-loss', first: 'None', second: '1%' },
      { label: 'Instruments in this run only', first: 'INFY', second: 'ITC' },
    ]);
  });

  test('lists a new order of instruments, which decides who gets the capital', () => {
    const rules = { ...RULES, instruments: ['NSE:TCS', 'NSE:INFY'] };
    expect(listChanges(run, { ...run, rules }, t)).toEqual([
      { label: 'Order of instruments', first: 'INFY, TCS', second: 'TCS, INFY' },
    ]);
  });

  test('puts curves with different capitals and points on one axis', () => {
    const curves = [
      { times: [0, 10], equity: [200, 220] },
      { times: [0, 5, 10], equity: [1000, 900, 1000] },
    ];
    expect(alignReturns(curves)).toEqual({
      times: [0, 5, 10],
      returns: [
        [0, 5, 10],
        [0, -10, 0],
      ],
    });
  });
});

describe("a trade's chart", () => {
  const openTime = Date.parse('2026-06-01T09:15:00+05:30');
  const candles = createCandlesFromRows(
    range(100).map((index) => [openTime + index * MINUTE_MS, 100, 101, 99, 100, 1]),
  );
  const trade = {
    entryTime: candles.time[40],
    entryPrice: 100,
    exitTime: candles.time[50],
    holdBars: 10,
  };

  test.each([
    [10, 0, '1m'],
    [750, 2, '15m'],
    [30_000, 120, '1D'],
  ])('%s minute bars held over %s days are drawn as %s candles', (holdBars, dayCount, expected) => {
    const exitTime = trade.exitTime + dayCount * DAY_MS;
    expect(
      planTradeChart({ ...trade, holdBars, exitTime }, '1m', exitTime + DAY_MS).timeframe,
    ).toBe(expected);
  });

  test('shows 30 bars before the entry and 8 after the exit', () => {
    expect(sliceAroundTrade(candles, trade)?.time).toEqual(candles.time.slice(10, 59));
  });

  test('is withheld when a split has rescaled the candles', () => {
    expect(sliceAroundTrade(candles, { ...trade, entryPrice: 200 })).toBeNull();
  });
});
