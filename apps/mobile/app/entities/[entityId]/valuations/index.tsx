export { ValuationsScreen as default } from '@/features/equity';
