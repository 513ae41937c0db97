export { NewEntityScreen as default } from '@/features/entities';
