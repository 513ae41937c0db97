export { useCalendarExport } from './presentation/hooks/useCalendarExport';
export { ExportScreen } from './presentation/screens/ExportScreen';
export { ImportScreen } from './presentation/screens/ImportScreen';
export { OcfExportScreen } from './presentation/screens/OcfExportScreen';
