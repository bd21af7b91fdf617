export interface Clock {
  /** Returns the current time in epoch milliseconds, like `Date.now`. */
  now: () => number;
}
