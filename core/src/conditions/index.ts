export * from './condition-schema';
export * from './condition-tree';
export { MAX_CONDITION_LENGTH, MAX_CONDITIONS, MAX_GROUP_DEPTH, MAX_OFFSET } from './limits';
