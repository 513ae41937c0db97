export { SavedReviewScreen as default } from '@/features/assistant';
