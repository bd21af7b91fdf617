// After these many bars, the seed's weight in the average is about e^-10, or 0.005%.

export function getEmaWarmUp(period: number): number {
  return 6 * period;
}

export function getWilderWarmUp(period: number): number {
  return 11 * period;
}
