export * from './extend-access';
export * from './plan-limits';
export * from './usage';
