// Each covers the seed, and then enough bars for the seed's weight to decay to e^-10, or 0.005%.

export function getEmaWarmUp(period: number): number {
  return 6 * period;
}

export function getWilderWarmUp(period: number): number {
  return 11 * period;
}

/** A trailing level depends on where history starts until the trend has reversed a few times. */
export const TREND_REVERSAL_WARM_UP = 250;

export function getCurrentDayWarmUp(_params: readonly number[], barsPerDay: number): number {
  return barsPerDay;
}

export function getPreviousDayWarmUp(_params: readonly number[], barsPerDay: number): number {
  return 2 * barsPerDay;
}
