import type { Candles } from '../../market';
import { computeRange, computeSignedBody } from '../formulas/bar-prices';
import { computeAbsolute, computeSma } from '../kernels';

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
  readonly body: Float64Array;
  private readonly averageBody: Float64Array;
  private readonly averageRange: Float64Array;
  private readonly recentRange: Float64Array;

  constructor(candles: Candles) {
    const range = computeRange(candles);
    this.open = candles.open;
    this.high = candles.high;
    this.low = candles.low;
    this.close = candles.close;
    this.body = computeAbsolute(computeSignedBody(candles));
    this.averageBody = computeSma(this.body, SIZE_PERIOD);
    this.averageRange = computeSma(range, SIZE_PERIOD);
    this.recentRange = computeSma(range, DISTANCE_PERIOD);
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
    return 0.1 * this.averageRange[index - 1];
  }

  getEqualDistance(index: number): number {
    return 0.05 * this.recentRange[index - 1];
  }

  getNearDistance(index: number): number {
    return 0.2 * this.recentRange[index - 1];
  }

  getFarDistance(index: number): number {
    return 0.6 * this.recentRange[index - 1];
  }

  hasLongBody(index: number): boolean {
    return this.body[index] > this.averageBody[index - 1];
  }

  hasShortBody(index: number): boolean {
    return this.body[index] < this.averageBody[index - 1];
  }

  isDoji(index: number): boolean {
    return this.body[index] <= this.getNegligibleLength(index);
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
