export { HolderScreen as default } from '@/features/equity';
