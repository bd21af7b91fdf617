export * from './basic-mode';
export * from './product';
export * from './strategy';
