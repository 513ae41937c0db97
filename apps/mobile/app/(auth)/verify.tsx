export { VerifyLinkScreen as default } from '@/features/auth';
