export { PoolChangeFormScreen as default } from '@/features/equity';
