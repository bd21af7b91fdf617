export * from './basket';
export * from './dynamic-contract';
export * from './feed-source';
export * from './instrument-row';
export * from './market-data-calls';
export * from './split';
