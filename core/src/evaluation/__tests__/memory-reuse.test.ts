import { createBars, evaluateStock, listSignalIndexes, STOCK_ID } from './evaluation-fixtures';

function evaluateCloses(closes: number[]) {
  return evaluateStock('1D', { [STOCK_ID]: { '1D': createBars('1D', '2026-12-07', closes) } });
}

function evaluateAndRelease(closes: number[], text: string) {
  const evaluation = evaluateCloses(closes);
  listSignalIndexes(evaluation, text);
  evaluation.releaseMemory();
  return evaluation;
}

test.each([
  ['EMA(3) > 0', [2, 3]],
  ['EMA(9) > 0', []],
  ['RSI(3) > 0', [3]],
  ['RSI(9) > 0', []],
])("%s shows none of a released instrument's values during its warm-up", (text, expected) => {
  evaluateAndRelease([100, 100, 100, 100, 100], 'EMA(2) > 0');
  expect(listSignalIndexes(evaluateCloses([10, 11, 12, 13]), text)).toEqual(expected);
});

test('a released evaluation gives its own values after another has reused the memory', () => {
  const released = evaluateAndRelease([100, 100, 100], 'EMA(2) > 50');
  listSignalIndexes(evaluateCloses([1, 1, 1]), 'EMA(2) > 50');
  expect(listSignalIndexes(released, 'EMA(2) > 50')).toEqual([1, 2]);
});

test("an instrument's candles are never reused", () => {
  const released = evaluateAndRelease([100, 100, 100], 'close > 50');
  listSignalIndexes(evaluateCloses([1, 1, 1]), 'EMA(2) > 50');
  expect([...released.bars.close]).toEqual([100, 100, 100]);
});
