export * from './account-functions';
export * from './create-account';
