export { OwnershipScreen as default } from '@/features/ownership';
