export * from './collections';
export * from './document-id';
