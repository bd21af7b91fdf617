import { range } from 'es-toolkit';

import { DAY_MS } from '../../market';
import {
  createDays,
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  createTwoStockScenario,
  ENTRY,
  EXIT,
  STOCK,
} from '../../simulation/__tests__/scenario';
import { analyseDrawdowns } from '../drawdown';
import { calculateRiskRatios, calculateYearlyReturnPct } from '../period-returns';
import { calculateNetTradeStatistics } from '../trade-statistics';

import { computeReport, DISTANT_LEVELS } from './compute-report';

const RULES = { ...DISTANT_LEVELS, sizing: { type: 'fixedQty', value: 100 } } as const;
const ENTRY_BAR = createFlatBar(1000, ENTRY);
/** Gains ₹10,000 and pays ₹248.20 in charges. */
const DELIVERY_TRADE = [ENTRY_BAR, createFlatBar(1100, EXIT)];

describe('costs', () => {
  test('a 1D trade pays delivery charges', () => {
    expect(computeReport(createDayScenario(DELIVERY_TRADE, RULES), 0).summary.net.pnl).toBeCloseTo(
      9751.8,
      6,
    );
  });

  test("a strategy that exits at the window's end pays intraday charges", () => {
    const scenario = createMinuteScenario(createMinutes([ENTRY_BAR, createFlatBar(1010)]), RULES);
    expect(computeReport(scenario, 0).summary.net.pnl).toBeCloseTo(917.03, 6);
  });

  test('slippage is 0.02% of each side by default', () => {
    const { net } = computeReport(createDayScenario(DELIVERY_TRADE, RULES)).summary;
    expect(net.slippage).toBeCloseTo(42, 6);
    expect(net.returnPct).toBeCloseTo(0.97098, 8);
  });

  test('two sales of a stock on one day pay one depository fee', () => {
    const scenario = createMinuteScenario(createMinutes([...DELIVERY_TRADE, ...DELIVERY_TRADE]), {
      ...RULES,
      holdOvernight: true,
    });
    expect(computeReport(scenario).summary.net.charges).toMatchObject({
      transactionTax: 420,
      depositoryFee: 15.34,
    });
  });
});

describe('trades that net +30, +10, −5, −5, −10, 0 and −20', () => {
  const statistics = calculateNetTradeStatistics(
    [30, 10, -5, -5, -10, 0, -20].map((netPnl) => ({
      netPnl,
      exitReason: netPnl > 0 ? 'target' : 'stop',
    })),
  );

  test('have a profit factor of 1, an expectancy of 0 and a payoff ratio of 2', () => {
    expect(statistics).toMatchObject({ profitFactor: 1, expectancy: 0, payoffRatio: 2 });
  });

  test('have streaks that the trade at 0 breaks', () => {
    expect(statistics).toMatchObject({ longestWinStreak: 2, longestLossStreak: 3 });
  });

  test('are totalled by exit reason', () => {
    expect(statistics.exits).toEqual([
      { reason: 'stop', trades: 5, pnl: -40 },
      { reason: 'target', trades: 2, pnl: 40 },
    ]);
  });
});

describe('equity of 100, 120, 60, 120, 110, 115, 119', () => {
  const equity = Float64Array.of(100, 120, 60, 120, 110, 115, 119);
  const analysis = analyseDrawdowns({ times: Float64Array.from(range(7)), equity });

  test('has its deepest drawdown dated from peak to trough to recovery', () => {
    expect(analysis.maxDrawdown).toEqual({
      depthPct: 50,
      peakTime: 1,
      troughTime: 2,
      recoveryTime: 3,
    });
  });

  test('has a longest recovery that is shallower and unfinished', () => {
    expect(analysis.longestRecovery).toEqual({ startTime: 3, endTime: 6, isRecovered: false });
  });
});

test('Sharpe and Sortino annualise daily returns over 252 days', () => {
  // Returns of +2%, −1% and +2%: mean 1%, sample deviation √3%, downside deviation √(1/3)%.
  const days = [102, 100.98, 102.9996].map((equity, index) => ({
    dayStart: index * DAY_MS,
    equity,
  }));
  const { sharpeRatio, sortinoRatio } = calculateRiskRatios(days, 100);
  expect(sharpeRatio).toBeCloseTo(Math.sqrt(84), 8);
  expect(sortinoRatio).toBeCloseTo(Math.sqrt(756), 8);
});

describe('the yearly return of a 21% gain', () => {
  function calculateOver(coveredDayCount: number, requestedDayCount: number): number | null {
    const days = [
      { dayStart: 0, equity: 100 },
      { dayStart: (coveredDayCount - 1) * DAY_MS, equity: 121 },
    ];
    return calculateYearlyReturnPct(days, 100, requestedDayCount * DAY_MS);
  }

  test('is 10% over two years', () => {
    expect(calculateOver(731, 731)).toBeCloseTo(10, 1);
  });

  test('is 21% over a year that starts on a weekend', () => {
    expect(calculateOver(363, 365)).toBeCloseTo(21, 8);
  });

  test('is null if less than a year was requested', () => {
    expect(calculateOver(360, 360)).toBeNull();
  });

  test('is null if the candles cover less than a year', () => {
    expect(calculateOver(200, 731)).toBeNull();
  });
});

test('Calmar is the yearly return over the drawdown', () => {
  const bars = [ENTRY_BAR, ...range(259).map(() => createFlatBar(800)), createFlatBar(1100, EXIT)];
  const { net } = computeReport({ ...createDayScenario(bars, RULES), capital: 100_000 }, 0).summary;
  expect(net.calmarRatio).toBeCloseTo(9.7518 / 20, 8);
});

test("a month's return includes its open trades", () => {
  const days = createDays(
    [ENTRY_BAR, createFlatBar(1030), createFlatBar(1100, EXIT)],
    '2025-01-30',
  );
  expect(
    computeReport({ candles: { [STOCK]: { '1D': days } }, rules: RULES }, 0).summary.net.months,
  ).toEqual([
    { month: '2025-01', pnl: 3000, returnPct: 0.3 },
    { month: '2025-02', pnl: expect.closeTo(6751.8, 6), returnPct: expect.closeTo(0.67518, 8) },
  ]);
});

describe('two trades that overlap', () => {
  const quietBar = createFlatBar(1000);
  const exitBar = createFlatBar(1000, EXIT);
  const { net } = computeReport(
    createTwoStockScenario(
      [ENTRY_BAR, quietBar, exitBar, quietBar, quietBar],
      [quietBar, ENTRY_BAR, quietBar, exitBar, quietBar],
      RULES,
    ),
  ).summary;

  test('count each bar once as time in the market', () => {
    expect(net.timeInMarketPct).toBe(60);
  });

  test('add up in the peak capital used', () => {
    expect(net.peakCapitalUsed).toBe(200_000);
  });
});

test('buy and hold puts an equal share in each instrument and pays its charges', () => {
  const scenario = createTwoStockScenario(
    [createFlatBar(1000), createFlatBar(1100)],
    [createFlatBar(10), createFlatBar(11)],
  );
  expect(
    computeReport({ ...scenario, capital: 200_000 }, 0).summary.net.buyAndHoldReturnPct,
  ).toBeCloseTo(9.7518, 8);
});

describe('the return at the next open', () => {
  const bars = [createFlatBar(900, ENTRY), createFlatBar(1000, EXIT), createFlatBar(1100)];

  test('is given for 1D', () => {
    expect(
      computeReport(createDayScenario(bars, RULES), 0).summary.net.nextOpenReturnPct,
    ).toBeCloseTo(0.97518, 8);
  });

  test('is null for an intraday strategy', () => {
    expect(
      computeReport(createMinuteScenario(createMinutes(bars))).summary.net.nextOpenReturnPct,
    ).toBeNull();
  });
});
