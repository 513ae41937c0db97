export { ElectionFormScreen as default } from '@/features/equity';
