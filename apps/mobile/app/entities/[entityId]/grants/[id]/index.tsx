export { GrantScreen as default } from '@/features/equity';
