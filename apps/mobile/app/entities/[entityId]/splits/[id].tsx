export { SplitFormScreen as default } from '@/features/equity';
