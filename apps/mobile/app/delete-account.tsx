export { DeleteAccountScreen as default } from '@/features/archive';
