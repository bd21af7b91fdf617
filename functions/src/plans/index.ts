export * from './plan-access';
export * from './usage-counters';
