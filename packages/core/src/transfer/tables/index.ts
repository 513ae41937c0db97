export { describeValues } from './describe';
export { KINDS } from './kinds';
export type { Column, NewClass, Values } from './kinds/kind';
export type { SheetColumn, SkippedLine } from './layout';
export type { PreviewRow } from './rows';
export { previewTable, type TableChoices, type TablePreview } from './preview';
export type { Question } from './questions';
export { readPastedCells, readSpreadsheet } from './read';
export type { Sheet } from './sheet';
