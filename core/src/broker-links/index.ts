export * from './broker-link-calls';
export * from './broker-status';
