export { ValuationFormScreen as default } from '@/features/equity';
