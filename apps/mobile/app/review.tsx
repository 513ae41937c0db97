export { ReviewScreen as default } from '@/features/assistant';
