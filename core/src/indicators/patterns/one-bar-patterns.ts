import type { IndicatorDefinition } from '../indicator-definition';

import { BEARISH, BULLISH, type CandleShapes, type Direction, SIZE_PERIOD } from './candle-shapes';
import { definePattern } from './define-pattern';

function hasHammerShape(shapes: CandleShapes, index: number): boolean {
  return (
    shapes.lacksUpperShadow(index) &&
    shapes.hasShortBody(index) &&
    shapes.getLowerShadow(index) > shapes.getBody(index)
  );
}

function hasInvertedHammerShape(shapes: CandleShapes, index: number): boolean {
  return (
    shapes.lacksLowerShadow(index) &&
    shapes.hasShortBody(index) &&
    shapes.getUpperShadow(index) > shapes.getBody(index)
  );
}

function isLongCandle(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return shapes.hasLongBody(index) && shapes.getDirection(index) === direction;
}

function isMarubozu(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return (
    shapes.lacksUpperShadow(index) &&
    shapes.lacksLowerShadow(index) &&
    isLongCandle(shapes, index, direction)
  );
}

export const ONE_BAR_PATTERNS: readonly IndicatorDefinition[] = [
  definePattern({
    key: 'hammer',
    name: 'Hammer',
    shortName: 'Hammer',
    description: "Bullish: a small body on a long lower wick, near the previous bar's low.",
    lookback: SIZE_PERIOD + 1,
    isMatch: (shapes, index) =>
      hasHammerShape(shapes, index) &&
      shapes.getBodyBottom(index) <= shapes.low[index - 1] + shapes.getNearDistance(index - 1),
  }),
  definePattern({
    key: 'hangingMan',
    name: 'Hanging Man',
    shortName: 'HangingMan',
    description: "Bearish: a small body on a long lower wick, near the previous bar's high.",
    lookback: SIZE_PERIOD + 1,
    isMatch: (shapes, index) =>
      hasHammerShape(shapes, index) &&
      shapes.getBodyBottom(index) >= shapes.high[index - 1] - shapes.getNearDistance(index - 1),
  }),
  definePattern({
    key: 'invertedHammer',
    name: 'Inverted Hammer',
    shortName: 'InvertedHammer',
    description: 'Bullish: a small body under a long upper wick, below the previous body.',
    lookback: SIZE_PERIOD + 1,
    isMatch: (shapes, index) =>
      hasInvertedHammerShape(shapes, index) && shapes.hasBodyGap(index, BEARISH),
  }),
  definePattern({
    key: 'shootingStar',
    name: 'Shooting Star',
    shortName: 'ShootingStar',
    description: 'Bearish: a small body under a long upper wick, above the previous body.',
    lookback: SIZE_PERIOD + 1,
    isMatch: (shapes, index) =>
      hasInvertedHammerShape(shapes, index) && shapes.hasBodyGap(index, BULLISH),
  }),
  definePattern({
    key: 'doji',
    name: 'Doji',
    shortName: 'Doji',
    description: 'Undecided: the bar closes almost where it opened.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) => shapes.isDoji(index),
  }),
  definePattern({
    key: 'dragonflyDoji',
    name: 'Dragonfly Doji',
    shortName: 'DragonflyDoji',
    description: 'A doji that opens and closes at its high, after dipping lower.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.isDoji(index) &&
      shapes.lacksUpperShadow(index) &&
      shapes.getLowerShadow(index) > shapes.getNegligibleLength(index),
  }),
  definePattern({
    key: 'gravestoneDoji',
    name: 'Gravestone Doji',
    shortName: 'GravestoneDoji',
    description: 'A doji that opens and closes at its low, after pushing higher.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.isDoji(index) &&
      shapes.lacksLowerShadow(index) &&
      shapes.getUpperShadow(index) > shapes.getNegligibleLength(index),
  }),
  definePattern({
    key: 'longLeggedDoji',
    name: 'Long-Legged Doji',
    shortName: 'LongLeggedDoji',
    description: 'A doji with a wick longer than its body.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.isDoji(index) &&
      Math.max(shapes.getUpperShadow(index), shapes.getLowerShadow(index)) > shapes.getBody(index),
  }),
  definePattern({
    key: 'spinningTop',
    name: 'Spinning Top',
    shortName: 'SpinningTop',
    description: 'Undecided: a small body with a longer wick on each side.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.hasShortBody(index) &&
      Math.min(shapes.getUpperShadow(index), shapes.getLowerShadow(index)) > shapes.getBody(index),
  }),
  definePattern({
    key: 'bullishMarubozu',
    name: 'Bullish Marubozu',
    shortName: 'BullishMarubozu',
    description: 'A long green candle with almost no wicks.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) => isMarubozu(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'bearishMarubozu',
    name: 'Bearish Marubozu',
    shortName: 'BearishMarubozu',
    description: 'A long red candle with almost no wicks.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) => isMarubozu(shapes, index, BEARISH),
  }),
  definePattern({
    key: 'bullishBeltHold',
    name: 'Bullish Belt Hold',
    shortName: 'BullishBeltHold',
    description: 'A long green candle that opens at its low.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.lacksLowerShadow(index) && isLongCandle(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'bearishBeltHold',
    name: 'Bearish Belt Hold',
    shortName: 'BearishBeltHold',
    description: 'A long red candle that opens at its high.',
    lookback: SIZE_PERIOD,
    isMatch: (shapes, index) =>
      shapes.lacksUpperShadow(index) && isLongCandle(shapes, index, BEARISH),
  }),
];
