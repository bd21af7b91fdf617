export * from './create-callable';
export * from './function-options';
export * from './open-database';
export * from './read-owned-document';
export * from './server-context';
export * from './server-settings';
export * from './update-atomically';
export * from './user-rate-limit';
