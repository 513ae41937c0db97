export { capTableReport } from './cap-table';
export { factSheetReport } from './fact-sheet';
export { ledgerReport } from './ledger';
export type { Report } from './report';
export { taxYearReport } from './tax-year';
export { csvTemplate, xlsxTemplate } from './templates';
export { toCsv } from './to-csv';
export { toPdfDocument } from './to-pdf';
export { toXlsx } from './to-xlsx';
