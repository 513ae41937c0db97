export { TaxDateScreen as default } from '@/features/taxes';
