export { SafeFormScreen as default } from '@/features/equity';
