export * from './compute-technical-summary';
export * from './technical-summary';
