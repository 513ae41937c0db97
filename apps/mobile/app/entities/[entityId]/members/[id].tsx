export { MemberFormScreen as default } from '@/features/people';
