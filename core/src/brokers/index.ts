export * from './broker-order';
export * from './broker-portfolio';
export * from './futures-contracts';
export * from './order-hours';
export * from './quote';
export * from './trading-restrictions';
