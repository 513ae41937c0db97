export { SetPassphraseScreen as default } from '@/features/vault';
