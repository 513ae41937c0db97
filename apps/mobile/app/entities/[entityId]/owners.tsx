export { OwnersFormScreen as default } from '@/features/ownership';
