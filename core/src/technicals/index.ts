export * from './build-live-candles';
export { NEUTRAL_SCORE, STRONG_SCORE } from './compute-rating';
export * from './compute-technical-summary';
export * from './technical-summary';
export * from './technicals-call';
export * from './watchlist';
