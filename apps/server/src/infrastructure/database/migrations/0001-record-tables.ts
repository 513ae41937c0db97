import { recordTables } from '../../../records/layout';

export const RECORD_TABLES = Object.fromEntries(
  Object.values(recordTables).map(({ name, columns }) => [
    name,
    Object.fromEntries(columns.map((link) => [link.column, recordTables[link.to].name])),
  ]),
);
