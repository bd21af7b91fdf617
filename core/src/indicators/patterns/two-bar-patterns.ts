import type { IndicatorDefinition } from '../indicator-definition';

import { BEARISH, BULLISH, type CandleShapes, type Direction, SIZE_PERIOD } from './candle-shapes';
import { definePattern, definePenetration } from './define-pattern';

/** True if the bar has `direction` and the previous bar has the opposite one. */
function isTurn(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return shapes.getDirection(index) === direction && shapes.getDirection(index - 1) !== direction;
}

function isBodyWithin(shapes: CandleShapes, innerIndex: number, outerIndex: number): boolean {
  return (
    shapes.getBodyTop(innerIndex) <= shapes.getBodyTop(outerIndex) &&
    shapes.getBodyBottom(innerIndex) >= shapes.getBodyBottom(outerIndex)
  );
}

function isEngulfing(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return (
    isTurn(shapes, index, direction) &&
    shapes.getBody(index) > shapes.getBody(index - 1) &&
    isBodyWithin(shapes, index - 1, index)
  );
}

function isInsideLongBody(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return (
    shapes.hasLongBody(index - 1) &&
    shapes.getDirection(index - 1) === direction &&
    isBodyWithin(shapes, index, index - 1)
  );
}

/** True if the bar closes inside the previous long body, past `fraction` of its length. */
function isPenetration(
  shapes: CandleShapes,
  index: number,
  direction: Direction,
  fraction: number,
): boolean {
  const { open, close } = shapes;
  return (
    isTurn(shapes, index, direction) &&
    shapes.hasLongBody(index - 1) &&
    direction * close[index] < direction * open[index - 1] &&
    direction * close[index] > direction * close[index - 1] + fraction * shapes.getBody(index - 1)
  );
}

function isTweezer(shapes: CandleShapes, index: number, direction: Direction): boolean {
  const extremes = direction === BULLISH ? shapes.low : shapes.high;
  return (
    Math.abs(extremes[index] - extremes[index - 1]) <= shapes.getEqualDistance(index - 1) &&
    isTurn(shapes, index, direction) &&
    shapes.hasLongBody(index - 1)
  );
}

const LOOKBACK = SIZE_PERIOD + 1;

export const TWO_BAR_PATTERNS: readonly IndicatorDefinition[] = [
  definePattern({
    key: 'bullishEngulfing',
    name: 'Bullish Engulfing',
    shortName: 'BullishEngulfing',
    description: 'A green body that covers the whole of the red body before it.',
    lookback: 2,
    isMatch: (shapes, index) => isEngulfing(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'bearishEngulfing',
    name: 'Bearish Engulfing',
    shortName: 'BearishEngulfing',
    description: 'A red body that covers the whole of the green body before it.',
    lookback: 2,
    isMatch: (shapes, index) => isEngulfing(shapes, index, BEARISH),
  }),
  definePattern({
    key: 'bullishHarami',
    name: 'Bullish Harami',
    shortName: 'BullishHarami',
    description: 'A small body inside the long red body before it.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) =>
      !shapes.hasLongBody(index) && isInsideLongBody(shapes, index, BEARISH),
  }),
  definePattern({
    key: 'bearishHarami',
    name: 'Bearish Harami',
    shortName: 'BearishHarami',
    description: 'A small body inside the long green body before it.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) =>
      !shapes.hasLongBody(index) && isInsideLongBody(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'bullishHaramiCross',
    name: 'Bullish Harami Cross',
    shortName: 'BullishHaramiCross',
    description: 'A doji inside the long red body before it.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) => shapes.isDoji(index) && isInsideLongBody(shapes, index, BEARISH),
  }),
  definePattern({
    key: 'bearishHaramiCross',
    name: 'Bearish Harami Cross',
    shortName: 'BearishHaramiCross',
    description: 'A doji inside the long green body before it.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) => shapes.isDoji(index) && isInsideLongBody(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'piercingLine',
    name: 'Piercing Line',
    shortName: 'PiercingLine',
    aliases: ['Piercing'],
    description: "Bullish: opens under a long red candle's low and closes above its middle.",
    lookback: LOOKBACK,
    isMatch: (shapes, index) =>
      shapes.open[index] < shapes.low[index - 1] &&
      shapes.hasLongBody(index) &&
      isPenetration(shapes, index, BULLISH, 0.5),
  }),
  definePattern({
    key: 'darkCloudCover',
    name: 'Dark Cloud Cover',
    shortName: 'DarkCloudCover',
    aliases: ['DarkCloud'],
    description: "Bearish: opens over a long green candle's high and closes below its middle.",
    parameters: [definePenetration(0.5)],
    lookback: LOOKBACK,
    isMatch: (shapes, index, [penetration]) =>
      shapes.open[index] > shapes.high[index - 1] &&
      isPenetration(shapes, index, BEARISH, penetration),
  }),
  definePattern({
    key: 'tweezerBottom',
    name: 'Tweezer Bottom',
    shortName: 'TweezerBottom',
    description: 'Bullish: a long red candle, then a green one with the same low.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) => isTweezer(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'tweezerTop',
    name: 'Tweezer Top',
    shortName: 'TweezerTop',
    description: 'Bearish: a long green candle, then a red one with the same high.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) => isTweezer(shapes, index, BEARISH),
  }),
];
