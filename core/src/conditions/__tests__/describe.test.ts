import { describeConditionGroup } from '..';

import { readGroup } from './fixtures';

test.each([
  ['rsi < 30', 'RSI(14) is below 30'],
  ['close >= high[1]', 'The close is at or above the high 1 bar ago'],
  ['volume > 2 * SMA(volume, 20)', 'The volume is above 2 times SMA(20) of the volume'],
  ['volume > 1500000', 'The volume is above 15,00,000'],
  ['close > (high + low) / 2', 'The close is above (the high plus the low) divided by 2'],
  ['gap > 1.5', 'The opening gap is above 1.5%'],
  [
    'rsi[2] on 1W of nifty > 60',
    'RSI(14) of NIFTY 50 from 2 bars ago on the weekly chart is above 60',
  ],
  ['SMA(high[1], 5) > 0', 'SMA(5) of (the high 1 bar ago) is above 0'],
  ['close > bb upper', 'The close is above the Bollinger Bands(20, 2) upper band'],
  ['close > orb high', 'The close is above the high of the first 15 minutes'],
  ['close > Highest(high, 20)[1]', 'The close is above the highest high of the previous 20 bars'],
  ['close > Lowest(low, 5)', 'The close is above the lowest low of the last 5 bars'],
  ['rsi > Highest(rsi, 5)[2]', 'RSI(14) is above the 5-bar highest of RSI(14) 2 bars ago'],
  ['time > 10:30 and weekday = 1', 'The time of day is after 10:30 and the weekday is Monday'],
  ['hammer[1]', 'The Hammer pattern formed 1 bar ago'],
  [
    'doji and (rsi < 30 or rsi > 70)',
    'The Doji pattern forms and (RSI(14) is below 30 or RSI(14) is above 70)',
  ],
])('%s reads as "%s"', (text, expected) => {
  expect(describeConditionGroup(readGroup(text))).toBe(expected);
});
