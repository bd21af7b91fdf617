export * from './call-contract';
export * from './call-error';
