export { OcfExportScreen as default } from '@/features/transfer';
