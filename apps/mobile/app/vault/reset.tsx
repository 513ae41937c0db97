export { ResetVaultScreen as default } from '@/features/vault';
