export * from './number-text-schema';
export * from './parse-number-text';
