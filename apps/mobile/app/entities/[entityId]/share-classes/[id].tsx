export { ShareClassFormScreen as default } from '@/features/equity';
