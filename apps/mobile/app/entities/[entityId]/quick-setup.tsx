export { QuickSetupScreen as default } from '@/features/equity';
