export { ElectionsScreen as default } from '@/features/equity';
