export { importIndexLists } from './import-index-lists';
export { createBasket, isScannable } from './plan-basket-changes';
export { readIndexList } from './read-index-list';
