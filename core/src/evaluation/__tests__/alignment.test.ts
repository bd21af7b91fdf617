import { range } from 'es-toolkit';

import { createEvaluator } from '..';
import { parseTime } from '../../calendar/__tests__/exchange-times';
import { type ConditionGroup } from '../../conditions';
import { concatCandles } from '../../market';

import {
  createBars,
  createContext,
  evaluateStock,
  INDEX_ID,
  listValues,
  parseGroup,
  STOCK_ID,
} from './evaluation-fixtures';

describe('a longer time frame', () => {
  test('shows a bar from the moment that it closes', () => {
    const store = { [STOCK_ID]: { '1m': createBars('1m', '2026-12-01 09:15', range(1, 36)) } };

    expect(listValues(evaluateStock('5m', store), 'close on 15m')).toEqual([
      null,
      null,
      15,
      15,
      15,
      30,
      30,
    ]);
  });

  test("shows the short last bar at the market's close", () => {
    const store = { [STOCK_ID]: { '1m': createBars('1m', '2026-12-01 15:15', range(1, 16)) } };

    expect(listValues(evaluateStock('5m', store), 'close on 1h')).toEqual([null, null, 15]);
  });

  describe('of days, read from the last two bars of a day and the first of the next', () => {
    const store = {
      [STOCK_ID]: {
        '5m': createBars('5m', '2026-12-03 15:20', [1, 1, 1]),
        '1D': createBars('1D', '2026-12-01', [10, 20, 30, 40]),
      },
    };

    test("shows yesterday's bar until the day is over", () => {
      expect(listValues(evaluateStock('5m', store), 'high on 1D')).toEqual([20, 20, 30]);
    });

    test('counts an offset in days', () => {
      expect(listValues(evaluateStock('5m', store), 'high[1] on 1D')).toEqual([10, 10, 20]);
    });

    test("applies to an indicator's source too", () => {
      expect(listValues(evaluateStock('5m', store), 'SMA(high, 2) on 1D')).toEqual([15, 15, 25]);
    });
  });

  test('hides a day from an evening session that the calendar does not know of', () => {
    const store = {
      [STOCK_ID]: {
        '5m': createBars('5m', '2021-11-04 18:15', [1]),
        '1D': createBars('1D', '2021-11-03', [10, 20]),
      },
    };

    expect(listValues(evaluateStock('5m', store), 'close on 1D')).toEqual([10]);
  });

  test('shows a week on Thursday when Friday is a holiday', () => {
    const store = { [STOCK_ID]: { '1D': createBars('1D', '2026-12-23', [23, 24, 28]) } };

    expect(listValues(evaluateStock('1D', store), 'close on 1W')).toEqual([null, 24, 24]);
  });

  test('does not show a week on Thursday merely because Friday has no candle', () => {
    const days = concatCandles([
      createBars('1D', '2026-12-09', [9, 10]),
      createBars('1D', '2026-12-14', [14]),
    ]);

    expect(listValues(evaluateStock('1D', { [STOCK_ID]: { '1D': days } }), 'close on 1W')).toEqual([
      null,
      null,
      10,
    ]);
  });

  test('shows a month from its last trading day', () => {
    const store = { [STOCK_ID]: { '1D': createBars('1D', '2026-10-29', [29, 30, 2]) } };

    expect(listValues(evaluateStock('1D', store), 'close on 1M')).toEqual([null, 30, 30]);
  });

  test('shows last week to a forming bar in midweek', () => {
    const store = { [STOCK_ID]: { '1D': createBars('1D', '2026-12-04', [4, 7, 8]) } };
    const evaluation = evaluateStock('1D', store, {
      asOf: parseTime('2026-12-08 11:00'),
      includeFormingBar: true,
    });

    expect(listValues(evaluation, 'close on 1W')).toEqual([4, 4, 4]);
  });
});

describe('another instrument', () => {
  const stockMinutes = createBars('1m', '2026-12-01 09:15', [1, 1, 1, 1, 1]);
  const indexMinutes = concatCandles([
    createBars('1m', '2026-12-01 09:16', [16]),
    createBars('1m', '2026-12-01 09:18', [18, 19, 20]),
  ]);
  const store = { [STOCK_ID]: { '1m': stockMinutes }, [INDEX_ID]: { '1m': indexMinutes } };

  test('is aligned by time, and keeps its last value over a missing bar', () => {
    expect(listValues(evaluateStock('1m', store), 'close of "NIFTY 50"')).toEqual([
      null,
      16,
      16,
      18,
      19,
    ]);
  });

  test('has its indicators computed on its own bars', () => {
    expect(listValues(evaluateStock('1m', store), 'SMA(2) of "NIFTY 50"')).toEqual([
      null,
      null,
      null,
      17,
      18.5,
    ]);
  });

  test('is missing when it has no candles', () => {
    const evaluation = evaluateStock('1m', { [STOCK_ID]: store[STOCK_ID] });

    expect(listValues(evaluation, 'close of "NIFTY 50"')).toEqual([null, null, null, null, null]);
  });

  test.each([
    ['close', [20, 20, null, null]],
    ['close on 1W', [20, 20, 20, null]],
  ])('has no %s once its next bar is over a week late', (operandText, expected) => {
    const dates = ['2026-12-04', '2026-12-11', '2026-12-14', '2026-12-21'];
    const evaluation = evaluateStock('1D', {
      [STOCK_ID]: { '1D': concatCandles(dates.map((date) => createBars('1D', date, [1]))) },
      [INDEX_ID]: { '1D': createBars('1D', '2026-12-04', [20]) },
    });

    expect(listValues(evaluation, `${operandText} of "NIFTY 50"`)).toEqual(expected);
  });

  test('is loaded once for all evaluated instruments', () => {
    const context = createContext('1m', { ...store, 'NSE:TCS': store[STOCK_ID] });
    const getCandles = jest.fn(context.getCandles);
    const evaluator = createEvaluator({ ...context, getCandles });
    const group = parseGroup('close of "NIFTY 50" > SMA(2) of "NIFTY 50"');

    evaluator.evaluateInstrument(STOCK_ID).computeSignals(group);
    evaluator.evaluateInstrument('NSE:TCS').computeSignals(group);

    expect(getCandles.mock.calls.map(([instrumentId]) => instrumentId)).toEqual([
      STOCK_ID,
      INDEX_ID,
      'NSE:TCS',
    ]);
  });

  test("shows yesterday's day bar if its market closes later", () => {
    const goldId = 'MCX:GOLD:2027-02-05';
    const evaluation = evaluateStock('1D', {
      [STOCK_ID]: { '1D': createBars('1D', '2026-12-01', [1, 1]) },
      [goldId]: { '1D': createBars('1D', '2026-12-01', [10, 20]) },
    });
    const group: ConditionGroup = {
      op: 'and',
      items: [
        { left: { key: 'close', params: [], instrument: goldId }, comparator: 'gt', right: 0 },
      ],
    };

    expect(evaluation.captureSnapshots(group, 1)[0].left).toBe(10);
  });
});
