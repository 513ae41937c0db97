export { OverrideFormScreen as default } from '@/features/taxes';
