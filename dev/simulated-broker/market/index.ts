export { type Bar, groupBars } from './bar';
export { createFileSource } from './file-source';
export * from './listing';
export * from './market';
export { SEEDED_SOURCE } from './seeded-source';
export { SIMULATED_STOCKS } from './stock-list';
export * from './trading-symbol';
