export { ShareEventFormScreen as default } from '@/features/equity';
