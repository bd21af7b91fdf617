export * from './basic-mode';
export * from './describe-rules';
export * from './product';
export * from './strategy';
