export { PlanScreen as default } from '@/features/taxes';
