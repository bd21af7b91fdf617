export * from './indicator-listing';
