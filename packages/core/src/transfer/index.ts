// Spreadsheet, zip and PDF libraries stay behind ./tables, ./ocf and ./reports, which load on use.
export * from './limits';
export type { ImportPlan, Progress } from './plan';
export { TABLE_KINDS, type TableKind } from './tables/kinds/kind';
export * from './ocf/export/details';
