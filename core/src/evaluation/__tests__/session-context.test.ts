import { createBars, evaluateStock, listValues, STOCK_ID } from './evaluation-fixtures';

describe('the previous day on an intraday chart', () => {
  // The last bar of 2 December, and the first of the 3rd.
  const intradayBars = createBars('5m', '2026-12-02 15:25', [105, 159]);
  const dayBars = createBars('1D', '2026-12-01', [80, { high: 110, low: 90, close: 106 }, 200]);

  test.each([
    ['PrevDayClose', 106],
    ['PrevDayHigh', 110],
    ['Gap', 50],
    ['Pivot', 102],
  ])("takes %s from the exchange's day bar", (operandText, expected) => {
    const evaluation = evaluateStock('5m', { [STOCK_ID]: { '5m': intradayBars, '1D': dayBars } });

    expect(listValues(evaluation, operandText)[1]).toBeCloseTo(expected, 8);
  });

  test('comes from its intraday bars, not from an older day, when its day bar is absent', () => {
    const store = {
      [STOCK_ID]: { '5m': intradayBars, '1D': createBars('1D', '2026-12-01', [80]) },
    };

    expect(listValues(evaluateStock('5m', store), 'PrevDayClose')).toEqual([80, 105]);
  });
});

describe('the opening range of a day whose bars start late', () => {
  function listRangeHighs(firstBarStart: string) {
    const store = { [STOCK_ID]: { '5m': createBars('5m', firstBarStart, [100, 101, 102, 103]) } };
    return listValues(evaluateStock('5m', store), 'OpeningRange(15).high');
  }

  test("ends 15 minutes after the market's open", () => {
    expect(listRangeHighs('2026-12-01 09:20')).toEqual([null, 101, 101, 101]);
  });

  test('is missing if no bar falls within those minutes', () => {
    expect(listRangeHighs('2026-12-01 11:00')).toEqual([null, null, null, null]);
  });
});
