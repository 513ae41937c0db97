export { exportOcf } from './export/package';
export { planOcfImport, type OcfPreview } from './import/plan-import';
export { readOcfFiles, readOcfZip, type OcfPackage } from './import/read-package';
export type { ReportLine } from './import/report';
