export { findMalformedDocuments } from './find-malformed-documents';
export { publishStartingSet } from './publish-starting-set';
