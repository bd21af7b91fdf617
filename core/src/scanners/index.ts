export * from './check-latest-bar';
export * from './live-scan';
export * from './match-change';
export * from './scan';
export * from './scanner';
export * from './scanner-calls';
