export { ChangePassphraseScreen as default } from '@/features/vault';
