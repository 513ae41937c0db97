export { StateFiguresFormScreen as default } from '@/features/taxes';
