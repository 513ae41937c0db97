export { GrantFormScreen as default } from '@/features/equity';
