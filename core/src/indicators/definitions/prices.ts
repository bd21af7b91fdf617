import type { Candles } from '../../market';
import {
  computeAveragePrice,
  computeHeikinAshi,
  computeMedianPrice,
  computeRange,
  computeSignedBody,
  computeTypicalPrice,
} from '../formulas/bar-prices';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
} from '../indicator-definition';
import { computeAbsolute, computeMidpoint } from '../kernels';

import { definePriceOutput, defineValueOutput, NON_NEGATIVE_RANGE, PRICE_OUTPUT } from './outputs';

function definePrice(
  naming: IndicatorNaming,
  getPrice: (candles: Candles) => Float64Array,
): IndicatorDefinition {
  return defineIndicator({
    ...naming,
    category: 'price',
    outputs: [PRICE_OUTPUT],
    warmUp: () => 0,
    formula: (candles) => ({ value: getPrice(candles) }),
  });
}

export const PRICE_INDICATORS: readonly IndicatorDefinition[] = [
  definePrice(
    {
      key: 'close',
      name: 'Close',
      shortName: 'close',
      aliases: ['price', 'LTP', 'CMP'],
      description: 'The last price of the bar.',
    },
    ({ close }) => close,
  ),
  definePrice(
    { key: 'open', name: 'Open', shortName: 'open', description: 'The first price of the bar.' },
    ({ open }) => open,
  ),
  definePrice(
    { key: 'high', name: 'High', shortName: 'high', description: 'The highest price of the bar.' },
    ({ high }) => high,
  ),
  definePrice(
    { key: 'low', name: 'Low', shortName: 'low', description: 'The lowest price of the bar.' },
    ({ low }) => low,
  ),
  defineIndicator({
    key: 'volume',
    name: 'Volume',
    shortName: 'volume',
    aliases: ['vol'],
    category: 'price',
    description: 'The quantity traded during the bar.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => 0,
    formula: ({ volume }) => ({ value: volume }),
  }),
  defineIndicator({
    key: 'range',
    name: 'Bar Range',
    shortName: 'Range',
    category: 'price',
    description: 'The high of the bar minus its low.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => 0,
    formula: (candles) => ({ value: computeRange(candles) }),
  }),
  defineIndicator({
    key: 'body',
    name: 'Candle Body',
    shortName: 'Body',
    category: 'price',
    description: 'The distance between the open and the close, whichever is higher.',
    outputs: [defineValueOutput(NON_NEGATIVE_RANGE)],
    warmUp: () => 0,
    formula: (candles) => ({ value: computeAbsolute(computeSignedBody(candles)) }),
  }),
  definePrice(
    {
      key: 'medianPrice',
      name: 'Median Price',
      shortName: 'HL2',
      aliases: ['MedianPrice'],
      description: 'Halfway between the high and the low.',
    },
    computeMedianPrice,
  ),
  definePrice(
    {
      key: 'typicalPrice',
      name: 'Typical Price',
      shortName: 'HLC3',
      aliases: ['TypicalPrice'],
      description: 'The average of the high, low and close.',
    },
    computeTypicalPrice,
  ),
  definePrice(
    {
      key: 'averagePrice',
      name: 'Average Price',
      shortName: 'OHLC4',
      aliases: ['AveragePrice'],
      description: 'The average of the open, high, low and close.',
    },
    computeAveragePrice,
  ),
  definePrice(
    {
      key: 'weightedClose',
      name: 'Weighted Close',
      shortName: 'HLCC4',
      aliases: ['WeightedClose'],
      description: 'The average of the high, low and close, with the close counted twice.',
    },
    (candles) => computeMidpoint(computeMedianPrice(candles), candles.close),
  ),
  defineIndicator({
    key: 'heikinAshi',
    name: 'Heikin-Ashi',
    shortName: 'HeikinAshi',
    aliases: ['HA'],
    category: 'price',
    description: 'Averaged candles that keep one colour for as long as a trend lasts.',
    outputs: [
      definePriceOutput('close', 'Close'),
      definePriceOutput('open', 'Open'),
      definePriceOutput('high', 'High'),
      definePriceOutput('low', 'Low'),
    ],
    warmUp: () => 30,
    formula: computeHeikinAshi,
  }),
];
