export { MyTaxesScreen as default } from '@/features/taxes';
