import { type MarketDay } from '../calendar';

/**
 * Bars are counted from the day's open. Trades after the close start a new grid there, so that
 * they cannot change the short last bar, which has closed by then.
 */
export function getGridBarStart(time: number, barMs: number, day: MarketDay): number {
  const gridOrigin = time < day.closeTime ? day.openTime : day.closeTime;
  return gridOrigin + Math.floor((time - gridOrigin) / barMs) * barMs;
}

/** The bar that spans the market's close ends there. */
export function getGridBarCloseTime(barStart: number, barMs: number, day: MarketDay): number {
  const barEnd = barStart + barMs;
  return barStart < day.closeTime && day.closeTime < barEnd ? day.closeTime : barEnd;
}
