export * from './create-order';
export * from './order';
export * from './order-calls';
export * from './order-timing';
export * from './order-transitions';
export * from './signal-orders';
export * from './ticket';
export * from './ticket-form';
