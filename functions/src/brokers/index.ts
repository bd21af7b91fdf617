export type * from './broker';
export * from './broker-error';
export * from './get-broker';
