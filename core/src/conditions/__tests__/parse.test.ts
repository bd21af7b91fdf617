import { conditionGroupSchema, formatConditionGroup, parseCondition, parseConditionItem } from '..';
import { INDICATORS } from '../../indicators';

import { EXAMPLE_STRATEGIES } from './example-strategies';
import { createRef, readCondition, readGroup } from './fixtures';

const close = createRef('close');
const rsi = createRef('rsi', [14]);

describe('the stored tree', () => {
  test.each([
    'rsi(14)<30',
    'RSI 14 below 30',
    'rsi14 < 30',
    'Rsi is less than 30',
    '  relative strength index(14)\n under 30 ',
  ])('%j reads as RSI(14) < 30', (text) => {
    expect(readCondition(text)).toStrictEqual({ left: rsi, comparator: 'lt', right: 30 });
  });

  test('square brackets give an offset', () => {
    expect(readCondition('close > high[1]').right).toStrictEqual(
      createRef('high', [], { offset: 1 }),
    );
  });

  test('an indicator in the brackets is the source', () => {
    expect(readCondition('EMA(RSI(9), 3) > 50').left).toStrictEqual(
      createRef('ema', [3], { source: createRef('rsi', [9]) }),
    );
  });

  test('brackets bind first, and * and / associate to the left', () => {
    const previousClose = createRef('close', [], { offset: 1 });
    const change = { operator: 'subtract', left: close, right: previousClose };
    expect(readCondition('(close - close[1]) / close[1] * 100 >= 1.5')).toStrictEqual({
      left: {
        operator: 'multiply',
        left: { operator: 'divide', left: change, right: previousClose },
        right: 100,
      },
      comparator: 'gte',
      right: 1.5,
    });
  });

  test('* binds tighter than +', () => {
    expect(readCondition('1 + 2 * close > 0').left).toStrictEqual({
      operator: 'add',
      left: 1,
      right: { operator: 'multiply', left: 2, right: close },
    });
  });

  test('"on" gives a time frame', () => {
    expect(readCondition('RSI(14) on 1W > 60').left).toStrictEqual({ ...rsi, timeframe: '1W' });
  });

  test('"of" gives an instrument id', () => {
    expect(readCondition('close of "NIFTY 50" > 0').left).toStrictEqual({
      ...close,
      instrument: 'NSE:NIFTY 50',
    });
  });

  test('an indicator with several outputs always stores its field', () => {
    expect(readCondition('macd crosses above macd signal')).toStrictEqual({
      left: createRef('macd', [12, 26, 9], { field: 'line' }),
      comparator: 'crossAbove',
      right: createRef('macd', [12, 26, 9], { field: 'signal' }),
    });
  });

  test('brackets around conditions make a nested group', () => {
    const [first, second, third] = [1, 2, 3].map((right) => ({
      left: close,
      comparator: 'gt',
      right,
    }));
    expect(readGroup('close > 1 and (close > 2 or close > 3)')).toStrictEqual({
      op: 'and',
      items: [first, { op: 'or', items: [second, third] }],
    });
  });
});

describe('spellings', () => {
  test.each([
    ['ema(9) crosses above ema(21)', 'EMA(9) crosses above EMA(21)'],
    ['9 EMA CROSSED UNDER 21 EMA', 'EMA(9) crosses below EMA(21)'],
    ['ema_9 crossover ema_21', 'EMA(9) crosses above EMA(21)'],
    ['the price is above the 200 dma', 'close > SMA(200)'],
    ['rsi greater than or equal to 70', 'RSI(14) >= 70'],
    ['rsi at or below 30', 'RSI(14) <= 30'],
    ['open == low', 'open = low'],
    ['close ≥ 2 × open − low ÷ 3', 'close >= 2 * open - low / 3'],
    ['cci ≤ −100', 'CCI(20) <= -100'],
    ['volume > 2x sma(20, volume)', 'volume > 2 * SMA(volume, 20)'],
    ['max(open, close, low) > abs(-high)', 'max(max(open, close), low) > abs(-high)'],
    ['MACD(12,26,9).signal > 0', 'MACD(12, 26, 9).signal > 0'],
    ['macd 50,200,9 hist > 0', 'MACD(50, 200, 9).histogram > 0'],
    ['macd(5) > 0', 'MACD(5, 26, 9) > 0'],
    ['close > supertrend 7 2.5', 'close > Supertrend(7, 2.5)'],
    ['close > pivot r1', 'close > Pivot.r1'],
    ['close < pivot s1', 'close < Pivot.s1'],
    ['Close above ema 20. ', 'close > EMA(20)'],
    ['close > bollinger upper band', 'close > BBands(20, 2).upper'],
    ['close > bb top(20, 2, ema)', 'close > BBands(20, 2, EMA).upper'],
    ['close < opening range 30 low', 'close < OpeningRange(30).low'],
    ['stoch 14 %K > stoch %D', 'Stoch(14, 3, 3) > Stoch(14, 3, 3).d'],
    ['+DI > -DI', 'PlusDI(14) > MinusDI(14)'],
    ['close > yesterday’s high', 'close > PrevDayHigh'],
    ['close 2 bars ago > open', 'close[2] > open'],
    ['(high-low[1])[1] on 1D > 5', 'high[1] on 1D - low[2] on 1D > 5'],
    ['weekly rsi > monthly rsi', 'RSI(14) on 1W > RSI(14) on 1M'],
    ['rsi on 1m > rsi on 1M', 'RSI(14) on 1m > RSI(14) on 1M'],
    ['rsi on the 15 min chart > rsi on 60m', 'RSI(14) on 15m > RSI(14) on 1h'],
    ['close of “nifty 50” > close of bank nifty', 'close of "NIFTY 50" > close of "NIFTY BANK"'],
    ['volume > 1,00,000', 'volume > 100000'],
    ['volume > (1,000,000)', 'volume > 1000000'],
    ['volume > 2.5 lakh', 'volume > 250000'],
    ['close > ₹1,500.50', 'close > 1500.5'],
    ['gap < -1.5%', 'Gap < -1.5'],
    ['(close - open) / open * 100 > 2%', '(close - open) / open * 100 > 2'],
    ['100 * (close - open) / open > 2%', '100 * (close - open) / open > 2'],
    ['abs(close - open) / open > 1.1%', 'abs(close - open) / open > 0.011'],
    ['close / open - 1 > 2%', 'close / open - 1 > 0.02'],
    ['atr > 2% of close', 'ATR(14) > 0.02 * close'],
    ['time > 10:30', 'TimeOfDay > 10:30'],
    ['time is before 2:30 pm', 'TimeOfDay < 14:30'],
    ['time after 12pm', 'TimeOfDay > 12:00'],
    ['weekday is fri', 'Weekday = Friday'],
    ['price closes above 20 period ema', 'close > EMA(20)'],
    ['cmp breaks below pdl', 'close crosses below PrevDayLow'],
    ['close > 200-day moving average', 'close > SMA(200) on 1D'],
    ['14 week rsi > 60', 'RSI(14) on 1W > 60'],
    ['15 minute rsi(14) > 60', 'RSI(14) on 15m > 60'],
    ['close < lower bollinger band(20,2)', 'close < BBands(20, 2).lower'],
    ['close(0) higher than EMA(close,20,-1)', 'close > EMA(20)[1]'],
    ['MACD(12,26,9,0) > 0', 'MACD(12, 26, 9) > 0'],
    ['% change > 2', 'DayChange > 2'],
    ['30 < rsi <= 70', '30 < RSI(14) and RSI(14) <= 70'],
    ['ema 20 > ema 50 > ema 200', 'EMA(20) > EMA(50) and EMA(50) > EMA(200)'],
    ['bullish engulfing', 'BullishEngulfing > 0'],
    ['rsi between 40 and 60 && nr7', 'RSI(14) >= 40 and RSI(14) <= 60 and NarrowRange(7) > 0'],
  ])('%s reads as %s', (text, expected) => {
    expect(formatConditionGroup(readGroup(text))).toBe(expected);
  });

  test.each([
    ['1D', 'Latest Close Greater than 1 day ago High', 'close > high[1]'],
    ['1D', 'latest rsi(14) crossed above number 60', 'RSI(14) crosses above 60'],
    ['1D', 'close > close 5 days ago', 'close > close[5]'],
    ['5m', 'close > previous candle high', 'close > high[1]'],
    ['5m', '[0] 5 minute close > [-1] 5 minute high', 'close on 5m > high[1] on 5m'],
  ] as const)('on %s, %s reads as %s', (timeframe, text, expected) => {
    expect(formatConditionGroup(readGroup(text, { timeframe }))).toBe(expected);
  });

  test('every name and alias of every indicator reads as that indicator, with each output', () => {
    for (const { key, name, shortName, aliases, outputs } of INDICATORS) {
      for (const spelling of [key, name, shortName.toUpperCase(), ...aliases]) {
        for (const { field } of outputs) {
          const expected = outputs.length > 1 ? { key, field } : { key };
          expect(readCondition(`close > ${spelling}.${field}`).right).toMatchObject(expected);
          expect(readCondition(`close > ${spelling} ${field}`).right).toMatchObject(expected);
        }
      }
    }
  });

  test('a listed symbol needs no quotes', () => {
    const instruments = [{ id: 'NSE:M&M', symbol: 'M&M', name: 'Mahindra & Mahindra' }];
    expect(readCondition('close of m&m > 5', { instruments }).left).toMatchObject({
      instrument: 'NSE:M&M',
    });
  });
});

describe('several conditions in one row', () => {
  test('are a group for parseConditionItem', () => {
    expect(parseConditionItem('rsi < 30 or rsi > 70').data).toMatchObject({ op: 'or' });
  });

  test('are an error for parseCondition', () => {
    expect(parseCondition('rsi < 30 or rsi > 70').error?.message).toMatch(
      'more than one condition',
    );
  });
});

test.each(Object.entries(EXAMPLE_STRATEGIES))(
  'the example %s is valid and prints as it is typed',
  (_name, { text, timeframe }) => {
    expect(formatConditionGroup(conditionGroupSchema.parse(readGroup(text, { timeframe })))).toBe(
      text,
    );
  },
);
