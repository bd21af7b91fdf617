export * from './deployment';
export * from './deployment-calls';
export * from './deployment-state';
export * from './signal';
