export * from './account';
export * from './funds';
export * from './order';
export * from './order-system';
export * from './portfolio';
