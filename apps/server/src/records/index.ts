export { applyChange, applyChanges, isCreatedByOwnRoute } from './apply-changes';
export { historyOf } from './history';
export { recordTables, separateWords, typeOf } from './layout';
export * from './read';
export type { WriteRules } from './rules';
export { jsonOf, RowStorage } from './storage';
export type { Write } from './write';
export * from './writer';
