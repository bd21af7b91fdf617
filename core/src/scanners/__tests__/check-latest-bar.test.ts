import { getMarketSchedule, REGULAR_CALENDARS } from '../../calendar';
import { parseConditionGroup } from '../../conditions';
import { createEvaluator } from '../../evaluation';
import { createCandlesFromRows, DAY_MS, parseExchangeDate } from '../../market';
import { checkLatestBar } from '../check-latest-bar';

const MONDAY = parseExchangeDate('2026-12-07');

function checkCloses(text: string, closes: number[]) {
  const parsed = parseConditionGroup(text);
  if (!parsed.success) throw new Error(parsed.error.message);
  const evaluator = createEvaluator({
    timeframe: '1D',
    asOf: MONDAY + 5 * DAY_MS,
    getCandles: () =>
      createCandlesFromRows(
        closes.map((close, index) => [MONDAY + index * DAY_MS, close, close, close, close, 1]),
      ),
    getSchedule: () => getMarketSchedule(REGULAR_CALENDARS, { exchange: 'NSE' }),
  });
  return checkLatestBar(evaluator.evaluateInstrument('NSE:TCS'), parsed.data);
}

test.each([
  ['close > 25', true],
  ['close < 25', false],
  ['close > SMA(200)', null],
  ['close > 25 and close > SMA(200)', null],
  ['close < 25 and close > SMA(200)', false],
  ['close > 25 or close > SMA(200)', true],
  ['close < 25 or close > SMA(200)', null],
  ['close > 5 and (close > 25 or close > SMA(200))', true],
  ['close crosses above 25', true],
  ['close crosses above SMA(3)', null],
])('on closes of 10, 20 and 30, isMatch of "%s" is %s', (text, expected) => {
  expect(checkCloses(text, [10, 20, 30])?.isMatch).toBe(expected);
});

test("a crossing is unknown on an instrument's first bar", () => {
  expect(checkCloses('close crosses above 5', [10])?.isMatch).toBeNull();
});

test('an instrument without bars has no check', () => {
  expect(checkCloses('close > 5', [])).toBeNull();
});
