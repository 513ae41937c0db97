export { QualificationFormScreen as default } from '@/features/entities';
