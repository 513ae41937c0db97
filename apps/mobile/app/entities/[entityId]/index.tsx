export { EntityScreen as default } from '@/features/overview';
