export { FilingFormScreen as default } from '@/features/compliance';
