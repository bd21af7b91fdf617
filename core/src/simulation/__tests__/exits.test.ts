import { getMinuteHistoryStart } from '..';
import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { concatCandles } from '../../market';

import {
  type Bar,
  createDays,
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  ENTRY,
  ENTRY_AND_EXIT,
  EXIT,
  MONDAY,
  type Scenario,
  simulate,
  STOCK,
} from './scenario';

const ENTRY_BAR = createFlatBar(100, ENTRY);
const TRAILING_RULES = { trailingSlPct: 1, targetPct: 20 };

function simulateExit(laterBars: Bar[], rules?: Scenario['rules']) {
  return simulate(createDayScenario([ENTRY_BAR, ...laterBars], rules)).trades[0];
}

describe('a buy at 100 with a stop of 2% and a target of 4%', () => {
  test.each<[string, Bar, number, string, boolean]>([
    ['a gap through the stop fills at the open', [95, 105, 94, 103], 95, 'stop', false],
    [
      'a step that touches both takes the stop and is marked',
      [100, 105, 97, 103],
      98,
      'stop',
      true,
    ],
    ['a gap through the target fills at the open', [106, 107, 97, 99], 106, 'target', false],
    ['a low equal to the stop touches it', [100, 101, 98, 100], 98, 'stop', false],
    ['a high beyond the target fills at the target', [100, 105, 99, 100], 104, 'target', false],
    ['a low within 1e-10 relative touches the stop', [100, 101, 98 + 5e-9, 100], 98, 'stop', false],
    ['a low 1e-9 relative away does not', [100, 101, 98 + 1e-7, 100], 100, 'end', false],
  ])('%s', (_title, bar, exitPrice, exitReason, touchedStopAndTarget) => {
    expect(simulateExit([bar])).toMatchObject({ exitPrice, exitReason, touchedStopAndTarget });
  });

  test("the exit condition fills at its bar's close", () => {
    expect(simulateExit([[100, 103, 99, 102, EXIT]])).toMatchObject({
      exitPrice: 102,
      exitReason: 'exit',
    });
  });

  test('the stop comes before an exit condition on the same bar', () => {
    expect(simulateExit([[100, 103, 97, 102, EXIT]]).exitReason).toBe('stop');
  });

  test('a trade open at the end closes at the last close, even one outside the range', () => {
    expect(simulateExit([[100, 101, 99, 105]])).toMatchObject({
      exitPrice: 105,
      exitReason: 'end',
    });
  });
});

describe('a sell at 100', () => {
  test('has its stop above the entry', () => {
    expect(simulateExit([[100, 103, 99, 100]], { side: 'sell' })).toMatchObject({
      exitPrice: 102,
      pnlPct: -2,
    });
  });

  test('has its target below the entry', () => {
    expect(simulateExit([[100, 101, 95, 100]], { side: 'sell' })).toMatchObject({
      exitPrice: 96,
      pnlPct: 4,
    });
  });

  test('trails the lowest low', () => {
    const trade = simulateExit(
      [
        [100, 100, 90, 90],
        [90, 92, 90, 92],
      ],
      { ...TRAILING_RULES, side: 'sell' },
    );
    expect(trade.exitPrice).toBeCloseTo(90.9, 10);
  });
});

describe('a trailing stop of 1%', () => {
  test('does not move within the step that makes the high', () => {
    expect(simulateExit([[100, 110, 98, 105]], TRAILING_RULES)).toMatchObject({
      exitPrice: 99,
      exitReason: 'trailing',
    });
  });

  test('fills at the trailed level after a rise of 5% and a fall of 1.2%', () => {
    const trade = simulateExit(
      [
        [100, 105, 100, 105],
        [105, 105, 103.74, 103.74],
      ],
      TRAILING_RULES,
    );
    expect(trade.exitPrice).toBeCloseTo(103.95, 10);
  });

  test('counts as the fixed stop while it is no tighter', () => {
    expect(
      simulateExit([[100, 100, 98, 98]], { ...TRAILING_RULES, stopLossPct: 1 }).exitReason,
    ).toBe('stop');
  });

  test("follows a day's minutes where they are given", () => {
    const days = createDays([ENTRY_BAR, [100, 110, 98, 105]]);
    const minutes = createMinutes(
      [
        [100, 110, 100, 110],
        [110, 110, 98, 105],
      ],
      '2025-01-07 09:15',
    );
    const { trades } = simulate({
      candles: { [STOCK]: { '1D': days, '1m': minutes } },
      rules: TRAILING_RULES,
    });
    expect(trades[0].exitPrice).toBeCloseTo(108.9, 10);
  });
});

describe('entries', () => {
  function listEntryPrices(bars: Bar[]): number[] {
    return simulate(createDayScenario(bars)).trades.map((trade) => trade.entryPrice);
  }

  test('an instrument has one trade at a time', () => {
    expect(listEntryPrices([ENTRY_BAR, createFlatBar(101, ENTRY), createFlatBar(101)])).toEqual([
      100,
    ]);
  });

  test('a bar in which a trade ended gives no entry', () => {
    expect(
      listEntryPrices([
        ENTRY_BAR,
        createFlatBar(95, ENTRY),
        createFlatBar(96, ENTRY),
        createFlatBar(96),
      ]),
    ).toEqual([100, 96]);
  });

  test("a backtest's last day gives no entry", () => {
    expect(listEntryPrices([createFlatBar(100), ENTRY_BAR])).toEqual([]);
  });

  test('a true exit condition does not block an entry', () => {
    expect(listEntryPrices([createFlatBar(100, ENTRY_AND_EXIT), createFlatBar(101)])).toEqual([
      100,
    ]);
  });

  test('warm-up bars give no entry', () => {
    const scenario = createDayScenario([ENTRY_BAR, createFlatBar(101, ENTRY), createFlatBar(101)]);
    expect(simulate({ ...scenario, startTime: parseTime('2025-01-07') }).trades).toMatchObject([
      { entryPrice: 101 },
    ]);
  });
});

describe('the trading window', () => {
  test('excludes a bar that closes at its start', () => {
    const minutes = createMinutes([ENTRY_BAR, createFlatBar(101, ENTRY)]);
    expect(simulate(createMinuteScenario(minutes, { windowStart: '10:01' })).trades).toMatchObject([
      { entryPrice: 101 },
    ]);
  });

  test('excludes a bar that closes at its end', () => {
    const minutes = createMinutes([ENTRY_BAR, createFlatBar(100)], `${MONDAY} 14:59`);
    expect(simulate(createMinuteScenario(minutes)).trades).toEqual([]);
  });

  test('ends a trade at the last price traded by then, inside a bar too', () => {
    const minutes = createMinutes(
      [ENTRY_BAR, createFlatBar(101), createFlatBar(90, EXIT)],
      `${MONDAY} 10:04`,
    );
    const { trades } = simulate(
      createMinuteScenario(minutes, { timeframe: '5m', windowEnd: '10:06' }),
    );
    expect(trades).toMatchObject([{ exitPrice: 101, exitReason: 'window' }]);
  });

  const overnightMinutes = concatCandles([
    createMinutes([ENTRY_BAR]),
    createMinutes([createFlatBar(105)], '2025-01-07 09:15'),
  ]);

  test('ends a trade at its entry if nothing has traded since', () => {
    expect(simulate(createMinuteScenario(overnightMinutes)).trades).toMatchObject([
      { exitPrice: 100, exitReason: 'window' },
    ]);
  });

  test('does not end a trade that is held overnight', () => {
    const { trades } = simulate(createMinuteScenario(overnightMinutes, { holdOvernight: true }));
    expect(trades).toMatchObject([{ exitPrice: 105, exitReason: 'target' }]);
  });
});

describe('steps', () => {
  test('a bar whose minutes are missing is one step, between bars that have them', () => {
    const bars = createMinutes(
      [ENTRY_BAR, [100, 105, 97, 103], createFlatBar(110)],
      `${MONDAY} 10:00`,
      5,
    );
    const minutes = createMinutes([ENTRY_BAR, createFlatBar(110)], `${MONDAY} 10:02`, 10);
    const [trade] = simulate({
      candles: { [STOCK]: { '5m': bars, '1m': minutes } },
      rules: { timeframe: '5m' },
    }).trades;
    expect([formatTime(trade.exitTime), trade.exitPrice]).toEqual([`${MONDAY} 10:05`, 98]);
  });

  test("a 1D exit condition fills at the closing price, not at the last minute's", () => {
    const days = createDays([ENTRY_BAR, [101, 102, 101, 101.5, EXIT]]);
    const minutes = createMinutes([createFlatBar(102)], '2025-01-07 15:29');
    expect(
      simulate({ candles: { [STOCK]: { '1D': days, '1m': minutes } } }).trades[0].exitPrice,
    ).toBe(101.5);
  });

  test('a minute that has not closed has no say', () => {
    const minutes = createMinutes(
      [ENTRY_BAR, createFlatBar(101), createFlatBar(90)],
      `${MONDAY} 10:04`,
    );
    const asOf = parseTime(`${MONDAY} 10:06`) + 30_000;
    const { trades } = simulate({ ...createMinuteScenario(minutes, { timeframe: '5m' }), asOf });
    expect(trades).toMatchObject([{ exitPrice: 101, exitReason: 'end' }]);
  });

  test.each([
    ['an intraday backtest needs minutes throughout', { timeframe: '5m' }, parseTime('2020-01-01')],
    ['a 1D backtest needs no minutes', { timeframe: '1D' }, null],
    [
      'a 1D trailing stop needs the last year of minutes',
      { timeframe: '1D', trailingSlPct: 1 },
      parseTime('2025-01-01'),
    ],
  ] as const)('%s', (_title, rules, expected) => {
    expect(getMinuteHistoryStart(rules, parseTime('2020-01-01'), parseTime('2026-01-01'))).toBe(
      expected,
    );
  });
});

describe('fills at the next open', () => {
  const options = { entersAtNextOpen: true, exitsAtNextOpen: true };

  test('move both the entry and the exit condition', () => {
    const scenario = createDayScenario([ENTRY_BAR, [101, 103, 101, 103, EXIT], [102, 110, 90, 95]]);
    expect(simulate(scenario, options).trades).toMatchObject([
      { entryPrice: 101, exitPrice: 102, exitReason: 'exit' },
    ]);
  });

  test('expose the trade to the rest of the bar of its entry', () => {
    const scenario = createDayScenario([ENTRY_BAR, [200, 200, 190, 200]]);
    expect(simulate(scenario, options).trades).toMatchObject([{ entryPrice: 200, exitPrice: 196 }]);
  });

  test('lapse if the window ends before the next bar', () => {
    const minutes = createMinutes([ENTRY_BAR, createFlatBar(100)], `${MONDAY} 14:58`, 2);
    expect(simulate(createMinuteScenario(minutes), options).trades).toEqual([]);
  });
});
