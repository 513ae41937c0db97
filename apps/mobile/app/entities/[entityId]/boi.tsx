export { BoiDateScreen as default } from '@/features/compliance';
