import { getMinuteOfDay, getWeekday } from '../../market';
import {
  computeDayValue,
  computeOpeningRange,
  computePreviousDayValue,
  computeVwap,
  type DayColumn,
} from '../formulas/day-values';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
} from '../indicator-definition';
import { computePercentDifference } from '../kernels';

import {
  definePercentOutput,
  definePriceOutput,
  defineValueOutput,
  NON_NEGATIVE_RANGE,
  PRICE_OUTPUT,
} from './outputs';
import { definePeriod } from './parameters';
import { getCurrentDayWarmUp, getPreviousDayWarmUp } from './warm-up';

function defineDayPrice(column: DayColumn, naming: IndicatorNaming): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'session',
    outputs: [PRICE_OUTPUT],
    warmUp: getCurrentDayWarmUp,
    formula: (candles) => ({ value: computeDayValue(candles, column) }),
  });
}

function definePreviousDayPrice(column: DayColumn, naming: IndicatorNaming): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'session',
    outputs: [PRICE_OUTPUT],
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (candles) => ({ value: computePreviousDayValue(candles, column) }),
  });
}

function defineChangeFromPreviousClose(
  column: DayColumn,
  naming: IndicatorNaming,
): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'session',
    outputs: [definePercentOutput()],
    readsPreviousDay: true,
    warmUp: getPreviousDayWarmUp,
    formula: (candles) => ({
      value: computePercentDifference(
        computeDayValue(candles, column),
        computePreviousDayValue(candles, 'close'),
      ),
    }),
  });
}

function encodeTimeOfDay(time: number): number {
  const minuteOfDay = getMinuteOfDay(time);
  return 100 * Math.floor(minuteOfDay / 60) + (minuteOfDay % 60);
}

export const SESSION_INDICATORS: readonly IndicatorDefinition[] = [
  defineIndicator({
    key: 'vwap',
    name: 'Volume Weighted Average Price',
    shortName: 'VWAP',
    category: 'session',
    description: 'The average price paid so far today, weighted by volume.',
    outputs: [PRICE_OUTPUT],
    isIntradayOnly: true,
    warmUp: getCurrentDayWarmUp,
    formula: (candles) => ({ value: computeVwap(candles) }),
  }),
  defineIndicator({
    key: 'openingRange',
    name: 'Opening Range',
    shortName: 'OpeningRange',
    aliases: ['ORB'],
    category: 'session',
    description: 'The high and low of the first minutes of the day, once those minutes are over.',
    parameters: [{ ...definePeriod(15, 'Minutes'), isMinutes: true }],
    outputs: [definePriceOutput('high', 'High'), definePriceOutput('low', 'Low')],
    isIntradayOnly: true,
    warmUp: getCurrentDayWarmUp,
    formula: (input, [minutes]) => computeOpeningRange(input, minutes),
  }),
  defineDayPrice('open', {
    key: 'dayOpen',
    name: "Day's Open",
    shortName: 'DayOpen',
    aliases: ['TodayOpen'],
    description: "Today's first price.",
  }),
  defineDayPrice('high', {
    key: 'dayHigh',
    name: "Day's High",
    shortName: 'DayHigh',
    aliases: ['TodayHigh'],
    description: "Today's highest price so far, this bar included.",
  }),
  defineDayPrice('low', {
    key: 'dayLow',
    name: "Day's Low",
    shortName: 'DayLow',
    aliases: ['TodayLow'],
    description: "Today's lowest price so far, this bar included.",
  }),
  defineIndicator({
    key: 'dayVolume',
    name: "Day's Volume",
    shortName: 'DayVolume',
    aliases: ['TodayVolume'],
    category: 'session',
    description: 'The quantity traded so far today.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: getCurrentDayWarmUp,
    formula: (candles) => ({ value: computeDayValue(candles, 'volume') }),
  }),
  definePreviousDayPrice('open', {
    key: 'prevDayOpen',
    name: "Previous Day's Open",
    shortName: 'PrevDayOpen',
    aliases: ['PDO', 'PreviousDayOpen', 'YesterdayOpen'],
    description: 'The first price of the previous trading day.',
  }),
  definePreviousDayPrice('high', {
    key: 'prevDayHigh',
    name: "Previous Day's High",
    shortName: 'PrevDayHigh',
    aliases: ['PDH', 'PreviousDayHigh', 'YesterdayHigh'],
    description: 'The highest price of the previous trading day.',
  }),
  definePreviousDayPrice('low', {
    key: 'prevDayLow',
    name: "Previous Day's Low",
    shortName: 'PrevDayLow',
    aliases: ['PDL', 'PreviousDayLow', 'YesterdayLow'],
    description: 'The lowest price of the previous trading day.',
  }),
  definePreviousDayPrice('close', {
    key: 'prevDayClose',
    name: "Previous Day's Close",
    shortName: 'PrevDayClose',
    aliases: ['PDC', 'PreviousDayClose', 'YesterdayClose'],
    description: 'The closing price of the previous trading day.',
  }),
  defineChangeFromPreviousClose('open', {
    key: 'gap',
    name: 'Opening Gap',
    shortName: 'Gap',
    description: "How far today opened above the previous day's close, in percent.",
  }),
  defineChangeFromPreviousClose('close', {
    key: 'dayChange',
    name: "Day's Change",
    shortName: 'DayChange',
    description: "How far the price is above the previous day's close, in percent.",
  }),
  defineIndicator({
    key: 'timeOfDay',
    name: 'Time of Day',
    shortName: 'TimeOfDay',
    aliases: ['Time'],
    category: 'session',
    description: 'The time at which the bar starts, as on a chart: 930 is 09:30 and 1445 is 14:45.',
    outputs: [{ ...defineValueOutput({ min: 0, max: 2359 }), unit: 'timeOfDay' }],
    isIntradayOnly: true,
    warmUp: () => 0,
    formula: ({ time }) => ({ value: time.map(encodeTimeOfDay) }),
  }),
  defineIndicator({
    key: 'weekday',
    name: 'Weekday',
    shortName: 'Weekday',
    aliases: ['DayOfWeek'],
    category: 'session',
    description: 'The day of the week, from 1 for Monday to 7 for Sunday.',
    outputs: [{ ...defineValueOutput({ min: 1, max: 7 }), unit: 'weekday' }],
    warmUp: () => 0,
    formula: ({ time }) => ({ value: time.map(getWeekday) }),
  }),
];
