import { parseTime } from '../../calendar/__tests__/exchange-times';
import {
  type Bar,
  createDays,
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  createTwoStockScenario,
  ENTRY,
  EXIT,
  OTHER_STOCK,
  STOCK,
} from '../../simulation/__tests__/scenario';

import { computeReport, DISTANT_LEVELS } from './compute-report';

const ENTRY_BAR = createFlatBar(100, ENTRY);

describe('trades of +10%, −4%, 0%, +2% and −6% on a tenth of the capital', () => {
  const bars = [110, 96, 100, 102, 94].flatMap((price) => [ENTRY_BAR, createFlatBar(price, EXIT)]);
  const { summary, rows } = computeReport({
    ...createDayScenario(bars, DISTANT_LEVELS),
    capital: 1000,
  });

  test('a trade at exactly 0 is neither a win nor a loss', () => {
    expect(summary.metrics).toMatchObject({ trades: 5, wins: 2, losses: 2, winRate: 40 });
  });

  test('gains are positive and losses negative', () => {
    expect(summary.metrics).toMatchObject({
      maxGainPct: 10,
      avgGainPct: 6,
      maxLossPct: -6,
      avgLossPct: -5,
    });
  });

  test("the summary's P&L % is rupees over capital, and a row's is the sum over its trades", () => {
    expect([summary.metrics.totalPnlPct, rows[0].metrics.totalPnlPct]).toEqual([0.2, 2]);
  });

  test("a row's drawdown is taken on 100 plus its running P&L %", () => {
    expect(rows[0].metrics.maxDrawdownPct).toBeCloseTo(((110 - 102) / 110) * 100, 10);
  });
});

test('a figure with nothing to measure is null', () => {
  const { metrics, net } = computeReport(
    createDayScenario([createFlatBar(100), createFlatBar(100)]),
  ).summary;
  expect(metrics).toMatchObject({
    winRate: null,
    maxGainPct: null,
    avgLossPct: null,
    avgHoldBars: null,
  });
  expect(net).toMatchObject({
    profitFactor: null,
    expectancy: null,
    sharpeRatio: null,
    maxDrawdown: null,
  });
});

test('equity of 100, 90, 75 inside a winning trade is a drawdown of 25%', () => {
  const bars = [ENTRY_BAR, createFlatBar(90), createFlatBar(75), createFlatBar(101, EXIT)];
  const { metrics } = computeReport({
    ...createDayScenario(bars, DISTANT_LEVELS),
    capital: 100,
  }).summary;
  expect(metrics).toMatchObject({ wins: 1, maxDrawdownPct: 25, avgHoldBars: 3 });
});

test('drawdown stops at 100%', () => {
  const scenario = createDayScenario([ENTRY_BAR, createFlatBar(350)], { side: 'sell' });
  const { summary, rows } = computeReport({ ...scenario, capital: 100 });
  expect([summary.metrics.maxDrawdownPct, rows[0].metrics.maxDrawdownPct]).toEqual([100, 100]);
});

test("opposite moves of two instruments cancel in the account's drawdown", () => {
  const scenario = createTwoStockScenario(
    [ENTRY_BAR, createFlatBar(90)],
    [ENTRY_BAR, createFlatBar(110)],
  );
  expect(computeReport(scenario).summary.metrics.maxDrawdownPct).toBe(0);
});

test('excursions leave out what the last step did beyond the fill', () => {
  const { trades } = computeReport(
    createDayScenario([ENTRY_BAR, [100, 103, 99, 100], [100, 103.5, 90, 91]]),
  );
  expect(trades).toMatchObject([{ bestExcursionPct: 3, worstExcursionPct: -2 }]);
});

describe('marks', () => {
  test.each<[string, Bar[], string[]]>([
    [
      'a step that touches both levels is marked',
      [ENTRY_BAR, [100, 105, 97, 103]],
      ['stopAndTarget'],
    ],
    ['a trade open at the end is marked', [ENTRY_BAR, createFlatBar(100)], ['openAtEnd']],
    [
      'an overnight move of 26% is a possible split',
      [ENTRY_BAR, createFlatBar(100), createFlatBar(74)],
      ['possibleSplit'],
    ],
    ['an overnight move of 25% is not', [ENTRY_BAR, createFlatBar(75)], []],
    [
      'a split before the entry is not marked',
      [createFlatBar(200), ENTRY_BAR, createFlatBar(95)],
      [],
    ],
    ['a split after the exit is not marked', [ENTRY_BAR, createFlatBar(95), createFlatBar(40)], []],
  ])('%s', (_title, bars, expected) => {
    expect(computeReport(createDayScenario(bars)).trades[0].marks).toEqual(expected);
  });

  test('a fall of 26% within a day is no split', () => {
    const scenario = createMinuteScenario(createMinutes([ENTRY_BAR, createFlatBar(74)]));
    expect(computeReport(scenario).trades[0].marks).toEqual([]);
  });

  test('only a trade older than the record of expiries may span a roll', () => {
    const bars = [ENTRY_BAR, createFlatBar(100, EXIT)];
    const { trades, summary } = computeReport({
      candles: { 'MCX:CRUDEOIL:2025-01-20': { '1D': createDays([...bars, ...bars]) } },
      expiryRecord: { recordedSince: '2025-01-08', expiries: ['2025-01-20'] },
    });
    expect(trades.map((trade) => trade.marks)).toEqual([['possibleRoll'], []]);
    expect(summary.markedTrades).toEqual({ possibleRoll: 1 });
  });
});

describe('coverage', () => {
  const bars = [ENTRY_BAR, ENTRY_BAR, ENTRY_BAR];

  test('is the range that has bars, without the warm-up', () => {
    const { summary } = computeReport({
      ...createDayScenario(bars),
      startTime: parseTime('2025-01-07'),
    });
    expect(summary.coverage).toEqual({ from: '2025-01-07', to: '2025-01-08', barCount: 2 });
  });

  test('is null for an instrument without data, which makes the summary incomplete', () => {
    const { summary, rows } = computeReport(
      createDayScenario(bars, { instruments: [STOCK, OTHER_STOCK] }),
    );
    expect(rows[1]).toMatchObject({ instrumentId: OTHER_STOCK, coverage: null });
    expect(summary.isIncomplete).toBe(true);
  });
});
