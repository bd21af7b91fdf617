export * from './concurrency-limits';
export * from './plan-access';
export * from './usage-counters';
