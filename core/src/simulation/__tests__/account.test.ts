import { calculateQuantity, calculateRequiredCapital } from '..';
import { parseTime } from '../../calendar/__tests__/exchange-times';
import { allocateCandles, concatCandles, MINUTE_MS } from '../../market';

import {
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  createTwoStockScenario,
  ENTRY,
  OTHER_STOCK,
  simulate,
  STOCK,
} from './scenario';

const ENTRY_BAR = createFlatBar(100, ENTRY);
const QUIET_BAR = createFlatBar(100);

describe('sizing', () => {
  test('a share of capital rounds down to whole units', () => {
    expect(calculateQuantity({ type: 'capitalPct', value: 10 }, 100_000, 333)).toBe(30);
  });

  test('an exact fit survives floating-point rounding', () => {
    expect(calculateQuantity({ type: 'capitalPct', value: 100 / 11 }, 1_100_000, 100)).toBe(1000);
  });

  test('a price of zero sizes nothing', () => {
    expect(calculateQuantity({ type: 'fixedQty', value: 5 }, 100_000, 0)).toBe(0);
  });

  test('a lot of ₹6,00,000 at 25% needs a capital of ₹24,00,000', () => {
    expect(calculateRequiredCapital({ type: 'capitalPct', value: 25 }, 600_000)).toBe(2_400_000);
  });

  test('sizes do not compound', () => {
    const scenario = createDayScenario([ENTRY_BAR, createFlatBar(200), ENTRY_BAR, QUIET_BAR], {
      sizing: { type: 'capitalPct', value: 100 },
    });
    expect(simulate({ ...scenario, capital: 1000 }).trades).toMatchObject([
      { quantity: 10 },
      { quantity: 10 },
    ]);
  });
});

describe('the order of events', () => {
  test("simultaneous entries follow the strategy's instrument order", () => {
    const bars = [ENTRY_BAR, QUIET_BAR];
    const scenario = createTwoStockScenario(bars, bars, {
      instruments: [OTHER_STOCK, STOCK],
      maxOpenTrades: 1,
    });
    const { trades, skipCounts } = simulate(scenario);
    expect(trades).toMatchObject([{ instrumentId: OTHER_STOCK }]);
    expect(skipCounts.get(STOCK)).toEqual({ maxOpenTrades: 1 });
  });

  test('an exit frees its slot for an entry at the same time', () => {
    const scenario = createTwoStockScenario(
      [QUIET_BAR, ENTRY_BAR, QUIET_BAR],
      [ENTRY_BAR, createFlatBar(105), QUIET_BAR],
      { maxOpenTrades: 1 },
    );
    expect(simulate(scenario).trades).toMatchObject([
      { instrumentId: OTHER_STOCK },
      { instrumentId: STOCK },
    ]);
  });
});

describe('an entry is skipped', () => {
  test('when its quantity is 0, which leaves the instrument free for its next signal', () => {
    const scenario = createDayScenario([ENTRY_BAR, createFlatBar(90, ENTRY), createFlatBar(90)], {
      sizing: { type: 'capitalPct', value: 100 },
    });
    const { trades, skipCounts } = simulate({ ...scenario, capital: 95 });
    expect(skipCounts.get(STOCK)).toEqual({ insufficientSize: 1 });
    expect(trades).toMatchObject([{ entryPrice: 90 }]);
  });

  test.each([
    [199, { capitalInUse: 1 }],
    [200, undefined],
  ])('only when entry values of 200 would exceed the capital of %d', (capital, expected) => {
    const scenario = createTwoStockScenario([ENTRY_BAR, QUIET_BAR], [ENTRY_BAR, QUIET_BAR]);
    expect(simulate({ ...scenario, capital }).skipCounts.get(OTHER_STOCK)).toEqual(expected);
  });

  test('when realised losses have reached the capital', () => {
    const losingTrade = [ENTRY_BAR, createFlatBar(50)];
    const scenario = createDayScenario([...losingTrade, ...losingTrade, ...losingTrade]);
    expect(simulate({ ...scenario, capital: 100 }).skipCounts.get(STOCK)).toEqual({
      capitalLost: 1,
    });
  });

  const threeLosses = [1, 2, 3].flatMap(() => [ENTRY_BAR, createFlatBar(95)]);
  const twoDays = concatCandles([
    createMinutes(threeLosses),
    createMinutes(threeLosses, '2025-01-07 10:00'),
  ]);

  test.each([
    ['maxEntriesPerDay', 2],
    ['dailyLossLimit', 10],
  ])('for the rest of the day once %s is reached', (limit, value) => {
    const { trades, skipCounts } = simulate(createMinuteScenario(twoDays, { [limit]: value }));
    expect(trades).toHaveLength(4);
    expect(skipCounts.get(STOCK)).toEqual({ [limit]: 2 });
  });

  test("after the day's loss limit even if an open trade then wins it back", () => {
    const { skipCounts } = simulate({
      candles: {
        [STOCK]: { '1m': createMinutes([ENTRY_BAR, createFlatBar(90), QUIET_BAR, ENTRY_BAR]) },
        [OTHER_STOCK]: { '1m': createMinutes([ENTRY_BAR, QUIET_BAR, createFlatBar(150)]) },
      },
      rules: { timeframe: '1m', dailyLossLimit: 10 },
    });
    expect(skipCounts.get(STOCK)).toEqual({ dailyLossLimit: 1 });
  });
});

test('a loss and a larger gain at the same instant do not reach the daily loss limit', () => {
  const { skipCounts } = simulate({
    candles: {
      [STOCK]: { '1m': createMinutes([ENTRY_BAR, createFlatBar(90), ENTRY_BAR, QUIET_BAR]) },
      [OTHER_STOCK]: { '1m': createMinutes([ENTRY_BAR, createFlatBar(150)]) },
    },
    rules: { timeframe: '1m', dailyLossLimit: 10 },
  });
  expect(skipCounts.size).toBe(0);
});

test('a backtest of more than 200,000 trades is refused with advice', () => {
  const minutes = allocateCandles(402_000);
  const firstTime = parseTime('2025-01-01');
  minutes.time.set(minutes.time.map((_time, index) => firstTime + index * MINUTE_MS));
  for (const prices of [minutes.open, minutes.high, minutes.close]) prices.fill(100);
  minutes.low.fill(90);
  minutes.volume.fill(ENTRY);
  const scenario = createMinuteScenario(minutes, { windowStart: '00:00', windowEnd: '23:59' });
  expect(() => simulate(scenario)).toThrow(/more than 2,00,000 trades.*shorter range/);
});
