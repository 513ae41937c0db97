export { StatePlanFormScreen as default } from '@/features/taxes';
