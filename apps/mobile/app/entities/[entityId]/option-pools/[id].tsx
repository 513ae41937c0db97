export { PoolFormScreen as default } from '@/features/equity';
