export { OtherNameFormScreen as default } from '@/features/entities';
