export { EditEntityScreen as default } from '@/features/entities';
