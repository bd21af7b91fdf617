import { conditionSnapshotSchema } from '..';
import { parseTime } from '../../calendar/__tests__/exchange-times';

import {
  type BarSpec,
  createBars,
  evaluateStock,
  listSignalIndexes,
  listValues,
  parseGroup,
  STOCK_ID,
} from './evaluation-fixtures';

function evaluateDays(specs: BarSpec[], overrides = {}) {
  return evaluateStock(
    '1D',
    { [STOCK_ID]: { '1D': createBars('1D', '2026-12-07', specs) } },
    overrides,
  );
}

describe('comparators', () => {
  test.each([
    ['close > 100', [2]],
    ['close >= 100', [1, 2]],
    ['close < 100', [0]],
    ['close <= 100', [0, 1]],
    ['close = 100', [1]],
    ['100 < close', [2]],
    ['100 > close', [0]],
  ])('%s holds on bars %j of 99, 100, 101', (text, expected) => {
    expect(listSignalIndexes(evaluateDays([99, 100, 101]), text)).toEqual(expected);
  });

  test('equality holds within 1e-9 relative', () => {
    expect(listSignalIndexes(evaluateDays([1000.0000009, 1000.0000011]), 'close = 1000')).toEqual([
      0,
    ]);
  });

  test('a rise of exactly 0.1 is at least 0.1, despite rounding', () => {
    expect(listSignalIndexes(evaluateDays([100.2, 100.3]), 'close - close[1] >= 0.1')).toEqual([1]);
  });

  test('-2, -1, 0, 1, 2 crosses above 0 once, at 1', () => {
    expect(
      listSignalIndexes(evaluateDays([98, 99, 100, 101, 102]), 'close - 100 crosses above 0'),
    ).toEqual([3]);
  });

  test('2, 1, 0, -1, -2 crosses below 0 once, at -1', () => {
    expect(
      listSignalIndexes(evaluateDays([102, 101, 100, 99, 98]), 'close - 100 crosses below 0'),
    ).toEqual([3]);
  });

  test('the first value after a missing one is not a cross', () => {
    expect(listSignalIndexes(evaluateDays([100, 101, 102]), 'close crosses above SMA(2)')).toEqual(
      [],
    );
  });

  test.each(['>', '>=', '<', '<=', '=', 'crosses above', 'crosses below'])(
    '"%s" is false against a missing value',
    (comparator) => {
      expect(listSignalIndexes(evaluateDays([100, 101]), `close ${comparator} SMA(5)`)).toEqual([]);
    },
  );
});

describe('operands', () => {
  test.each([
    ['close[1]', [null, 10, 20, 40]],
    ['close[4]', [null, null, null, null]],
    ['close[500]', [null, null, null, null]],
    ['close + close[1]', [null, 30, 60, 70]],
    ['100 - close', [90, 80, 60, 70]],
    ['(1 + 2) * close', [30, 60, 120, 90]],
    ['(close - close[1]) / close[1] * 100', [null, 100, 100, -25]],
    ['abs(close - 25)', [15, 5, 15, 5]],
    ['-close', [-10, -20, -40, -30]],
    ['min(close, close[1])', [null, 10, 20, 30]],
    ['max(close, 25)', [25, 25, 40, 30]],
    ['SMA(close * 2, 2)', [null, 30, 60, 70]],
    ['SMA(SMA(2), 2)', [null, null, 22.5, 32.5]],
    ['SMA(2)[1]', [null, null, 15, 30]],
    ['SMA(volume, 2) + SMA(2)', [null, 1015, 1030, 1035]],
  ])('%s of 10, 20, 40, 30 is %j', (text, expected) => {
    expect(listValues(evaluateDays([10, 20, 40, 30]), text)).toEqual(expected);
  });

  test('a division by zero is missing, not infinitely large', () => {
    expect(
      listSignalIndexes(evaluateDays([100, { open: 100, close: 101 }]), 'close / (high - low) > 5'),
    ).toEqual([1]);
  });

  test('a single bar is evaluated like any other', () => {
    expect(listSignalIndexes(evaluateDays([100]), 'close * 2 > 150')).toEqual([0]);
  });

  test('an instrument without candles has no bars and no signals', () => {
    expect(
      evaluateStock('5m', {}).computeSignals(parseGroup('RSI(14) on 1W + 1 < 30')),
    ).toHaveLength(0);
  });
});

describe('groups', () => {
  test.each([
    ['close > 1 and close < 4', [1, 2]],
    ['close < 2 or close > 4', [0, 4]],
    ['(close < 2 or close > 3) and close < 5', [0, 3]],
  ])('%s holds on bars %j of 1 to 5', (text, expected) => {
    expect(listSignalIndexes(evaluateDays([1, 2, 3, 4, 5]), text)).toEqual(expected);
  });

  test('an empty group is never true', () => {
    expect([...evaluateDays([1, 2]).computeSignals({ op: 'and', items: [] })]).toEqual([0, 0]);
  });
});

describe('the as-of time', () => {
  test('a day bar is not read before the closing price is out', () => {
    expect(
      listValues(evaluateDays([1, 2], { asOf: parseTime('2026-12-08 15:39') }), 'close'),
    ).toEqual([1]);
  });

  test('a day bar is read once the closing price is out', () => {
    expect(
      listValues(evaluateDays([1, 2], { asOf: parseTime('2026-12-08 15:40') }), 'close'),
    ).toEqual([1, 2]);
  });

  test('a scan can read the forming bar, but no later one', () => {
    const evaluation = evaluateDays([1, 2, 3], {
      asOf: parseTime('2026-12-08 11:00'),
      includeFormingBar: true,
    });

    expect(listValues(evaluation, 'close')).toEqual([1, 2]);
  });
});

describe('explanations', () => {
  const group = parseGroup('close > 15 and (close < close[1] or close > SMA(5))');

  test('a snapshot holds both sides and the truth of each condition', () => {
    const snapshots = evaluateDays([10, 20, 30]).captureSnapshots(group, 1);

    expect(conditionSnapshotSchema.array().parse(snapshots)).toEqual([
      { left: 20, right: 15, isTrue: true },
      { left: 20, right: 10, isTrue: false },
      { left: 20, right: null, isTrue: false },
    ]);
  });

  test('each condition has its own count of true bars', () => {
    expect(evaluateDays([20, 30, 25]).countTrueBars(group)).toEqual([3, 1, 0]);
  });

  test('the counts can leave out the warm-up', () => {
    expect(evaluateDays([20, 30, 25]).countTrueBars(group, 2)).toEqual([1, 1, 0]);
  });
});
