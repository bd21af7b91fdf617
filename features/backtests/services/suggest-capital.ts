/** `requiredCapital` covers only the cheapest signal, and the others came at higher prices. */
const HEADROOM_FACTOR = 1.5;
const ONE_LAKH = 100_000;

/** Returns a capital for the next run, in whole lakhs. */
export function suggestCapital(requiredCapital: number): number {
  return Math.ceil((requiredCapital * HEADROOM_FACTOR) / ONE_LAKH) * ONE_LAKH;
}
