export * from './account-calls';
export * from './user';
