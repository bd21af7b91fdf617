export * from './add-to-selection';
export * from './instrument-index';
export * from './parse-pasted-list';
export * from './search-instruments';
