export * from './plan-limits';
export * from './usage';
