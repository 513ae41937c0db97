export { DocumentScreen as default } from '@/features/vault';
