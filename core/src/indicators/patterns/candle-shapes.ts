import type { Candles } from '../../market';

export const BULLISH = 1;
export const BEARISH = -1;

/** Multiplying prices by a direction lets one rule describe a pattern and its mirror image. */
export type Direction = typeof BULLISH | typeof BEARISH;

/** The number of earlier bars against which a body or a shadow is long or short. */
export const SIZE_PERIOD = 10;
const DISTANCE_PERIOD = 5;

/** Measures bars against the bars before them, with TA-Lib's default thresholds. */
export class CandleShapes {
  readonly open: Float64Array;
  readonly high: Float64Array;
  readonly low: Float64Array;
  readonly close: Float64Array;

  constructor(candles: Candles) {
    this.open = candles.open;
    this.high = candles.high;
    this.low = candles.low;
    this.close = candles.close;
  }

  getBody(index: number): number {
    return Math.abs(this.close[index] - this.open[index]);
  }

  /** A bar that closes at its open counts as bullish. */
  getDirection(index: number): Direction {
    return this.close[index] >= this.open[index] ? BULLISH : BEARISH;
  }

  getBodyTop(index: number): number {
    return Math.max(this.open[index], this.close[index]);
  }

  getBodyBottom(index: number): number {
    return Math.min(this.open[index], this.close[index]);
  }

  getUpperShadow(index: number): number {
    return this.high[index] - this.getBodyTop(index);
  }

  getLowerShadow(index: number): number {
    return this.getBodyBottom(index) - this.low[index];
  }

  /** Returns the length below which a body or a shadow counts as absent. */
  getNegligibleLength(index: number): number {
    return 0.1 * getMeanDistance(this.high, this.low, index, SIZE_PERIOD);
  }

  getEqualDistance(index: number): number {
    return 0.05 * getMeanDistance(this.high, this.low, index, DISTANCE_PERIOD);
  }

  getNearDistance(index: number): number {
    return 0.2 * getMeanDistance(this.high, this.low, index, DISTANCE_PERIOD);
  }

  getFarDistance(index: number): number {
    return 0.6 * getMeanDistance(this.high, this.low, index, DISTANCE_PERIOD);
  }

  hasLongBody(index: number): boolean {
    return this.getBody(index) > getMeanDistance(this.close, this.open, index, SIZE_PERIOD);
  }

  hasShortBody(index: number): boolean {
    return this.getBody(index) < getMeanDistance(this.close, this.open, index, SIZE_PERIOD);
  }

  isDoji(index: number): boolean {
    return this.getBody(index) <= this.getNegligibleLength(index);
  }

  lacksUpperShadow(index: number): boolean {
    return this.getUpperShadow(index) < this.getNegligibleLength(index);
  }

  lacksLowerShadow(index: number): boolean {
    return this.getLowerShadow(index) < this.getNegligibleLength(index);
  }

  /** True if the body is wholly above (bullish) or below (bearish) the previous bar's body. */
  hasBodyGap(index: number, direction: Direction): boolean {
    return direction === BULLISH
      ? this.getBodyBottom(index) > this.getBodyTop(index - 1)
      : this.getBodyTop(index) < this.getBodyBottom(index - 1);
  }
}

/**
 * Averages the `barCount` bars before `endIndex`. Most bars fail a pattern's first test, so this is
 * cheaper on demand than as a series.
 */
function getMeanDistance(
  from: Float64Array,
  to: Float64Array,
  endIndex: number,
  barCount: number,
): number {
  let total = 0;
  for (let index = endIndex - barCount; index < endIndex; index++) {
    total += Math.abs(from[index] - to[index]);
  }
  return total / barCount;
}
