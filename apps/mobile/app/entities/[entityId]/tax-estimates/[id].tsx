export { EstimateFormScreen as default } from '@/features/taxes';
