export { StatementScreen as default } from '@/features/equity';
