export * from './dates';
export * from './instruments';
export * from './numbers';
