export { DepartureScreen as default } from '@/features/equity';
