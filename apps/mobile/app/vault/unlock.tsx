export { UnlockScreen as default } from '@/features/vault';
