export { YearFormScreen as default } from '@/features/taxes';
