export * from './account-calls';
export * from './referral-code';
export * from './user';
