export { TaxDateFormScreen as default } from '@/features/taxes';
