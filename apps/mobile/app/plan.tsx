export { PlanScreen as default } from '@/features/account';
