import type { IndicatorDefinition } from '../indicator-definition';

import { BEARISH, BULLISH, type CandleShapes, type Direction, SIZE_PERIOD } from './candle-shapes';
import { definePattern, definePenetration } from './define-pattern';

const LOOKBACK = SIZE_PERIOD + 2;
const STAR_PARAMETERS = [definePenetration(0.3)];

/** A long bar, a gap onwards, and a long bar back. The caller checks the middle bar's size. */
function isStarReversal(
  shapes: CandleShapes,
  index: number,
  direction: Direction,
  penetration: number,
): boolean {
  const { close } = shapes;
  const firstIndex = index - 2;
  return (
    shapes.hasBodyGap(index - 1, direction === BULLISH ? BEARISH : BULLISH) &&
    shapes.hasLongBody(firstIndex) &&
    shapes.getDirection(firstIndex) !== direction &&
    shapes.hasLongBody(index) &&
    shapes.getDirection(index) === direction &&
    direction * close[index] >
      direction * close[firstIndex] + penetration * shapes.getBody(firstIndex)
  );
}

function isBodyStrictlyWithin(
  shapes: CandleShapes,
  innerIndex: number,
  outerIndex: number,
): boolean {
  return (
    shapes.getBodyTop(innerIndex) < shapes.getBodyTop(outerIndex) &&
    shapes.getBodyBottom(innerIndex) > shapes.getBodyBottom(outerIndex)
  );
}

function isThreeInside(shapes: CandleShapes, index: number, direction: Direction): boolean {
  const firstIndex = index - 2;
  return (
    shapes.hasLongBody(firstIndex) &&
    shapes.getDirection(firstIndex) !== direction &&
    !shapes.hasLongBody(index - 1) &&
    isBodyStrictlyWithin(shapes, index - 1, firstIndex) &&
    shapes.getDirection(index) === direction &&
    direction * shapes.close[index] > direction * shapes.open[firstIndex]
  );
}

function isThreeOutside(shapes: CandleShapes, index: number, direction: Direction): boolean {
  return (
    shapes.getDirection(index - 2) !== direction &&
    shapes.getDirection(index - 1) === direction &&
    isBodyStrictlyWithin(shapes, index - 2, index - 1) &&
    direction * shapes.close[index] > direction * shapes.close[index - 1]
  );
}

function isSoldier(shapes: CandleShapes, index: number): boolean {
  return shapes.lacksUpperShadow(index) && shapes.getDirection(index) === BULLISH;
}

/** A soldier that opens in or near the previous body, closes higher, and is not much shorter. */
function isFollowingSoldier(shapes: CandleShapes, index: number): boolean {
  const { open, close } = shapes;
  return (
    isSoldier(shapes, index) &&
    close[index] > close[index - 1] &&
    open[index] > open[index - 1] &&
    open[index] <= close[index - 1] + shapes.getNearDistance(index - 1) &&
    shapes.getBody(index) > shapes.getBody(index - 1) - shapes.getFarDistance(index - 1)
  );
}

function isCrow(shapes: CandleShapes, index: number): boolean {
  return shapes.lacksLowerShadow(index) && shapes.getDirection(index) === BEARISH;
}

/** A crow that opens inside the previous body and closes lower. */
function isFollowingCrow(shapes: CandleShapes, index: number): boolean {
  const { open, close } = shapes;
  return (
    isCrow(shapes, index) &&
    close[index] < close[index - 1] &&
    open[index] < open[index - 1] &&
    open[index] > close[index - 1]
  );
}

export const THREE_BAR_PATTERNS: readonly IndicatorDefinition[] = [
  definePattern({
    key: 'morningStar',
    name: 'Morning Star',
    shortName: 'MorningStar',
    description: 'Bullish: a long red candle, a small one below it, then a strong green one.',
    parameters: STAR_PARAMETERS,
    lookback: LOOKBACK,
    isMatch: (shapes, index, [penetration]) =>
      !shapes.hasLongBody(index - 1) && isStarReversal(shapes, index, BULLISH, penetration),
  }),
  definePattern({
    key: 'eveningStar',
    name: 'Evening Star',
    shortName: 'EveningStar',
    description: 'Bearish: a long green candle, a small one above it, then a strong red one.',
    parameters: STAR_PARAMETERS,
    lookback: LOOKBACK,
    isMatch: (shapes, index, [penetration]) =>
      !shapes.hasLongBody(index - 1) && isStarReversal(shapes, index, BEARISH, penetration),
  }),
  definePattern({
    key: 'morningDojiStar',
    name: 'Morning Doji Star',
    shortName: 'MorningDojiStar',
    description: 'Bullish: a morning star whose middle candle is a doji.',
    parameters: STAR_PARAMETERS,
    lookback: LOOKBACK,
    isMatch: (shapes, index, [penetration]) =>
      shapes.isDoji(index - 1) && isStarReversal(shapes, index, BULLISH, penetration),
  }),
  definePattern({
    key: 'eveningDojiStar',
    name: 'Evening Doji Star',
    shortName: 'EveningDojiStar',
    description: 'Bearish: an evening star whose middle candle is a doji.',
    parameters: STAR_PARAMETERS,
    lookback: LOOKBACK,
    isMatch: (shapes, index, [penetration]) =>
      shapes.isDoji(index - 1) && isStarReversal(shapes, index, BEARISH, penetration),
  }),
  definePattern({
    key: 'threeWhiteSoldiers',
    name: 'Three White Soldiers',
    shortName: 'ThreeWhiteSoldiers',
    description: 'Bullish: three rising green candles, each closing near its high.',
    lookback: LOOKBACK,
    isMatch: (shapes, index) =>
      isSoldier(shapes, index - 2) &&
      isFollowingSoldier(shapes, index - 1) &&
      isFollowingSoldier(shapes, index) &&
      shapes.hasLongBody(index),
  }),
  definePattern({
    key: 'threeBlackCrows',
    name: 'Three Black Crows',
    shortName: 'ThreeBlackCrows',
    description:
      'Bearish: after a green candle, three falling red ones, each closing near its low.',
    lookback: LOOKBACK + 1,
    isMatch: (shapes, index) =>
      isCrow(shapes, index - 2) &&
      isFollowingCrow(shapes, index - 1) &&
      isFollowingCrow(shapes, index) &&
      shapes.getDirection(index - 3) === BULLISH &&
      shapes.high[index - 3] > shapes.close[index - 2],
  }),
  definePattern({
    key: 'threeInsideUp',
    name: 'Three Inside Up',
    shortName: 'ThreeInsideUp',
    description: "A bullish harami, confirmed by a close above the red candle's open.",
    lookback: LOOKBACK,
    isMatch: (shapes, index) => isThreeInside(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'threeInsideDown',
    name: 'Three Inside Down',
    shortName: 'ThreeInsideDown',
    description: "A bearish harami, confirmed by a close below the green candle's open.",
    lookback: LOOKBACK,
    isMatch: (shapes, index) => isThreeInside(shapes, index, BEARISH),
  }),
  definePattern({
    key: 'threeOutsideUp',
    name: 'Three Outside Up',
    shortName: 'ThreeOutsideUp',
    description: 'A bullish engulfing, confirmed by a higher close.',
    lookback: 3,
    isMatch: (shapes, index) => isThreeOutside(shapes, index, BULLISH),
  }),
  definePattern({
    key: 'threeOutsideDown',
    name: 'Three Outside Down',
    shortName: 'ThreeOutsideDown',
    description: 'A bearish engulfing, confirmed by a lower close.',
    lookback: 3,
    isMatch: (shapes, index) => isThreeOutside(shapes, index, BEARISH),
  }),
];
