export { FactFormScreen as default } from '@/features/entities';
